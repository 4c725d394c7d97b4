import { expect, test } from 'vitest';
import { describeError } from './run-command';

test.each([
  [{ code: '3D000' }, 'PostgreSQL rejects DATABASE_URL (cause).'],
  [{ code: '28000' }, 'PostgreSQL rejects DATABASE_URL (cause).'],
  [{ code: '28P01' }, 'PostgreSQL rejects DATABASE_URL (cause).'],
  [{ code: 'EADDRNOTAVAIL', syscall: 'listen' }, 'The server cannot listen on HOST and PORT (cause).'],
  [{ code: 'EACCES', syscall: 'listen' }, 'The server cannot listen on HOST and PORT (cause).'],
])('an error with %j names the setting', (properties, expectedMessage) => {
  expect(describeError(Object.assign(new Error('cause'), properties))).toBe(expectedMessage);
});
