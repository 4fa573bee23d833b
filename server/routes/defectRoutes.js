import {
  defectListQuerySchema,
  idParamsSchema,
  resolutionAmendmentSchema,
  resolutionSchema,
} from '@rigwalk/common';
import {
  amendResolutionNote,
  listDefects,
  resolveDefect,
} from '../controllers/defectController.js';
import parseJsonBody from '../middleware/parseJsonBody.js';
import rejectImmutableFields from '../middleware/rejectImmutableFields.js';
import { ROUTE_ACCESS } from './routeAccess.js';

export default [
  {
    method: 'get',
    path: '/defects',
    access: ROUTE_ACCESS.MEMBER,
    summary: 'List defects, oldest first; without a status, the open and resolved ones',
    schemas: { query: defectListQuerySchema },
    handler: listDefects,
  },
  {
    method: 'post',
    path: '/inspections/:id/resolve',
    access: ROUTE_ACCESS.ADMIN,
    summary: 'Certify that a defect was repaired or needs no repair',
    schemas: { params: idParamsSchema, body: resolutionSchema },
    handler: resolveDefect,
  },
  {
    method: 'patch',
    path: '/inspections/:id',
    access: ROUTE_ACCESS.ADMIN,
    summary: 'Amend the note of a resolution, as the administrator who signed it',
    schemas: { params: idParamsSchema, body: resolutionAmendmentSchema },
    parseBody: [...parseJsonBody, rejectImmutableFields],
    handler: amendResolutionNote,
  },
];
