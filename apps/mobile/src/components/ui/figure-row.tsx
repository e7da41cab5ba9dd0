import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type ColorName } from '@/theme';

import { Text } from './text';

interface FigureProps {
  label: string;
  value: string | number;
  suffix?: string;
  color?: ColorName;
}

export function Figure({
  label,
  value,
  suffix = '',
  color,
}: FigureProps): ReactNode {
  return (
    <View
      accessible
      aria-label={`${label}: ${value}${suffix}`}
      style={styles.figure}
    >
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Text variant="figure" color={color}>
        {value}
        <Text variant="figure" color="muted">
          {suffix}
        </Text>
      </Text>
    </View>
  );
}

export function FigureRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  figure: { minWidth: '31%', maxWidth: '100%', gap: 2 },
});
