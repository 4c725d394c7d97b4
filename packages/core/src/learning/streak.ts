import type { Day } from '../time/days';

export interface Streak {
  current: number;
  longest: number;
  lastActiveDate: Day | null;
}

// A day without a time parses as UTC midnight, where no clock change makes a day longer or shorter.
const UTC_DAY_MS = 86_400_000;
const atMostOneDayAfter = (day: Day, earlier: Day): boolean =>
  Date.parse(day) - Date.parse(earlier) <= UTC_DAY_MS;

/** Derived from the distinct active days alone, so that merging days can never break it. */
export function streakOf(activeDays: readonly Day[], today: Day): Streak {
  let run = 0;
  let longest = 0;
  let lastActiveDate: Day | null = null;
  for (const day of [...activeDays].sort()) {
    run = lastActiveDate && atMostOneDayAfter(day, lastActiveDate) ? run + 1 : 1;
    longest = Math.max(longest, run);
    lastActiveDate = day;
  }
  const isAlive = lastActiveDate !== null && atMostOneDayAfter(today, lastActiveDate);
  return { current: isAlive ? run : 0, longest, lastActiveDate };
}
