import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import type { PlanSummary } from '@/api/generated';
import { FormDateTimeField } from '@/components/form/form-date-time-field';
import { FormTextField } from '@/components/form/form-text-field';
import { Banner } from '@/components/ui';
import { useCalendar } from '@/features/session/clock';

import { previewNextJob } from './plan-text';
import { intervalSchema, type PlanInput, type PlanValues } from './plan-values';

export const INTERVAL_FIELD_PROPS = {
  name: 'intervalDays',
  label: 'Days between visits',
  keyboardType: 'number-pad',
  returnKeyType: 'done',
  maxLength: 3,
  selectTextOnFocus: true,
} as const;

interface PlanScheduleFieldsProps {
  control: Control<PlanInput, unknown, PlanValues>;
  plan?: PlanSummary;
}

export function PlanScheduleFields({
  control,
  plan,
}: PlanScheduleFieldsProps): ReactNode {
  const calendar = useCalendar();
  const [startDate, intervalText] = useWatch({
    control,
    name: ['startDate', 'intervalDays'],
  });
  const interval = intervalSchema.safeParse(intervalText);
  const preview =
    interval.success &&
    previewNextJob({ startDate, intervalDays: interval.data }, calendar, plan);
  return (
    <>
      <FormTextField control={control} {...INTERVAL_FIELD_PROPS} />
      <FormDateTimeField
        control={control}
        name="startDate"
        mode="date"
        label="Start date"
        hint={
          plan
            ? undefined
            : 'The first interval counts from here, such as the last visit.'
        }
        initialValue={calendar.today}
      />
      {preview && (
        <Banner
          icon="calendar"
          colorRole={preview.isOverdue ? 'warning' : 'info'}
          title={preview.title}
          detail={preview.detail}
        />
      )}
    </>
  );
}
