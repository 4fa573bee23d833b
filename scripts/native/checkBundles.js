import assert from 'node:assert/strict';
import { mkdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import process from 'node:process';
import { runExpoCommand } from '../../dev/expoCli.js';
import { ADMIN_ACCOUNT, DRIVER_ACCOUNTS, TEST_LOGIN_PASSWORD } from '../../dev/testLogins.js';
import readJsonFile from '../readJsonFile.js';

const PLATFORMS = ['android', 'ios'];
const MAX_BUNDLE_BYTES = 6_000_000;
const API_URL = 'https://api.rigwalk.invalid';
// Metro caches modules in TMPDIR with API_URL inlined, and a real build must not reuse them.
const CACHE_DIRECTORY = path.resolve('node_modules/.cache/check-native');
const DEVELOPMENT_MODULE_PATTERN =
  /^\/(bench|dev|scripts|test)\/|\/node_modules\/(react-dom|react-native-web)\//;
const TEST_LOGIN_VALUES = [
  TEST_LOGIN_PASSWORD,
  ...[ADMIN_ACCOUNT, ...DRIVER_ACCOUNTS].map((account) => account.email),
];
// On Linux, the Hermes compiler exists for x64 only.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

function exportBundles(temporaryDirectory) {
  const outputDirectory = path.join(temporaryDirectory, 'bundles');
  const cliArguments = ['export', '--source-maps', '--output-dir', outputDirectory];
  if (!HAS_HERMES_COMPILER) {
    cliArguments.push('--no-bytecode');
  }
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  runExpoCommand(cliArguments, { EXPO_PUBLIC_API_URL: API_URL, TMPDIR: CACHE_DIRECTORY });
  return outputDirectory;
}

async function checkBundle(platform, bundlePath) {
  const bundle = await readFile(bundlePath);
  const { sources: modulePaths } = await readJsonFile(`${bundlePath}.map`);
  console.log(`${platform} bundle: ${bundle.length} bytes, ${modulePaths.length} modules`);

  // If the format of either file changed, the searches below would find nothing and pass.
  assert(modulePaths.includes('/App.js'), `The ${platform} source map must list /App.js`);
  assert(bundle.includes(API_URL), `The ${platform} bundle must contain ${API_URL}`);

  const developmentContent = [
    ...modulePaths.filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath)),
    ...TEST_LOGIN_VALUES.filter((value) => bundle.includes(value)),
  ];
  assert(
    developmentContent.length === 0,
    `The ${platform} bundle must not contain ${developmentContent.join(', ')}`,
  );
  assert(
    bundle.length < MAX_BUNDLE_BYTES,
    `The ${platform} bundle must be under ${MAX_BUNDLE_BYTES} bytes, received ${bundle.length}`,
  );
}

export default async function checkBundles(temporaryDirectory) {
  const outputDirectory = exportBundles(temporaryDirectory);
  const { fileMetadata } = await readJsonFile(path.join(outputDirectory, 'metadata.json'));
  for (const platform of PLATFORMS) {
    await checkBundle(platform, path.join(outputDirectory, fileMetadata[platform].bundle));
  }
}
