import {
  idParamsSchema,
  inspectionListQuerySchema,
  inspectionSubmissionSchema,
} from '@rigwalk/common';
import {
  getInspection,
  listInspections,
  reviewInspection,
  submitInspection,
} from '../controllers/inspectionController.js';
import { ROUTE_ACCESS } from './routeAccess.js';

export default [
  {
    method: 'post',
    path: '/inspections',
    access: ROUTE_ACCESS.MEMBER,
    summary: 'Submit a signed inspection; a repeat of its id returns the stored record',
    schemas: { body: inspectionSubmissionSchema },
    handler: submitInspection,
  },
  {
    method: 'get',
    path: '/inspections',
    access: ROUTE_ACCESS.MEMBER,
    summary: 'List inspections, most recently received first; a driver gets their own',
    schemas: { query: inspectionListQuerySchema },
    handler: listInspections,
  },
  {
    method: 'get',
    path: '/inspections/:id',
    access: ROUTE_ACCESS.MEMBER,
    summary: 'Get an inspection with its item results',
    schemas: { params: idParamsSchema },
    handler: getInspection,
  },
  {
    method: 'post',
    path: '/inspections/:id/review',
    access: ROUTE_ACCESS.ADMIN,
    summary: 'Mark an inspection reviewed',
    schemas: { params: idParamsSchema },
    handler: reviewInspection,
  },
];
