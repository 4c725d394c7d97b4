import { streakOf, type Streak } from '@stationsklar/core';
import { useMemo } from 'react';
import { useToday } from '../../lib/use-today';
import { usePreferences, useRecords } from '../records/use-records';

export function useStreak(): Streak {
  const days = useRecords((records) => records.streak);
  const today = useToday();
  return useMemo(() => streakOf(Object.keys(days), today), [days, today]);
}

export function useDailyGoal(): { done: number; goal: number } {
  const today = useToday();
  const [{ dailyGoal }] = usePreferences();
  return { done: useRecords((records) => records.streak[today]?.rounds ?? 0), goal: dailyGoal };
}
