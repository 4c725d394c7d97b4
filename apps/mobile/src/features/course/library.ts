import { examListSchema, moduleListSchema } from '@stationsklar/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { sharedPerKey } from '../../lib/shared-per-key';
import { jsonAs, type Http } from '../../services/http';
import { openDownloads, type Downloads } from '../downloads/downloads';
import type { AccountData } from '../learner/account-data';
import { catalogOf, listingSchema, type Catalog } from './catalog';
import { createClips, type Clips } from './clips';
import { createPackTexts, type PackTexts } from './pack-texts';

const FILE = 'catalog.json';

/** The course as far as it is on this device, and the ways to get more of it. */
export interface Library {
  /** `null` until it has been fetched once. */
  catalog: StoreApi<Catalog | null>;
  texts: PackTexts;
  clips: Clips;
  downloads: Downloads;
  /** Fetches the catalog, then brings what is stored up to date in the background. */
  refresh(): Promise<Catalog>;
}

export async function openLibrary(api: Http, data: AccountData): Promise<Library> {
  const texts = createPackTexts(api, data);
  const clips = createClips(api, data);
  const [stored, downloads] = await Promise.all([
    data.readFile(FILE, listingSchema).catch(() => null),
    openDownloads(data, texts, clips),
  ]);
  const catalog = createStore(() => stored && catalogOf(stored));
  let persistedListing = stored;

  const refreshCatalog = sharedPerKey(String, async (file: string): Promise<Catalog> => {
    const [{ modules }, { exams }] = await Promise.all([
      api({ path: 'modules', read: jsonAs(moduleListSchema) }),
      api({ path: 'exams', read: jsonAs(examListSchema) }),
    ]);
    let current = catalog.getState();
    if (!current || JSON.stringify({ modules, exams }) !== JSON.stringify(persistedListing)) {
      current = catalogOf({ modules, exams });
      catalog.setState(current, true);
      await data.writeFile(file, { modules, exams });
      persistedListing = { modules, exams };
    }
    downloads.resume(current.packs);
    return current;
  });

  return { catalog, texts, clips, downloads, refresh: () => refreshCatalog(FILE) };
}
