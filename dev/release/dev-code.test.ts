import { expect, test } from 'vitest';
import { TEST_CODES, TEST_LOGINS, TEST_PASSWORD } from '../test-accounts';
import { findDevCode } from './dev-code';
import { createOutputDirectory } from './test/output-directory';

function createBundle({ content = 'code', sources = [] }) {
  return createOutputDirectory({ 'index.hbc': content, 'index.hbc.map': JSON.stringify({ sources }) });
}

test.each(['/apps/mobile/src/services/device/device-files.ts', '/node_modules/library/dev/index.js'])(
  'accepts the source %s',
  (source) => {
    expect(findDevCode(createBundle({ sources: [source] }))).toEqual([]);
  },
);

test.each([
  '/dev/app/local-billing.ts',
  '../../../dev/local-store.ts',
  '/node_modules/@stationsklar/dev/local-store.ts',
  '/apps/mobile/test/memory-accounts.ts',
  '/packages/core/src/random.test.ts',
])('reports the source %s', (source) => {
  expect(findDevCode(createBundle({ sources: [source] }))).toEqual([expect.stringContaining(source)]);
});

test.each([TEST_PASSWORD, TEST_LOGINS.premium.email, TEST_CODES.valid])(
  'reports the credential %s',
  (credential) => {
    const content = `code${credential}code`;
    expect(findDevCode(createBundle({ content }))).toEqual([expect.stringContaining(credential)]);
  },
);

test('reports a credential in a UTF-16 string', () => {
  const content = Buffer.from(`für ${TEST_PASSWORD}`, 'utf16le');
  expect(findDevCode(createBundle({ content }))).toEqual([expect.stringContaining(TEST_PASSWORD)]);
});

test('reports a directory without a bundle', () => {
  expect(findDevCode(createOutputDirectory({}))).toEqual([expect.stringContaining('no bundle')]);
});

test('reports a bundle without a source map', () => {
  expect(findDevCode(createOutputDirectory({ 'main.js': '' }))).toEqual([
    expect.stringContaining('no source map'),
  ]);
});
