import { exclusively, type Database } from '../../db/database';
import { clips, contentUnits } from '../../db/schema/content';
import type { Course } from '../authoring/course';
import { audioDirOf } from '../speech/clips';
import { removeFiles, storeClips } from './media-store';
import { draftUnits, finishUnit, type UnitDraft } from './units';

interface Folders {
  contentDir: string;
  mediaDir: string;
}

// A statement takes 65,535 parameters at most.
const CLIPS_PER_INSERT = 5000;

const audioKeysIn = (drafts: UnitDraft[]): Set<string> => new Set(drafts.flatMap((draft) => draft.audioKeys));

/** Replaces the course in one transaction. Progress names content by id alone, so it is never touched. */
export function importCourse(db: Database, course: Course, { contentDir, mediaDir }: Folders): Promise<{ clipCount: number }> {
  const drafts = draftUnits(course);
  const freeKeys = audioKeysIn(drafts.filter((draft) => !draft.isPremium));

  return exclusively(db, 'import course', async (connection) => {
    const stored = await storeClips(mediaDir, audioDirOf(contentDir), audioKeysIn(drafts));
    const clipBytes = new Map(stored.map(({ audioKey, bytes }) => [audioKey, bytes]));
    const clipRows = stored.map(({ audioKey, fileName }) => ({ audioKey, fileName, isPremium: !freeKeys.has(audioKey) }));

    const replaced = await connection.transaction(async (tx) => {
      await tx.delete(contentUnits);
      for (const [position, draft] of drafts.entries()) {
        await tx.insert(contentUnits).values(finishUnit(draft, position, clipBytes));
      }
      const before = await tx.delete(clips).returning();
      for (let start = 0; start < clipRows.length; start += CLIPS_PER_INSERT) {
        await tx.insert(clips).values(clipRows.slice(start, start + CLIPS_PER_INSERT));
      }
      return before.map((clip) => clip.fileName);
    });

    const inUse = new Set(stored.map((clip) => clip.fileName));
    await removeFiles(mediaDir, replaced.filter((fileName) => !inUse.has(fileName)));
    return { clipCount: stored.length };
  });
}
