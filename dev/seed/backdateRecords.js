// The API sets these timestamps from its own clock, so only SQL can move them into the past.

const BACKDATE_STATEMENTS = [
  `UPDATE organizations SET created_at = created_at - interval '24 days' WHERE id = $1`,
  `UPDATE members SET created_at = created_at - interval '24 days' WHERE org_id = $1`,
  `UPDATE templates SET updated_at = updated_at - interval '23 days' WHERE org_id = $1`,
  `UPDATE vehicles SET mileage_corrected_at = mileage_corrected_at - interval '10 days'
   WHERE org_id = $1`,
  `UPDATE mileage_corrections SET created_at = created_at - interval '10 days'
   WHERE vehicle_id IN (SELECT id FROM vehicles WHERE org_id = $1)`,
  `UPDATE inspections SET received_at = submitted_at WHERE org_id = $1`,
  `UPDATE inspections SET reviewed_at = least(reviewed_at, submitted_at + interval '95 minutes')
   WHERE org_id = $1 AND reviewed_at IS NOT NULL`,
  `UPDATE defects SET resolved_at = least(resolved_at, reported_at + interval '160 minutes')
   WHERE org_id = $1 AND resolved_at IS NOT NULL`,
  `UPDATE defects SET acknowledged_at = inspections.submitted_at
   FROM inspections
   WHERE defects.org_id = $1 AND inspections.id = defects.acknowledging_inspection_id`,
];

export default async function backdateRecords(database, orgId) {
  for (const statement of BACKDATE_STATEMENTS) {
    await database.query(statement, [orgId]);
  }
}
