import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { minHeights, radii, space, usePalette, useTint } from '@/theme';

import { findRevealOffset, type Span } from './reveal-offset';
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
  const [spansByValue, setSpansByValue] = useState(new Map<Value, Span>());
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, shouldWrap ? styles.wrapped : styles.scrolled]}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onMeasure={
            shouldWrap
              ? undefined
              : (span) =>
                  setSpansByValue((spans) =>
                    new Map(spans).set(option.value, span),
                  )
          }
        />
      ))}
    </View>
  );
  if (shouldWrap) return chips;
  return (
    <ChipScrollView selectedSpan={spansByValue.get(value)}>
      {chips}
    </ChipScrollView>
  );
}

interface ChipScrollViewProps {
  /** Scrolled into view whenever it changes. Undefined until the chip is measured. */
  selectedSpan: Span | undefined;
  children: ReactNode;
}

function ChipScrollView({
  selectedSpan,
  children,
}: ChipScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const [width, setWidth] = useState(0);
  useEffect(() => {
    if (!selectedSpan || width === 0) return;
    const x = findRevealOffset(selectedSpan, { x: offsetRef.current, width });
    if (x !== null) scrollViewRef.current?.scrollTo({ x });
  }, [selectedSpan, width]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      scrollEventThrottle={16}
      onScroll={(event) => {
        offsetRef.current = event.nativeEvent.contentOffset.x;
      }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {children}
    </ScrollView>
  );
}

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  onMeasure?: (span: Span) => void;
}

function Chip({ label, isSelected, onPress, onMeasure }: ChipProps): ReactNode {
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
      onLayout={onMeasure && ((event) => onMeasure(event.nativeEvent.layout))}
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
  group: { flexDirection: 'row', columnGap: 6 },
  scrolled: { paddingHorizontal: space.lg },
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
