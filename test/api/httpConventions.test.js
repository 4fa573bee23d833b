import { MAX_JSON_BODY_BYTES } from '@rigwalk/common';
import supertest from 'supertest';
import { setUpTestApi } from '../support/testApi.js';
import { createTestOrganization } from '../support/testClients.js';

const api = setUpTestApi();
let adminClient;

beforeAll(async () => {
  adminClient = await createTestOrganization(api);
});

function patchProfile(body, headers) {
  return adminClient
    .patch('/me')
    .set({ 'Content-Type': 'application/json', ...headers })
    .send(body);
}

describe('error format', () => {
  test.each([
    ['an unknown path', 404, 'not_found', () => adminClient.get('/unknown')],
    ['an unknown method', 404, 'not_found', () => adminClient.put('/me')],
    [
      'a malformed path escape',
      400,
      'malformed_request',
      () => adminClient.patch('/members/%E0%A4'),
    ],
    ['malformed JSON', 400, 'malformed_request', () => patchProfile('{"display_name":')],
    [
      'corrupt gzip data',
      400,
      'malformed_request',
      () => patchProfile('{}', { 'Content-Encoding': 'gzip' }),
    ],
    [
      'an oversized body',
      413,
      'payload_too_large',
      () => patchProfile({ display_name: 'x'.repeat(MAX_JSON_BODY_BYTES) }),
    ],
    [
      'a text body',
      415,
      'unsupported_media_type',
      () => patchProfile('{}', { 'Content-Type': 'text/plain' }),
    ],
    [
      'a malformed Content-Type',
      415,
      'unsupported_media_type',
      () => patchProfile('{}', { 'Content-Type': ';;' }),
    ],
    [
      'an unknown charset',
      415,
      'unsupported_media_type',
      () => patchProfile('{}', { 'Content-Type': 'application/json; charset=koi8-r' }),
    ],
    [
      'an unknown encoding',
      415,
      'unsupported_media_type',
      () => patchProfile('{}', { 'Content-Encoding': 'lzw' }),
    ],
    ['an array body', 422, 'validation_failed', () => patchProfile('[]')],
    ['a missing body', 422, 'validation_failed', () => adminClient.patch('/me')],
    ['a NUL character', 422, 'validation_failed', () => patchProfile({ display_name: 'A\0B' })],
    [
      'a repeated query parameter',
      422,
      'validation_failed',
      () => adminClient.get('/members?search=a&search=b'),
    ],
  ])('answers %s with %i %s', async (description, expectedStatus, expectedCode, sendRequest) => {
    const response = await sendRequest();

    expect(response.status).toBe(expectedStatus);
    expect(response.body.error).toMatchObject({ code: expectedCode, message: expect.any(String) });
  });
});

describe('behind a TLS proxy', () => {
  test.each([{}, { 'X-Forwarded-Proto': 'http' }])(
    'returns 403 https_required for a request with headers %j',
    async (headers) => {
      const response = await supertest(api.url)
        .post('/auth/login')
        .set(headers)
        .send(adminClient.credentials);

      expect(response.status).toBe(403);
      expect(response.body.error.code).toBe('https_required');
    },
  );

  test('answers GET /health over plain HTTP', async () => {
    const response = await supertest(api.url).get('/health');

    expect(response.status).toBe(200);
  });
});

test('sets the security and cache headers', async () => {
  const response = await adminClient.get('/me');

  expect(response.headers).toMatchObject({
    'cache-control': 'no-store',
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
  });
});
