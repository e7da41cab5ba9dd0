import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { minHeights, radii, space, usePalette, type ColorRole } from '@/theme';

import { RowGroup } from './card';
import { IconTile, type IconName } from './icon';
import { Text } from './text';

// A load that finishes sooner shows no skeleton, so it cannot flash.
const SKELETON_DELAY_MS = 120;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  colorRole?: ColorRole;
  /** The actions that the user may take. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  colorRole,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.emptyState}>
      <IconTile name={icon} colorRole={colorRole} size={64} />
      <View style={styles.emptyText}>
        <Text role="heading" variant="header" align="center">
          {title}
        </Text>
        <Text color="neutral" align="center">
          {message}
        </Text>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

export function NoMatchesState(): ReactNode {
  return (
    <EmptyState
      icon="search"
      title="No matches"
      message="Try other words, or another filter."
    />
  );
}

export function RowSkeleton({
  rowCount = 4,
}: {
  rowCount?: number;
}): ReactNode {
  const palette = usePalette();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isVisible) return null;

  const fill = { backgroundColor: palette.control };
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.skeletonRow}>
            <View style={[styles.skeletonTitle, fill]} />
            <View style={[styles.skeletonSubtitle, fill]} />
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  emptyState: {
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxxl,
  },
  emptyText: { gap: space.xs, maxWidth: 320 },
  actions: { gap: space.sm, minWidth: 200 },
  skeletonRow: {
    minHeight: minHeights.row,
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  skeletonTitle: { width: '55%', height: 14, borderRadius: radii.badge },
  skeletonSubtitle: { width: '35%', height: 10, borderRadius: radii.badge },
});
