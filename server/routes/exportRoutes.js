import { exportQuerySchema, idParamsSchema } from '@rigwalk/common';
import {
  downloadRangeCsv,
  downloadRangePdf,
  downloadReportPdf,
  getExportCount,
} from '../controllers/exportController.js';
import { ROUTE_ACCESS } from './routeAccess.js';

export default [
  {
    method: 'get',
    path: '/export/count',
    access: ROUTE_ACCESS.ADMIN,
    summary: 'Count the inspections that an export would contain',
    schemas: { query: exportQuerySchema },
    handler: getExportCount,
  },
  {
    method: 'get',
    path: '/export.csv',
    access: ROUTE_ACCESS.ADMIN,
    summary: 'Download a date range as CSV, with one row for each item result',
    schemas: { query: exportQuerySchema },
    handler: downloadRangeCsv,
  },
  {
    method: 'get',
    path: '/export.pdf',
    access: ROUTE_ACCESS.ADMIN,
    summary: 'Download the reports of a date range as one PDF',
    schemas: { query: exportQuerySchema },
    handler: downloadRangePdf,
  },
  {
    method: 'get',
    path: '/inspections/:id/report.pdf',
    access: ROUTE_ACCESS.MEMBER,
    summary: 'Download one report as a PDF',
    schemas: { params: idParamsSchema },
    handler: downloadReportPdf,
  },
];
