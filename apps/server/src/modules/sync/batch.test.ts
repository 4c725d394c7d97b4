import { expect, test } from 'vitest';
import { NOW, startApi } from '../../../test/api';
import { refusal } from '../../../test/client';
import { card } from '../../../test/records';

const api = await startApi();

test('a card state without updatedAt gets the server time', async () => {
  const { sync, id } = await api.register();
  const response = await sync({ cardStates: [card('a', { userId: id, updatedAt: undefined })] });
  expect(response.cardStates).toEqual([card('a', { updatedAt: NOW })]);
});

test('a profile without updatedAt gets the server time', async () => {
  const { sync } = await api.register();
  const profile = { level: 'B2', examDate: '2027-03-01', reminderTime: '19:30' };
  expect((await sync({ profile })).profile).toMatchObject({ ...profile, updatedAt: NOW });
});

test('an invalid updatedAt is rejected, not replaced', async () => {
  const { sync } = await api.register();
  const response = await sync({ cardStates: [card('a', { updatedAt: 'gestern' })] });
  expect(response).toMatchObject({ cardStates: [], rejected: [{ key: 'a' }] });
});

test.each([
  [3, '2027-01-02', { '2026-12-31': 1, '2027-01-01': 1, '2027-01-02': 1 }],
  [0, '2026-11-05', { '2026-11-05': 1 }],
  [0, null, {}],
])(
  'a streak with current=%i and lastActiveDate=%s is stored as days',
  async (current, lastActiveDate, expectedDays) => {
    const { sync, id } = await api.register();
    const response = await sync({ streak: { userId: id, current, longest: current, lastActiveDate } });
    expect(response.streak.days).toEqual(expectedDays);
  },
);

test('streak.days takes precedence over current and lastActiveDate', async () => {
  const { sync } = await api.register();
  const days = { '2027-01-07': 2 };
  const response = await sync({ streak: { days, current: 700, lastActiveDate: '2027-01-07' } });
  expect(response.streak.days).toEqual(days);
});

test.each([
  { current: 1_000_000_000, lastActiveDate: '2027-01-07' },
  { days: 'all', current: 1, lastActiveDate: '2027-01-07' },
  {},
])('the streak %j is an invalid request', async (streak) => {
  const { call } = await api.register();
  expect(await call('PUT /sync', { streak })).toMatchObject(refusal('invalid_request'));
});
