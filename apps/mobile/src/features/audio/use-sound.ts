import { audioSpeedOf, type AudioSpeed, type Preferences } from '@stationsklar/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useId, useState } from 'react';
import { useStore } from 'zustand';
import type { PlaybackEnd } from '../../services/player';
import { useServices } from '../../services/services';
import { useLearner } from '../learner/learner-context';
import { preferencesOf } from '../records/changes';

const RATES: Record<AudioSpeed, number> = { slow: 0.85, normal: 1 };

export interface SoundControl {
  isPlaying: boolean;
  isUnavailable: boolean;
  play(speed?: AudioSpeed): Promise<PlaybackEnd>;
  stop(): void;
}

/** Plays a local file, and falls silent when the component that uses it goes. */
export function useSound(uri: string | undefined): SoundControl {
  const { player } = useServices();
  const owner = useId();

  useEffect(
    () => () => {
      if (player.nowPlaying.getState()?.owner === owner) player.stop();
    },
    [player, owner],
  );

  return {
    isPlaying: useStore(player.nowPlaying, (sound) => sound?.owner === owner),
    isUnavailable: uri === undefined,
    stop: player.stop,
    play: async (speed = 'normal') =>
      uri === undefined ? 'stopped' : player.play({ uri, rate: RATES[speed], owner }),
  };
}

/** `preferred` plays by itself unless the learner has turned that off. */
export type Autoplay = 'always' | 'preferred' | 'never';

/** A clip of the course. It is fetched as soon as it is on screen, so a missing one is grey before anyone taps it. */
export function useClip(audioKey: string | null, autoplay: Autoplay = 'never'): SoundControl {
  const { library, records } = useLearner();
  const { data: uri, isError } = useQuery({
    queryKey: ['clip', audioKey],
    queryFn: audioKey ? () => library.clips.obtain(audioKey) : skipToken,
  });
  const sound = useSound(uri);
  const [isBroken, setBroken] = useState(false);
  const [wasTappedEarly, setTappedEarly] = useState(false);
  const preferences = (): Preferences => preferencesOf(records.state.getState());

  const playCopy: SoundControl['play'] = (speed = audioSpeedOf(preferences())) =>
    sound.play(speed).then(async (end) => {
      if (end === 'failed' && audioKey) {
        setBroken(true);
        // The next visit downloads it anew.
        await library.clips.remove(audioKey);
      }
      return end;
    });

  // React 19.2 never updates an effect event in a `memo` component, so a caller of this hook must not be one.
  const onArrival = useEffectEvent(() => {
    if (wasTappedEarly || autoplay === 'always' || (autoplay === 'preferred' && preferences().autoplay))
      void playCopy();
  });
  useEffect(() => {
    if (uri) onArrival();
  }, [uri]);

  return {
    ...sound,
    isUnavailable: audioKey === null || isError || isBroken,
    play(speed) {
      if (!uri) setTappedEarly(true);
      return playCopy(speed);
    },
  };
}
