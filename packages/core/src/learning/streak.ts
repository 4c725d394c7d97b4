import type { Day } from '../time/days';

export interface Streak {
  current: number;
  longest: number;
  lastActiveDate: Day | null;
}

// A day without a time parses as UTC midnight, where no clock change makes a day longer or shorter.
const UTC_DAY_MS = 86_400_000;
const daysAfter = (day: Day, earlier: Day): number => (Date.parse(day) - Date.parse(earlier)) / UTC_DAY_MS;

/** Time zones are up to two calendar days apart. A day further ahead came from a wrong clock. */
const MAX_DAYS_AHEAD = 2;

/** Derived from the distinct active days alone, so that merging days can never break it. */
export function streakOf(activeDays: readonly Day[], today: Day): Streak {
  let run = 0;
  let longest = 0;
  let lastActiveDate: Day | null = null;
  for (const day of [...activeDays].sort()) {
    if (daysAfter(day, today) > MAX_DAYS_AHEAD) break;
    run = lastActiveDate && daysAfter(day, lastActiveDate) === 1 ? run + 1 : 1;
    longest = Math.max(longest, run);
    lastActiveDate = day;
  }
  const isAlive = lastActiveDate !== null && daysAfter(today, lastActiveDate) <= 1;
  return { current: isAlive ? run : 0, longest, lastActiveDate };
}
