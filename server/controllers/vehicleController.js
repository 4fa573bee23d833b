import { MEMBER_ROLE } from '@rigwalk/common';
import { createNotFoundError } from '../ApiError.js';
import { findMileageHistoryPage, insertMileageCorrection } from '../models/mileageModel.js';
import {
  findVehicle,
  findVehiclePage,
  insertVehicle,
  updateVehicle,
} from '../models/vehicleModel.js';

function canReadArchivedVehicles(member) {
  return member.role === MEMBER_ROLE.ADMIN;
}

async function loadVehicle(database, { member, vehicleId }) {
  const vehicle = await findVehicle(database, { orgId: member.org_id, vehicleId });
  if (!vehicle || (vehicle.archived && !canReadArchivedVehicles(member))) {
    throw createNotFoundError('vehicle', vehicleId);
  }
  return vehicle;
}

export async function listVehicles(request, response) {
  const { member, organization } = request;
  const { query } = request.validated;

  const page = await findVehiclePage(request.app.locals.pool, {
    ...query,
    archived: query.archived && canReadArchivedVehicles(member),
    orgId: organization.id,
    timeZone: organization.time_zone,
  });
  response.json(page);
}

export async function getVehicle(request, response) {
  const { pool } = request.app.locals;
  const vehicleId = request.validated.params.id;

  response.json(await loadVehicle(pool, { member: request.member, vehicleId }));
}

export async function createVehicle(request, response) {
  const { pool } = request.app.locals;
  const orgId = request.member.org_id;

  response.status(201).json(await insertVehicle(pool, { ...request.validated.body, orgId }));
}

export async function editVehicle(request, response) {
  const vehicleId = request.validated.params.id;

  const vehicle = await updateVehicle(request.app.locals.pool, {
    orgId: request.member.org_id,
    vehicleId,
    changes: request.validated.body,
  });
  if (!vehicle) {
    throw createNotFoundError('vehicle', vehicleId);
  }
  response.json(vehicle);
}

export async function correctMileage(request, response) {
  const { pool } = request.app.locals;
  const { member } = request;
  const vehicleId = request.validated.params.id;

  await insertMileageCorrection(pool, {
    ...request.validated.body,
    orgId: member.org_id,
    vehicleId,
    memberId: member.id,
  });
  response.status(201).json(await loadVehicle(pool, { member, vehicleId }));
}

export async function listMileageHistory(request, response) {
  const { pool } = request.app.locals;
  const { params, query } = request.validated;

  const vehicle = await loadVehicle(pool, { member: request.member, vehicleId: params.id });
  response.json(await findMileageHistoryPage(pool, { ...query, vehicleId: vehicle.id }));
}
