import { DELETED_MEMBER_NAME } from '@rigwalk/common';

/** Ends all accounts of an organization and marks its records for the purge. */
export async function markOrganizationDeleted(client, { orgId }) {
  await client.query('UPDATE organizations SET deleted_at = now() WHERE id = $1', [orgId]);
  // This waits for a join in progress, so the next statement includes its new member.
  await client.query('DELETE FROM invite_codes WHERE org_id = $1', [orgId]);
  await client.query(
    `WITH detached_users AS (
       UPDATE members SET user_id = NULL, display_name = $2, active = false
       FROM users
       WHERE org_id = $1 AND users.id = members.user_id
       RETURNING users.id
     )
     DELETE FROM users WHERE id IN (SELECT id FROM detached_users)`,
    [orgId, DELETED_MEMBER_NAME],
  );
  await client.query(
    'DELETE FROM sessions WHERE member_id IN (SELECT id FROM members WHERE org_id = $1)',
    [orgId],
  );
}

/** Locks a deleted organization that no other instance is purging, and returns its id. */
export async function lockDeletedOrganization(client) {
  const { rows } = await client.query(
    `SELECT id FROM organizations WHERE deleted_at IS NOT NULL
     ORDER BY deleted_at LIMIT 1
     FOR NO KEY UPDATE SKIP LOCKED`,
  );
  return rows[0]?.id;
}

/** Returns the number of deleted inspections. Their photos and defects are deleted by cascade. */
export async function deleteInspectionBatch(database, { orgId, batchSize }) {
  const { rows } = await database.query(
    `WITH deleted_inspections AS (
       DELETE FROM inspections
       WHERE id = ANY(ARRAY(SELECT id FROM inspections WHERE org_id = $1 LIMIT $2))
       RETURNING id
     ), deleted_results AS (
       DELETE FROM item_results WHERE inspection_id IN (SELECT id FROM deleted_inspections)
     )
     SELECT count(*)::integer AS inspection_count FROM deleted_inspections`,
    [orgId, batchSize],
  );
  return rows[0].inspection_count;
}

/** Deletes an organization that has no inspections left, with its remaining rows. */
export async function deleteOrganization(client, { orgId }) {
  await client.query('DELETE FROM vehicles WHERE org_id = $1', [orgId]);
  await client.query('DELETE FROM templates WHERE org_id = $1', [orgId]);
  await client.query('DELETE FROM invite_codes WHERE org_id = $1', [orgId]);
  await client.query('DELETE FROM members WHERE org_id = $1', [orgId]);
  await client.query('DELETE FROM organizations WHERE id = $1', [orgId]);
}

export async function deleteExpiredRows(database) {
  await database.query('DELETE FROM sessions WHERE expires_at <= now()');
  await database.query('DELETE FROM deleted_account_tokens WHERE expires_at <= now()');
  await database.query('DELETE FROM invite_codes WHERE expires_at <= now()');
  await database.query('DELETE FROM reset_codes WHERE expires_at <= now()');
  await database.query('DELETE FROM rate_limits WHERE expire <= $1', [Date.now()]);
}
