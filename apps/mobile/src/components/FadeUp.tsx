import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { motionMs, space } from '../theme';

const FADE_UP_KEYFRAMES = css.keyframes({
  from: { opacity: 0, transform: [{ translateY: 10 }] },
  to: { opacity: 1, transform: [{ translateY: 0 }] },
});

/** Fades a section in, delayed by `order` stagger steps. */
export function FadeUp({
  order = 0,
  children,
}: {
  order?: number;
  children: ReactNode;
}): ReactElement | null {
  const isMotionReduced = useReducedMotion();
  // A delayed section starts transparent, so the screen's first frame does not wait for it to render.
  const isMounted = useDeferredValue(true, order === 0);
  if (!isMounted) return null;
  return (
    <Animated.View
      style={[
        { gap: space.md },
        !isMotionReduced && {
          animationName: FADE_UP_KEYFRAMES,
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
