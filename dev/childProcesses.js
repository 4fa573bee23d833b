// The processes of npm run dev. When one of them exits, all of them stop.

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import process from 'node:process';
import { createInterface } from 'node:readline';

const STOP_TIMEOUT_MS = 5000;

const runningChildren = new Set();
let isStopping = false;

async function stopChildProcess(child) {
  child.kill('SIGTERM');
  setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
  await once(child, 'exit');
}

export async function stopAllAndExit(exitCode) {
  if (isStopping) {
    return;
  }
  isStopping = true;
  await Promise.all([...runningChildren].map(stopChildProcess));
  process.exit(exitCode);
}

/** Runs Node with nodeArguments, and prints each line of its output after label. */
export function startChildProcess(label, nodeArguments, environment) {
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  runningChildren.add(child);

  createInterface(child.stdout).on('line', (line) => console.log(`[${label}] ${line}`));
  createInterface(child.stderr).on('line', (line) => console.error(`[${label}] ${line}`));

  child.on('exit', (exitCode, signal) => {
    runningChildren.delete(child);
    if (!isStopping) {
      console.error(`The ${label} process exited with ${signal ?? `code ${exitCode}`}.`);
      stopAllAndExit(1);
    }
  });
}
