import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/domain/limits';
import { removeUnstorableCharacters } from '@/domain/text';
import {
  fontFamilies,
  minHeights,
  radii,
  space,
  useActiveScheme,
  usePalette,
} from '@/theme';

import { IconButton } from './button';
import { FieldFrame, type FieldFrameProps } from './field-frame';
import { Icon, type IconName } from './icon';

export interface TextFieldProps
  extends
    FieldFrameProps,
    Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
  icon?: IconName;
  trailing?: ReactNode;
  onBlur?: () => void;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  trailing,
  onChangeText,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const scheme = useActiveScheme();
  const [isFocused, setIsFocused] = useState(false);
  const maxLength =
    inputProps.maxLength ??
    (inputProps.multiline ? MAX_NOTE_LENGTH : MAX_NAME_LENGTH);
  const isAtLimit = inputProps.value.length >= maxLength;
  const validBorderColor = isFocused ? palette.accent : palette.control;

  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      hint={isAtLimit ? `The limit is ${maxLength} characters.` : hint}
      error={error}
    >
      <View
        style={[
          styles.box,
          {
            backgroundColor: palette.control,
            borderColor: error ? palette.danger : validBorderColor,
          },
        ]}
      >
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          placeholderTextColor={palette.muted}
          cursorColor={palette.accent}
          {...inputProps}
          maxLength={maxLength}
          onChangeText={(text) =>
            onChangeText(removeUnstorableCharacters(text))
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: palette.text },
          ]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  value,
  onChangeText,
}: SearchFieldProps): ReactNode {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="muted"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: minHeights.field,
    paddingLeft: 0,
    paddingRight: space.md,
    paddingVertical: space.md,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    // The box's border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 68, maxHeight: 180, textAlignVertical: 'top' },
});
