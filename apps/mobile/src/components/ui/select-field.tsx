import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { minHeights, radii, space, usePalette } from '@/theme';

import { IconButton } from './button';
import { FieldFrame, type FieldFrameProps } from './field-frame';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface SelectFieldProps extends FieldFrameProps {
  valueText: string | null;
  placeholder: string;
  icon?: IconName;
  onPress: () => void;
  onClear?: () => void;
}

/** A field whose value is picked, not typed. `onPress` opens the picker. */
export function SelectField({
  valueText,
  placeholder,
  icon = 'chevron-down',
  onPress,
  onClear,
  ...frame
}: SelectFieldProps): ReactNode {
  const palette = usePalette();
  const canClear = onClear && valueText !== null;
  return (
    <FieldFrame {...frame}>
      <View
        style={[
          styles.box,
          {
            backgroundColor: palette.control,
            borderColor: frame.error ? palette.danger : palette.control,
          },
        ]}
      >
        <Touchable
          aria-label={`${frame.label}: ${valueText ?? placeholder}`}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={styles.button}
        >
          <Text
            color={valueText === null ? 'muted' : 'text'}
            style={styles.value}
          >
            {valueText ?? placeholder}
          </Text>
          {!canClear && <Icon name={icon} color="muted" />}
        </Touchable>
        {canClear && (
          <IconButton
            icon="close-circle"
            label={`Clear ${frame.label}`}
            color="muted"
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
  },
  button: {
    flex: 1,
    minHeight: minHeights.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
  },
  value: { flex: 1, fontSize: 16 },
});
