import { rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { Clip } from './clips';
import { speakCommand } from './engines';
import { runProgram } from './run-program';

const SAMPLE_RATE = 16_000;
const TARGET_LUFS = -17;
const SILENCE_LUFS = -70;
const TRIM_START = 'silenceremove=start_periods=1:start_threshold=-45dB:start_silence=0.1';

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
  const shaped = [
    'aformat=channel_layouts=mono',
    `aresample=${SAMPLE_RATE}`,
    `asetrate=${Math.round(SAMPLE_RATE * formants)}`,
    `aresample=${SAMPLE_RATE}`,
  ];
  const gain = TARGET_LUFS - (await loudnessOf(input, shaped));
  const levelled = [...shaped, `volume=${gain}dB`, 'alimiter=limit=0.85:level=false'];
  await ffmpeg(
    input,
    [...levelled, TRIM_START, 'areverse', TRIM_START, 'areverse'],
    ['-map_metadata', '-1', '-bitexact', '-codec:a', 'libmp3lame', '-b:a', '24k', resolve(output)],
  );
}

/** Measured in a pass of its own, because ffmpeg's one-pass `loudnorm` can be far off on a single word. */
async function loudnessOf(input: string, filters: string[]): Promise<number> {
  const meter = ['apad=pad_dur=0.4', 'ebur128=metadata=1', 'ametadata=print:key=lavfi.r128.I:file=-'];
  const readings = await ffmpeg(input, [...filters, ...meter], ['-f', 'null', '-']);
  const lufs = Number(readings.split('=').at(-1) || -Infinity);
  if (lufs <= SILENCE_LUFS) throw new Error(`${input} is silent`);
  return lufs;
}

function ffmpeg(input: string, filters: string[], output: string[]): Promise<string> {
  const reading = ['-nostdin', '-v', 'error', '-i', resolve(input), '-vn'];
  return runProgram('ffmpeg', [...reading, '-af', filters.join(), ...output]);
}
