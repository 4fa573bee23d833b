// Factories that create records through the API.

import { randomBytes, randomUUID } from 'node:crypto';

export async function createTestVehicle(adminClient, fields = {}) {
  const response = await adminClient
    .post('/vehicles')
    .send({
      unit_number: randomBytes(4).toString('hex'),
      make: 'Freightliner',
      vehicle_type: 'straight_truck',
      ...fields,
    })
    .expect(201);
  return response.body;
}

export async function createTestTemplate(adminClient, fields = {}) {
  const response = await adminClient
    .post('/templates')
    .send({
      name: 'Short checklist',
      items: [
        { section: 'Brakes', label: 'Parking brake', required: true },
        { section: 'Cab', label: 'Horn', required: true },
      ],
      ...fields,
    })
    .expect(201);
  return response.body;
}

export async function getStandardTemplate(client) {
  const response = await client.get('/templates').expect(200);
  return response.body.items.find((template) => template.name === 'Standard DVIR');
}

/**
 * Returns a valid body for POST /inspections in which every item passes. resultsByLabel overrides
 * single items: `{ Horn: { result: 'defect', note: 'No sound' } }`.
 */
export async function buildSubmission(client, { template, resultsByLabel = {}, ...fields }) {
  const { id, version, items } = template ?? (await getStandardTemplate(client));
  const signedAt = new Date().toISOString();
  return {
    id: randomUUID(),
    driver_member_id: client.session.member.id,
    template_id: id,
    template_version: version,
    type: 'pre_trip',
    odometer: 120000,
    fuel_level: 'F',
    signature_name: client.session.member.display_name,
    signature_confirmed: true,
    started_at: signedAt,
    submitted_at: signedAt,
    item_results: items.map((item) => ({
      id: randomUUID(),
      template_item_id: item.id,
      result: 'pass',
      ...resultsByLabel[item.label],
    })),
    ...fields,
  };
}

/** Submits the result of buildSubmission and returns the stored record. fields needs vehicle_id. */
export async function submitInspection(client, fields) {
  const submission = await buildSubmission(client, fields);
  const response = await client.post('/inspections').send(submission).expect(201);
  return response.body;
}

export function findItemResult(inspection, itemLabel) {
  return inspection.item_results.find((itemResult) => itemResult.item_label === itemLabel);
}

/**
 * Submits an inspection whose Horn is a defect, and returns that item result. resultFields
 * overrides the result and the other fields override the inspection, which needs vehicle_id.
 */
export async function reportDefect(client, { resultFields, ...fields }) {
  const inspection = await submitInspection(client, {
    ...fields,
    resultsByLabel: { Horn: { result: 'defect', note: 'No sound', ...resultFields } },
  });
  return findItemResult(inspection, 'Horn');
}

/** Returns the request that resolves the defect of itemResult. */
export function requestResolution(adminClient, itemResult, fields = {}) {
  return adminClient.post(`/inspections/${itemResult.inspection_id}/resolve`).send({
    item_result_id: itemResult.id,
    resolution_type: 'repaired',
    resolution_note: 'Replaced the fuse',
    signature_name: adminClient.session.member.display_name,
    signature_confirmed: true,
    ...fields,
  });
}

/** Resolves the defect of itemResult and returns the record of its inspection. */
export async function resolveDefect(adminClient, itemResult, fields) {
  const response = await requestResolution(adminClient, itemResult, fields).expect(200);
  return response.body;
}

/** Returns the body of a GET request that must succeed. */
export async function getResource(client, path, query = {}) {
  const response = await client.get(path).query(query).expect(200);
  return response.body;
}

/** Returns the stored state of itemResult. */
export async function reloadItemResult(client, itemResult) {
  const inspection = await getResource(client, `/inspections/${itemResult.inspection_id}`);
  return inspection.item_results.find(({ id }) => id === itemResult.id);
}

/** Follows next_cursor to the end of a list and returns the items of all pages. */
export async function listAllItems(client, path, query = {}) {
  const { items, next_cursor } = await getResource(client, path, query);
  if (!next_cursor) {
    return items;
  }
  return [...items, ...(await listAllItems(client, path, { ...query, cursor: next_cursor }))];
}

export async function listAllIds(client, path, query) {
  const items = await listAllItems(client, path, query);
  return items.map((item) => item.id);
}
