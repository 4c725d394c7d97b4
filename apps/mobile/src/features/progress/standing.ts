import { isMastered } from '@stationsklar/core';
import type { Catalog } from '../course/catalog';
import { moduleShare } from '../course/completion';
import type { Records } from '../records/records-state';

export interface CourseStanding {
  cards: { seen: number; mastered: number };
  modules: { title: string; share: number }[];
}

/** Counts locked content too: a lapsed licence takes no progress away. */
export function standingOf(catalog: Catalog, records: Records): CourseStanding {
  const seen = Object.values(records.cardStates).filter(({ cardId }) => catalog.activityOfItem.has(cardId));
  return {
    cards: { seen: seen.length, mastered: seen.filter(isMastered).length },
    modules: catalog.modules.map((module) => ({ title: module.title, share: moduleShare(module, records) })),
  };
}
