import { afterEach, expect, test, vi } from 'vitest';
import { readServerSettings } from './settings';

const VALID_SETTINGS = {
  DATABASE_URL: 'postgres://user:password@127.0.0.1:5432/stationsklar',
  JWT_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://user:password@127.0.0.1:465',
  MAIL_FROM: 'post@example.org',
  HOST: '127.0.0.1',
};

function readSettingsWith(name, value) {
  for (const entry of Object.entries({ ...VALID_SETTINGS, [name]: value })) vi.stubEnv(...entry);
  return readServerSettings();
}

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['DATABASE_URL', 'postgres://user:pa/ss@127.0.0.1:5432/stationsklar'],
  ['DATABASE_URL', 'postgres://user:pa#ss@127.0.0.1:5432/stationsklar'],
  ['SMTP_URL', 'smtps://user:pa/ss@127.0.0.1:465'],
  ['HOST', 'http://127.0.0.1'],
  ['HOST', '127.0.0.1:4000'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['TRUST_PROXY', '10.0.0.1, ::/0'],
])('%s=%s fails with an error that names the setting', (name, value) => {
  expect(() => readSettingsWith(name, value)).toThrow(new RegExp(`^${name} must`));
});

test.each([
  ['DATABASE_URL', 'postgres://user:pa%2Fss@127.0.0.1:5432/stationsklar'],
  ['DATABASE_URL', 'postgres://user@/stationsklar?host=/run/postgresql'],
  ['HOST', '0.0.0.0'],
  ['HOST', '::'],
  ['HOST', 'localhost'],
])('%s=%s is accepted', (name, value) => {
  expect(readSettingsWith(name, value)[name]).toBe(value);
});
