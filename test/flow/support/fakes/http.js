// The phone's HTTP stack, shared by XMLHttpRequest, downloads and images.

import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { URL } from 'node:url';
import waitForValue from '../waitForValue';
import { getAppProcess } from './appProcess';
import { isOnline } from './connectivity';
import { createUpstreamRequest } from './tlsProxy';

let interceptors = [];
let requestLog = [];

/** route is "*" or a method and a path in which ":name" matches one segment. */
function matchesRoute({ method, path }, route) {
  const pattern = route === '*' ? '.*' : route.replace(/:\w+/g, '[^/]+');
  return new RegExp(`^${pattern}$`).test(`${method} ${path}`);
}

function assertOnline() {
  if (!isOnline()) {
    throw new Error('The Internet connection appears to be offline.');
  }
}

async function requestUpstream(request) {
  const { url, headers } = createUpstreamRequest(request);
  const clientRequest = http.request(url, { method: request.method, headers, agent: false });
  // A phone sends Content-Length with every body. Node omits it for DELETE.
  if (request.bytes) {
    clientRequest.setHeader('Content-Length', request.bytes.length);
  }
  const [response] = await once(clientRequest.end(request.bytes), 'response');
  return { status: response.statusCode, headers: response.headers, bytes: await buffer(response) };
}

function logRequest({ method, url, headers = {}, body }) {
  const { pathname, searchParams } = new URL(url);
  const query = Object.fromEntries(searchParams);
  const logEntry = { method, path: pathname, query, headers, body };
  requestLog.push(logEntry);
  return logEntry;
}

function takeInterceptor(logEntry) {
  const interceptor = interceptors.findLast(
    ({ route, remainingCount }) => remainingCount > 0 && matchesRoute(logEntry, route),
  );
  if (interceptor) {
    interceptor.remainingCount -= 1;
  }
  return interceptor;
}

/**
 * request is { method, url, headers, bytes, body, timeoutMs, signal }, where body is the readable
 * form of bytes for the log. Resolves to { status, headers, bytes, isTruncated }.
 */
export async function sendHttpRequest(request) {
  const callerProcess = getAppProcess();
  const logEntry = logRequest(request);
  assertOnline();

  async function forwardRequest() {
    assertOnline();
    if (request.signal?.aborted || !callerProcess.isRunning) {
      throw new Error('The request was canceled.');
    }
    return requestUpstream(request);
  }

  const interceptor = takeInterceptor(logEntry);
  const response = await (interceptor?.handler(forwardRequest, request) ?? forwardRequest());
  assertOnline();
  logEntry.status = response.status;
  return response;
}

export function clearRequestLog() {
  requestLog = [];
}

export function resetHttp() {
  interceptors = [];
  clearRequestLog();
}

/**
 * Passes up to maxCount requests that match route to handler(forwardRequest, request), which
 * returns a response or throws. The newest matching interceptor wins.
 */
export function interceptRequests(route, handler, { maxCount = Infinity } = {}) {
  const interceptor = { route, handler, remainingCount: maxCount };
  interceptors.push(interceptor);
  return {
    remove() {
      interceptor.remainingCount = 0;
    },
  };
}

/** Lists every attempt. An entry has a status only when the phone received a response. */
export function listRequests(route = '*') {
  return requestLog.filter((logEntry) => matchesRoute(logEntry, route));
}

export function waitForRequest(route) {
  return waitForValue(`a request to ${route}`, () => listRequests(route)[0]);
}

export function waitForResponse(route) {
  return waitForValue(`a response from ${route}`, () =>
    listRequests(route).find((logEntry) => logEntry.status),
  );
}
