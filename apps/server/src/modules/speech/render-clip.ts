import { rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { Clip } from './clips';
import { speakCommand } from './engines';
import { runProgram } from './run-program';

const SAMPLE_RATE = 16_000;
const TRIM_START = 'silenceremove=start_periods=1:start_threshold=-55dB:start_silence=0.08';

/** Writes one finished clip. It may use other names that start with `mp3File` on the way. */
export type Renderer = (source: Clip['source'], mp3File: string) => Promise<void>;

export const renderClip: Renderer = async (source, mp3File) => {
  if ('path' in source) return encode(source.path, mp3File, 1);
  const wavFile = `${mp3File}.wav`;
  await runProgram(...speakCommand(source.spoken, source.voice, resolve(wavFile)));
  await encode(wavFile, mp3File, source.voice.formants);
  await rm(wavFile);
};

async function encode(input: string, output: string, formants: number): Promise<void> {
  const filters = [
    ['aformat=channel_layouts=mono', `aresample=${SAMPLE_RATE}`],
    [`asetrate=${Math.round(SAMPLE_RATE * formants)}`],
    ['loudnorm=I=-17:TP=-2', `aresample=${SAMPLE_RATE}`],
    [TRIM_START, 'areverse', TRIM_START, 'areverse'],
  ];
  const args = [
    ['-nostdin', '-v', 'error', '-i', resolve(input), '-vn', '-af', filters.flat().join()],
    ['-map_metadata', -1, '-bitexact', '-codec:a', 'libmp3lame', '-b:a', '24k', resolve(output)],
  ];
  await runProgram('ffmpeg', args.flat());
}
