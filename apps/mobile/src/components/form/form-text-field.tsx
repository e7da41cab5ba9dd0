import { useState, type ReactNode } from 'react';
import { Controller, type FieldValues } from 'react-hook-form';

import { MAX_PASSWORD_LENGTH } from '@/domain/limits';

import { IconButton, TextField, type TextFieldProps } from '../ui';
import type { FormBinding } from './form-state';

type FormTextFieldProps<Values extends FieldValues, Output> = FormBinding<
  Values,
  Output,
  string
> &
  Omit<TextFieldProps, 'value' | 'onChangeText'>;

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          // Moving to the next field must not close the keyboard.
          submitBehavior={props.returnKeyType === 'next' ? 'submit' : undefined}
          {...props}
        />
      )}
    />
  );
}

export function FormEmailField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactNode {
  return (
    <FormTextField
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function FormPasswordField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_PASSWORD_LENGTH}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off' : 'eye'}
          label={isVisible ? 'Hide password' : 'Show password'}
          color="muted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
