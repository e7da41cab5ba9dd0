import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { fixedColors, palettes } from '@/theme';

const FRAME_SIZE = 240;
// The square minus the rounded frame inside it.
const SCRIM_PATH =
  'M0 0H240V240H0Z M2 22A20 20 0 0 1 22 2H218A20 20 0 0 1 238 22V218A20 20 0 0 1 218 238H22A20 20 0 0 1 2 218Z';
const CORNER_PATHS = [
  'M2 46V22A20 20 0 0 1 22 2H46',
  'M194 2H218A20 20 0 0 1 238 22V46',
  'M238 194V218A20 20 0 0 1 218 238H194',
  'M46 238H22A20 20 0 0 1 2 218V194',
];

/** The clear square of the scanner, with the dimmed strips on both sides of it. */
export function ViewfinderFrame(): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.side} />
      <Svg aria-hidden width={FRAME_SIZE} height={FRAME_SIZE}>
        <Path d={SCRIM_PATH} fill={fixedColors.scrim} fillRule="evenodd" />
        <Path
          d={CORNER_PATHS.join('')}
          fill="none"
          stroke={palettes.dark.accent}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
      <View style={styles.side} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', pointerEvents: 'none' },
  side: { flex: 1, backgroundColor: fixedColors.scrim },
});
