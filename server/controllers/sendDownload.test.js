import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import express from 'express';
import sendDownload from './sendDownload.js';

let server;
let clientRequest;

afterEach(() => {
  clientRequest.destroy();
  server.close();
  server.closeAllConnections();
});

/** Returns the unread client response and a promise of sendDownload's settled result. */
async function requestDownload(options) {
  let settledResults;
  server = express()
    .get('/', (request, response) => {
      settledResults = Promise.allSettled([
        sendDownload(response, { fileName: 'test.csv', ...options }),
      ]);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  clientRequest = http.get(`http://127.0.0.1:${server.address().port}`);
  const [clientResponse] = await once(clientRequest, 'response');
  return { clientResponse, settledResults };
}

test('ends the source when the client reads nothing for idleTimeoutMs', async () => {
  const onSourceEnd = jest.fn();
  function* generateEndlessChunks() {
    try {
      for (;;) {
        yield Buffer.alloc(65_536);
      }
    } finally {
      onSourceEnd();
    }
  }

  const { settledResults } = await requestDownload({
    chunks: generateEndlessChunks(),
    idleTimeoutMs: 100,
  });
  await settledResults;

  expect(onSourceEnd).toHaveBeenCalled();
});

test('aborts the response when the source throws', async () => {
  async function* generateFailingChunks() {
    yield 'first row\n';
    await setImmediate();
    throw new Error('Source failed');
  }

  const { clientResponse } = await requestDownload({ chunks: generateFailingChunks() });

  await expect(text(clientResponse)).rejects.toMatchObject({ code: 'ECONNRESET' });
});
