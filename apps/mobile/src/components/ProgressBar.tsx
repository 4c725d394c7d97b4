import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { motionMs, radius, useColors, type Tone } from '../theme';

const FILL_TRANSITION = { transitionProperty: 'width', transitionDuration: motionMs.fill } as const;

interface Props {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  tone?: Tone;
}

export const ProgressBar = memo(function ProgressBar({
  fraction,
  label,
  tone = 'brand',
}: Props): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <Animated.View
        style={[
          styles.fill,
          !isMotionReduced && FILL_TRANSITION,
          { width: `${fraction * 100}%`, backgroundColor: colors[tone].bar },
        ]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  track: { height: 12, width: '100%', flexShrink: 1, borderRadius: radius.round, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.round },
});
