import { afterEach, expect, test, vi } from 'vitest';
import { counted, formatDay, inDays, megabytes, minutesAndSeconds, percent } from './german';

afterEach(() => vi.unstubAllEnvs());

test('only one takes the singular', () => {
  expect([0, 1, 30].map((count) => counted(count, 'Tag', 'Tage'))).toEqual(['0 Tage', '1 Tag', '30 Tage']);
});

test('near days have names', () => expect([0, 1, 2].map(inDays)).toEqual(['heute', 'morgen', 'in 2 Tagen']));

test('figures have a decimal comma and stay on one line with their unit', () => {
  expect([percent(70), megabytes(1_260_000), megabytes(0)]).toEqual([
    '70\u00A0%',
    '1,3\u00A0MB',
    '0,0\u00A0MB',
  ]);
});

test('a duration reads like a clock', () => {
  expect([0, 59, 60, 754].map(minutesAndSeconds)).toEqual(['0:00', '0:59', '1:00', '12:34']);
});

test.each(['Europe/Berlin', 'Pacific/Pago_Pago', 'Pacific/Kiritimati'])(
  'a day reads the same, in German, in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    const styles = {
      spoken: 'Montag, 1. März',
      long: '1. März 2027',
      typed: '01.03.2027',
      short: '1.3.',
      month: 'März 2027',
      weekday: 'Mo',
    };
    for (const [style, text] of Object.entries(styles)) expect(formatDay('2027-03-01', style)).toBe(text);
  },
);
