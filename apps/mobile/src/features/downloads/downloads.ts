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
const CLIPS_AT_ONCE = 3;
const PROGRESS_STEPS = 20;

/** For each pack that the learner wants offline: the version that is complete, if any. */
const wantedSchema = z.record(z.string(), z.string().nullable());

export interface DownloadsState {
  wanted: z.infer<typeof wantedSchema>;
  /** From 0 to 1, for the packs that are waiting or on their way. */
  progress: Record<string, number>;
}

export interface Downloads {
  state: StoreApi<DownloadsState>;
  /** Fetches the packs' texts and audio ahead of all others. Clips that are here already are skipped. */
  fetch(packs: readonly Pack[]): void;
  /** Goes on with those of the packs that are wanted but interrupted or outdated. */
  resume(packs: readonly Pack[]): void;
  remove(packs: readonly Pack[]): Promise<void>;
  stop(): Promise<void>;
}

const without = <T>(record: Record<string, T>, packs: readonly Pack[]): Record<string, T> =>
  Object.fromEntries(Object.entries(record).filter(([id]) => !packs.some((pack) => pack.id === id)));

export async function openDownloads(data: AccountData, texts: PackTexts, clips: Clips): Promise<Downloads> {
  const stored = await data.readFile(FILE, wantedSchema).catch(() => null);
  const state = createStore<DownloadsState>(() => ({ wanted: stored ?? {}, progress: {} }));
  const inTurn = pLimit(1);
  let waiting: Pack[] = [];

  const isRunning = (pack: Pack): boolean => pack.id in state.getState().progress;

  function setWanted(wanted: DownloadsState['wanted']): void {
    state.setState({ wanted });
    // If this list is lost, opening a pack finds its files again.
    data.writeFile(FILE, wanted).catch(() => undefined);
  }

  function report(pack: Pack, share: number): void {
    const { progress } = state.getState();
    const step = Math.floor(share * PROGRESS_STEPS) / PROGRESS_STEPS;
    if (isRunning(pack) && step !== progress[pack.id])
      state.setState({ progress: { ...progress, [pack.id]: step } });
  }

  function cancel(packs: readonly Pack[]): void {
    state.setState({ progress: without(state.getState().progress, packs) });
  }

  async function dropUnusedClips(): Promise<void> {
    const contents = await Promise.all(Object.keys(state.getState().wanted).map(texts.stored));
    await clips.keepOnly(contents.flatMap((content) => (content ? audioKeysOf(content) : [])));
  }

  async function download(pack: Pack): Promise<void> {
    const keys = audioKeysOf(await texts.update(pack));
    let done = 0;
    await pLimit(CLIPS_AT_ONCE).map(keys, async (key) => {
      if (!isRunning(pack)) return;
      try {
        await clips.obtain(key);
        done += 1;
        report(pack, done / keys.length);
      } catch (error) {
        // One clip that the server lacks must not keep the others away.
        if (failureOf(error).code !== 'not_found') cancel([pack]);
      }
    });
    if (done < keys.length || !isRunning(pack)) return;
    const { wanted } = state.getState();
    setWanted({ ...wanted, [pack.id]: pack.contentVersion });
    if (wanted[pack.id]) await dropUnusedClips();
  }

  async function downloadNext(): Promise<void> {
    const pack = waiting.shift();
    if (!pack || !isRunning(pack)) return;
    // A pack that fails stays wanted. It shows as interrupted until `resume`.
    await download(pack).catch(() => undefined);
    cancel([pack]);
  }

  function fetch(packs: readonly Pack[]): void {
    const { wanted, progress } = state.getState();
    const missing = packs.filter((pack) => wanted[pack.id] !== pack.contentVersion);
    if (missing.length === 0) return;
    const each = <T>(value: T): Record<string, T> =>
      Object.fromEntries(missing.map((pack) => [pack.id, value]));
    state.setState({ progress: { ...each(0), ...progress } });
    setWanted({ ...each(null), ...wanted });
    waiting = [...missing, ...waiting];
    void inTurn.map(missing, downloadNext);
  }

  return {
    state,
    fetch,
    resume: (packs) => fetch(packs.filter((pack) => pack.id in state.getState().wanted && !isRunning(pack))),
    async remove(packs) {
      cancel(packs);
      setWanted(without(state.getState().wanted, packs));
      await inTurn(async () => {
        const stillUnwanted = packs.filter((pack) => !(pack.id in state.getState().wanted));
        await Promise.all(stillUnwanted.map((pack) => texts.remove(pack.id)));
        await dropUnusedClips();
      });
    },
    stop() {
      state.setState({ progress: {} });
      return inTurn(() => undefined);
    },
  };
}
