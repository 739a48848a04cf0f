const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Permissions that the template and libraries declare and the app never uses. */
const UNUSED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

const RELEASE_MANIFEST = [
  '<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">',
  ...UNUSED_PERMISSIONS.map(
    (name) => `  <uses-permission android:name="android.permission.${name}" tools:node="remove" />`,
  ),
  '</manifest>',
].join('\n');

/**
 * Removes the unused permissions from release builds only. `android.blockedPermissions` would also
 * cut a debug build off from Metro.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const releaseDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/release',
      );
      await mkdir(releaseDirectory, { recursive: true });
      await writeFile(path.join(releaseDirectory, 'AndroidManifest.xml'), RELEASE_MANIFEST);
      return modConfig;
    },
  ]);
