import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { motionMs } from '../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_TRANSITION = { transitionProperty: 'transform', transitionDuration: motionMs.press } as const;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Base of every pressable control. Translates down by 2 points while pressed. */
export function Touchable({ style, ...rest }: TouchableProps): ReactElement {
  const [isPressed, setPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  return (
    <AnimatedPressable
      role="button"
      accessibilityLanguage="de"
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[
        style,
        !isMotionReduced && PRESS_TRANSITION,
        { transform: [{ translateY: isPressed ? 2 : 0 }] },
      ]}
      {...rest}
    />
  );
}
