import { expect, test } from 'vitest';
import { speakCommand } from './engines';
import { runProgram } from './run-program';

const TEXT = '--help "$HOME" `date`; schön';
const voice = { name: 'de', pitch: 1, formants: 1, tempo: 1 };

test.each(['pico', 'espeak-ng', 'piper'])('hands %s the text as input, never as an argument', (engine) => {
  const [, args, input] = speakCommand(TEXT, { ...voice, engine }, 'out.wav');
  expect(input).toContain(TEXT);
  expect(args.join(' ')).not.toContain('schön');
});

test('asks the engine for the pitch and tempo that the formant shift leaves', () => {
  const [, , input] = speakCommand('Ja', { ...voice, engine: 'pico', pitch: 0.4, formants: 0.8 }, 'out.wav');
  expect(input).toContain('<speed level="125"><pitch level="50">Ja</pitch></speed>');
});

test('input reaches a program as it is', async () => {
  expect(await runProgram(process.execPath, ['-e', 'process.stdin.pipe(process.stdout)'], TEXT)).toBe(TEXT);
});

test('names a program that is missing', async () => {
  await expect(runProgram('no-such-engine', [], TEXT)).rejects.toThrow('no-such-engine is not installed');
});
