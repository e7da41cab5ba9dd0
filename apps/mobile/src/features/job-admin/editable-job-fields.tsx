import type { ReactNode } from 'react';
import { Controller, useWatch, type Control } from 'react-hook-form';

import { DateTimeField } from '@/components/form/date-time-field';
import { FormTextField } from '@/components/form/form-text-field';
import { useCalendar } from '@/features/session/clock';

import { DEFAULT_JOB_TIME, type JobValues } from './job-values';
import { TechnicianPickerField } from './technician-picker-field';

export function EditableJobFields({
  control,
}: {
  control: Control<JobValues>;
}): ReactNode {
  const { today, timeZone } = useCalendar();
  const date = useWatch({ control, name: 'date' });
  return (
    <>
      <Controller
        control={control}
        name="date"
        render={({ field }) => (
          <DateTimeField
            mode="date"
            label="Date"
            placeholder="No date yet"
            hint={date && date < today ? 'This date has passed.' : undefined}
            value={field.value}
            initialValue={today}
            onChange={field.onChange}
            onClear={() => field.onChange(null)}
          />
        )}
      />
      {date !== null && (
        <Controller
          control={control}
          name="time"
          render={({ field }) => (
            <DateTimeField
              mode="time"
              label="Time"
              hint={`In the firm's time zone, ${timeZone}.`}
              value={field.value}
              initialValue={DEFAULT_JOB_TIME}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <Controller
        control={control}
        name="assigneeUid"
        render={({ field }) => (
          <TechnicianPickerField
            label="Technician"
            placeholder="Nobody yet"
            assigneeUid={field.value}
            date={date}
            onChange={field.onChange}
            onClear={() => field.onChange(null)}
          />
        )}
      />
      <FormTextField
        control={control}
        name="instructions"
        label="Instructions (optional)"
        hint="The technician reads these on the job."
        multiline
      />
    </>
  );
}
