import type { Round, SimulationResult } from '@stationsklar/core';
import type { Learner } from '../learner/open-learner';
import { fileTranscript } from '../records/transcripts';
import { roundClosed, roundSaved, type ActivityRef } from '../rounds/round-session';

type Parts = Pick<Learner, 'records' | 'data'>;

export function simulationRef(dialogueId: string): ActivityRef {
  return { activityId: dialogueId, activityType: 'simulation' };
}

/** Unlike other rounds, an attempt is saved before its first answer, so that its clock runs on after a kill. */
export function startAttempt({ records }: Parts, dialogueId: string, round: Round): void {
  records.commit([roundSaved(records, simulationRef(dialogueId), round)]);
}

/** Idempotent: the first result with `result.id` is kept. Rejects if the write fails. */
export async function saveAttempt(
  { records, data }: Parts,
  result: SimulationResult,
  round: Round,
): Promise<void> {
  const isNew = !(result.id in records.state.getState().simulationResults);
  const resultChanges = isNew ? [await fileTranscript(data, result)] : [];
  records.commit([...resultChanges, roundClosed(records, simulationRef(result.dialogueId), round)]);
  await records.save();
  if (records.saveFailed.getState()) throw new Error(`Failed to persist simulation result ${result.id}`);
}

export function discardAttempt({ records }: Parts, dialogueId: string, round: Round): void {
  records.commit([roundClosed(records, simulationRef(dialogueId), round)]);
}
