import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { FormDateTimeField } from '@/components/form/form-date-time-field';
import { FormTextField } from '@/components/form/form-text-field';
import {
  FormJobTypeField,
  FormTechnicianField,
  FormTemplateField,
} from '@/features/job-admin/job-form-fields';
import { useCalendar } from '@/features/session/clock';

import { INTERVAL_FIELD_PROPS } from './plan-schedule-fields';
import type { BulkPlanInput, BulkPlanValues } from './plan-values';

export function BulkPlanFields({
  control,
}: {
  control: Control<BulkPlanInput, unknown, BulkPlanValues>;
}): ReactNode {
  const { today } = useCalendar();
  return (
    <>
      <FormJobTypeField control={control} name="jobType" />
      <FormTemplateField control={control} name="templateId" />
      <FormTechnicianField
        control={control}
        name="assigneeUid"
        placeholder="No regular technician"
      />
      <FormTextField control={control} {...INTERVAL_FIELD_PROPS} />
      <FormDateTimeField
        control={control}
        name="earliestVisitDate"
        mode="date"
        label="Earliest visit"
        hint="First visits are spread over the weekdays of one interval from this date. A building's lifts share a day."
        initialValue={today}
      />
    </>
  );
}
