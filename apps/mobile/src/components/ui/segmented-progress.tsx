import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme';

interface SegmentProps {
  completedCount: number;
  totalCount: number;
}

interface SegmentedProgressProps {
  label: string;
  segments: SegmentProps[];
}

export function SegmentedProgress({
  label,
  segments,
}: SegmentedProgressProps): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={segments.reduce(
        (sum, segment) => sum + segment.totalCount,
        0,
      )}
      aria-valuenow={segments.reduce(
        (sum, segment) => sum + segment.completedCount,
        0,
      )}
      style={styles.bar}
    >
      {segments.map((segment, index) => (
        <Segment key={index} {...segment} />
      ))}
    </View>
  );
}

const Segment = memo(function Segment({
  completedCount,
  totalCount,
}: SegmentProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.segment,
        { flex: totalCount, backgroundColor: palette.divider },
      ]}
    >
      <View style={{ flex: completedCount, backgroundColor: palette.accent }} />
      <View style={{ flex: totalCount - completedCount }} />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3, alignSelf: 'stretch' },
  segment: {
    flexDirection: 'row',
    height: 4,
    borderRadius: 2,
    overflow: 'hidden',
  },
});
