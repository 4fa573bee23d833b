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

/** Returns `{ member, organization }` for each of sessionIds, or null for an ended session. */
export async function findSessionContexts(database, { sessionIds }) {
  const { rows } = await database.query({
    name: 'find-session-contexts',
    text: `
      SELECT (
        SELECT json_build_object(
          'member', json_build_object(
            'id', members.id, 'org_id', org_id, 'user_id', user_id, 'role', role,
            'display_name', display_name, 'active', active
          ),
          'organization', json_build_object(
            'id', org_id, 'name', name, 'time_zone', time_zone, 'usdot_number', usdot_number
          )
        )
        FROM sessions
        JOIN members ON members.id = sessions.member_id
        JOIN organizations ON organizations.id = members.org_id
        WHERE sessions.id = session_id::uuid AND expires_at > now() AND deleted_at IS NULL
      ) AS context
      FROM json_array_elements_text($1) WITH ORDINALITY AS requested (session_id, position)
      ORDER BY position`,
    // With an array parameter, PostgreSQL would plan the statement again for each call.
    values: [JSON.stringify(sessionIds)],
  });
  return rows.map((row) => row.context);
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
