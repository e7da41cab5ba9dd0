import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ComplianceCounts, ComplianceStatus } from '@/api/generated';
import { HeadlineFigure, Text, Touchable } from '@/components/ui';
import { COMPLIANCE_APPEARANCES } from '@/features/lifts/compliance-display';
import { minHeights, space, usePalette } from '@/theme';

const STATUSES: ComplianceStatus[] = [
  'compliant',
  'due',
  'overdue',
  'suspended',
];

interface ComplianceSummaryProps {
  counts: ComplianceCounts;
  liftCount: number;
}

export function ComplianceSummary({
  counts,
  liftCount,
}: ComplianceSummaryProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.summary}>
      <HeadlineFigure
        label="Lifts in date"
        value={counts.compliant + counts.due}
        suffix={`of ${liftCount}`}
      />
      <View aria-hidden style={styles.bar}>
        {STATUSES.filter((status) => counts[status] > 0).map((status) => (
          <View
            key={status}
            style={[
              styles.segment,
              {
                flex: counts[status],
                backgroundColor:
                  palette[COMPLIANCE_APPEARANCES[status].colorRole],
              },
            ]}
          />
        ))}
      </View>
      <View style={styles.figures}>
        {STATUSES.map((status) => (
          <StatusFigure key={status} status={status} count={counts[status]} />
        ))}
      </View>
    </View>
  );
}

function StatusFigure({
  status,
  count,
}: {
  status: ComplianceStatus;
  count: number;
}): ReactNode {
  const { label, colorRole } = COMPLIANCE_APPEARANCES[status];
  return (
    <Touchable
      aria-label={`${label}: ${count}`}
      onPress={() => router.navigate(`/lifts?filter=${status}`)}
      style={styles.figure}
    >
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Text variant="figure" color={count > 0 ? colorRole : 'muted'}>
        {count}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { minWidth: 6, height: 10, borderRadius: 3 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  figure: { minWidth: 56, minHeight: minHeights.target, gap: 2 },
});
