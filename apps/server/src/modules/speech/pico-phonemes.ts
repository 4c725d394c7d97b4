const SAME = [...'abdefghijklmnopstuvxyz'].map((letter) => [letter, letter] as const);

/** From IPA, as German dictionaries write it, to Pico's dialect of X-SAMPA. */
// prettier-ignore
const XSAMPA = new Map<string, string>([...SAME, ...Object.entries({
  'aɪ̯': 'a_I', 'aʊ̯': 'a_U', 'ɔʏ̯': 'O_Y', 'ɔɪ̯': 'O_Y', 'aɪ': 'a_I', 'aʊ': 'a_U', 'ɔʏ': 'O_Y', 'ɔɪ': 'O_Y',
  'ɐ̯': '6_^', 'i̯': 'i_^', 'o̯': 'o_^', 'u̯': 'u_^', 'ãː': 'a~:', 'õː': 'o~:', 'ɛ̃ː': 'E~:',
  'ɐ': '6', 'ə': '@', 'ɛ': 'E', 'ɪ': 'I', 'ɔ': 'O', 'ʊ': 'U', 'ʏ': 'Y', 'ø': '2', 'œ': '9',
  't͡s': 't_s', 't͡ʃ': 't_S', 'd͡ʒ': 'd_Z', 'p͡f': 'p_f', 'ts': 't_s', 'pf': 'p_f',
  'l̩': 'l=', 'm̩': 'm=', 'n̩': 'n=', 'ŋ̍': 'n=', 'ç': 'C', 'χ': 'x', 'ʃ': 'S', 'ʒ': 'Z', 'ŋ': 'N',
  'ʁ': 'R', 'ʀ': 'R', 'r': 'R', 'ɡ': 'g', 'ʔ': '?', 'ː': ':', 'ˈ': '"', 'ˌ': '%', '.': '.',
})]);

const longestFirst = [...XSAMPA.keys()]
  .filter(({ length }) => length > 1)
  .sort((a, b) => b.length - a.length);
const SYMBOL = new RegExp(`${longestFirst.join('|')}|.`, 'gu');

export function unknownSymbols(ipa: string): string[] {
  return (ipa.match(SYMBOL) ?? []).filter((symbol) => !XSAMPA.has(symbol));
}

export function phonemeTag(ipa: string): string {
  // Dictionaries leave out the glottal stop before a word's first vowel.
  const whole = ipa.replace(/^(ˈ?)(?=[aeiouyɛɪɔʊʏøœ])/, '$1ʔ');
  return `<phoneme ph='${whole.replace(SYMBOL, (symbol) => XSAMPA.get(symbol) ?? '')}'/>`;
}
