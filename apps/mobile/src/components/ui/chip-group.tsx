import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { minHeights, radii, space, usePalette, useTint } from '@/theme';

import { Text } from './text';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Wraps the chips, for a form. Filter chips scroll sideways instead. */
  shouldWrap?: boolean;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  shouldWrap,
}: ChipGroupProps<Value>): ReactNode {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, shouldWrap && styles.wrapped]}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (shouldWrap) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function Chip({ label, isSelected, onPress }: ChipProps): ReactNode {
  const palette = usePalette();
  const tint = useTint('accent');
  const colors = isSelected
    ? { backgroundColor: tint, borderColor: palette.accent }
    : { backgroundColor: palette.card, borderColor: palette.card };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, colors]}>
        <Text variant="captionStrong" color={isSelected ? 'accent' : 'neutral'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Extends under the screen margin, so that chips scroll to the edge.
  scrollView: { flexGrow: 0, marginHorizontal: -space.lg },
  scrollContent: { paddingHorizontal: space.lg },
  group: { flexDirection: 'row', columnGap: 6 },
  wrapped: { flexWrap: 'wrap' },
  target: { minHeight: minHeights.target, justifyContent: 'center' },
  chip: {
    minWidth: minHeights.target,
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radii.round,
  },
});
