import { runTransaction } from './database.js';
import { getSubmittedAtBounds } from './dateRange.js';
import { createPage, decodeCursor } from './pagination.js';
import { timestampSortKeySchema } from './sortKeySchemas.js';
import { lockVehicle } from './vehicleModel.js';

// Must equal the interval in the predicate of inspections_late_upload_index.
const LATE_UPLOAD_DELAY = `interval '1 hour'`;

export const INSPECTION_LIST_COLUMNS = `
  id, org_id, vehicle_id, driver_member_id, template_id, template_version, type, odometer,
  fuel_level, remarks, signature_name,
  format_timestamp(started_at) AS started_at,
  format_timestamp(submitted_at) AS submitted_at,
  format_timestamp(received_at) AS received_at,
  status, reviewed_by, defect_count, unit_number, vehicle_type, driver_name, photo_key`;

const MATCHES_FILTERS = `
  org_id = $1
  AND ($2::text IS NULL OR status = $2)
  AND ($3::uuid IS NULL OR vehicle_id = $3)
  AND ($4::uuid IS NULL OR driver_member_id = $4)
  AND ($5::timestamptz IS NULL OR (submitted_at >= $5 AND received_at >= $5))
  AND ($6::timestamptz IS NULL OR submitted_at < $6)
  AND ($7::timestamptz IS NULL OR (received_at, id) < ($7, $8))
  AND ($10::uuid[] IS NULL OR id = ANY ($10))`;

// Unqualified, received_at would name the formatted output column, which has no index.
const PAGE_ORDER_AND_LIMIT = 'ORDER BY inspections.received_at DESC, id DESC LIMIT $9';

const SELECT_PAGE = `
  SELECT ${INSPECTION_LIST_COLUMNS} FROM inspections
  WHERE ${MATCHES_FILTERS}
  ${PAGE_ORDER_AND_LIMIT}`;

// The date range applies to submitted_at and the order to received_at, which is never earlier.
// Most reports arrive promptly, so the first branch starts its index scan just after the end of
// the range, however many newer rows exist. The second branch adds the late uploads.
const SELECT_PAGE_BEFORE_END_TIME = `
  SELECT ${INSPECTION_LIST_COLUMNS}
  FROM (
    (
      SELECT * FROM inspections
      WHERE ${MATCHES_FILTERS} AND received_at < $6 + ${LATE_UPLOAD_DELAY}
      ${PAGE_ORDER_AND_LIMIT}
    ) UNION ALL (
      SELECT * FROM inspections
      WHERE ${MATCHES_FILTERS} AND received_at >= $6 + ${LATE_UPLOAD_DELAY}
        AND received_at - submitted_at > ${LATE_UPLOAD_DELAY}
      ${PAGE_ORDER_AND_LIMIT}
    )
  ) AS inspections
  ${PAGE_ORDER_AND_LIMIT}`;

export async function findInspectionPage(
  database,
  { orgId, timeZone, ids, status, vehicle, driver, from, to, limit, cursor },
) {
  const [cursorTime, cursorId] = decodeCursor(cursor, timestampSortKeySchema);
  const { startTime, endTime } = getSubmittedAtBounds({ from, to, timeZone });
  const { rows } = await database.query(endTime ? SELECT_PAGE_BEFORE_END_TIME : SELECT_PAGE, [
    orgId,
    status,
    vehicle,
    driver,
    startTime,
    endTime,
    cursorTime,
    cursorId,
    limit + 1,
    ids,
  ]);
  return createPage(rows, limit, (inspection) => [inspection.received_at, inspection.id]);
}

/** Stores the first review of an inspection. A later call changes nothing. */
export async function markInspectionReviewed(pool, { inspectionId, vehicleId, reviewer }) {
  await runTransaction(pool, async (client) => {
    await lockVehicle(client, { vehicleId });
    await client.query(
      `WITH reviewed_inspection AS (
         UPDATE inspections
         SET status = 'reviewed', reviewed_by = $2, reviewer_name = $3, reviewed_at = now()
         WHERE id = $1 AND status = 'submitted'
         RETURNING vehicle_id
       )
       UPDATE vehicles SET unreviewed_count = unreviewed_count - 1
       FROM reviewed_inspection
       WHERE vehicles.id = reviewed_inspection.vehicle_id`,
      [inspectionId, reviewer.id, reviewer.display_name],
    );
  });
}
