import type { ReactElement, ReactNode } from 'react';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { motionMs, space } from '../theme';

const RISE = css.keyframes({
  from: { opacity: 0, transform: [{ translateY: 10 }] },
  to: { opacity: 1, transform: [{ translateY: 0 }] },
});

/** A section that rises into view; `order` lets it follow the ones above. */
export function FadeUp({ order = 0, children }: { order?: number; children: ReactNode }): ReactElement {
  const isStill = useReducedMotion();
  return (
    <Animated.View
      style={[
        { gap: space.md },
        !isStill && {
          animationName: RISE,
          animationDuration: motionMs.enter,
          animationDelay: order * motionMs.stagger,
          animationFillMode: 'backwards',
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}
