import { msLeft } from '@stationsklar/core';
import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { minutesAndSeconds } from '../../lib/german';
import { useAnnouncement } from '../../lib/use-announcement';
import type { Tone } from '../../theme';
import type { Run } from '../rounds/use-run';

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, 250);
  return () => clearInterval(timer);
}

function toneOf(secondsLeft: number, limitSec: number): Tone {
  if (secondsLeft <= 60) return 'red';
  return secondsLeft <= limitSec / 4 ? 'amber' : 'blue';
}

/** Shows what is left until the round's deadline, and ends the round when nothing is. */
export function Countdown({
  run: { round, speakingSince, dispatch },
  limitSec,
}: {
  run: Run;
  limitSec: number;
}): ReactElement {
  const secondsLeft = useSyncExternalStore(subscribeToTicks, () =>
    Math.ceil(msLeft(round, speakingSince ?? new Date()) / 1000),
  );
  const tone = toneOf(secondsLeft, limitSec);
  useAnnouncement(tone === 'red' ? 'Die letzte Minute läuft.' : undefined);
  useEffect(() => {
    if (secondsLeft === 0) dispatch({ type: 'clockChecked' });
  }, [secondsLeft, dispatch]);

  const time = minutesAndSeconds(secondsLeft);
  return (
    <View accessible role="timer" aria-label={`Restzeit ${time}`}>
      <Chip label={time} icon={tone === 'red' ? 'alarm' : 'time'} tone={tone} />
    </View>
  );
}
