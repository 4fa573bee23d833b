// A request that passes validation, with every field, for each route of the API.

import { randomUUID } from 'node:crypto';
import { createProxyHeaders } from '../../support/testClients.js';
import { getCurrentRange } from '../../support/testExports.js';
import { createTestJpeg, uploadTestPhoto } from '../../support/testPhotos.js';
import {
  buildSubmission,
  createTestTemplate,
  reportDefect,
  resolveDefect,
} from '../../support/testRecords.js';

const PAGE_QUERY = { limit: 10, cursor: '' };

async function buildAccountRequests({ adminClient, driverClient }) {
  const { credentials, session } = adminClient;
  const { password } = credentials;
  const memberParams = { id: driverClient.session.member.id };
  const { body: inviteCode } = await adminClient.post('/invite-codes').expect(201);

  return {
    'GET /health': {},
    'POST /auth/register-org': {
      body: { ...credentials, org_name: 'Test Freight', display_name: 'Alex', time_zone: 'UTC' },
    },
    'POST /auth/join': { body: { ...credentials, invite_code: 'UNKNOWN', display_name: 'Dana' } },
    'POST /auth/login': { body: credentials },
    'POST /auth/refresh': { body: { refresh_token: session.refresh_token } },
    'POST /auth/logout': {},
    'POST /auth/reset-password': { body: { ...credentials, reset_code: 'UNKNOWN' } },
    'POST /auth/delete-account': { body: { ...credentials, confirmation_text: 'DELETE' } },
    'GET /me': {},
    'PATCH /me': { body: { display_name: 'Sam' } },
    'POST /me/password': { body: { current_password: password, new_password: password } },
    'DELETE /me': {
      body: {
        confirmation_text: 'DELETE',
        delete_organization: false,
        successor_member_id: memberParams.id,
      },
    },
    'PATCH /organization': { body: { name: 'Renamed', time_zone: 'UTC', usdot_number: '1234' } },
    'GET /members': { query: { ...PAGE_QUERY, search: 'Dana', role: 'driver', active: true } },
    'PATCH /members/:id': { params: memberParams, body: { role: 'driver', active: true } },
    'POST /members/:id/reset-code': { params: memberParams },
    'GET /invite-codes': { query: PAGE_QUERY },
    'POST /invite-codes': { body: { role: 'driver' } },
    'DELETE /invite-codes/:code': { params: { code: inviteCode.code } },
  };
}

function buildVehicleRequests({ vehicle }) {
  const params = { id: vehicle.id };
  const fields = {
    make: 'Hino',
    model: '268',
    year: 2020,
    vin: '5PVNJ8JV4L4S12345',
    plate: 'ABC 123',
    vehicle_type: 'van',
  };
  const filters = { archived: false, service_status: 'ready', inspected_today: true };

  return {
    'GET /vehicles': { query: { ...PAGE_QUERY, ...filters, search: 'Hino' } },
    'POST /vehicles': { body: { ...fields, unit_number: '101', current_mileage: 100 } },
    'GET /vehicles/:id': { params },
    'PATCH /vehicles/:id': { params, body: { ...fields, unit_number: '102', archived: false } },
    'POST /vehicles/:id/mileage-corrections': { params, body: { mileage: 100, reason: 'Typo' } },
    'GET /vehicles/:id/mileage-history': { params, query: PAGE_QUERY },
    'POST /vehicles/import': { query: { dry_run: true }, csvText: 'Unit\n103\n' },
  };
}

function buildTemplateRequests(template) {
  const params = { id: template.id };
  const items = [{ section: 'Cab', label: 'Horn', required: true }];
  const body = { name: 'Van checklist', vehicle_type: 'van', is_default: true, items };

  return {
    'GET /templates': { query: { ...PAGE_QUERY, archived: false } },
    'POST /templates': { body },
    'GET /templates/:id': { params },
    'PATCH /templates/:id': { params, body: { ...body, archived: false, version: 1 } },
  };
}

async function buildInspectionRequests({ adminClient, driverClient, vehicle }, template) {
  const openDefect = await reportDefect(driverClient, {
    vehicle_id: vehicle.id,
    resultFields: { has_photo: true },
  });
  const photoKey = await uploadTestPhoto(driverClient, openDefect);
  const resolvedDefect = await reportDefect(driverClient, { vehicle_id: vehicle.id });
  await resolveDefect(adminClient, resolvedDefect);
  const submission = await buildSubmission(driverClient, {
    template,
    vehicle_id: vehicle.id,
    remarks: 'Muddy yard',
    acknowledged_defect_ids: [randomUUID()],
    resultsByLabel: {
      Horn: {
        result: 'defect',
        note: 'No sound',
        item_label: 'Horn',
        has_photo: true,
        duplicate_of_defect_id: openDefect.id,
      },
    },
  });
  const params = { id: openDefect.inspection_id };
  const query = { ...getCurrentRange(), vehicle: vehicle.id, driver: submission.driver_member_id };

  return {
    'POST /inspections': { body: submission },
    'GET /inspections': { query: { ...PAGE_QUERY, ...query, status: 'submitted', ids: params.id } },
    'GET /inspections/:id': { params },
    'POST /inspections/:id/review': { params },
    'POST /inspections/:id/resolve': {
      params,
      body: {
        item_result_id: openDefect.id,
        resolution_type: 'repaired',
        resolution_note: 'Replaced the fuse',
        mechanic_name: 'Max Mechanic',
        signature_name: 'Alex Admin',
        signature_confirmed: true,
      },
    },
    'PATCH /inspections/:id': {
      params: { id: resolvedDefect.inspection_id },
      body: { item_result_id: resolvedDefect.id, resolution_note: 'Replaced the relay' },
    },
    'POST /inspections/:id/photos': {
      params,
      form: { item_result_id: openDefect.id },
      photoBytes: await createTestJpeg(),
    },
    'DELETE /inspections/:id/pending-photos/:item_result_id': {
      params: { ...params, item_result_id: openDefect.id },
    },
    'GET /photos/:key': { params: { key: photoKey }, query: { size: 'thumbnail' } },
    'GET /defects': { query: { ...PAGE_QUERY, vehicle: vehicle.id, status: 'open' } },
    'GET /dashboard': {},
    'GET /feed': {},
    'GET /export/count': { query },
    'GET /export.csv': { query },
    'GET /export.pdf': { query },
    'GET /inspections/:id/report.pdf': { params },
  };
}

/** Creates records in fleet, a result of createTestFleet, and returns requests by route name. */
export async function buildRouteRequests(fleet) {
  const template = await createTestTemplate(fleet.adminClient);
  return {
    ...(await buildAccountRequests(fleet)),
    ...buildVehicleRequests(fleet),
    ...buildTemplateRequests(template),
    ...(await buildInspectionRequests(fleet, template)),
  };
}

export function getRouteName({ method, path }) {
  return `${method.toUpperCase()} ${path}`;
}

/** Sends each request from a new IP address, so that no rate limit applies. */
export function sendRouteRequest(client, routeName, requestParts) {
  const { params, query = {}, body, form, photoBytes, csvText } = requestParts;
  const [method, pathPattern] = routeName.split(' ');
  const path = pathPattern.replace(/:(\w+)/g, (match, name) => encodeURIComponent(params[name]));
  const request = client[method.toLowerCase()](path).set(createProxyHeaders()).query(query);

  if (photoBytes) {
    return request.field(form).attach('photo', photoBytes, 'photo.jpg');
  }
  if (csvText) {
    return request.type('text/csv').send(csvText);
  }
  return request.send(body);
}
