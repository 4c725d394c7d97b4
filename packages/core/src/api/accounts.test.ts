import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { forAll } from '../../test/properties';
import {
  emailSchema,
  loginRequestSchema,
  registerRequestSchema,
  resetConfirmRequestSchema,
} from './accounts';

const refusalOf = (schema, input) => schema.safeParse(input).error?.issues[0].message;

describe('an email address', () => {
  test('is the same in any case and with any space around it', () => {
    const space = fc.constantFrom('', ' ', '\t', '\r\n', '\u00A0');
    const address = fc.constantFrom('maria.santos@klinik-nord.example', "o'neil+b2@pflege.example.org");
    forAll([space, fc.mixedCase(address), space], (before, typed, behind) => {
      expect(emailSchema.parse(before + typed + behind)).toBe(typed.toLowerCase());
    });
  });

  test.each([
    ['nothing', ' ', 'Bitte geben Sie'],
    ['no domain', 'maria@', 'nicht gültig'],
    ['a space inside', 'maria santos@example.org', 'nicht gültig'],
    ['a second line', 'maria@example.org\nana@example.org', 'nicht gültig'],
    ['255 characters', `${'m'.repeat(243)}@example.org`, 'zu lang'],
  ])('with %s is refused', (_fault, typed, message) =>
    expect(refusalOf(emailSchema, typed)).toContain(message),
  );
});

describe('a password', () => {
  const { password } = registerRequestSchema.shape;

  test.each(['a', ' ', '🩺', 'u\u0308'])('has 8 to 128 code points, such as %j', (character) => {
    expect([7, 8, 128, 129].map((count) => refusalOf(password, character.repeat(count)))).toEqual([
      'Das Passwort braucht mindestens 8 Zeichen.',
      undefined,
      undefined,
      'Das Passwort darf höchstens 128 Zeichen haben.',
    ]);
  });

  test('keeps its case and its spaces', () => expect(password.parse(' Früh Dienst ')).toBe(' Früh Dienst '));

  test('signs in however a keyboard composes its letters', () => {
    forAll([fc.string({ unit: fc.constantFrom(...'aÄöñệş ß7'), minLength: 8 })], (typed) => {
      expect(loginRequestSchema.shape.password.parse(typed.normalize('NFD'))).toBe(password.parse(typed));
    });
  });
});

describe('a reset code', () => {
  const { code } = resetConfirmRequestSchema.shape;

  test.each(['01234567', '0123 4567\n', '0123-4567', '０１２３４５６７'])('may be typed as %j', (typed) =>
    expect(code.parse(typed)).toBe('01234567'),
  );

  test.each(['0123456', '012345678', 'O1234567'])('may not be %j', (typed) =>
    expect(refusalOf(code, typed)).toBe('Der Code hat 8 Ziffern.'),
  );
});
