import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { cp, readFile, symlink } from 'node:fs/promises';
import path from 'node:path';
import plistModule from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';
import { runExpoCommand } from '../../dev/expoCli.js';
import readJsonFile from '../readJsonFile.js';

const { getMainApplicationOrThrow, readAndroidManifestAsync } =
  configPlugins.AndroidConfig.Manifest;
const { parse: parsePlist } = plistModule.default;

const PREBUILD_INPUT_PATHS = ['app.json', 'assets', 'package.json'];

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  // expo-image-picker refuses to open the camera without it on Android 9 and earlier.
  'android.permission.WRITE_EXTERNAL_STORAGE',
];
const EXPECTED_IOS_USAGE_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

// Prebuild edits package.json and writes android/ and ios/, so it runs in a copy.
async function generateNativeProjects(projectDirectory) {
  for (const inputPath of PREBUILD_INPUT_PATHS) {
    await cp(inputPath, path.join(projectDirectory, inputPath), { recursive: true });
  }
  await symlink(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpoCommand(['prebuild', projectDirectory, '--no-install']);
}

async function readLibraryManifests() {
  const { packages } = await readJsonFile('package-lock.json');
  const manifestPaths = Object.keys(packages)
    .map((packageDirectory) => path.join(packageDirectory, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  return Promise.all(manifestPaths.map(readAndroidManifestAsync));
}

/** Applies Gradle's merge rule: the union of all manifests, minus each tools:node="remove". */
function mergePermissions(manifests) {
  const declarations = manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map((element) => element.$);
  const permissions = new Set(declarations.map((attributes) => attributes['android:name']));
  for (const attributes of declarations) {
    if (attributes['tools:node'] === 'remove') {
      permissions.delete(attributes['android:name']);
    }
  }
  return [...permissions].sort();
}

async function checkAndroidManifest(manifestPath) {
  const appManifest = await readAndroidManifestAsync(manifestPath);
  const permissions = mergePermissions([appManifest, ...(await readLibraryManifests())]);
  const attributes = getMainApplicationOrThrow(appManifest).$;
  console.log(`Android permissions: ${permissions.join(', ')}`);

  assert.deepEqual(permissions, EXPECTED_ANDROID_PERMISSIONS);
  assert(attributes['android:allowBackup'] === 'false', 'allowBackup must be false');
  assert(attributes['android:usesCleartextTraffic'] !== 'true', 'usesCleartextTraffic must be off');
}

async function checkInfoPlist(plistPath) {
  const infoPlist = parsePlist(await readFile(plistPath, 'utf8'));
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  console.log(`iOS permissions: ${usageKeys.join(', ')}`);

  assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
  assert(
    !infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads,
    'NSAllowsArbitraryLoads must be false',
  );
}

export default async function checkNativeProjects(temporaryDirectory) {
  const projectDirectory = path.join(temporaryDirectory, 'project');
  await generateNativeProjects(projectDirectory);
  await checkAndroidManifest(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  await checkInfoPlist(path.join(projectDirectory, 'ios/Rigwalk/Info.plist'));
}
