import { expect, test } from 'vitest';
import { Failure, failureOf, messageFor } from './failure';

const GENERAL = 'Das hat nicht geklappt. Bitte versuchen Sie es noch einmal.';

test('being offline has its fixed wording', () => {
  expect(messageFor(new Failure('offline'))).toBe('Offline – bitte später erneut');
});

test('each refusal that a learner can act on has a message of its own', () => {
  const codes =
    'invalid_credentials wrong_password weak_password email_taken invalid_reset_code locked unknown expired no_seats invalid_receipt receipt_used unauthorized unavailable'.split(
      ' ',
    );
  expect(new Set([GENERAL, ...codes.map((code) => messageFor(new Failure(code)))]).size).toBe(
    codes.length + 1,
  );
});

test.each([
  [undefined, '1 Minute'],
  [1, '1 Minute'],
  [61, '2 Minuten'],
  [900, '15 Minuten'],
])('a wait of %s seconds is told as %s', (retryAfterSec, wait) => {
  expect(messageFor(new Failure('rate_limited', { retryAfterSec }))).toBe(
    `Zu viele Versuche. Bitte warten Sie ${wait}.`,
  );
});

test.each([new TypeError('undefined is not a function'), { code: 'locked' }, 'text', null])(
  '%s is kept as the cause and never shown',
  (thrown) => {
    expect(failureOf(thrown)).toMatchObject({ code: 'internal', cause: thrown });
    expect(messageFor(thrown)).toBe(GENERAL);
  },
);
