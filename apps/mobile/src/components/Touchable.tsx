import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { motionMs } from '../theme';

const SinkingPressable = Animated.createAnimatedComponent(Pressable);
const SINK = { transitionProperty: 'transform', transitionDuration: motionMs.press } as const;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of everything that can be tapped: it sinks two points while it is held. */
export function Touchable({ style, ...rest }: TouchableProps): ReactElement {
  const [isHeld, setHeld] = useState(false);
  const isStill = useReducedMotion();
  return (
    <SinkingPressable
      role="button"
      onPressIn={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
      style={[style, !isStill && SINK, { transform: [{ translateY: isHeld ? 2 : 0 }] }]}
      {...rest}
    />
  );
}
