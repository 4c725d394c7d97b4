import { sharedPerKey } from '../../lib/shared-per-key';
import type { Http } from '../../services/http';
import type { AccountData } from '../learner/account-data';

/** The audio on this device. The player cannot send a token, so every clip plays from a local copy. */
export interface Clips {
  /** The address of the local copy, which is downloaded first if need be. */
  obtain(audioKey: string): Promise<string>;
  remove(audioKey: string): Promise<void>;
  keepOnly(audioKeys: readonly string[]): Promise<void>;
}

async function wholeClip(response: Response): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(await response.arrayBuffer());
  const announced = Number(response.headers.get('content-length') ?? bytes.length);
  const isAudio = response.headers.get('content-type')?.startsWith('audio/');
  if (!isAudio || bytes.length === 0 || bytes.length < announced)
    throw new Error('The clip did not arrive whole');
  return bytes;
}

export function createClips(api: Http, { files, pathOf }: AccountData): Clips {
  const folder = pathOf('audio');
  // iOS tells the format by the ending.
  const nameOf = (audioKey: string): string => `${audioKey}.mp3`;
  const fileOf = (audioKey: string): string => `${folder}/${nameOf(audioKey)}`;

  return {
    obtain: sharedPerKey(
      fileOf,
      async (audioKey) =>
        (await files.uriOf(fileOf(audioKey))) ??
        files.write(fileOf(audioKey), await api({ path: `media/${audioKey}`, read: wholeClip })),
    ),
    remove: (audioKey) => files.remove(fileOf(audioKey)),
    async keepOnly(audioKeys) {
      const wanted = new Set(audioKeys.map(nameOf));
      const unused = (await files.namesIn(folder)).filter((name) => !wanted.has(name));
      await Promise.all(unused.map((name) => files.remove(`${folder}/${name}`)));
    },
  };
}
