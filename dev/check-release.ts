import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findDevCode } from './release/dev-code';
import { findSizeViolations, formatMegabytes, measureExport } from './release/export-size';

const ROOT_DIRECTORY = join(import.meta.dirname, '..');
const APP_OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'apps/mobile/dist');
const SERVER_OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'apps/server/dist');

function buildRelease(): void {
  // The export clears Metro's cache in TMPDIR, which a running `npm run dev` would otherwise share.
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'stationsklar-release-'));
  const env = { ...process.env, TMPDIR: temporaryDirectory };
  try {
    for (const script of ['build', 'build:app']) {
      execFileSync('npm', ['run', '-s', script], { cwd: ROOT_DIRECTORY, env, stdio: 'inherit' });
    }
  } finally {
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }
}

buildRelease();

const sizes = {
  android: measureExport(APP_OUTPUT_DIRECTORY, 'android'),
  ios: measureExport(APP_OUTPUT_DIRECTORY, 'ios'),
};
for (const [platform, { bytecode, total }] of Object.entries(sizes)) {
  console.log(`${platform}: bytecode ${formatMegabytes(bytecode)}, total ${formatMegabytes(total)}`);
}

const violations = [
  ...findDevCode(APP_OUTPUT_DIRECTORY),
  ...findDevCode(SERVER_OUTPUT_DIRECTORY),
  ...findSizeViolations(sizes.android),
];
if (violations.length > 0) {
  console.error(violations.join('\n'));
  process.exitCode = 1;
} else {
  console.log('The release bundles contain no dev or test code and are within the size limits.');
}
