import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { TEST_CODES, TEST_LOGINS, TEST_PASSWORD } from '../test-accounts';

const BUNDLE_PATTERN = /\.(hbc|js)$/;
const DEV_SOURCE_PATTERN = /(^|\/)(dev|test|e2e|bench)\/|\.test\.tsx?$/;
const THIRD_PARTY_SOURCE_PATTERN = /node_modules\/(?!@stationsklar\/)/;
const TEST_CREDENTIALS = [
  TEST_PASSWORD,
  ...Object.values(TEST_LOGINS).map(({ email }) => email),
  ...Object.values(TEST_CODES),
];

function inspectBundle(bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  if (!existsSync(sourceMapPath)) return [`${bundlePath} has no source map`];

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const devSources = sources.filter(
    (source) => DEV_SOURCE_PATTERN.test(source) && !THIRD_PARTY_SOURCE_PATTERN.test(source),
  );

  // Hermes stores a string as UTF-16 if it contains a non-ASCII character.
  const bundle = readFileSync(bundlePath);
  const credentials = TEST_CREDENTIALS.filter(
    (credential) => bundle.includes(credential) || bundle.includes(credential, 0, 'utf16le'),
  );

  return [...devSources, ...credentials].map((match) => `${bundlePath} contains ${match}`);
}

/** Returns one message for each dev or test source file and each test credential in the bundles under `outputDirectory`. */
export function findDevCode(outputDirectory: string): string[] {
  const bundlePaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((path) => BUNDLE_PATTERN.test(path))
    .map((path) => join(outputDirectory, path));
  if (bundlePaths.length === 0) return [`${outputDirectory} contains no bundle`];
  return bundlePaths.flatMap(inspectBundle);
}
