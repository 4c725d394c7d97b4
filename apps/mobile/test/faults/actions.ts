import {
  addDays,
  dayOf,
  evaluate,
  RATINGS,
  READ_AND_PICK,
  startDialogueRound,
  startRound,
} from '@stationsklar/core';
import { times } from '../../../server/test/client';
import { cardRated, itemAnswered, preferencesEdited } from '../../src/features/records/changes';
import { COMPACTION_THRESHOLD } from '../../src/features/records/journal';
import { createRoundSession, savedRound } from '../../src/features/rounds/round-session';
import { saveAttempt, simulationRef, startAttempt } from '../../src/features/simulation/attempts';
import { createCardIds, createChoice, createExam, rateCards } from '../learning';

const EXAM = createExam(2);
const LAST_WRITE_WINS_COLLECTIONS = ['cardStates', 'itemResults', 'activityProgress', 'profile'];
// A small id space makes conflicts between the phones frequent.
const SHARED_ITEM_IDS = ['a', 'b', 'c'];

// An action returns nothing, `{ round }` after an answer, or `{ result, savePromise }` after saving a simulation.

function submitAnswer({ learner, now }, activity, round, choice, createChange?) {
  const session = createRoundSession(learner.records, activity, round, now);
  session.submit({ choice, right: true }, createChange);
  return { round: session.state.getState().round };
}

function answerDrill(phone, random, activityType, createChange) {
  const itemIds = [random.pickItem(SHARED_ITEM_IDS), random.nextId()];
  const round =
    savedRound(phone.learner.records, activityType) ?? startRound(random.nextId(), itemIds, phone.now());
  return submitAnswer(
    phone,
    { activityId: activityType, activityType },
    round,
    random.nextId(),
    createChange,
  );
}

function rateFlashcard(phone, random) {
  return answerDrill(phone, random, 'flashcards', (cardId, day) =>
    cardRated(phone.learner.records, cardId, random.pickItem(RATINGS), day),
  );
}

function answerCollocation(phone, random) {
  return answerDrill(phone, random, 'collocations', (itemId, day) =>
    itemAnswered(phone.learner.records, itemId, createChoice(random.nextId()), day),
  );
}

/** Starts an attempt, answers its next turn or saves its result. */
function advanceSimulation(phone, random) {
  const { learner, now } = phone;
  const round = savedRound(learner.records, EXAM.id);
  if (!round) {
    return startAttempt(learner, EXAM.id, startDialogueRound(random.nextId(), EXAM, READ_AND_PICK, now()));
  }
  if (!round.finishedAt) {
    return submitAnswer(phone, simulationRef(EXAM.id), round, random.pickItem(['good', 'unclear']));
  }
  const result = evaluate(EXAM, round);
  return { result, savePromise: saveAttempt(learner, result, round) };
}

function editProfile({ learner: { records } }, random) {
  records.commit([preferencesEdited(records, { examDate: addDays('2028-01-01', random.nextInt(1000)) })]);
}

export function triggerCompaction(phone, random) {
  rateCards(phone, createCardIds(COMPACTION_THRESHOLD), random.pickItem(RATINGS));
}

const WEIGHTED_ACTIONS = [
  ...times(4, () => rateFlashcard),
  ...times(4, () => answerCollocation),
  ...times(9, () => advanceSimulation),
  ...times(2, () => editProfile),
  triggerCompaction,
];

/** Performs one user action on `phone` and records its effects in `model`. */
export async function performAction(phone, random, model, action = random.pickItem(WEIGHTED_ACTIONS)) {
  const { learner, state: stateBefore, clockRollback } = phone;
  const { records } = learner;
  const { round, result, savePromise } = action(phone, random) ?? {};
  const hasSaveFailed =
    savePromise &&
    (await savePromise.then(
      () => false,
      () => true,
    ));
  const stateAfter = records.state.getState();
  await records.save();
  const wasKilled = phone.learner !== learner;
  const isPersisted = !hasSaveFailed && !wasKilled && !records.saveFailed.getState();

  for (const collection of LAST_WRITE_WINS_COLLECTIONS) {
    for (const [key, record] of Object.entries(stateAfter[collection])) {
      const previous = stateBefore[collection][key];
      if (record === previous) continue;
      // A rollback hides the time of an update, whose `updatedAt` becomes the previous one plus 1 ms, not of an insert.
      model.recordUpdate(collection, key, {
        record,
        isPersisted,
        clockRollback: previous ? clockRollback : null,
      });
    }
  }
  if (result) model.recordResult(result, isPersisted);
  if (round?.finishedAt && round.answers.length > 0) {
    model.recordRound(dayOf(new Date(round.finishedAt)), { phone, isPersisted });
  }
}
