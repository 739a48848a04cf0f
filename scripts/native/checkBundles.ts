import assert from 'node:assert/strict';
import { statSync } from 'node:fs';

import { findFiles, readText, runExpoTool, withTemporaryDirectory } from './tools';

/** React Native ships no Hermes compiler for Linux on Arm. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

function formatTotalSize(filePaths: string[]): string {
  const stats = filePaths.map((filePath) => statSync(filePath)).filter((stat) => stat.isFile());
  return `${(stats.reduce((total, stat) => total + stat.size, 0) / 1e6).toFixed(2)} MB`;
}

/** Builds both release bundles, and checks that they hold nothing from `dev/` or `test/`. */
export function checkBundles(): void {
  for (const platform of ['ios', 'android']) {
    withTemporaryDirectory((outputDirectory) => {
      const bytecodeArguments = HAS_HERMES_COMPILER ? [] : ['--no-bytecode'];
      runExpoTool('cli', [
        'export',
        '--platform',
        platform,
        '--source-maps',
        '--output-dir',
        outputDirectory,
        ...bytecodeArguments,
      ]);

      const [mapPath] = findFiles(outputDirectory, '.map');
      assert(mapPath, `The ${platform} export has no source map`);
      const { sources } = JSON.parse(readText(mapPath)) as { sources: string[] };
      const projectSources = sources.filter((source) => !source.includes('node_modules'));
      assert(projectSources.includes('/src/services/device/createDeviceServices.ts'));
      assert.deepEqual(
        projectSources.filter((source) => /^\/(dev|test)\/|\.test\./.test(source)),
        [],
      );

      const bundleSize = formatTotalSize([mapPath.replace(/\.map$/, '')]);
      const assetSize = formatTotalSize(findFiles(`${outputDirectory}/assets`, ''));
      console.log(`${platform}: bundle ${bundleSize}, assets ${assetSize}, nothing from dev/`);
    });
  }
}
