import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Grade } from '@/api/generated';
import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import { GRADE_LABELS } from '@/domain/labels';
import { minHeights, radii, space, usePalette, type ColorName } from '@/theme';

const GRADE_OPTIONS: {
  grade: Grade;
  icon?: IconName;
  fill: ColorName;
  content: ColorName;
}[] = [
  { grade: 'pass', icon: 'checkmark', fill: 'success', content: 'onSuccess' },
  { grade: 'fail', icon: 'close', fill: 'danger', content: 'onDanger' },
  { grade: 'na', fill: 'neutral', content: 'canvas' },
];

interface GradeSelectorProps {
  itemText: string;
  value: Grade;
  onChange: (grade: Grade) => void;
}

export function GradeSelector({
  itemText,
  value,
  onChange,
}: GradeSelectorProps): ReactNode {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={itemText} style={styles.group}>
      {GRADE_OPTIONS.map(({ grade, icon, fill, content }) => {
        const isSelected = grade === value;
        const color = isSelected ? content : 'neutral';
        return (
          <Touchable
            key={grade}
            role="radio"
            aria-label={`${GRADE_LABELS[grade]}: ${itemText}`}
            aria-checked={isSelected}
            // A second tap changes nothing, because a gloved finger often taps twice.
            onPress={isSelected ? undefined : () => onChange(grade)}
            style={[
              styles.option,
              { backgroundColor: palette[isSelected ? fill : 'control'] },
            ]}
          >
            {icon && <Icon name={icon} color={color} />}
            <Text variant="rowTitle" color={color} maxFontSizeMultiplier={1.5}>
              {GRADE_LABELS[grade]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: space.sm },
  option: {
    flex: 1,
    minHeight: minHeights.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.control,
  },
});
