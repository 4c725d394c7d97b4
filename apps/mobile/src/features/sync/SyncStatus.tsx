import type { ReactElement } from 'react';

import { useStore } from 'zustand';
import { Chip, type ChipProps } from '../../components/Chip';
import { useLearner } from '../learner/learner-context';
import { useRecords } from '../records/use-records';

const LOOKS = {
  offline: { label: 'Offline', icon: 'cloud-offline', tone: 'neutral' },
  waiting: { label: 'Wird gesichert', icon: 'cloud-upload', tone: 'blue' },
  saved: { label: 'Alles gesichert', icon: 'cloud-done', tone: 'brand' },
} satisfies Record<string, ChipProps>;

export function SyncStatus(): ReactElement {
  const isReachable = useStore(useLearner().sync.isReachable);
  const isWaiting = useRecords((state) => state.queue.length > 0);
  const status = isWaiting ? 'waiting' : 'saved';
  return <Chip {...LOOKS[isReachable ? status : 'offline']} />;
}
