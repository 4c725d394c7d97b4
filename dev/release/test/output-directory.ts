import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Creates a temporary directory with the given files and removes it after the test. */
export function createOutputDirectory(contentsByName) {
  const directory = mkdtempSync(join(tmpdir(), 'stationsklar-build-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [name, content] of Object.entries(contentsByName)) writeFileSync(join(directory, name), content);
  return directory;
}
