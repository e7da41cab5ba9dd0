import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs } from '@/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it shrinks and dims while pressed. */
export function Touchable({
  style,
  disabled,
  ...props
}: TouchableProps): ReactNode {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled
      ? 0.45
      : interpolate(pressProgress.get(), [0, 1], [1, 0.7]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, 0.97]) }],
  }));

  function animatePress(target: number): void {
    // withTiming follows the system's reduced-motion setting.
    pressProgress.set(withTiming(target, { duration: durationsMs.press }));
  }

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
