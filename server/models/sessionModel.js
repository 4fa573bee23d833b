// A session expires this long after the last use of its refresh token.
const SESSION_LIFETIME = '90 days';

/**
 * Returns the new session's id, or undefined when the user no longer has passwordHash. The lock
 * keeps a sign-in with the old password from outliving a concurrent password change.
 */
export async function insertSession(database, { userId, passwordHash, refreshTokenHash }) {
  const { rows } = await database.query(
    `INSERT INTO sessions (member_id, refresh_token_hash, expires_at)
     SELECT members.id, $3, now() + $4::interval
     FROM users JOIN members ON members.user_id = users.id
     WHERE users.id = $1 AND users.password_hash = $2
     FOR SHARE OF users
     RETURNING id`,
    [userId, passwordHash, refreshTokenHash, SESSION_LIFETIME],
  );
  return rows[0]?.id;
}

/** Restarts the lifetime of an unexpired session and returns its id and user_id. */
export async function extendSession(database, { refreshTokenHash }) {
  const { rows } = await database.query(
    `UPDATE sessions SET expires_at = now() + $2::interval
     FROM members
     WHERE refresh_token_hash = $1 AND expires_at > now() AND members.id = sessions.member_id
     RETURNING sessions.id, members.user_id`,
    [refreshTokenHash, SESSION_LIFETIME],
  );
  return rows[0];
}

/** Returns `{ member, organization }` for an unexpired session. */
export async function findSessionContext(database, { sessionId }) {
  const { rows } = await database.query({
    name: 'find-session-context',
    text: `
      SELECT members.id, org_id, user_id, role, display_name, active, name, time_zone, usdot_number
      FROM sessions
      JOIN members ON members.id = sessions.member_id
      JOIN organizations ON organizations.id = members.org_id
      WHERE sessions.id = $1 AND expires_at > now() AND deleted_at IS NULL`,
    values: [sessionId],
  });
  if (rows.length === 0) {
    return undefined;
  }
  const { name, time_zone, usdot_number, ...member } = rows[0];
  return { member, organization: { id: member.org_id, name, time_zone, usdot_number } };
}

/** Returns the set of those sessionIds that belong to an active administrator. */
export async function findAdminSessionIds(database, { sessionIds }) {
  const { rows } = await database.query(
    `SELECT sessions.id
     FROM sessions JOIN members ON members.id = sessions.member_id
     WHERE sessions.id = ANY($1) AND active AND role = 'admin'`,
    [sessionIds],
  );
  return new Set(rows.map((row) => row.id));
}

export async function deleteSession(database, { sessionId }) {
  await database.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function deleteMemberSessions(database, { memberId, retainedSessionId }) {
  await database.query('DELETE FROM sessions WHERE member_id = $1 AND id IS DISTINCT FROM $2', [
    memberId,
    retainedSessionId,
  ]);
}
