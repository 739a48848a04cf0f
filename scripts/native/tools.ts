import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Runs one of the `expo` package's commands and returns its output. */
export function runExpoTool(tool: 'cli' | 'autolinking', toolArguments: string[]): string {
  return execFileSync(process.execPath, [`node_modules/expo/bin/${tool}`, ...toolArguments], {
    encoding: 'utf8',
  });
}

export function readText(...segments: string[]): string {
  return readFileSync(path.join(...segments), 'utf8');
}

/** Returns the paths of the files under `directory` whose names end with `suffix`. */
export function findFiles(directory: string, suffix: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith(suffix))
    .map((relativePath) => path.join(directory, relativePath));
}

/** Returns the first group of each match of `pattern`, without repeats and sorted. */
export function listMatches(text: string, pattern: RegExp): string[] {
  return [...new Set([...text.matchAll(pattern)].map((match) => String(match[1])))].sort();
}

export function withTemporaryDirectory(task: (directory: string) => void): void {
  const directory = mkdtempSync(path.join(tmpdir(), 'bell-lap-'));
  try {
    task(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
