import fc from 'fast-check';
import { expect, test } from 'vitest';
import { forAll, nthDay } from '../../test/properties';
import { START } from '../../test/samples';
import { cardStateSchema } from '../sync/records';
import { isMastered, RATINGS, reschedule, reviewQueue } from './review';

const TODAY = nthDay(0);
const rated = (...ratings) => ratings.reduce((card, rating) => reschedule(card, rating, TODAY), undefined);
const repeated = (rating, times) =>
  Array.from({ length: times }, (_, index) => rated(...Array(index + 1).fill(rating)));

test('"Gut" gives 1, 3, 8, 20 and 50 days, and 365 at most', () => {
  expect(repeated('good', 9).map((card) => card.intervalDays)).toEqual([1, 3, 8, 20, 50, 125, 313, 365, 365]);
  expect(rated('good')).toEqual({ ease: 2.5, intervalDays: 1, dueAt: nthDay(1), lapses: 0 });
});

test('"Schwer" keeps the interval and lowers the ease by 0.15, to 1.3 at least', () => {
  expect(rated('hard')).toEqual({ ease: 2.35, intervalDays: 0, dueAt: TODAY, lapses: 0 });
  expect(rated('good', 'good', 'hard')).toMatchObject({ intervalDays: 3, dueAt: nthDay(3) });
  expect(repeated('hard', 9).map((card) => card.ease)).toEqual([
    2.35, 2.2, 2.05, 1.9, 1.75, 1.6, 1.45, 1.3, 1.3,
  ]);
});

test('"Nochmal" resets the interval, adds a lapse and leaves the ease alone', () => {
  expect(rated('good', 'hard', 'again')).toEqual({ ease: 2.35, intervalDays: 0, dueAt: TODAY, lapses: 1 });
});

test('25 days at an ease of 2.2 become 55, where floating point would give 56', () => {
  expect(reschedule({ ...rated('hard', 'hard'), intervalDays: 25 }, 'good', TODAY).intervalDays).toBe(55);
});

test('any ratings give a state that can be synced, due after its interval, with one lapse for each "Nochmal"', () => {
  forAll([fc.array(fc.constantFrom(...RATINGS), { minLength: 1, maxLength: 40, size: 'max' })], (ratings) => {
    const card = cardStateSchema.parse({
      cardId: 'card',
      updatedAt: START.toISOString(),
      ...rated(...ratings),
    });
    expect(card.dueAt).toBe(nthDay(card.intervalDays));
    expect(card.lapses).toBe(ratings.filter((rating) => rating === 'again').length);
    expect(reschedule(card, 'good', TODAY).intervalDays).toBeGreaterThan(Math.min(card.intervalDays, 364));
  });
});

test('a card is mastered from an interval of 8 days', () => {
  expect([undefined, { intervalDays: 7 }, { intervalDays: 8 }].map(isMastered)).toEqual([false, false, true]);
});

test('only new and due cards are rated, the longest overdue first, and the next due day is known', () => {
  const dueIn = { today: 0, overdue: -3, later: 9, soon: 2, removed: -9 };
  const states = Object.fromEntries(
    Object.entries(dueIn).map(([cardId, days]) => [cardId, { cardId, dueAt: nthDay(days) }]),
  );
  expect(reviewQueue(['today', 'new', 'overdue', 'later', 'soon'], states, TODAY)).toEqual({
    due: ['overdue', 'today'],
    unseen: ['new'],
    nextDueAt: nthDay(2),
  });
});
