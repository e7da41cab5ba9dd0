import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import {
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  Text,
  View,
} from 'react-native';

import {
  fixedColors,
  minHeights,
  radii,
  space,
  textStyles,
  useActiveScheme,
  usePalette,
} from '@/theme';

import type { DateTimePickerProps } from '../types';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

interface PickerDialogProps extends Pick<
  DateTimePickerProps,
  'title' | 'mode' | 'onCancel'
> {
  initialDate: Date;
  onConfirm: (date: Date) => void;
}

export function DateTimePicker({
  value,
  onConfirm,
  ...props
}: DateTimePickerProps): ReactNode {
  const PickerDialog = Platform.OS === 'android' ? AndroidDialog : IosDialog;
  const valueFormat = VALUE_FORMATS[props.mode];
  return (
    <PickerDialog
      {...props}
      initialDate={parse(value, valueFormat, new Date())}
      onConfirm={(date) => onConfirm(format(date, valueFormat))}
    />
  );
}

/**
 * Opens the system's dialog once. The library's component reopens it whenever a
 * callback changes, which resets the user's selection.
 */
function AndroidDialog({
  mode,
  initialDate,
  onConfirm,
  onCancel,
}: PickerDialogProps): ReactNode {
  const [value] = useState(initialDate);
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      onValueChange: (_, date) => handleConfirm(date),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, value]);
  return null;
}

/** iOS has only a picker view, which this puts in a dialog. */
function IosDialog({
  title,
  mode,
  initialDate,
  onConfirm,
  onCancel,
}: PickerDialogProps): ReactNode {
  const palette = usePalette();
  const scheme = useActiveScheme();
  const [date, setDate] = useState(initialDate);
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop} onAccessibilityEscape={onCancel}>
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
            <DialogButton label="Cancel" onPress={onCancel} />
            <DialogButton
              label="Done"
              isPrimary
              onPress={() => onConfirm(date)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

interface DialogButtonProps {
  label: string;
  isPrimary?: boolean;
  onPress: () => void;
}

function DialogButton({
  label,
  isPrimary,
  onPress,
}: DialogButtonProps): ReactNode {
  const palette = usePalette();
  const backgroundColor = isPrimary ? palette.primary : palette.control;
  const color = isPrimary ? palette.onPrimary : palette.text;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor, opacity: pressed ? 0.7 : 1 },
      ]}
    >
      <Text style={[textStyles.rowTitle, { color }]}>{label}</Text>
    </Pressable>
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
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.md },
  button: {
    minHeight: minHeights.button,
    justifyContent: 'center',
    paddingHorizontal: space.xxl,
    borderRadius: radii.control,
  },
});
