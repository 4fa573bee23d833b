import { createAuthorizationHeaders, getAccount } from './sessionApi';

// On iOS and Android, a download error has the response status only in its message.
const BUSY_STATUS_PATTERN = /\b429\b/;

/**
 * Downloads GET path?params to a temporary file and resolves to its URI.
 * downloadOptions is the fileName, signal and onProgress of fileStore.downloadTemporaryFile.
 */
export default async function downloadApiFile(
  httpClient,
  { fileStore, path, params, ...downloadOptions },
) {
  const url = httpClient.getUri({ url: path, params });
  const headers = createAuthorizationHeaders(await httpClient.getValidAccessToken());

  try {
    return await fileStore.downloadTemporaryFile({ url, headers, ...downloadOptions });
  } catch (cause) {
    // A native download error has no response body. A JSON request throws the specific error
    // when the API is unreachable or the session has ended, and renews a rejected token.
    if (!downloadOptions.signal.aborted) {
      await getAccount(httpClient);
    }
    const error = new Error(`The download of ${path} failed`, { cause });
    error.code = BUSY_STATUS_PATTERN.test(cause.message) ? 'rate_limited' : 'download_failed';
    throw error;
  }
}
