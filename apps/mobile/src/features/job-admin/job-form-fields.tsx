// The fields that the forms for jobs and for plans share.
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { JobType } from '@/api/generated';
import { zJobType } from '@/api/generated/zod.gen';
import type { FormBinding } from '@/components/form/form-state';
import { ChipGroup, FieldFrame } from '@/components/ui';
import { JOB_TYPE_LABELS } from '@/domain/labels';
import { LiftPickerField } from '@/features/lifts/lift-picker-field';
import { TemplatePickerField } from '@/features/templates/template-picker-field';

import { TechnicianPickerField } from './technician-picker-field';

const JOB_TYPE_OPTIONS = zJobType.options.map((value) => ({
  value,
  label: JOB_TYPE_LABELS[value],
}));

export function FormLiftField<Values extends FieldValues, Output>(
  binding: FormBinding<Values, Output, string>,
): ReactNode {
  const { field, fieldState } = useController(binding);
  return (
    <LiftPickerField
      label="Lift"
      liftId={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

export function FormJobTypeField<Values extends FieldValues, Output>(
  binding: FormBinding<Values, Output, JobType>,
): ReactNode {
  const { field } = useController(binding);
  return (
    <FieldFrame label="Job type">
      <ChipGroup
        label="Job type"
        options={JOB_TYPE_OPTIONS}
        shouldWrap
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}

export function FormTemplateField<Values extends FieldValues, Output>({
  hint,
  ...binding
}: FormBinding<Values, Output, string> & { hint?: string }): ReactNode {
  const { field, fieldState } = useController(binding);
  return (
    <TemplatePickerField
      label="Checklist"
      hint={hint}
      templateId={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

interface FormTechnicianFieldProps<
  Values extends FieldValues,
  Output,
> extends FormBinding<Values, Output, string | null> {
  placeholder: string;
  hint?: string;
  /** The day whose jobs the picker counts. */
  date?: string | null;
}

export function FormTechnicianField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTechnicianFieldProps<Values, Output>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <TechnicianPickerField
      {...props}
      label="Technician"
      assigneeUid={field.value}
      onChange={field.onChange}
      onClear={() => field.onChange(null)}
    />
  );
}
