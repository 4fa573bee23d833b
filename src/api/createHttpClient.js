import axios from 'axios';
import { REQUEST_TIMEOUT_MS } from '../config/timeouts';
import { ApiError, ConnectionError } from './errors';

function readResponseBody({ status, data, config }) {
  // Axios leaves a body that is not JSON as a string.
  if (status !== 204 && (typeof data !== 'object' || data === null)) {
    throw new ConnectionError(`${config.url} returned status ${status} without a JSON body`);
  }
  return data;
}

function throwRequestError({ response, message }) {
  if (typeof response?.data?.error?.code === 'string') {
    throw new ApiError(response.status, response.data.error);
  }
  throw new ConnectionError(message);
}

/** Returns an axios instance that resolves to the body and rejects with an error of errors.js. */
export default function createHttpClient(apiUrl) {
  const httpClient = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
  httpClient.interceptors.response.use(readResponseBody, throwRequestError);
  return httpClient;
}
