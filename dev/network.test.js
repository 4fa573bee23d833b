import { once } from 'node:events';
import net from 'node:net';
import process from 'node:process';
import { readAvailablePort, readPort } from './network.js';

afterEach(() => {
  delete process.env.PREVIEW_PORT;
});

test.each(['abc', '0', '65536', '80.5'])('readPort rejects %p and names the variable', (value) => {
  process.env.PREVIEW_PORT = value;

  expect(() => readPort('PREVIEW_PORT')).toThrow(
    `PREVIEW_PORT must be an integer from 1 to 65535, received "${value}"`,
  );
});

describe('a port in use', () => {
  const server = net.createServer();

  beforeAll(() => once(server.listen(0), 'listening'));
  afterAll(() => once(server.close(), 'close'));

  test('readAvailablePort names the port and the variable', async () => {
    const { port } = server.address();
    process.env.PREVIEW_PORT = String(port);

    await expect(readAvailablePort('PREVIEW_PORT')).rejects.toThrow(
      `Port ${port} is in use. Free it, or set PREVIEW_PORT to another port.`,
    );
  });
});
