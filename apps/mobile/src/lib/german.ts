import { startOfDay, type Day } from '@stationsklar/core';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';

export function counted(count: number, one: string, many: string): string {
  return `${count} ${count === 1 ? one : many}`;
}

export function percent(value: number): string {
  return `${value}\u00A0%`;
}

/** 754 seconds are "12:34". */
export function minutesAndSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function megabytes(bytes: number): string {
  return `${(bytes / 1e6).toFixed(1).replace('.', ',')}\u00A0MB`;
}

export function inDays(days: number): string {
  return ['heute', 'morgen'][days] ?? `in ${days} Tagen`;
}

const DAY_PATTERNS = {
  /** Montag, 8. Februar */
  spoken: 'EEEE, d. MMMM',
  long: 'd. MMMM yyyy',
  typed: 'dd.MM.yyyy',
  short: 'd.M.',
  month: 'MMMM yyyy',
  weekday: 'EEEEEE',
};

export function formatDay(day: Day, style: keyof typeof DAY_PATTERNS): string {
  return format(startOfDay(day), DAY_PATTERNS[style], { locale: de });
}
