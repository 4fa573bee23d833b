import axios from 'axios';

/** Returns an axios instance whose requests resolve to the response body. */
export default function createApiClient(apiUrl, session) {
  const client = axios.create({
    baseURL: apiUrl,
    headers: session && { Authorization: `Bearer ${session.access_token}` },
    // The API is on loopback, which a proxy in HTTP_PROXY cannot reach.
    proxy: false,
  });
  client.interceptors.response.use(
    (response) => response.data,
    (error) => {
      const { method, url } = error.config;
      const detail = error.response ? JSON.stringify(error.response.data) : error.message;
      error.message = `Seed request ${method.toUpperCase()} ${url} failed: ${detail}`;
      throw error;
    },
  );
  return Object.assign(client, { member: session?.member });
}
