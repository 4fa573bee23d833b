import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const OFFLINE_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
];

function findChromium({ CHROMIUM_PATH, PATH }) {
  const executablePath =
    CHROMIUM_PATH ||
    EXECUTABLE_NAMES.flatMap((name) =>
      PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
    ).find(existsSync);

  if (!executablePath) {
    throw new Error(
      `PATH contains none of ${EXECUTABLE_NAMES.join(', ')}. ` +
        'Install Chromium, or set CHROMIUM_PATH to its executable.',
    );
  }
  if (!existsSync(executablePath)) {
    throw new Error(`CHROMIUM_PATH must be an existing file, received "${CHROMIUM_PATH}"`);
  }
  return executablePath;
}

export default function launchChromium() {
  return chromium.launch({ executablePath: findChromium(process.env), args: OFFLINE_FLAGS });
}
