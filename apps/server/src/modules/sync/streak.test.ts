import { expect, test } from 'vitest';
import { startApi } from '../../../test/api';

const api = await startApi();

const january = (...dates) => ({
  streak: { days: Object.fromEntries(dates.map((date) => [`2027-01-0${date}`, 1])) },
});

test('the figures follow the union of the days, in whatever order these arrive', async () => {
  const { sync } = await api.register();
  expect((await sync()).streak).toEqual({ days: {}, current: 0, longest: 0, lastActiveDate: null });
  expect((await sync(january(1, 2, 3))).streak).toMatchObject({ current: 0, longest: 3 });
  expect((await sync(january(6, 7))).streak).toMatchObject({ current: 2, longest: 3 });
  expect((await sync({ streak: { days: { '2027-01-07': 4 } } })).streak).toMatchObject({
    current: 2,
    longest: 3,
  });

  const { cursor } = await sync(january(4, 5));
  expect((await sync({ cursor })).streak).toEqual({
    days: {},
    current: 7,
    longest: 7,
    lastActiveDate: '2027-01-07',
  });
});

test.each([
  ['2027-01-09T11:59:59Z', 2],
  ['2027-01-09T12:00:00Z', 0],
])('a streak lasts until the next day has ended everywhere: at %s it is %i', async (instant, current) => {
  const { sync, email } = await api.register();
  await sync(january(6, 7));
  api.setClock(instant);
  const phone = await api.login(email);
  expect((await phone.sync()).streak).toMatchObject({ current, longest: 2 });
});
