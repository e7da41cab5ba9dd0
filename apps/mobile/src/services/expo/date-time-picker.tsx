import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { format, parse } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { Button, Modal, Platform, StyleSheet, Text, View } from 'react-native';

import {
  fixedColors,
  radii,
  space,
  textStyles,
  useActiveScheme,
  usePalette,
} from '@/theme';

import type { DateTimePickerProps } from '../types';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Android has a picker dialog. iOS has only a picker view, which this puts in one. */
export function DateTimePicker({
  title,
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const palette = usePalette();
  const scheme = useActiveScheme();
  const [date, setDate] = useState(() =>
    parse(value, VALUE_FORMATS[mode], new Date()),
  );
  const confirmDate = (pickedDate: Date): void =>
    onConfirm(format(pickedDate, VALUE_FORMATS[mode]));

  if (Platform.OS === 'android') {
    return (
      <NativeDateTimePicker
        mode={mode}
        value={date}
        is24Hour
        onValueChange={(_, pickedDate) => confirmDate(pickedDate)}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={[styles.dialog, { backgroundColor: palette.card }]}>
          <Text
            role="heading"
            style={[textStyles.header, { color: palette.text }]}
          >
            {title}
          </Text>
          <NativeDateTimePicker
            mode={mode}
            value={date}
            display={mode === 'date' ? 'inline' : 'spinner'}
            themeVariant={scheme}
            accentColor={palette.accent}
            onValueChange={(_, pickedDate) => setDate(pickedDate)}
          />
          <View style={styles.actions}>
            <Button title="Cancel" color={palette.neutral} onPress={onCancel} />
            <Button
              title="Done"
              color={palette.accent}
              onPress={() => confirmDate(date)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: fixedColors.scrim,
  },
  dialog: { padding: space.lg, gap: space.sm, borderRadius: radii.dialog },
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
});
