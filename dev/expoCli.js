import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import process from 'node:process';

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Stops Expo CLI from contacting Expo's servers and from downloading its debugger. */
export const EXPO_OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs Expo CLI to completion. On failure, it throws an error that has the command's output. */
export function runExpoCommand(cliArguments, environment) {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    env: { ...process.env, ...EXPO_OFFLINE_ENVIRONMENT, ...environment },
    stdio: 'pipe',
    encoding: 'utf8',
  });
}
