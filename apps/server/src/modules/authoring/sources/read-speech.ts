import { readFile } from 'node:fs/promises';
import { join, parse } from 'node:path';
import type { Recording, Speech } from '../../speech/clips';
import { createPronouncer, pronunciationSchema } from '../../speech/pronunciation';
import { shortHash } from '../../speech/short-hash';
import { voiceSettingsSchema } from '../../speech/voices';
import type { ContentDirectory } from './content-directory';

const RECORDING_TYPES = ['.wav', '.mp3', '.m4a'];

export async function readSpeech(directory: ContentDirectory): Promise<Speech | undefined> {
  const settings = await directory.read('voices.yaml', voiceSettingsSchema);
  const pronunciation = await directory.read('pronunciation.yaml', pronunciationSchema);
  const recordings = await readRecordings(directory);
  return settings && pronunciation && { settings, pronounce: createPronouncer(pronunciation), recordings };
}

async function readRecordings(directory: ContentDirectory): Promise<Map<string, Recording>> {
  const recordings = new Map<string, Recording>();
  for (const fileName of await directory.list('recordings')) {
    const file = `recordings/${fileName}`;
    const path = join(directory.dir, file);
    const { name, ext } = parse(fileName.toLowerCase());
    if (!RECORDING_TYPES.includes(ext)) directory.fault(file, '', 'must be a WAV, MP3 or M4A file');
    else if (recordings.has(name)) directory.fault(file, name, 'is recorded twice');
    else recordings.set(name, { path, hash: shortHash(await readFile(path), 32) });
  }
  return recordings;
}
