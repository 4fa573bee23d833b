import { findDashboardCounts } from '../models/dashboardModel.js';

export async function getDashboard(request, response) {
  const { id: orgId, time_zone: timeZone } = request.organization;

  response.json(await findDashboardCounts(request.app.locals.pool, { orgId, timeZone }));
}
