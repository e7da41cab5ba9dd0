import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Icon, Text, Touchable } from '@/components/ui';
import type { SectionProgress } from '@/domain/checklist';
import { minHeights, space } from '@/theme';

interface SectionToggleProps extends SectionProgress {
  section: string;
  isCollapsed: boolean;
  onToggle: (section: string) => void;
}

export const SectionToggle = memo(function SectionToggle({
  section,
  isCollapsed,
  completedCount,
  totalCount,
  onToggle,
}: SectionToggleProps): ReactNode {
  const progress = `${completedCount} of ${totalCount}`;
  return (
    <Touchable
      aria-label={`${section}, ${progress} checked`}
      aria-expanded={!isCollapsed}
      onPress={() => onToggle(section)}
      style={styles.toggle}
    >
      <Icon
        name={isCollapsed ? 'chevron-forward' : 'chevron-down'}
        size={14}
        color="neutral"
      />
      <Text variant="label" color="neutral" style={styles.title}>
        {section}
      </Text>
      {completedCount === totalCount ? (
        <Badge label={progress} icon="checkmark-circle" colorRole="success" />
      ) : (
        <Text variant="caption" color="muted">
          {progress}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  toggle: {
    minHeight: minHeights.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  title: { flex: 1 },
});
