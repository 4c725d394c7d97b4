import { createContext, useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Scroller } from '../../components/Screen';
import { useProvided } from '../../lib/use-provided';
import { space } from '../../theme';

const AnchorContext = createContext<((y: number) => void) | null>(null);

/** Scrolls as far down as it can without pushing its `ScrollAnchor` out of view. */
export function FollowingScroller({ children }: { children: ReactNode }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const anchorY = useRef(0);
  const isMotionReduced = useReducedMotion();
  const scrollToAnchor = useCallback(
    (y?: number) => {
      anchorY.current = y ?? anchorY.current;
      scroller.current?.scrollTo({ y: Math.max(0, anchorY.current - space.xs), animated: !isMotionReduced });
      // Signals choices below the viewport on iOS; `persistentScrollbar` does the same on Android.
      scroller.current?.flashScrollIndicators();
    },
    [isMotionReduced],
  );
  return (
    <Scroller
      ref={scroller}
      persistentScrollbar
      onLayout={() => scrollToAnchor()}
      onContentSizeChange={() => scrollToAnchor()}
    >
      <AnchorContext value={scrollToAnchor}>{children}</AnchorContext>
    </Scroller>
  );
}

/** Must be a direct child of the scroller. Give it a new key to move it. */
export function ScrollAnchor(): ReactElement {
  const scrollToAnchor = useProvided(AnchorContext, 'scroller');
  return <View onLayout={(event) => scrollToAnchor(event.nativeEvent.layout.y)} style={styles.withoutGap} />;
}

const styles = StyleSheet.create({ withoutGap: { marginBottom: -space.md } });
