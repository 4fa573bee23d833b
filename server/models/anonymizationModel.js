import { DELETED_MEMBER_NAME } from '@rigwalk/common';

// mechanic_name is typed text with no member id. It is matched against the member's current name,
// the earlier names that their inspections recorded, and their signature on the same repair.
const ANONYMIZE_MECHANIC_NAMES = `
  WITH member_names (name) AS (
    SELECT display_name FROM members WHERE id = $1
    UNION SELECT driver_name FROM inspections WHERE driver_member_id = $1
    UNION SELECT reviewer_name FROM inspections WHERE reviewed_by = $1
  )
  UPDATE defects SET mechanic_name = $2
  WHERE org_id = (SELECT org_id FROM members WHERE id = $1)
    AND (
      lower(mechanic_name COLLATE natural_order) IN (SELECT lower(name) FROM member_names)
      OR (resolved_by = $1 AND lower(mechanic_name) = lower(resolution_signature_name))
    )`;

// The first statement reads names that the later ones replace.
const ANONYMIZATION_STATEMENTS = [
  ANONYMIZE_MECHANIC_NAMES,
  'UPDATE inspections SET driver_name = $2, signature_name = $2 WHERE driver_member_id = $1',
  'UPDATE inspections SET reviewer_name = $2 WHERE reviewed_by = $1',
  'UPDATE defects SET resolution_signature_name = $2 WHERE resolved_by = $1',
  'UPDATE defects SET acknowledgment_signature_name = $2 WHERE acknowledged_by = $1',
];

/**
 * Replaces every stored copy of a member's name. The transaction of client must hold lockMember's
 * lock, so that a concurrent submission either commits before this runs or fails.
 */
export async function anonymizeMemberRecords(client, { memberId }) {
  for (const statement of ANONYMIZATION_STATEMENTS) {
    await client.query(statement, [memberId, DELETED_MEMBER_NAME]);
  }
}
