import { audioKeysOf } from '@stationsklar/core';
import pLimit from 'p-limit';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { failureOf } from '../../lib/failure';
import type { Pack } from '../course/catalog';
import type { Clips } from '../course/clips';
import type { PackTexts } from '../course/pack-texts';
import type { AccountData } from '../learner/account-data';

const FILE = 'downloads.json';
const CLIP_CONCURRENCY = 3;
const PROGRESS_STEPS = 20;

const packVersionsSchema = z.record(z.string(), z.string().nullable());

export interface DownloadsState {
  /** For each requested pack id: the fully downloaded `contentVersion`, or `null` if there is none. */
  packVersions: z.infer<typeof packVersionsSchema>;
  /** From 0 to 1, for each queued or active pack id. */
  progress: Record<string, number>;
}

export interface Downloads {
  state: StoreApi<DownloadsState>;
  /** Moves `packs` to the head of the download queue. Cached clips are skipped. */
  fetch(packs: readonly Pack[]): void;
  /** Queues those `packs` that were requested and are incomplete or outdated, the most recent request first. */
  resume(packs: readonly Pack[]): void;
  remove(packs: readonly Pack[]): Promise<void>;
  stop(): Promise<void>;
}

const includesPack = (packs: readonly Pack[], id: string): boolean => packs.some((pack) => pack.id === id);
const omitPacks = <T>(record: Record<string, T>, packs: readonly Pack[]): Record<string, T> =>
  Object.fromEntries(Object.entries(record).filter(([id]) => !includesPack(packs, id)));
const mapPacksTo = <T>(packs: readonly Pack[], value: T): Record<string, T> =>
  Object.fromEntries(packs.map((pack) => [pack.id, value]));

export async function openDownloads(data: AccountData, texts: PackTexts, clips: Clips): Promise<Downloads> {
  const storedVersions = await data.readFile(FILE, packVersionsSchema).catch(() => null);
  const state = createStore<DownloadsState>(() => ({ packVersions: storedVersions ?? {}, progress: {} }));
  const runExclusive = pLimit(1);
  // `queue[0]` is the active download. Replacing the array preempts it, so a new order applies immediately.
  let queue: readonly Pack[] = [];

  function setPackVersions(packVersions: DownloadsState['packVersions']): void {
    state.setState({ packVersions });
    // The file is only an index: if the write fails, opening a pack finds its cached files again.
    data.writeFile(FILE, packVersions).catch(() => undefined);
  }

  function reportProgress(pack: Pack, fraction: number): void {
    const { progress } = state.getState();
    const current = progress[pack.id];
    const rounded = Math.floor(fraction * PROGRESS_STEPS) / PROGRESS_STEPS;
    if (current !== undefined && rounded > current) {
      state.setState({ progress: { ...progress, [pack.id]: rounded } });
    }
  }

  function dequeuePacks(packs: readonly Pack[]): void {
    queue = queue.filter(({ id }) => !includesPack(packs, id));
    state.setState({ progress: omitPacks(state.getState().progress, packs) });
  }

  async function deleteUnusedClips(): Promise<void> {
    const keysPerPack = Object.keys(state.getState().packVersions).map(async (id) => {
      const content = await texts.stored(id);
      const { packVersions } = state.getState();
      // A pack with unreadable text loses its clips below, so it is marked incomplete.
      if (!content && packVersions[id]) setPackVersions({ ...packVersions, [id]: null });
      return content ? audioKeysOf(content) : [];
    });
    await clips.keepOnly((await Promise.all(keysPerPack)).flat());
  }

  async function downloadPack(pack: Pack, isPreempted: () => boolean): Promise<void> {
    const audioKeys = audioKeysOf(await texts.update(pack));
    let cachedCount = 0;
    await pLimit(CLIP_CONCURRENCY).map(audioKeys, async (audioKey) => {
      if (isPreempted()) return;
      try {
        await clips.obtain(audioKey);
        cachedCount += 1;
        reportProgress(pack, cachedCount / audioKeys.length);
      } catch (error) {
        // A 404 affects one clip only. Any other error aborts the pack.
        if (failureOf(error).code !== 'not_found') dequeuePacks([pack]);
      }
    });
    if (cachedCount < audioKeys.length || !includesPack(queue, pack.id)) return;
    const { packVersions } = state.getState();
    const isUpdate = Boolean(packVersions[pack.id]);
    setPackVersions({ ...packVersions, [pack.id]: pack.contentVersion });
    if (isUpdate) await deleteUnusedClips();
  }

  async function downloadNextPack(): Promise<void> {
    const queueAtStart = queue;
    const isPreempted = (): boolean => queue !== queueAtStart;
    const [pack] = queue;
    if (!pack) return;
    // A failed pack stays in `packVersions` and shows as interrupted until `resume`.
    await downloadPack(pack, isPreempted).catch(() => undefined);
    if (!isPreempted()) dequeuePacks([pack]);
    void runExclusive(downloadNextPack);
  }

  function enqueuePacks(packs: readonly Pack[]): void {
    const { packVersions, progress } = state.getState();
    const incomplete = packs.filter((pack) => packVersions[pack.id] !== pack.contentVersion);
    if (incomplete.length === 0) return;
    state.setState({ progress: { ...mapPacksTo(incomplete, 0), ...progress } });
    setPackVersions({ ...mapPacksTo(incomplete, null), ...packVersions });
    queue = [...incomplete, ...queue.filter(({ id }) => !includesPack(incomplete, id))];
    void runExclusive(downloadNextPack);
  }

  return {
    state,
    fetch: enqueuePacks,
    resume(packs) {
      const ids = new Set([...queue.map(({ id }) => id), ...Object.keys(state.getState().packVersions)]);
      enqueuePacks([...ids].flatMap((id) => packs.find((pack) => pack.id === id) ?? []));
    },
    async remove(packs) {
      dequeuePacks(packs);
      setPackVersions(omitPacks(state.getState().packVersions, packs));
      await runExclusive(async () => {
        // A pack may have been requested again while the active download finished.
        const removable = packs.filter((pack) => !(pack.id in state.getState().packVersions));
        await Promise.all(removable.map((pack) => texts.remove(pack.id)));
        await deleteUnusedClips();
      });
    },
    stop() {
      dequeuePacks(queue);
      return runExclusive(() => undefined);
    },
  };
}
