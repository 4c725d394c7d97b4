import { join } from 'node:path';
import type { Pronouncer } from './pronunciation';
import { shortHash } from './short-hash';
import { getVoice, type Role, type Voice, type VoiceSettings } from './voices';

const KEY_LENGTH = 12;

/** A text of the course that is heard. */
export interface Utterance {
  /** The file and the item that hold the text. */
  file: string;
  item: string;
  part: 'term' | 'example' | 'phrase' | 'line' | 'reply' | 'reaction';
  text: string;
  role: Role;
}

export interface Recording {
  path: string;
  hash: string;
}

export interface Speech {
  settings: VoiceSettings;
  pronounce: Pronouncer;
  /** By `recordingNameOf`. */
  recordings: ReadonlyMap<string, Recording>;
}

export interface Clip extends Utterance {
  key: string;
  source: Recording | { spoken: string; voice: Voice };
}

export function recordingNameOf({ item, part }: Utterance): string {
  return `${item}.${part}`;
}

/** The key follows from all that shapes the sound, so a clip can be cached for ever. */
export function clipOf(utterance: Utterance, { settings, pronounce, recordings }: Speech): Clip {
  const recording = recordings.get(recordingNameOf(utterance));
  const voice = getVoice(settings, utterance.role);
  const spoken = pronounce(utterance.text, voice.engine);
  const sound = recording ? [recording.hash, utterance.text] : [voice, spoken];
  const key = shortHash(JSON.stringify(sound), KEY_LENGTH);
  return { ...utterance, key, source: recording ?? { spoken, voice } };
}

export function clipFileOf(key: string): string {
  return `${key}.mp3`;
}

export function audioDirOf(contentDir: string): string {
  return join(contentDir, 'audio');
}
