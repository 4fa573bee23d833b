import {
  idParamsSchema,
  mileageCorrectionSchema,
  pageQuerySchema,
  vehicleCreationSchema,
  vehicleListQuerySchema,
  vehicleUpdateSchema,
} from '@rigwalk/common';
import {
  correctMileage,
  createVehicle,
  editVehicle,
  getVehicle,
  listMileageHistory,
  listVehicles,
} from '../controllers/vehicleController.js';
import { ROUTE_ACCESS } from './routeAccess.js';

export default [
  {
    method: 'get',
    path: '/vehicles',
    access: ROUTE_ACCESS.MEMBER,
    summary: 'List vehicles by unit number; a driver gets active vehicles only',
    schemas: { query: vehicleListQuerySchema },
    handler: listVehicles,
  },
  {
    method: 'post',
    path: '/vehicles',
    access: ROUTE_ACCESS.ADMIN,
    summary: 'Create a vehicle',
    schemas: { body: vehicleCreationSchema },
    handler: createVehicle,
  },
  {
    method: 'get',
    path: '/vehicles/:id',
    access: ROUTE_ACCESS.MEMBER,
    summary: 'Get a vehicle',
    schemas: { params: idParamsSchema },
    handler: getVehicle,
  },
  {
    method: 'patch',
    path: '/vehicles/:id',
    access: ROUTE_ACCESS.ADMIN,
    summary: 'Edit, archive or restore a vehicle',
    schemas: { params: idParamsSchema, body: vehicleUpdateSchema },
    handler: editVehicle,
  },
  {
    method: 'post',
    path: '/vehicles/:id/mileage-corrections',
    access: ROUTE_ACCESS.ADMIN,
    summary: 'Correct the mileage of a vehicle, and get the updated vehicle',
    schemas: { params: idParamsSchema, body: mileageCorrectionSchema },
    handler: correctMileage,
  },
  {
    method: 'get',
    path: '/vehicles/:id/mileage-history',
    access: ROUTE_ACCESS.ADMIN,
    summary: 'List the odometer readings and mileage corrections of a vehicle, newest first',
    schemas: { params: idParamsSchema, query: pageQuerySchema },
    handler: listMileageHistory,
  },
];
