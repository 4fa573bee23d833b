import { DELETED_MEMBER_NAME } from '@rigwalk/common';
import { createPage, decodeCursor } from './pagination.js';
import { timestampSortKeySchema } from './sortKeySchemas.js';

/** Sets the vehicle's mileage and logs the change. Does nothing for an unknown vehicleId. */
export async function insertMileageCorrection(
  database,
  { orgId, vehicleId, memberId, mileage, reason },
) {
  await database.query(
    `WITH correction AS (
       INSERT INTO mileage_corrections (vehicle_id, member_id, previous_mileage, mileage, reason)
       SELECT id, $3, current_mileage, $4, $5
       FROM vehicles WHERE org_id = $1 AND id = $2
       FOR NO KEY UPDATE
       RETURNING vehicle_id, mileage, created_at
     )
     UPDATE vehicles
     SET current_mileage = correction.mileage, mileage_corrected_at = correction.created_at,
       updated_at = now()
     FROM correction
     WHERE vehicles.id = correction.vehicle_id`,
    [orgId, vehicleId, memberId, mileage, reason],
  );
}

export async function findMileageHistoryPage(database, { vehicleId, limit, cursor }) {
  const [cursorTime, cursorId] = decodeCursor(cursor, timestampSortKeySchema);
  const { rows } = await database.query(
    `(
       SELECT id, 'reading' AS entry_type, odometer AS mileage, submitted_at AS recorded_at,
         driver_name AS member_name, type AS inspection_type,
         NULL::integer AS previous_mileage, NULL::text AS reason
       FROM inspections
       WHERE vehicle_id = $1 AND ($2::timestamptz IS NULL OR (submitted_at, id) < ($2, $3))
       ORDER BY submitted_at DESC, id DESC
       LIMIT $4
     ) UNION ALL (
       SELECT id, 'correction', mileage, created_at,
         coalesce((SELECT display_name FROM members WHERE members.id = member_id), $5), NULL,
         previous_mileage, reason
       FROM mileage_corrections
       WHERE vehicle_id = $1 AND ($2 IS NULL OR (created_at, id) < ($2, $3))
       ORDER BY created_at DESC, id DESC
       LIMIT $4
     )
     ORDER BY recorded_at DESC, id DESC
     LIMIT $4`,
    [vehicleId, cursorTime, cursorId, limit + 1, DELETED_MEMBER_NAME],
  );
  return createPage(rows, limit, (entry) => [entry.recorded_at, entry.id]);
}
