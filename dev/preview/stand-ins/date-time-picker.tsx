import { useState, type ReactNode } from 'react';

import type { DateTimePickerProps } from '@/services/types';

export function DateTimePicker({
  title,
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const [pickedValue, setPickedValue] = useState(value);
  return (
    <dialog
      ref={(dialog) => dialog?.showModal()}
      aria-label="Date and time picker"
      onCancel={onCancel}
    >
      <input
        aria-label={title}
        type={mode}
        value={pickedValue}
        onChange={(event) => setPickedValue(event.target.value)}
      />
      <button onClick={onCancel}>Cancel</button>
      <button disabled={!pickedValue} onClick={() => onConfirm(pickedValue)}>
        Done
      </button>
    </dialog>
  );
}
