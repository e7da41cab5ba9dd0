import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import {
  Controller,
  useForm,
  type Control,
  type FieldErrors,
} from 'react-hook-form';

import { zLiftType } from '@/api/generated/zod.gen';
import { DateTimeField } from '@/components/form/date-time-field';
import { FormScreen } from '@/components/form/form-screen';
import { FormTextField } from '@/components/form/form-text-field';
import { ChipGroup, FieldFrame, Section } from '@/components/ui';
import { LIFT_TYPE_LABELS } from '@/domain/labels';
import { BuildingPickerField } from '@/features/buildings/building-picker-field';
import { useCalendar } from '@/features/session/clock';
import { showErrorToast } from '@/store/toast';

import {
  buildLiftInput,
  liftSchema,
  type LiftInput,
  type LiftValues,
} from './lift-schema';
import type { LiftMutation } from './queries';

const TYPE_OPTIONS = zLiftType.options.map((value) => ({
  value,
  label: LIFT_TYPE_LABELS[value],
}));

/** A picked field cannot take focus, so its error may be scrolled out of view. */
function showPickerError({
  buildingId,
  type,
  ...textErrors
}: FieldErrors<LiftInput>): void {
  const message = buildingId?.message ?? type?.message;
  if (message && Object.keys(textErrors).length === 0) showErrorToast(message);
}

interface LiftFormProps {
  title: string;
  initialValues: Partial<LiftValues>;
  request: LiftMutation;
  onSaved?: () => void;
}

export function LiftForm({
  initialValues,
  request,
  ...screenProps
}: LiftFormProps): ReactNode {
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(liftSchema),
    defaultValues: buildLiftInput(initialValues),
  });
  return (
    <FormScreen
      {...screenProps}
      submitLabel="Save lift"
      isDirty={formState.isDirty}
      request={request}
      onSubmit={handleSubmit(
        (values) => request.mutate(values),
        showPickerError,
      )}
    >
      <Controller
        control={control}
        name="buildingId"
        render={({ field, fieldState }) => (
          <BuildingPickerField
            buildingId={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="name"
        label="Lift name"
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="type"
        render={({ field, fieldState }) => (
          <FieldFrame label="Type" error={fieldState.error?.message}>
            <ChipGroup
              label="Type"
              options={TYPE_OPTIONS}
              value={field.value}
              onChange={field.onChange}
              shouldWrap
            />
          </FieldFrame>
        )}
      />

      <Section title="Details" detail="Optional" />
      <FormTextField
        control={control}
        name="manufacturer"
        label="Manufacturer"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('floorsServed')}
      />
      <FormTextField
        control={control}
        name="floorsServed"
        label="Floors served"
        keyboardType="number-pad"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('registrationNumber')}
      />
      <FormTextField
        control={control}
        name="registrationNumber"
        label="Registration number"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />

      <Section title="Compliance" detail="Optional" />
      <LiftDateField
        control={control}
        name="lastInspectionAt"
        label="Last inspection"
      />
      <LiftDateField
        control={control}
        name="nextDueAt"
        label="Next due"
        hint="A maintenance plan keeps this up to date."
      />
      <LiftDateField
        control={control}
        name="certificateExpiresAt"
        label="Certificate expiry"
      />
    </FormScreen>
  );
}

interface LiftDateFieldProps {
  control: Control<LiftInput, unknown, LiftValues>;
  name: 'lastInspectionAt' | 'nextDueAt' | 'certificateExpiresAt';
  label: string;
  hint?: string;
}

function LiftDateField({
  control,
  name,
  ...frame
}: LiftDateFieldProps): ReactNode {
  const { today } = useCalendar();
  return (
    <Controller
      control={control}
      name={name}
      render={({ field }) => (
        <DateTimeField
          {...frame}
          mode="date"
          value={field.value}
          initialValue={today}
          onChange={field.onChange}
          onClear={() => field.onChange(null)}
        />
      )}
    />
  );
}
