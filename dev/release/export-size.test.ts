import { expect, test } from 'vitest';
import { findSizeViolations, measureExport } from './export-size';
import { createOutputDirectory } from './test/output-directory';

function createAndroidExport() {
  const android = { bundle: 'android.hbc', assets: [{ path: 'font' }, { path: 'font' }] };
  return createOutputDirectory({
    'metadata.json': JSON.stringify({ fileMetadata: { android } }),
    'android.hbc': '12345',
    'android.hbc.map': '123',
    font: '12',
  });
}

test('counts the bundle and each distinct asset', () => {
  expect(measureExport(createAndroidExport(), 'android')).toEqual({ bytecode: 5, total: 7 });
});

test('throws for a platform that was not exported', () => {
  expect(() => measureExport(createAndroidExport(), 'ios')).toThrow('no export for ios');
});

test('accepts sizes at the limits', () => {
  expect(findSizeViolations({ bytecode: 6_000_000, total: 7_500_000 })).toEqual([]);
});

test('reports bytecode above 6 MB', () => {
  expect(findSizeViolations({ bytecode: 6_000_001, total: 7_000_000 })).toEqual([
    'Android bytecode size of 6000001 bytes exceeds 6000000 bytes',
  ]);
});

test('reports a total above 7.5 MB', () => {
  expect(findSizeViolations({ bytecode: 5_000_000, total: 7_500_001 })).toEqual([
    'Android total size of 7500001 bytes exceeds 7500000 bytes',
  ]);
});
