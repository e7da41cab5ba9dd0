import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, space, usePalette } from '@/theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={[styles.card, { backgroundColor: palette.card }, style]}
      {...props}
    />
  );
}

export function Divider({ isInset }: { isInset?: boolean }): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.divider,
        isInset && styles.inset,
        { backgroundColor: palette.divider },
      ]}
    />
  );
}

interface GroupCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's share of a card. A virtualized list draws its cards from these. */
export function GroupCell({
  isFirst,
  isLast,
  children,
}: GroupCellProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      style={[
        { backgroundColor: palette.card },
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
      ]}
    >
      {!isFirst && <Divider isInset />}
      {children}
    </View>
  );
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <GroupCell isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupCell>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.md, borderRadius: radii.card },
  divider: { height: 1 },
  inset: { marginHorizontal: space.lg },
  firstCell: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastCell: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
