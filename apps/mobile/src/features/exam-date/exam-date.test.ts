import { expect, test } from 'vitest';
import { readExamDate } from './exam-date';

const TODAY = '2027-01-07';

test.each([
  ['', null],
  ['  ', null],
  ['7.1.2027', TODAY],
  ['6. Februar 27', '2027-02-06'],
])('%j is taken as %j', (text, examDate) => {
  expect(readExamDate(text, TODAY)).toEqual({ examDate });
});

test.each([
  ['6.1.2027', 'in der Vergangenheit'],
  ['02/06/2027', 'was Tag und was Monat ist'],
  ['30.2.2027', 'Diesen Tag gibt es nicht'],
  ['im Mai', 'Tag, Monat und Jahr'],
])('%j is refused with its cause', (text, cause) => {
  expect(readExamDate(text, TODAY)).toEqual({ error: expect.stringContaining(cause) });
});
