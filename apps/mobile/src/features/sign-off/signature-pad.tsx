import {
  useState,
  type Dispatch,
  type ReactNode,
  type Ref,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Path, Svg } from 'react-native-svg';

import { fixedColors, radii, space, usePalette } from '@/theme';

import {
  buildStrokePath,
  PAD_HEIGHT,
  PAD_WIDTH,
  type Point,
  type Stroke,
} from './strokes';

interface SignaturePadProps {
  svgRef: Ref<Svg>;
  strokes: Stroke[];
  setStrokes: Dispatch<SetStateAction<Stroke[]>>;
}

export function SignaturePad({
  svgRef,
  strokes,
  setStrokes,
}: SignaturePadProps): ReactNode {
  const palette = usePalette();
  const [scale, setScale] = useState(1);

  function convertToPadPoint({ x, y }: Point): Point {
    return {
      x: Math.min(Math.max(x / scale, 0), PAD_WIDTH),
      y: Math.min(Math.max(y / scale, 0), PAD_HEIGHT),
    };
  }

  // With no minimum distance, the pad claims the touch before the scroll view can.
  const drawGesture = Gesture.Pan()
    .withTestId('signature-pad')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) => {
      const point = convertToPadPoint(event);
      setStrokes((previous) => [...previous, [point]]);
    })
    .onUpdate((event) => {
      const point = convertToPadPoint(event);
      setStrokes((previous) => [
        ...previous.slice(0, -1),
        [...(previous.at(-1) ?? []), point],
      ]);
    });

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={drawGesture}>
        <View
          accessible
          role="img"
          aria-label="Signature pad"
          collapsable={false}
          onLayout={(event) =>
            setScale(event.nativeEvent.layout.width / PAD_WIDTH)
          }
          style={[styles.pad, { borderColor: palette.outline }]}
        >
          <View style={styles.baseline} />
          <Svg
            ref={svgRef}
            width="100%"
            height="100%"
            viewBox={`0 0 ${PAD_WIDTH} ${PAD_HEIGHT}`}
            style={styles.drawing}
          >
            {strokes.map((stroke, index) => (
              <StrokePath key={index} stroke={stroke} />
            ))}
          </Svg>
        </View>
      </GestureDetector>
    </View>
  );
}

function StrokePath({ stroke }: { stroke: Stroke }): ReactNode {
  return (
    <Path
      d={buildStrokePath(stroke)}
      fill="none"
      stroke={fixedColors.ink}
      strokeWidth={2.8}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

const styles = StyleSheet.create({
  // Yoga applies `aspectRatio` before `maxWidth`, so they are on separate views.
  frame: { width: '100%', maxWidth: 520, alignSelf: 'center' },
  pad: {
    aspectRatio: PAD_WIDTH / PAD_HEIGHT,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radii.card,
    backgroundColor: fixedColors.paper,
  },
  baseline: {
    position: 'absolute',
    left: space.xxl,
    right: space.xxl,
    bottom: '26%',
    height: 1,
    backgroundColor: fixedColors.paperRule,
  },
  drawing: { pointerEvents: 'none' },
});
