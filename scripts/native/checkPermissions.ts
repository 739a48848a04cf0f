import assert from 'node:assert/strict';
import { cpSync, existsSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { listMatches, readText, runExpoTool, withTemporaryDirectory } from './tools';

const ANDROID_PERMISSIONS = ['CAMERA', 'RECORD_AUDIO', 'VIBRATE'];
const IOS_USAGE_KEYS = ['Camera', 'Microphone', 'PhotoLibraryAdd'];

/** Returns the manifests that Gradle merges into the app's from the installed packages. */
function readLibraryManifests(): string[] {
  const { packages } = JSON.parse(readText('package-lock.json')) as { packages: object };
  return Object.keys(packages)
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((manifestPath) => readText(manifestPath));
}

function checkAndroid(projectDirectory: string): void {
  const mainManifest = readText(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  const releaseManifest = readText(projectDirectory, 'android/app/src/release/AndroidManifest.xml');
  const declared = listMatches(
    [mainManifest, ...readLibraryManifests()].join(),
    /<uses-permission[^>]*permission\.(\w+)"/g,
  );
  const removed = listMatches(releaseManifest, /permission\.(\w+)" tools:node="remove"/g);

  assert.deepEqual(
    declared.filter((permission) => !removed.includes(permission)),
    ANDROID_PERMISSIONS,
  );
  assert.match(mainManifest, /android:allowBackup="false"/);
  console.log(`android: release keeps ${ANDROID_PERMISSIONS.join(', ')}; backup is off`);
}

function checkIos(projectDirectory: string): void {
  const infoPlist = readText(projectDirectory, 'ios/BellLap/Info.plist');
  assert.deepEqual(listMatches(infoPlist, /NS(\w+)UsageDescription/g), IOS_USAGE_KEYS);
  console.log(`ios: declares ${IOS_USAGE_KEYS.join(', ')}`);
}

/** Generates the native projects in a copy, which leaves a developer's `ios/` and `android/` alone. */
export function checkPermissions(): void {
  withTemporaryDirectory((projectDirectory) => {
    for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
      cpSync(name, path.join(projectDirectory, name), { recursive: true });
    }
    symlinkSync(
      path.resolve('node_modules'),
      path.join(projectDirectory, 'node_modules'),
      'junction',
    );
    runExpoTool('cli', ['prebuild', projectDirectory, '--no-install']);
    checkAndroid(projectDirectory);
    checkIos(projectDirectory);
  });
}
