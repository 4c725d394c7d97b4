import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { motionMs } from '../theme';

interface Props {
  /** From 0 to 1. */
  share: number;
  size: number;
  color: string;
  trackColor: string;
  label: string;
  children: ReactNode;
}

export function Ring({ share, size, color, trackColor, label, children }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isStill = useReducedMotion();
  return (
    <View accessible role="img" aria-label={label}>
      <AnimatedCircularProgress
        size={size * Math.min(Math.max(fontScale, 1), 1.5)}
        width={10}
        rotation={0}
        lineCap="round"
        fill={Math.min(share, 1) * 100}
        duration={isStill ? 0 : motionMs.fill}
        tintColor={color}
        backgroundColor={trackColor}
      >
        {() => <>{children}</>}
      </AnimatedCircularProgress>
    </View>
  );
}
