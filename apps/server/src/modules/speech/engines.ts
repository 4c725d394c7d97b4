import type { Command } from './run-program';
import type { Voice } from './voices';

/** At full volume Pico's peaks are cut off. */
const PICO_VOLUME = 0.4;
const ESPEAK_PITCH = 50;
const ESPEAK_WORDS_PER_MINUTE = 175;

/**
 * Formants are moved afterwards, by playing the sound slower or faster. That moves pitch and tempo too,
 * so the engine is asked for just the rest.
 */
export function speakCommand(text: string, voice: Voice, wavFile: string): Command {
  const pitch = voice.pitch / voice.formants;
  const speed = voice.tempo / voice.formants;
  switch (voice.engine) {
    case 'pico': {
      const marked = Object.entries({ pitch, speed, volume: PICO_VOLUME }).reduce(
        (inner, [tag, level]) => `<${tag} level="${Math.round(100 * level)}">${inner}</${tag}>`,
        text,
      );
      return ['pico2wave', ['--lang', voice.name, '--wave', wavFile], marked];
    }
    case 'espeak-ng': {
      const levels = [
        '-p',
        Math.round(ESPEAK_PITCH * pitch),
        '-s',
        Math.round(ESPEAK_WORDS_PER_MINUTE * speed),
      ];
      return ['espeak-ng', ['-v', voice.name, '-w', wavFile, ...levels, '--stdin'], text];
    }
    case 'piper':
      return ['piper', ['--model', voice.name, '--output-file', wavFile, '--length-scale', 1 / speed], text];
  }
}
