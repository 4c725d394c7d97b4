import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { isOpen, type Pack } from '../course/catalog';
import { useCourse } from '../course/course-context';
import { useLearner } from '../learner/learner-context';
import type { DownloadsState } from './downloads';

/** A number is the share of a download that is under way. */
export type DownloadStatus = 'absent' | 'interrupted' | 'complete' | number;

export function downloadStatusOf({ packVersions, progress }: DownloadsState, pack: Pack): DownloadStatus {
  if (packVersions[pack.id] === undefined) return 'absent';
  return progress[pack.id] ?? (packVersions[pack.id] === pack.contentVersion ? 'complete' : 'interrupted');
}

export function useDownloadStatus(pack: Pack): DownloadStatus {
  return useStore(useLearner().library.downloads.state, (state) => downloadStatusOf(state, pack));
}

/** Opening content downloads it, as soon as the learner has access. */
export function useKeptOffline(packIds: readonly string[]): void {
  const { downloads } = useLearner().library;
  const course = useCourse();
  const [ids] = useState(packIds);
  useEffect(
    () => downloads.fetch(course.packs.filter((pack) => ids.includes(pack.id) && isOpen(course, pack))),
    [downloads, course, ids],
  );
}
