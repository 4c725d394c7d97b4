import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyDay, forAll } from '../../test/properties';
import { readTypedDay } from './typed-day';

test.each([
  '6.3.27',
  '06.03.2027',
  ' 6. 3. 2027\n',
  '6.3.2027.',
  '06 03 2027',
  '6-3-2027',
  '6,3,2027',
  '06032027',
  '2027-03-06',
  '2027/3/6',
  '６.３.２０２７',
  '6. März 2027',
  '6.\u00A0MÄRZ\u00A02027',
  '6. Ma\u0308rz 2027',
  '6 maerz 27',
  '6 Marz 2027',
  '6. Mrz. 2027',
])('%j is the sixth of March', (text) => {
  expect(readTypedDay(text)).toEqual({ day: '2027-03-06' });
});

test.each([
  ['25/03/2027', { day: '2027-03-25' }],
  ['03/03/2027', { day: '2027-03-03' }],
  ['29.2.2028', { day: '2028-02-29' }],
  ['03/06/2027', { problem: 'ambiguous' }],
  ['03/25/2027', { problem: 'no_such_day' }],
  ['29.2.2027', { problem: 'no_such_day' }],
  ['0.3.2027', { problem: 'no_such_day' }],
  ['6.3.', { problem: 'unreadable' }],
  ['6.3.202', { problem: 'unreadable' }],
  ['6 October 2027', { problem: 'unreadable' }],
  ['27-12-31', { problem: 'unreadable' }],
  ['27-12-2031', { day: '2031-12-27' }],
  ['31.12.0027', { problem: 'unreadable' }],
  ['0000-12-31', { problem: 'unreadable' }],
  ['morgen', { problem: 'unreadable' }],
])('%j gives %j', (text, read) => expect(readTypedDay(text)).toEqual(read));

test('every day is read back from each of its German spellings', () => {
  forAll(
    [anyDay, fc.constantFrom('numeric', '2-digit', 'short', 'long'), fc.constantFrom('numeric', '2-digit')],
    (day, month, year) => {
      const text = new Date(day).toLocaleDateString('de-DE', {
        timeZone: 'UTC',
        day: 'numeric',
        month,
        year,
      });
      expect(readTypedDay(text)).toEqual({ day });
    },
  );
});

test('a day that the calendar lacks never rolls over into another', () => {
  forAll([fc.integer({ min: 26, max: 34 }), fc.integer({ min: 1, max: 14 })], (date, month) => {
    const moment = new Date(Date.UTC(2027, month - 1, date));
    expect(readTypedDay(`${date}.${month}.2027`)).toEqual(
      moment.getUTCMonth() === month - 1
        ? { day: moment.toISOString().slice(0, 10) }
        : { problem: 'no_such_day' },
    );
  });
});
