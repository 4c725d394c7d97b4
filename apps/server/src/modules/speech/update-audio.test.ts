import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeEach, expect, test, vi } from 'vitest';
import { MIN_CLIP_BYTES } from './plan';
import { updateAudio } from './update-audio';

let audioDir;
beforeEach(async () => {
  audioDir = await mkdtemp(join(tmpdir(), 'audio-'));
  return () => rm(audioDir, { recursive: true });
});

const writeText = ({ spoken }, file) => writeFile(file, spoken.repeat(MIN_CLIP_BYTES));
const files = async () => (await readdir(audioDir)).sort();

const update = (keys, job = {}) =>
  updateAudio({
    audioDir,
    clips: keys.map((key) => ({ key, source: { spoken: key } })),
    render: writeText,
    jobs: 1,
    prune: true,
    onRendered: () => undefined,
    ...job,
  });

test('renders each missing key once, reports progress and removes unused clips', async () => {
  await update(['a', 'old']);
  const [render, onRendered] = [vi.fn(writeText), vi.fn()];
  const outcome = await update(['a', 'b', 'b', 'c'], { render, onRendered, jobs: 2 });
  expect(outcome).toEqual({ rendered: 2, removed: 1, failures: [] });
  expect(render.mock.calls.map(([{ spoken }]) => spoken)).toEqual(['b', 'c']);
  expect(onRendered.mock.calls.map(([, done, total]) => `${done}/${total}`)).toEqual(['1/2', '2/2']);
  expect(await files()).toEqual(['a.mp3', 'b.mp3', 'c.mp3']);
});

test('removes nothing when it renders part of the course, and never a file that is no clip', async () => {
  await writeFile(join(audioDir, 'notes.txt'), '');
  await update(['a']);
  await update(['b'], { prune: false });
  expect(await files()).toEqual(['a.mp3', 'b.mp3', 'notes.txt']);
});

test('stops at a failure, keeping whole clips and old ones but no half-written one', async () => {
  await update(['old']);
  const render = async (source, file) => {
    await writeText(source, file);
    if (source.spoken === 'b') throw new Error('disk full');
  };
  const { failures } = await update(['a', 'b', 'c'], { render });
  expect(failures).toMatchObject([{ clip: { key: 'b' }, cause: 'Error: disk full' }]);
  expect(await files()).toEqual(['a.mp3', 'old.mp3']);
});

test('goes on after an interruption and clears away what that left', async () => {
  await update(['a']);
  await mkdir(join(audioDir, '.cache'));
  await writeFile(join(audioDir, '.cache', 'b.mp3'), 'half');
  expect(await update(['a', 'b'])).toMatchObject({ rendered: 1 });
  expect(await files()).toEqual(['a.mp3', 'b.mp3']);
  expect(await readFile(join(audioDir, 'b.mp3'), 'utf8')).toBe('b'.repeat(MIN_CLIP_BYTES));
});

test('renders a clip again when its file is smaller than MIN_CLIP_BYTES', async () => {
  await writeFile(join(audioDir, 'a.mp3'), Buffer.alloc(MIN_CLIP_BYTES - 1));
  expect(await update(['a'])).toMatchObject({ rendered: 1 });
});
