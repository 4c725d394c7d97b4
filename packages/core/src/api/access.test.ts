import fc from 'fast-check';
import { expect, test } from 'vitest';
import { forAll } from '../../test/properties';
import { after, START } from '../../test/samples';
import { grantsAccess, redeemRequestSchema } from './access';

test.each([
  ['holds at its last instant', true, START.toISOString(), 0, true],
  ['ends a millisecond later', true, START.toISOString(), 0.001, false],
  ['without an end holds for good', true, null, 1e9, true],
  ['that the server calls inactive grants nothing', false, null, 0, false],
])('a cached entitlement %s', (_rule, active, expiresAt, second, grants) => {
  expect(grantsAccess({ active, expiresAt }, after(second))).toBe(grants);
});

test('case, spaces, dashes and invisible break marks in a code are ignored', () => {
  const noise = fc.constantFrom('', ' ', '-', '\n', '–', '\u00A0', '\u00AD', '\u200B', '\u2011', '\u2212');
  const keystrokes = fc.array(fc.tuple(fc.boolean(), noise), { minLength: 8, maxLength: 8 });
  forAll([fc.stringMatching(/^[A-Z2-9]{8}$/), keystrokes], (code, strokes) => {
    const typed = strokes.map(
      ([isSmall, gap], index) => (isSmall ? code[index].toLowerCase() : code[index]) + gap,
    );
    expect(redeemRequestSchema.parse({ code: typed.join('') })).toEqual({ code });
  });
});

test.each(['', 'ABCD234', 'ABCD23456', 'ÄBCD2345', 'ABCD_345'])(
  'the code %j is refused in German',
  (code) => {
    expect(redeemRequestSchema.safeParse({ code }).error.issues).toMatchObject([
      { message: 'Der Code hat 8 Buchstaben oder Ziffern.' },
    ]);
  },
);
