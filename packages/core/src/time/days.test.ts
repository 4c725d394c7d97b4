import { TZDate } from '@date-fns/tz';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { forAll, nthDay } from '../../test/properties';
import { reschedule } from '../learning/review';
import { streakOf } from '../learning/streak';
import { addDays, dayOf, daysBetween, instantSchema, startOfDay } from './days';

const dayIn = (zone, instant) => dayOf(new TZDate(instant, zone));
const inBerlin = (instant) => dayIn('Europe/Berlin', instant);

// Santiago and Cairo change their clocks at midnight, and Lord Howe by half an hour.
describe.each([
  ['UTC', 0],
  ['Europe/Berlin', -60],
  ['America/Santiago', 180],
  ['Africa/Cairo', -120],
  ['Asia/Kolkata', -330],
  ['Australia/Lord_Howe', -660],
  ['Pacific/Kiritimati', -840],
  ['Pacific/Pago_Pago', 660],
])('on a device in %s', (zone, januaryOffset) => {
  beforeAll(() => {
    vi.stubEnv('TZ', zone);
    expect(new Date(2027, 0, 7).getTimezoneOffset()).toBe(januaryOffset);
  });
  afterAll(() => vi.unstubAllEnvs());

  test('the day turns at local midnight', () => {
    expect(dayOf(new Date(2027, 11, 31, 23, 59, 59, 999))).toBe('2027-12-31');
    expect(dayOf(new Date(2028, 0, 1))).toBe('2028-01-01');
  });

  test('each day of two years is followed by the next', () => {
    const days = Array.from({ length: 731 }, (_, count) => nthDay(count));
    expect(days.map((day) => dayOf(startOfDay(day)))).toEqual(days);
    expect(days.slice(0, -1).map((day) => addDays(day, 1))).toEqual(days.slice(1));
    expect(streakOf(days, days.at(-1)).current).toBe(731);
  });

  test('adding and counting days agree with the calendar', () => {
    forAll([fc.nat(730), fc.integer({ min: -400, max: 400 })], (start, count) => {
      expect(addDays(nthDay(start), count)).toBe(nthDay(start + count));
      expect(daysBetween(nthDay(start), nthDay(start + count))).toBe(count);
    });
  });

  test.each([
    ['two minutes across midnight', '2027-01-07T23:59+01:00', '2027-01-08T00:01+01:00', 1],
    ['the 23-hour day in March', '2027-03-28T00:00+01:00', '2027-03-29T00:00+02:00', 1],
    ['less than 24 hours around that day', '2027-03-27T23:45+01:00', '2027-03-29T00:15+02:00', 2],
    [
      'more than 24 hours within the 25-hour day in October',
      '2027-10-31T00:00+02:00',
      '2027-10-31T23:59+01:00',
      0,
    ],
    ['more than 48 hours up to its end', '2027-10-30T00:00+02:00', '2027-10-31T23:59+01:00', 1],
  ])('countdown, review and streak go by the calendar over %s', (_span, from, to, days) => {
    const [first, second] = [from, to].map(inBerlin);
    expect(daysBetween(first, second)).toBe(days);
    expect(reschedule(undefined, 'good', first).dueAt <= second).toBe(days >= 1);
    expect(streakOf([...new Set([first, second])], second).current).toBe(days === 1 ? 2 : 1);
  });

  test('flying west into yesterday keeps the streak and makes no card due early', () => {
    const days = ['2027-01-07T04:00Z', '2027-01-07T16:30Z'].map((instant) => dayIn('Asia/Manila', instant));
    const landed = inBerlin('2027-01-07T22:30Z');
    expect([...days, landed]).toEqual(['2027-01-07', '2027-01-08', '2027-01-07']);
    expect(streakOf(days, landed).current).toBe(2);
    expect(daysBetween(landed, reschedule(undefined, 'good', days[1]).dueAt)).toBe(2);
  });

  test('flying east begins the next day early', () => {
    const days = [inBerlin('2027-01-07T05:00Z'), dayIn('Asia/Manila', '2027-01-07T20:00Z')];
    expect(streakOf(days, days[1])).toEqual({ current: 2, longest: 2, lastActiveDate: '2027-01-08' });
  });
});

test.each(['2027-01-07T10:00:00Z', '2027-01-07T11:00:00+01:00', '2027-01-07T10:00:00.000400Z'])(
  'the instant %s gets the one spelling',
  (text) => {
    expect(instantSchema.parse(text)).toBe('2027-01-07T10:00:00.000Z');
  },
);

test.each(['2027-01-07', '2027-01-07T10:00:00', '2027-02-30T10:00:00Z', '9999-12-31T23:59:59-12:00'])(
  '%s is no instant',
  (text) => {
    expect(instantSchema.safeParse(text).success).toBe(false);
  },
);
