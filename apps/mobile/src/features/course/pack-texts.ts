import {
  contentOfDialogue,
  dialogueSchema,
  moduleContentSchema,
  type ModuleContent,
} from '@stationsklar/core';
import { z } from 'zod';
import { sharedPerKey } from '../../lib/shared-per-key';
import type { Http } from '../../services/http';
import type { AccountData } from '../learner/account-data';
import type { Pack } from './catalog';

const storedTextSchema = z.object({ version: z.string(), content: moduleContentSchema });
type StoredText = z.infer<typeof storedTextSchema>;

const ROUTES = {
  module: { path: (id: string) => `modules/${id}/content`, schema: moduleContentSchema },
  exam: { path: (id: string) => `exams/${id}`, schema: dialogueSchema.transform(contentOfDialogue) },
};

/** The texts of modules and exams on this device. */
export interface PackTexts {
  stored(packId: string): Promise<ModuleContent | null>;
  /** The stored text at once; an outdated one is replaced for next time. Only without one does it wait. */
  load(pack: Pack): Promise<ModuleContent>;
  /** The text in the catalog's version. */
  update(pack: Pack): Promise<ModuleContent>;
  remove(packId: string): Promise<void>;
}

export function createPackTexts(api: Http, data: AccountData): PackTexts {
  const inMemory = new Map<string, StoredText>();
  const fileOf = (packId: string): string => `course/${packId}.json`;

  async function read(packId: string): Promise<StoredText | null> {
    // This is only a copy: one that cannot be read is fetched again.
    const text =
      inMemory.get(packId) ?? (await data.readFile(fileOf(packId), storedTextSchema).catch(() => null));
    if (text) inMemory.set(packId, text);
    return text;
  }

  const update = sharedPerKey(
    (pack: Pack) => pack.id,
    async (pack): Promise<ModuleContent> => {
      const old = await read(pack.id);
      if (old?.version === pack.contentVersion) return old.content;
      const { path, schema } = ROUTES[pack.kind];
      const content = await api({
        path: path(pack.id),
        headers: { 'if-none-match': old ? `"${old.version}"` : undefined },
        read: async (response) =>
          old && response.status === 304 ? old.content : schema.parse(await response.json()),
      });
      const text = { version: pack.contentVersion, content };
      await data.writeFile(fileOf(pack.id), text);
      inMemory.set(pack.id, text);
      return content;
    },
  );

  const stored: PackTexts['stored'] = async (packId) => (await read(packId))?.content ?? null;
  return {
    stored,
    update,
    async load(pack) {
      const content = await stored(pack.id);
      if (!content) return update(pack);
      update(pack).catch(() => undefined);
      return content;
    },
    async remove(packId) {
      inMemory.delete(packId);
      await data.files.remove(data.pathOf(fileOf(packId)));
    },
  };
}
