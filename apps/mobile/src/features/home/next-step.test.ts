import { describe, expect, test } from 'vitest';
import { idsOf } from '../../../../../packages/core/test/samples';
import {
  allDone,
  answered,
  cardDue,
  examOn,
  FREE,
  itemsOf,
  missed,
  openRound,
  PREMIUM,
  recordsOf,
  TODAY,
} from '../../../test/sample-progress';
import { dailyPace, getNextStep, roundToResume } from './next-step';

function withCards(count) {
  const deck = { ...FREE.activities.get('free.flashcards'), itemIds: idsOf(count) };
  return { ...FREE, activities: new Map(FREE.activities).set(deck.id, deck) };
}

describe('"Weiterlernen"', () => {
  const later = { second: 1 };

  test('is absent for a new learner', () => expect(roundToResume(FREE, recordsOf())).toBeUndefined());

  test.each([
    ['opens the latest open round', openRound('free.flashcards', ['free.card.1'], later), 'free.flashcards'],
    ['opens a mixed round', openRound('mixed:mistakes', ['gone.1', 'free.verb.1'], later), 'mixed:mistakes'],
    ['keeps a locked round, for the paywall', openRound('paid.talk', ['paid.talk.1'], later), 'paid.talk'],
    ['skips a completed round', openRound('free.flashcards', [], { ...later, completed: true }), 'free.talk'],
    ['skips removed content', openRound('gone', ['gone.1'], later), 'free.talk'],
  ])('%s', (_rule, latest, activityId) => {
    expect(roundToResume(FREE, recordsOf(openRound('free.talk', ['free.talk.1']), latest)).activityId).toBe(
      activityId,
    );
  });
});

const mistakes = (count) =>
  itemsOf('case.exam2')
    .slice(0, count)
    .map((id) => missed(id));
const dueCards = (count) => idsOf(count).map((id) => cardDue(id, TODAY));

test.each([
  ['a new learner', FREE, [], 'free.talk', 'Damit beginnt das Modul „Der erste Tag“'],
  ['a begun module', PREMIUM, allDone('paid.card'), 'paid.collocations', '„Der Nachtdienst“ weiter'],
  ['a begun module that is locked again', FREE, allDone('paid.card'), 'free.talk', 'Damit beginnt'],
  ['4 mistakes', PREMIUM, mistakes(4), 'free.talk', 'Damit beginnt'],
  ['5 mistakes', PREMIUM, mistakes(5), 'mixed:mistakes', '5 Fehler warten'],
  ['9 due cards', withCards(10), dueCards(9), 'free.talk', 'Damit beginnt'],
  ['10 due cards', withCards(10), dueCards(10), 'mixed:flashcards', '10 Karten sind'],
  ['an exam in 15 days', PREMIUM, [examOn('2027-01-22')], 'free.talk', 'Damit beginnt'],
  ['an exam in 14 days', PREMIUM, [examOn('2027-01-21')], 'case.exam1', 'Ihre Prüfung ist bald'],
  [
    'a near exam after a simulation today',
    PREMIUM,
    [examOn('2027-01-21'), openRound('case.exam1', [], { completed: true })],
    'free.talk',
    'Damit beginnt',
  ],
  ['a near exam without premium', FREE, [examOn('2027-01-21')], 'free.talk', 'Damit beginnt'],
  ['an exam that is over', PREMIUM, [examOn('2027-01-06')], 'free.talk', 'Damit beginnt'],
  [
    'finished modules',
    PREMIUM,
    ['free', 'paid', 'case.exam1'].flatMap(allDone),
    'case.exam2',
    'Dieser Fall fehlt',
  ],
  [
    'one last mistake',
    FREE,
    [...allDone('free'), missed('free.verb.1')],
    'mixed:mistakes',
    '1 Fehler wartet',
  ],
  [
    'one last card',
    FREE,
    [...allDone('free'), cardDue('free.card.1', TODAY)],
    'mixed:flashcards',
    '1 Karte ist',
  ],
  ['nothing left', FREE, allDone('free'), 'mixed:collocations', 'Alles erledigt'],
])('the proposal for %s', (_case, course, changes, id, reason) => {
  expect(getNextStep(course, recordsOf(changes), TODAY)).toMatchObject({
    id,
    reason: expect.stringContaining(reason),
  });
});

test.each([
  ['4 free rounds in 2 days', FREE, [examOn('2027-01-09')], 2],
  ['10 rounds in 3 days', PREMIUM, [examOn('2027-01-10')], 4],
  ['23 cards, which are 3 rounds, and 3 more', withCards(23), [examOn('2027-01-08')], 6],
  [
    'a half-finished conversation, which is still a round',
    FREE,
    [examOn('2027-01-08'), answered('free.talk.1')],
    4,
  ],
  ['no date', FREE, [], null],
  ['the day of the exam', FREE, [examOn(TODAY)], null],
  ['nothing left', FREE, [examOn('2027-01-09'), ...allDone('free')], null],
])('the daily pace for %s', (_case, course, changes, pace) => {
  expect(dailyPace(course, recordsOf(changes), TODAY)).toBe(pace);
});
