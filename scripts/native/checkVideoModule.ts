import assert from 'node:assert/strict';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { findFiles, listMatches, readText, runExpoTool } from './tools';

const MODULE_DIRECTORY = 'modules/video-renderer';

function checkSyntax(language: string, extension: string): void {
  const filePaths = findFiles(MODULE_DIRECTORY, extension);
  assert(filePaths.length > 0, `${MODULE_DIRECTORY} has no ${extension} file`);
  for (const filePath of filePaths) {
    const errorNodes = parse(language, readText(filePath))
      .root()
      .findAll({ rule: { kind: 'ERROR' } });
    assert.deepEqual(
      errorNodes.map((node) => `${filePath}:${node.range().start.line + 1}`),
      [],
    );
  }
}

function readMedia3Versions(packageDirectory: string): string[] {
  return listMatches(
    readText(packageDirectory, 'android/build.gradle'),
    /androidxMedia3Version = "(.+)"/g,
  );
}

/** Checks what can be checked of the native module without compiling it. */
export function checkVideoModule(): void {
  for (const platform of ['apple', 'android']) {
    assert.match(
      runExpoTool('autolinking', ['resolve', '--platform', platform, '--json']),
      /VideoRendererModule/,
    );
  }
  registerDynamicLanguage({ kotlin, swift });
  checkSyntax('kotlin', '.kt');
  checkSyntax('swift', '.swift');
  assert.deepEqual(
    readMedia3Versions(MODULE_DIRECTORY),
    readMedia3Versions('node_modules/expo-video'),
  );
  console.log(
    'video-renderer: autolinked on both platforms, parses, and matches the Media3 of expo-video',
  );
}
