import { vehicleImportQuerySchema } from '@rigwalk/common';
import { importVehicles } from '../controllers/vehicleImportController.js';
import parseImportBody from '../middleware/parseImportBody.js';
import { ROUTE_ACCESS } from './routeAccess.js';

export default [
  {
    method: 'post',
    path: '/vehicles/import',
    access: ROUTE_ACCESS.ADMIN,
    summary: 'Add the vehicles of a CSV or TSV file, or preview the result with dry_run',
    schemas: { query: vehicleImportQuerySchema },
    parseBody: parseImportBody,
    handler: importVehicles,
  },
];
