import { descending, ON_TRACK_PCT, type ResultSummary } from '@stationsklar/core';
import { useMemo } from 'react';
import type { Tone } from '../../theme';
import { useRecords } from '../records/use-records';

/** The saved results, newest first. */
export function useResults(): ResultSummary[] {
  const results = useRecords((state) => state.simulationResults);
  return useMemo(() => Object.values(results).sort(descending((result) => result.createdAt)), [results]);
}

export function toneOfScore(overallPct: number): Tone {
  return overallPct >= ON_TRACK_PCT ? 'brand' : 'amber';
}
