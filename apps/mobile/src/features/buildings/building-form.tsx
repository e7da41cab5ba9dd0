import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { BuildingResponse } from '@/api/generated';
import { FormScreen } from '@/components/form/form-screen';
import { FormTextField } from '@/components/form/form-text-field';
import { createNameSchema } from '@/domain/field-schemas';
import type { ServerMutation } from '@/features/session/use-server-mutation';

const buildingSchema = z.object({
  name: createNameSchema("Enter the building's name."),
  addressText: createNameSchema("Enter the building's address."),
  accessNotes: z.string(),
});

export type BuildingValues = z.output<typeof buildingSchema>;

interface BuildingFormProps {
  title: string;
  initialValues: Partial<BuildingValues>;
  request: ServerMutation<BuildingResponse, BuildingValues>;
  onSaved?: () => void;
}

export function BuildingForm({
  initialValues,
  request,
  ...screenProps
}: BuildingFormProps): ReactNode {
  const { name = '', addressText = '', accessNotes = '' } = initialValues;
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(buildingSchema),
    defaultValues: { name, addressText, accessNotes },
  });
  return (
    <FormScreen
      {...screenProps}
      submitLabel="Save building"
      isDirty={formState.isDirty}
      request={request}
      onSubmit={handleSubmit((values) => request.mutate(values))}
    >
      <FormTextField
        control={control}
        name="name"
        label="Building name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('addressText')}
      />
      <FormTextField
        control={control}
        name="addressText"
        label="Address"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('accessNotes')}
      />
      <FormTextField
        control={control}
        name="accessNotes"
        label="Access notes (optional)"
        hint="Keys, parking and the way to the machine room. Technicians see these on every job here."
        multiline
      />
    </FormScreen>
  );
}
