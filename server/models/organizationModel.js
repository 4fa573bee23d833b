const ORGANIZATION_COLUMNS = 'id, name, time_zone, usdot_number, created_at';

export async function insertOrganization(database, { name, timeZone }) {
  const { rows } = await database.query(
    'INSERT INTO organizations (name, time_zone) VALUES ($1, $2) RETURNING id',
    [name, timeZone],
  );
  return rows[0].id;
}

export async function findOrganization(database, { orgId }) {
  const { rows } = await database.query(
    `SELECT ${ORGANIZATION_COLUMNS} FROM organizations WHERE id = $1`,
    [orgId],
  );
  return rows[0];
}

/** Updates the fields that are not undefined and returns the organization. */
export async function updateOrganization(database, { orgId, name, timeZone, usdotNumber }) {
  const { rows } = await database.query(
    `UPDATE organizations
     SET name = coalesce($2, name), time_zone = coalesce($3, time_zone),
       usdot_number = CASE WHEN $4 THEN $5 ELSE usdot_number END
     WHERE id = $1
     RETURNING ${ORGANIZATION_COLUMNS}`,
    [orgId, name, timeZone, usdotNumber !== undefined, usdotNumber],
  );
  return rows[0];
}

/** Serializes the transactions that call this for orgId. Inserts of child rows are not blocked. */
export async function lockOrganization(database, { orgId }) {
  await database.query('SELECT FROM organizations WHERE id = $1 FOR NO KEY UPDATE', [orgId]);
}
