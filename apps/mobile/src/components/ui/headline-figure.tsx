import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Text } from './text';

interface HeadlineFigureProps {
  label: string;
  value: number;
  suffix: string;
}

/** The large figure at the top of a tab. */
export function HeadlineFigure({
  label,
  value,
  suffix,
}: HeadlineFigureProps): ReactNode {
  return (
    <View
      accessible
      aria-label={`${label}: ${value} ${suffix}`}
      style={styles.block}
    >
      <Text variant="label" color="accent">
        {label}
      </Text>
      <View style={styles.figure}>
        <Text variant="display">{value}</Text>
        <Text variant="header" color="muted">
          {suffix}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 2, paddingBottom: space.xs },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
});
