import { readTypedDay, type Day } from '@stationsklar/core';

export const EXAM_OVER = 'Prüfung vorbei – neues Datum?';

const PROBLEMS = {
  unreadable: 'Bitte schreiben Sie Tag, Monat und Jahr, zum Beispiel so: TT.MM.JJJJ',
  ambiguous: 'Mit Schrägstrichen ist unklar, was Tag und was Monat ist. Bitte schreiben Sie TT.MM.JJJJ.',
  no_such_day: 'Diesen Tag gibt es nicht. Zuerst kommt der Tag, dann der Monat.',
};

/** An empty field means no date. */
export function readExamDate(text: string, today: Day): { examDate: Day | null } | { error: string } {
  if (text.trim() === '') return { examDate: null };
  const typed = readTypedDay(text);
  if ('problem' in typed) return { error: PROBLEMS[typed.problem] };
  return typed.day < today ? { error: 'Das Datum liegt in der Vergangenheit.' } : { examDate: typed.day };
}
