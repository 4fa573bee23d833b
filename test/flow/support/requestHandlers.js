// Network faults, as handlers for interceptRequests.

import createGate from './createGate';
import { interceptRequests } from './fakes/http';

function createResponse(status, contentType, text) {
  return { status, headers: { 'content-type': contentType }, bytes: Buffer.from(text) };
}

/** The request never reaches the server. */
export function failRequest() {
  throw new Error('The network connection was lost.');
}

/** The server handles the request, and the phone gets a network error. */
export async function dropResponse(forwardRequest) {
  await forwardRequest();
  failRequest();
}

/** Times out at once. A request without a timeout hangs, as it does on Android. */
export function timeOutRequest(_forwardRequest, request) {
  if (!request.timeoutMs) {
    return new Promise(() => {});
  }
  throw Object.assign(new Error('The request timed out.'), { isTimeout: true });
}

/** The connection is lost after half of the response body. */
export async function truncateResponse(forwardRequest) {
  const response = await forwardRequest();
  const bytes = response.bytes.subarray(0, response.bytes.length / 2);
  return { ...response, bytes, isTruncated: true };
}

/** A captive portal answers instead of the server. */
export function respondWithHtml() {
  return createResponse(200, 'text/html', '<!doctype html><title>Guest Wi-Fi</title>');
}

/** Returns a handler that answers instead of the server. Without jsonBody the body is empty. */
export function respondWith(status, jsonBody) {
  return () =>
    jsonBody === undefined
      ? createResponse(status, 'text/plain', '')
      : createResponse(status, 'application/json', JSON.stringify(jsonBody));
}

/** Delays matching requests before the server sees them. Returns the gate that releases them. */
export function holdRequests(route) {
  const gate = createGate();
  interceptRequests(route, async (forwardRequest) => {
    await gate.waitForRelease();
    return forwardRequest();
  });
  return gate;
}

/** Delays matching responses after the server sent them. Returns the gate that releases them. */
export function holdResponses(route) {
  const gate = createGate();
  interceptRequests(route, async (forwardRequest) => {
    const response = await forwardRequest();
    await gate.waitForRelease();
    return response;
  });
  return gate;
}
