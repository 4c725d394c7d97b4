import { expect, test } from 'vitest';
import { createPronouncer } from './pronunciation';

const pronounce = createPronouncer({
  words: {
    '%': 'Prozent',
    '°C': 'Grad',
    g: 'Gramm',
    mg: 'Milligramm',
    ml: 'Milliliter',
    'mg/dl': 'Milligramm pro Deziliter',
    'i. v.': 'I V',
    'Dr.': 'Doktor',
  },
  sounds: {
    Dyspnoe: 'dʏsˈpnoːə',
    Ileus: 'ˈiːleʊs',
    weg: 'vɛk',
    Weg: 'veːk',
    rezidivierend: 'ʁet͡sidiˈviːʁənt',
  },
});

test.each([
  ['RR 130/80, Puls 96', 'R R 130 zu 80, Puls 96'],
  ['NRS 7/10', 'N R S 7 von 10'],
  ['38,5 °C und 94 %', '38,5 Grad und 94 Prozent'],
  ['38,1°C, 5mg, 5\u00a0mg', '38,1 Grad, 5 Milligramm, 5 Milligramm'],
  ['BZ 54 mg/dl', 'B Z 54 Milligramm pro Deziliter'],
  ['1 g i. v. laut Dr. Weber', 'ein Gramm I V laut Doktor Weber'],
  ['21 g, 1 Tablette, Zimmer 1', '21 Gramm, eine Tablette, Zimmer 1'],
  ['Ramipril 1-0-1', 'Ramipril 1, 0, 1'],
  ['alle 4–6 Stunden', 'alle 4 bis 6 Stunden'],
  ['1.500 ml', '1500 Milliliter'],
  ['um 14:30 Uhr, 6.05 Uhr, 08:00 und 1 Uhr', 'um 14 Uhr 30, 6 Uhr 5, 8 Uhr und ein Uhr'],
  ['am 3. Juni 1947', 'am dritten Juni 19 hundert 47'],
  ['geboren am 07.03.1941', 'geboren am siebten März 19 hundert 41'],
  ['Quandt, 13. Juni', 'Quandt, dreizehnter Juni'],
  ['der 2. postoperative Tag', 'der zweite postoperative Tag'],
  ['in der 1. Woche', 'in der ersten Woche'],
  ['für den 13. und 14. März', 'für den dreizehnten und vierzehnten März'],
  ['Verbrennung 2. Grades', 'Verbrennung zweiten Grades'],
  ['Zimmer 8. Maier schläft.', 'Zimmer 8. Maier schläft.'],
  ['Einfuhr 1950 ml', 'Einfuhr 1950 Milliliter'],
  ['OP-Hemd und 30-Grad-Lage', 'O P Hemd und 30 Grad Lage'],
  ['Er mag genug Dyspnoe', 'Er mag genug Dyspnoe'],
])('reads "%s" as "%s"', (written, spoken) => {
  expect(pronounce(written, 'piper')).toBe(spoken);
});

test.each([
  ['die Dyspnoe', `die <phoneme ph='dYs"pno:@'/>`],
  ['der Ileus', `der <phoneme ph='"?i:leUs'/>`],
  ['Rezidivierend?', `<phoneme ph='Ret_sidi"vi:R@nt'/>?`],
  ['weg vom Weg', `<phoneme ph='vEk'/> vom <phoneme ph='ve:k'/>`],
  ['wegen Puls 96.', 'wegen Puls 96 .'],
])('gives Pico "%s" as "%s"', (written, spoken) => {
  expect(pronounce(written, 'pico')).toBe(spoken);
});

test('keeps the markup of engines out of a text', () => {
  expect(pronounce('<play file="x"/> [[a]]', 'pico')).toBe('play file="x"/ a');
});

test('leaves words alone when the list is empty', () => {
  expect(createPronouncer({ words: {}, sounds: {} })('Ja, 5 mg.', 'pico')).toBe('Ja, 5 mg.');
});
