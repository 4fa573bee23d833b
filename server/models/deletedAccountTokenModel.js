// A phone can miss the deletion of its account: the response is lost, or another phone requested
// it. These rows let its next refresh report the deletion, so that it erases its records too.

const RETENTION_PERIOD = '30 days';

/** Copies the session tokens of a member or, without memberId, of the whole organization. */
export async function insertDeletedAccountTokens(database, { orgId, memberId }) {
  await database.query(
    `INSERT INTO deleted_account_tokens (refresh_token_hash, expires_at)
     SELECT refresh_token_hash, now() + $3::interval
     FROM sessions JOIN members ON members.id = sessions.member_id
     WHERE org_id = $1 AND ($2::uuid IS NULL OR member_id = $2)`,
    [orgId, memberId, RETENTION_PERIOD],
  );
}

export async function isDeletedAccountToken(database, { refreshTokenHash }) {
  const { rowCount } = await database.query(
    'SELECT FROM deleted_account_tokens WHERE refresh_token_hash = $1',
    [refreshTokenHash],
  );
  return rowCount > 0;
}
