import { describe, expect, test } from 'vitest';
import { ARTWORK, DARK, LIGHT } from './colors';

/** WCAG 2's relative luminance and contrast ratio. */
function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const levels = pair.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const pairsBelow = (ratio, inks, grounds) =>
  inks.flatMap((ink) =>
    grounds
      .filter((ground) => !(contrast(ink, ground) >= ratio))
      .map((ground) => `${ink} on ${ground}: ${contrast(ink, ground)}`),
  );

test('the measure gives the known ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', LIGHT],
  ['dark', DARK],
])('in the %s scheme', (_name, colors) => {
  const { page, card, text, muted, onSolid, outline, red } = colors;
  const tones = Object.entries(colors).filter(([, value]) => typeof value === 'object');

  test('plain text, muted text and words at fault have 4.5:1 on every ground', () => {
    expect(
      pairsBelow(4.5, [text, muted, red.text], [page, card, ...tones.map(([, tone]) => tone.tint)]),
    ).toEqual([]);
  });

  test.each(tones)(
    '%s text has 4.5:1 on its tint, a card and the page, and so has the label of its button',
    (_tone, tone) => {
      expect(pairsBelow(4.5, [tone.text], [tone.tint, card, page])).toEqual([]);
      expect(pairsBelow(4.5, [onSolid], [tone.solid])).toEqual([]);
    },
  );

  test("a field's outline has 3:1", () => expect(pairsBelow(3, [outline], [page, card])).toEqual([]));
});

test("the banner's text has 4.5:1 at both ends of its gradient", () => {
  expect(pairsBelow(4.5, [ARTWORK.white], [ARTWORK.green, ARTWORK.deepGreen])).toEqual([]);
});
