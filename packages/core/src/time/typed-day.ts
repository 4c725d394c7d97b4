import { daySchema, type Day } from './days';

const MONTHS = 'januar februar märz april mai juni juli august september oktober november dezember'.split(
  ' ',
);
// The abbreviation, and what keyboards without umlauts give.
const MARCH = /mrz|mae?r/;
const YEAR_FIRST = /^(\d{4})[-./](\d{1,2})[-./](\d{1,2})$/;
const DAY_FIRST = /^(\d{1,2})[-.,/ ]+(\d{1,2}|[a-zä]{3,})[-.,/ ]+(\d{4}|\d{2})\.?$/;
const DIGITS_ONLY = /^(\d{2})(\d{2})(\d{4})$/;
// "27-12-31" is either 2027-12-31 or 27.12.2031.
const SHORTENED_ISO = /^[2-9]\d-\d{1,2}-\d{2}$/;
const ZERO_PADDED_YEAR = /^0\d{3}$/;

export type TypedDay = { day: Day } | { problem: 'unreadable' | 'ambiguous' | 'no_such_day' };

/** Reads a date as people type it: "6.2.27", "06 02 2027", "6. Februar 2027", "2027-02-06". */
export function readTypedDay(input: string): TypedDay {
  const text = input.normalize('NFKC').trim().toLowerCase().replace(MARCH, 'mär');
  const yearFirst = YEAR_FIRST.exec(text)?.slice(1).reverse();
  const [date, month, year] = yearFirst ?? (DAY_FIRST.exec(text) ?? DIGITS_ONLY.exec(text))?.slice(1) ?? [];
  if (!date || !month || !year) return { problem: 'unreadable' };
  if (SHORTENED_ISO.test(text) || ZERO_PADDED_YEAR.test(year)) return { problem: 'unreadable' };

  // Many learners come from countries where 02/06 is the sixth of February.
  const swappable = Number(date) <= 12 && Number(month) <= 12 && Number(date) !== Number(month);
  if (!yearFirst && text.includes('/') && swappable) return { problem: 'ambiguous' };

  const monthNumber = Number(month) || MONTHS.findIndex((name) => name.startsWith(month)) + 1;
  if (monthNumber === 0) return { problem: 'unreadable' };
  const day = [year.padStart(4, '20'), String(monthNumber).padStart(2, '0'), date.padStart(2, '0')].join('-');
  return daySchema.safeParse(day).success ? { day } : { problem: 'no_such_day' };
}
