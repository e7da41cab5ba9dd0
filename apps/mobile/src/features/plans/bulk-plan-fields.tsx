import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { DateTimeField } from '@/components/form/date-time-field';
import { FormTextField } from '@/components/form/form-text-field';
import { JobTypeField } from '@/features/job-admin/job-type-field';
import { TechnicianPickerField } from '@/features/job-admin/technician-picker-field';
import { TemplatePickerField } from '@/features/job-admin/template-picker-field';

import { INTERVAL_FIELD_PROPS } from './plan-schedule-fields';
import type { BulkPlanInput, BulkPlanValues } from './plan-values';

export function BulkPlanFields({
  control,
}: {
  control: Control<BulkPlanInput, unknown, BulkPlanValues>;
}): ReactNode {
  const template = useController({ control, name: 'templateId' });
  const jobType = useController({ control, name: 'jobType' });
  const assignee = useController({ control, name: 'assigneeUid' });
  const earliestDate = useController({ control, name: 'earliestVisitDate' });
  return (
    <>
      <TemplatePickerField
        label="Checklist"
        templateId={template.field.value}
        error={template.fieldState.error?.message}
        onChange={template.field.onChange}
      />
      <FormTextField control={control} {...INTERVAL_FIELD_PROPS} />
      <JobTypeField
        value={jobType.field.value}
        onChange={jobType.field.onChange}
      />
      <TechnicianPickerField
        label="Technician"
        placeholder="No regular technician"
        assigneeUid={assignee.field.value}
        onChange={assignee.field.onChange}
        onClear={() => assignee.field.onChange(null)}
      />
      <DateTimeField
        mode="date"
        label="Earliest visit"
        hint="First visits are spread over the weekdays of one interval from this date. A building's lifts share a day."
        value={earliestDate.field.value}
        initialValue={earliestDate.field.value}
        error={earliestDate.fieldState.error?.message}
        onChange={earliestDate.field.onChange}
      />
    </>
  );
}
