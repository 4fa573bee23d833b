// Stands for the TLS proxy in front of the API: the app sees https and wss URLs.

import { createProxyHeaders } from '../../../support/testClients';
import { getFlowApi } from '../flowApi';

export const API_URL = 'https://api.rigwalk.test';

const API_ORIGINS = [API_URL, API_URL.replace('https', 'wss')];

/** Returns the url and headers for the API process. A URL on any other origin fails the test. */
export function createUpstreamRequest({ url, headers }) {
  const origin = API_ORIGINS.find((apiOrigin) => url.startsWith(`${apiOrigin}/`));
  if (!origin) {
    const error = new Error(`url must be on ${API_ORIGINS.join(' or ')}, received "${url}"`);
    console.error(error);
    throw error;
  }
  return {
    url: url.replace(origin, getFlowApi().url),
    headers: { ...headers, ...createProxyHeaders() },
  };
}
