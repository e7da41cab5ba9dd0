import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const limit = (length * (scale - 1)) / 2;
  return clamp(offset, -limit, limit);
}

/** Zooms by pinch or double tap, and pans within the zoomed content. */
export function ZoomableView({ children }: { children: ReactNode }): ReactNode {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  const pinch = Gesture.Pinch().onChange((event) => {
    'worklet';
    scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan().onChange((event) => {
    'worklet';
    offset.set({
      x: clampOffset(
        offset.get().x + event.changeX,
        size.get().width,
        scale.get(),
      ),
      y: clampOffset(
        offset.get().y + event.changeY,
        size.get().height,
        scale.get(),
      ),
    });
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      'worklet';
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: clampOffset(offset.get().x, size.get().width, scale.get()),
      },
      {
        translateY: clampOffset(offset.get().y, size.get().height, scale.get()),
      },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        style={styles.frame}
        onLayout={({ nativeEvent: { layout } }) =>
          size.set({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View style={[styles.content, zoomStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
