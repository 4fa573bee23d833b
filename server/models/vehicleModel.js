import { normalizeVehicleSearch, vehicleFields } from '@rigwalk/common';
import * as z from 'zod';
import { getCurrentDay } from './dateRange.js';
import { createPage, decodeCursor } from './pagination.js';

const sortKeySchema = z.tuple([z.int32(), vehicleFields.unit_number]);

const VEHICLE_COLUMNS = `
  id, org_id, unit_number, make, model, year, vin, plate, vehicle_type, current_mileage, archived,
  format_timestamp(updated_at) AS updated_at,
  format_timestamp(last_inspected_at) AS last_inspected_at,
  service_status, open_defect_count`;

const EDITABLE_COLUMNS = 'unit_number, make, model, year, vin, plate, vehicle_type, archived';

export async function findVehicle(database, { orgId, vehicleId }) {
  const { rows } = await database.query(
    `SELECT ${VEHICLE_COLUMNS} FROM vehicles WHERE org_id = $1 AND id = $2`,
    [orgId, vehicleId],
  );
  return rows[0];
}

/** Matches on the unit number come first, because a short number also occurs in many VINs. */
export async function findVehiclePage(
  database,
  { orgId, timeZone, archived, search, service_status, inspected_today, limit, cursor },
) {
  const [cursorRank, cursorUnitNumber] = decodeCursor(cursor, sortKeySchema);
  const { startTime } = getCurrentDay(timeZone);
  const { rows } = await database.query(
    `SELECT ${VEHICLE_COLUMNS}, search_rank
     FROM (
       SELECT *, CASE
           WHEN $3::text IS NULL OR search_unit_number = $3 THEN 0
           WHEN strpos(search_unit_number, $3) > 0 THEN 1
           WHEN strpos(search_details, $3) > 0 THEN 2
         END AS search_rank
       FROM vehicles
     ) AS ranked_vehicles
     WHERE org_id = $1 AND archived = $2 AND search_rank IS NOT NULL
       AND ($4::text IS NULL OR service_status = $4)
       AND ($5::boolean IS NULL OR coalesce(last_inspected_at >= $6, false) = $5)
       AND ($7::integer IS NULL OR search_rank > $7 OR (search_rank = $7 AND unit_number > $8))
     ORDER BY search_rank, unit_number
     LIMIT $9`,
    [
      orgId,
      archived,
      search && normalizeVehicleSearch(search),
      service_status,
      inspected_today,
      startTime,
      cursorRank,
      cursorUnitNumber,
      limit + 1,
    ],
  );
  const page = createPage(rows, limit, (row) => [row.search_rank, row.unit_number]);
  return { ...page, items: page.items.map(({ search_rank, ...vehicle }) => vehicle) };
}

export async function insertVehicle(
  database,
  { orgId, unit_number, make, model, year, vin, plate, vehicle_type, current_mileage },
) {
  const { rows } = await database.query(
    `INSERT INTO vehicles
       (org_id, unit_number, make, model, year, vin, plate, vehicle_type, current_mileage)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, coalesce($9, 0))
     RETURNING ${VEHICLE_COLUMNS}`,
    [orgId, unit_number, make, model, year, vin, plate, vehicle_type, current_mileage],
  );
  return rows[0];
}

/** A column that changes omits keeps its value. Returns undefined for an unknown vehicleId. */
export async function updateVehicle(database, { orgId, vehicleId, changes }) {
  const { rows } = await database.query(
    `UPDATE vehicles
     SET (${EDITABLE_COLUMNS}) = (SELECT ${EDITABLE_COLUMNS} FROM json_populate_record(vehicles, $3)),
       updated_at = now()
     WHERE org_id = $1 AND id = $2
     RETURNING ${VEHICLE_COLUMNS}`,
    [orgId, vehicleId, JSON.stringify(changes)],
  );
  return rows[0];
}

/**
 * A transaction that changes a vehicle's counters takes this lock first, as a submission does.
 * With an inspection or defect row locked first, the two could deadlock.
 */
export async function lockVehicle(database, { vehicleId }) {
  await database.query('SELECT FROM vehicles WHERE id = $1 FOR NO KEY UPDATE', [vehicleId]);
}
