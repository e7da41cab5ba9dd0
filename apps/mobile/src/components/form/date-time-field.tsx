import { useState, type ReactNode } from 'react';

import { formatDate } from '@/domain/dates';
import { useServices } from '@/services/context';

import { SelectField, type FieldFrameProps } from '../ui';

export interface DateTimeFieldProps extends FieldFrameProps {
  mode: 'date' | 'time';
  /** `yyyy-MM-dd` for a date and `HH:mm` for a time. */
  value: string | null;
  /** Where the picker starts while `value` is null. */
  initialValue: string;
  placeholder?: string;
  onChange: (value: string) => void;
  onClear?: () => void;
}

export function DateTimeField({
  mode,
  value,
  initialValue,
  placeholder = 'Not set',
  onChange,
  ...field
}: DateTimeFieldProps): ReactNode {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        {...field}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        placeholder={placeholder}
        valueText={value && mode === 'date' ? formatDate(value) : value}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          title={field.label}
          mode={mode}
          value={value ?? initialValue}
          onConfirm={(pickedValue) => {
            setIsOpen(false);
            onChange(pickedValue);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
