import { updateOrganization } from '../models/organizationModel.js';

export async function updateOwnOrganization(request, response) {
  const { pool } = request.app.locals;
  const { name, time_zone: timeZone, usdot_number: usdotNumber } = request.validated.body;
  const orgId = request.member.org_id;

  response.json(await updateOrganization(pool, { orgId, name, timeZone, usdotNumber }));
}
