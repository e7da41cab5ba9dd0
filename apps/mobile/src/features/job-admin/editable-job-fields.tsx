import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { FormDateTimeField } from '@/components/form/form-date-time-field';
import { FormTextField } from '@/components/form/form-text-field';
import { useCalendar } from '@/features/session/clock';

import { FormTechnicianField } from './job-form-fields';
import { DEFAULT_JOB_TIME, type JobValues } from './job-values';

export function EditableJobFields({
  control,
}: {
  control: Control<JobValues>;
}): ReactNode {
  const { today, timeZone } = useCalendar();
  const date = useWatch({ control, name: 'date' });
  return (
    <>
      <FormDateTimeField
        control={control}
        name="date"
        mode="date"
        label="Date"
        placeholder="No date yet"
        hint={date && date < today ? 'This date has passed.' : undefined}
        initialValue={today}
        isClearable
      />
      {date !== null && (
        <FormDateTimeField
          control={control}
          name="time"
          mode="time"
          label="Time"
          hint={`In the firm's time zone, ${timeZone}.`}
          initialValue={DEFAULT_JOB_TIME}
        />
      )}
      <FormTechnicianField
        control={control}
        name="assigneeUid"
        placeholder="Nobody yet"
        date={date}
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
