import { organizationUpdateSchema } from '@rigwalk/common';
import { updateOwnOrganization } from '../controllers/organizationController.js';
import validateTimeZone from '../validateTimeZone.js';
import { ROUTE_ACCESS } from './routeAccess.js';

export default [
  {
    method: 'patch',
    path: '/organization',
    access: ROUTE_ACCESS.ADMIN,
    summary: "Change the organization's name, time zone or USDOT number",
    schemas: { body: organizationUpdateSchema.superRefine(validateTimeZone) },
    handler: updateOwnOrganization,
  },
];
