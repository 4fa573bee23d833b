// The entry point of npm run dev.

import process from 'node:process';
import { startChildProcess, stopAllAndExit } from './childProcesses.js';
import { getDevelopmentDatabaseUrl, loadEnvironmentFile } from './databaseServer.js';
import { EXPO_CLI_PATH, EXPO_OFFLINE_ENVIRONMENT } from './expoCli.js';
import { getLanHost, readAvailablePort, waitForUrl } from './network.js';
import prepareDatabase from './prepareDatabase.js';
import printInstructions from './printInstructions.js';

const STARTUP_TIMEOUT_MS = 180_000;

async function startApi(port) {
  startChildProcess('api', ['--watch', '--watch-preserve-output', 'dev/api.js']);
  await waitForUrl(`http://127.0.0.1:${port}/health`, STARTUP_TIMEOUT_MS);
}

async function startMetro({ label, projectDirectory, port, environment }) {
  startChildProcess(label, [EXPO_CLI_PATH, 'start', projectDirectory, '--port', port], {
    ...EXPO_OFFLINE_ENVIRONMENT,
    ...environment,
  });
  await waitForUrl(`http://127.0.0.1:${port}/status`, STARTUP_TIMEOUT_MS);
}

async function startDevelopmentEnvironment() {
  loadEnvironmentFile();
  const lanHost = getLanHost();
  const ports = {
    api: await readAvailablePort('PORT'),
    metro: await readAvailablePort('METRO_PORT'),
    preview: await readAvailablePort('PREVIEW_PORT'),
  };

  const { hasTestLogins } = await prepareDatabase(getDevelopmentDatabaseUrl());

  await Promise.all([
    startApi(ports.api),
    startMetro({
      label: 'phone',
      projectDirectory: '.',
      port: ports.metro,
      environment: {
        EXPO_PUBLIC_API_URL: `http://${lanHost}:${ports.api}`,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
      },
    }),
    startMetro({
      label: 'preview',
      projectDirectory: 'dev/preview',
      port: ports.preview,
      environment: { EXPO_PUBLIC_API_PORT: ports.api },
    }),
  ]);

  printInstructions({ ports, lanHost, hasTestLogins });
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => stopAllAndExit(0));
}

try {
  await startDevelopmentEnvironment();
} catch (error) {
  console.error(error.message);
  await stopAllAndExit(1);
}
