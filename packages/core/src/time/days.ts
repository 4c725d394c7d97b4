import { addDays as addCalendarDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

/** A calendar day as `YYYY-MM-DD`. Days sort and compare as strings. */
export const daySchema = z.iso.date();
export type Day = z.infer<typeof daySchema>;

/** An ISO 8601 instant, brought to one spelling so that instants also compare as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString())
  .pipe(z.string().length(24));
export type Instant = z.infer<typeof instantSchema>;

/** The calendar day in the moment's own zone: the device's for a `Date`, any other for a `TZDate`. */
export function dayOf(moment: Date): Day {
  return lightFormat(moment, 'yyyy-MM-dd');
}

export function startOfDay(day: Day): Date {
  return parseISO(day);
}

export function addDays(day: Day, count: number): Day {
  return dayOf(addCalendarDays(startOfDay(day), count));
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(startOfDay(to), startOfDay(from));
}
