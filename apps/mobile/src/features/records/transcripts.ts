import { simulationResultSchema, type Change, type SimulationResult } from '@stationsklar/core';
import type { AccountData } from '../learner/account-data';

// A result's turns would soon fill AsyncStorage, so each result keeps them in a file of its own.
const fileOf = ({ id }: SimulationResult): string => `transcripts/${encodeURIComponent(id)}.json`;

/** Writes the turns and returns the rest, for the record store. The file comes first, so no result lacks one. */
export async function fileTranscript(data: AccountData, result: SimulationResult): Promise<Change> {
  await data.writeFile(fileOf(result), result.turns);
  return { collection: 'simulationResults', record: { ...result, turns: [] } };
}

export async function withTranscript(data: AccountData, result: SimulationResult): Promise<SimulationResult> {
  return {
    ...result,
    turns: (await data.readFile(fileOf(result), simulationResultSchema.shape.turns)) ?? [],
  };
}
