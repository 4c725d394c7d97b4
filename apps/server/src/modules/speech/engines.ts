import type { Engine, Voice } from './voices';

type Command = [program: string, args: (string | number)[]];

interface Order {
  text: string;
  wavFile: string;
  name: string;
  pitch: number;
  tempo: number;
}

/** At full volume Pico's peaks are cut off. */
const PICO_VOLUME = 0.4;
const ESPEAK_DEFAULTS = { pitch: 50, wordsPerMinute: 175 };

const COMMANDS: Record<Engine, (order: Order) => Command> = {
  pico: ({ text, wavFile, name, pitch, tempo }) => [
    'python3',
    [
      ['-m', 'py_nanotts', '--voice', name, '--output', wavFile],
      ['--pitch', pitch, '--speed', tempo, '--volume', PICO_VOLUME, '--', text],
    ].flat(),
  ],
  'espeak-ng': ({ text, wavFile, name, pitch, tempo }) => [
    'espeak-ng',
    [
      ['-v', name, '-w', wavFile, '-p', Math.round(ESPEAK_DEFAULTS.pitch * pitch)],
      ['-s', Math.round(ESPEAK_DEFAULTS.wordsPerMinute * tempo), '--', text],
    ].flat(),
  ],
  piper: ({ text, wavFile, name, tempo }) => [
    'piper',
    ['--model', name, '--output-file', wavFile, '--length-scale', 1 / tempo, '--', text],
  ],
};

/**
 * Formants are moved afterwards, by playing the sound slower or faster. That moves pitch and tempo too,
 * so the engine is asked for just the rest.
 */
export function speakCommand(text: string, voice: Voice, wavFile: string): Command {
  const { engine, name, pitch, formants, tempo } = voice;
  return COMMANDS[engine]({ text, wavFile, name, pitch: pitch / formants, tempo: tempo / formants });
}
