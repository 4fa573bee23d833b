import { getCurrentDay } from './dateRange.js';

/** Each count equals the length of its list, so only the vehicle counts omit archived vehicles. */
export async function findDashboardCounts(database, { orgId, timeZone }) {
  const today = getCurrentDay(timeZone);
  const { rows } = await database.query(
    `SELECT
       coalesce(sum(unreviewed_count), 0)::integer AS unreviewed_count,
       (
         SELECT count(*)::integer FROM inspections WHERE org_id = $1 AND submitted_at >= $2
       ) AS submitted_today_count,
       coalesce(sum(open_defect_count), 0)::integer AS open_defect_count,
       count(*) FILTER (
         WHERE NOT archived AND (last_inspected_at IS NULL OR last_inspected_at < $2)
       )::integer AS uninspected_vehicle_count,
       json_build_object(
         'ready',
         count(*) FILTER (WHERE NOT archived AND service_status = 'ready'),
         'certification_required',
         count(*) FILTER (WHERE NOT archived AND service_status = 'certification_required'),
         'acknowledgment_required',
         count(*) FILTER (WHERE NOT archived AND service_status = 'acknowledgment_required')
       ) AS service_status_counts
     FROM vehicles
     WHERE org_id = $1`,
    [orgId, today.startTime],
  );
  return { ...rows[0], today: today.date };
}
