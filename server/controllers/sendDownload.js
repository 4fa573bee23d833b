import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

const DEFAULT_IDLE_TIMEOUT_MS = 30_000;

/**
 * Streams chunks, an async iterable, as an attachment. An error in chunks destroys the response,
 * so a partial file never ends normally. A client that disconnects is not an error.
 */
export default async function sendDownload(
  response,
  { fileName, chunks, idleTimeoutMs = DEFAULT_IDLE_TIMEOUT_MS },
) {
  // The client can disconnect while its export waits for a database connection.
  if (response.destroyed) {
    return;
  }
  response.attachment(fileName);
  response.setTimeout(idleTimeoutMs, () => response.destroy());
  try {
    await pipeline(Readable.from(chunks), response);
  } catch (error) {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
      throw error;
    }
  }
}
