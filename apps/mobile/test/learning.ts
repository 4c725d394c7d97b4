import { COLLECTION_NAMES, dayOf } from '@stationsklar/core';
import { times } from '../../server/test/client';
import { smallCourse } from '../../server/test/small-course';
import { createAccountData } from '../src/features/learner/account-data';
import { cardRated, itemAnswered } from '../src/features/records/changes';
import { openRecordStore } from '../src/features/records/record-store';
import { fileTranscript, withTranscript } from '../src/features/records/transcripts';
import { memoryFiles, memoryStore } from './memory-storage';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Opens the record store of account `ana` without a server. `reopen` loads only what was persisted. */
export async function openRecords(now, disk = { storage: memoryStore(), files: memoryFiles() }) {
  const data = createAccountData('ana', disk);
  const records = await openRecordStore(data, now);
  return { ...disk, data, records, getState: records.state.getState, reopen: () => openRecords(now, disk) };
}

/** A simulation of 300 seconds. Each turn has the options `good` and `unclear`. */
export function createExam(turnCount) {
  const [exam] = smallCourse().cases[0].parts;
  return { ...exam, turns: times(turnCount, (index) => ({ ...exam.turns[0], id: `turn${index}` })) };
}

export const createChoice = (id, right = true) => ({ id, text: id, right, fault: null });

export const createCardIds = (count) => times(count, (index) => `card${index}`);

export function answerItem({ learner: { records }, now }, itemId, choiceId) {
  records.commit([itemAnswered(records, itemId, createChoice(choiceId), dayOf(now()))]);
  return records.save();
}

export function rateCards({ learner: { records }, now }, cardIds, rating = 'good') {
  records.commit(cardIds.map((id) => cardRated(records, id, rating, dayOf(now()))));
  return records.save();
}

export async function saveResult({ learner: { records, data } }, result) {
  records.commit([await fileTranscript(data, result)]);
  await records.save();
}

/** Every synced collection on a phone, with the transcript attached to each simulation result. */
export async function readAllRecords({ learner: { records, data } }) {
  const state = records.state.getState();
  const results = await Promise.all(
    Object.values(state.simulationResults).map((result) => withTranscript(data, result)),
  );
  return {
    ...Object.fromEntries(COLLECTION_NAMES.map((name) => [name, state[name]])),
    simulationResults: Object.fromEntries(results.map((result) => [result.id, result])),
  };
}
