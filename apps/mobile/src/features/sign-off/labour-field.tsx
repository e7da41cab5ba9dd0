import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { MAX_LABOUR_MINUTES } from '@/domain/limits';
import {
  fontFamilies,
  minHeights,
  space,
  useActiveScheme,
  usePalette,
} from '@/theme';

const STEP_MINUTES = 5;

interface LabourFieldProps {
  minutes: number;
  isEdited: boolean;
  onChange: (minutes: number) => void;
}

export function LabourField({
  minutes,
  isEdited,
  onChange,
}: LabourFieldProps): ReactNode {
  const palette = usePalette();
  const scheme = useActiveScheme();
  // Lets the field be empty while the user replaces the number.
  const [typedText, setTypedText] = useState<string | null>(null);

  function changeMinutes(value: number): number {
    const clampedValue = Math.min(Math.max(value, 0), MAX_LABOUR_MINUTES);
    onChange(clampedValue);
    return clampedValue;
  }

  function moveToStep(stepIndex: number): void {
    setTypedText(null);
    changeMinutes(stepIndex * STEP_MINUTES);
  }

  function handleTyping(text: string): void {
    const digits = text.replace(/\D/g, '');
    const storedMinutes = changeMinutes(Number(digits));
    setTypedText(digits && String(storedMinutes));
  }

  return (
    <View style={styles.field}>
      <View style={styles.label}>
        <Text variant="rowTitle">Labour</Text>
        <Text variant="caption" color="muted">
          {isEdited ? 'Set by you' : 'From your start time'}
        </Text>
      </View>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          label="Less labour"
          fill="control"
          onPress={() => moveToStep(Math.ceil(minutes / STEP_MINUTES) - 1)}
        />
        <TextInput
          aria-label="Labour minutes"
          value={typedText ?? String(minutes)}
          onChangeText={handleTyping}
          onBlur={() => setTypedText(null)}
          keyboardType="number-pad"
          returnKeyType="done"
          keyboardAppearance={scheme}
          selectTextOnFocus
          maxFontSizeMultiplier={1.2}
          style={[styles.input, { color: palette.text }]}
        />
        <Text variant="figure" maxFontSizeMultiplier={1.2} style={styles.unit}>
          min
        </Text>
        <IconButton
          icon="add"
          label="More labour"
          fill="control"
          onPress={() => moveToStep(Math.floor(minutes / STEP_MINUTES) + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  label: { flexGrow: 1 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  input: {
    width: 52,
    minHeight: minHeights.field,
    paddingHorizontal: space.xs,
    fontFamily: fontFamilies.bold,
    fontSize: 18,
    textAlign: 'right',
  },
  unit: { paddingRight: space.xl },
});
