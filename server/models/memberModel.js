import { createPage, decodeCursor } from './pagination.js';
import { nameSortKeySchema } from './sortKeySchemas.js';

const MEMBER_COLUMNS = 'members.id, org_id, user_id, display_name, email, role, active, created_at';
const SELECT_MEMBERS = `SELECT ${MEMBER_COLUMNS} FROM users JOIN members ON members.user_id = users.id`;

export async function insertMember(database, { orgId, userId, displayName, role }) {
  const { rows } = await database.query(
    'INSERT INTO members (org_id, user_id, display_name, role) VALUES ($1, $2, $3, $4) RETURNING id',
    [orgId, userId, displayName, role],
  );
  return rows[0].id;
}

export async function findMember(database, { orgId, memberId }) {
  const { rows } = await database.query(`${SELECT_MEMBERS} WHERE org_id = $1 AND members.id = $2`, [
    orgId,
    memberId,
  ]);
  return rows[0];
}

export async function findMemberByUserId(database, { userId }) {
  const { rows } = await database.query(`${SELECT_MEMBERS} WHERE user_id = $1`, [userId]);
  return rows[0];
}

/**
 * Locks and returns a member. The lock waits for transactions that have written a reference to
 * the member, and blocks new references until this transaction ends.
 */
export async function lockMember(database, { memberId }) {
  const { rows } = await database.query(
    `${SELECT_MEMBERS} WHERE members.id = $1 FOR UPDATE OF users, members`,
    [memberId],
  );
  return rows[0];
}

export async function findMemberPage(database, { orgId, search, role, active, limit, cursor }) {
  const [cursorName, cursorId] = decodeCursor(cursor, nameSortKeySchema);
  const { rows } = await database.query(
    `${SELECT_MEMBERS}
     WHERE org_id = $1
       AND ($2::text IS NULL OR strpos(lower(display_name), $2) > 0 OR strpos(email, $2) > 0)
       AND ($3::text IS NULL OR role = $3)
       AND ($4::boolean IS NULL OR active = $4)
       AND ($5::text IS NULL OR (display_name, members.id) > ($5, $6))
     ORDER BY display_name, members.id
     LIMIT $7`,
    [orgId, search?.toLowerCase(), role, active, cursorName, cursorId, limit + 1],
  );
  return createPage(rows, limit, (member) => [member.display_name, member.id]);
}

/** Updates the fields that are not undefined and returns the member. */
export async function updateMember(database, { orgId, memberId, displayName, role, active }) {
  const { rows } = await database.query(
    `UPDATE members
     SET display_name = coalesce($3, display_name), role = coalesce($4, role),
       active = coalesce($5, active)
     FROM users
     WHERE org_id = $1 AND members.id = $2 AND users.id = members.user_id
     RETURNING ${MEMBER_COLUMNS}`,
    [orgId, memberId, displayName, role, active],
  );
  return rows[0];
}

export async function findActiveAdminIds(database, { orgId }) {
  const { rows } = await database.query(
    "SELECT id FROM members WHERE org_id = $1 AND active AND role = 'admin'",
    [orgId],
  );
  return rows.map((row) => row.id);
}
