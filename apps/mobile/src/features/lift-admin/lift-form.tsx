import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { FormDateTimeField } from '@/components/form/form-date-time-field';
import { FormScreen } from '@/components/form/form-screen';
import { summarizeErrors } from '@/components/form/form-state';
import { FormTextField } from '@/components/form/form-text-field';
import { ChipGroup, FieldFrame, Section } from '@/components/ui';
import { BuildingPickerField } from '@/features/buildings/building-picker-field';
import { useCalendar } from '@/features/session/clock';

import { buildLiftInput, liftSchema, type LiftValues } from './lift-schema';
import { LIFT_TYPE_OPTIONS } from './lift-type-options';
import type { LiftMutation } from './queries';

const DATE_FIELDS = [
  { name: 'lastInspectionAt', label: 'Last inspection' },
  {
    name: 'nextDueAt',
    label: 'Next due',
    hint: 'A maintenance plan keeps this up to date.',
  },
  { name: 'certificateExpiresAt', label: 'Certificate expiry' },
] as const;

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
  const { today } = useCalendar();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(liftSchema),
    defaultValues: buildLiftInput(initialValues),
  });
  return (
    <FormScreen
      {...screenProps}
      submitLabel="Save lift"
      isDirty={formState.isDirty}
      validationError={summarizeErrors(formState)}
      request={request}
      onSubmit={handleSubmit((values) => request.mutate(values))}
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
              options={LIFT_TYPE_OPTIONS}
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
      {DATE_FIELDS.map((field) => (
        <FormDateTimeField
          key={field.name}
          {...field}
          control={control}
          mode="date"
          initialValue={today}
          isClearable
        />
      ))}
    </FormScreen>
  );
}
