// Checks the release bundles and the generated native projects. It needs no platform SDK.

import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import checkBundles from './native/checkBundles.js';
import checkNativeProjects from './native/checkNativeProjects.js';

const temporaryDirectory = await mkdtemp(path.join(os.tmpdir(), 'rigwalk-native-'));
try {
  await checkNativeProjects(temporaryDirectory);
  await checkBundles(temporaryDirectory);
} finally {
  await rm(temporaryDirectory, { recursive: true });
}
