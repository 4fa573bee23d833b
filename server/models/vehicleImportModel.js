/** Returns `{ row_number, unit_number, archived }` for each of vehicles that is already stored. */
export async function findExistingVehicles(database, { orgId, vehicles }) {
  const { rows } = await database.query(
    `SELECT imported.row_number, vehicles.unit_number, vehicles.archived
     FROM unnest($2::integer[], $3::text[]) AS imported (row_number, unit_number)
     JOIN vehicles ON vehicles.org_id = $1
       AND lower(vehicles.unit_number) = lower(imported.unit_number COLLATE natural_order)`,
    [
      orgId,
      vehicles.map((vehicle) => vehicle.row_number),
      vehicles.map((vehicle) => vehicle.unit_number),
    ],
  );
  return rows;
}

/** Inserts the vehicles whose unit_number is not stored, in one statement, and returns their count. */
export async function insertMissingVehicles(database, { orgId, vehicles }) {
  // ORDER BY makes concurrent imports lock their unit numbers in one order, which prevents deadlock.
  const { rowCount } = await database.query(
    `INSERT INTO vehicles
       (org_id, unit_number, make, model, year, vin, plate, vehicle_type, current_mileage)
     SELECT $1, unit_number, make, model, year, vin, plate, vehicle_type, current_mileage
     FROM json_populate_recordset(NULL::vehicles, $2)
     ORDER BY lower(unit_number)
     ON CONFLICT (org_id, lower(unit_number)) DO NOTHING`,
    [orgId, JSON.stringify(vehicles)],
  );
  return rowCount;
}
