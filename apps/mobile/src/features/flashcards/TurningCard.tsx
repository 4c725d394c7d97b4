import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Card } from '../../components/Card';
import { motionMs, radius, space } from '../../theme';

const SWIPE_DISTANCE = 24;

interface Props {
  showsBack: boolean;
  onFlip: () => void;
  front: ReactNode;
  back: ReactNode;
}

/** Turns over on a tap or a sideways swipe. Screen readers use the button under it. */
export function TurningCard({ showsBack, onFlip, front, back }: Props): ReactElement {
  const angle = useSharedValue(0);
  useEffect(
    () => angle.set(withTiming(showsBack ? 180 : 0, { duration: motionMs.flip })),
    [angle, showsBack],
  );
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(onFlip);

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.grow}>
        <Pressable accessible={false} tabIndex={-1} onPress={onFlip} style={styles.grow}>
          <Face angle={angle} offset={0} isUp={!showsBack}>
            {front}
          </Face>
          <Face angle={angle} offset={180} isUp={showsBack}>
            {back}
          </Face>
        </Pressable>
      </View>
    </GestureDetector>
  );
}

function Face({
  angle,
  offset,
  isUp,
  children,
}: {
  angle: SharedValue<number>;
  offset: number;
  isUp: boolean;
  children: ReactNode;
}): ReactElement {
  const turned = useAnimatedStyle(() => ({
    transform: [{ perspective: 1400 }, { rotateY: `${angle.get() - offset}deg` }],
  }));
  return (
    <Animated.View aria-hidden={!isUp} style={[styles.face, isUp ? styles.grow : styles.down, turned]}>
      <Card style={[styles.grow, styles.card]}>{children}</Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  face: { backfaceVisibility: 'hidden' },
  down: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  card: { justifyContent: 'center', gap: space.lg, borderRadius: radius.banner },
});
