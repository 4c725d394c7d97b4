import { expect, test } from 'vitest';
import { speakCommand } from './engines';
import { runProgram } from './run-program';

const TEXT = '--help "$HOME" `date`; ja';
const voice = { name: 'de', pitch: 1, formants: 1, tempo: 1 };

test.each(['pico', 'espeak-ng', 'piper'])(
  'hands %s the text as one argument, after its options',
  (engine) => {
    const [, args] = speakCommand(TEXT, { ...voice, engine }, 'out.wav');
    expect(args.slice(-2)).toEqual(['--', TEXT]);
  },
);

test('an argument reaches the program as it is', async () => {
  expect(await runProgram(process.execPath, ['-p', 'process.argv[1]', '--', TEXT])).toBe(`${TEXT}\n`);
});

test('asks the engine for the pitch and tempo that the formant shift leaves', () => {
  const [, args] = speakCommand('Ja', { ...voice, engine: 'pico', pitch: 0.4, formants: 0.8 }, 'out.wav');
  expect(args.join(' ')).toContain('--pitch 0.5 --speed 1.25');
});
