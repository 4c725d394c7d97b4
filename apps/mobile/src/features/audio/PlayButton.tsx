import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { radius, themedStyles, TOUCH_TARGET } from '../../theme';
import { useClip, type Autoplay, type SoundControl } from './use-sound';

interface Look {
  label?: string;
  /** For a button that stands on a green tint. */
  onTint?: boolean;
  large?: boolean;
  inert?: boolean;
}

export function SoundButton({
  sound,
  label = 'Anhören',
  onTint,
  large,
  inert,
}: Look & { sound: SoundControl }): ReactElement {
  const styles = useStyles();
  const { isPlaying, isUnavailable } = sound;
  const icon = isPlaying ? 'stop' : 'volume-high';
  const ink = onTint ? 'brand' : 'blue';
  const action = isPlaying ? 'Anhalten' : label;
  return (
    <Touchable
      aria-label={isUnavailable ? 'Ton nicht verfügbar' : action}
      disabled={isUnavailable || inert}
      onPress={isPlaying ? sound.stop : () => void sound.play()}
      style={[
        styles.button,
        onTint && styles.onTint,
        large && styles.large,
        isUnavailable && styles.unavailable,
      ]}
    >
      <Icon
        name={isUnavailable ? 'volume-mute' : icon}
        ink={isUnavailable ? 'neutral' : ink}
        size={large ? 30 : 20}
      />
    </Touchable>
  );
}

export function PlayButton({
  audioKey,
  autoplay,
  ...look
}: Look & { audioKey: string | null; autoplay?: Autoplay }): ReactElement {
  return <SoundButton sound={useClip(audioKey, autoplay)} {...look} />;
}

const useStyles = themedStyles((colors) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.blue.tint,
  },
  onTint: { backgroundColor: colors.card },
  large: { width: 64, height: 64 },
  unavailable: { backgroundColor: colors.neutral.tint, opacity: 0.7 },
}));
