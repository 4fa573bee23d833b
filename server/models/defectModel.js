import { RESOLUTION_STATEMENTS } from '@rigwalk/common';
import { runTransaction } from './database.js';
import { createPage, decodeCursor } from './pagination.js';
import { timestampSortKeySchema } from './sortKeySchemas.js';
import { lockVehicle } from './vehicleModel.js';

// What 49 CFR 396.13 has the next driver review. No column identifies a driver or an inspection.
const DRIVER_COLUMNS = `
  defects.id, defects.vehicle_id, vehicles.unit_number, vehicles.vehicle_type, section, item_label,
  note, format_timestamp(reported_at) AS reported_at, defects.status,
  (
    SELECT count(DISTINCT inspection_id)::integer FROM defect_occurrences
    WHERE defect_id = defects.id
  ) AS occurrence_count,
  resolution_type, resolution_note, format_timestamp(resolved_at) AS resolved_at`;

// photo_key is that of the first report or, when it has none, of a repeat.
const ADMIN_COLUMNS = `
  ${DRIVER_COLUMNS}, defects.inspection_id,
  (SELECT driver_name FROM inspections WHERE id = defects.inspection_id) AS driver_name,
  (
    SELECT key FROM defect_occurrences JOIN photos USING (inspection_id, item_result_id)
    WHERE defect_id = defects.id AND key IS NOT NULL
    ORDER BY item_result_id = defects.id DESC, key
    LIMIT 1
  ) AS photo_key,
  mechanic_name, resolution_signature_name, format_timestamp(acknowledged_at) AS acknowledged_at,
  acknowledgment_signature_name`;

const COLUMNS_BY_ROLE = { driver: DRIVER_COLUMNS, admin: ADMIN_COLUMNS };

export async function findDefectPage(database, { orgId, role, statuses, vehicle, limit, cursor }) {
  const [cursorTime, cursorId] = decodeCursor(cursor, timestampSortKeySchema);
  // The indexes are ordered within one status, so each status is scanned for one page and the
  // pages are merged. `status = ANY (...)` would sort every matching defect.
  const { rows } = await database.query(
    `WITH page AS (
       SELECT status_page.*
       FROM unnest($2::text[]) AS listed_status, LATERAL (
         SELECT * FROM defects
         WHERE org_id = $1 AND status = listed_status
           AND ($3::uuid IS NULL OR vehicle_id = $3)
           AND ($4::timestamptz IS NULL OR (reported_at, id) > ($4, $5))
         ORDER BY reported_at, id
         LIMIT $6
       ) AS status_page
       ORDER BY reported_at, id
       LIMIT $6
     )
     SELECT ${COLUMNS_BY_ROLE[role]}
     FROM page AS defects
       JOIN item_results USING (inspection_id, position)
       JOIN vehicles ON vehicles.id = defects.vehicle_id
     ORDER BY defects.reported_at, defects.id`,
    [orgId, statuses, vehicle, cursorTime, cursorId, limit + 1],
  );
  return createPage(rows, limit, (defect) => [defect.reported_at, defect.id]);
}

/** Signs an open defect as resolved. Returns false, and changes nothing, when it is not open. */
export function markDefectResolved(pool, { defectId, vehicleId, memberId, resolution }) {
  const { resolution_type, resolution_note, mechanic_name, signature_name } = resolution;
  const statement = RESOLUTION_STATEMENTS[resolution_type];

  return runTransaction(pool, async (client) => {
    await lockVehicle(client, { vehicleId });
    const { rowCount } = await client.query(
      `WITH resolved_defect AS (
         UPDATE defects
         SET status = 'resolved', resolved_by = $2, resolved_at = now(), resolution_type = $3,
           resolution_note = $4, mechanic_name = $5, resolution_signature_name = $6,
           resolution_statement = $7
         WHERE id = $1 AND status = 'open'
         RETURNING vehicle_id
       )
       UPDATE vehicles
       SET open_defect_count = open_defect_count - 1,
         resolved_defect_count = resolved_defect_count + 1, updated_at = now()
       FROM resolved_defect
       WHERE vehicles.id = resolved_defect.vehicle_id`,
      [
        defectId,
        memberId,
        resolution_type,
        resolution_note,
        mechanic_name,
        signature_name,
        statement,
      ],
    );
    return rowCount === 1;
  });
}

/** A note equal to the stored one is not recorded as an amendment. */
export async function updateResolutionNote(database, { defectId, resolutionNote }) {
  await database.query(
    `UPDATE defects
     SET resolution_note = $2, resolution_note_amended_at = now(),
       earlier_resolution_notes = array_append(earlier_resolution_notes, resolution_note)
     WHERE id = $1 AND resolution_note <> $2`,
    [defectId, resolutionNote],
  );
}
