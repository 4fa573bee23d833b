import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import process from 'node:process';

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Stops Expo CLI from contacting Expo's servers and from downloading its debugger. */
export const EXPO_OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function runExpoCommand(cliArguments, environment) {
  const { status, stderr } = spawnSync(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    env: { ...process.env, ...EXPO_OFFLINE_ENVIRONMENT, ...environment },
    encoding: 'utf8',
  });
  if (status !== 0) {
    throw new Error(`expo ${cliArguments.join(' ')} failed:\n${stderr}`);
  }
}
