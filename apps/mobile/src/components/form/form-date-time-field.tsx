import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { DateTimeField, type DateTimeFieldProps } from './date-time-field';
import type { FormBinding } from './form-state';

interface FormDateTimeFieldProps<Values extends FieldValues, Output>
  extends
    FormBinding<Values, Output, string | null>,
    Omit<DateTimeFieldProps, 'value' | 'onChange' | 'onClear'> {
  /** Offers a button that sets the value to null. */
  isClearable?: boolean;
}

export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  isClearable,
  ...props
}: FormDateTimeFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      {...props}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      onClear={isClearable ? () => field.onChange(null) : undefined}
    />
  );
}
