import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { zRole } from '@/api/generated/zod.gen';
import { FormScreen } from '@/components/form/form-screen';
import {
  FormEmailField,
  FormTextField,
} from '@/components/form/form-text-field';
import { emailSchema } from '@/domain/field-schemas';
import { useNewRecordId } from '@/hooks/use-new-record-id';

import { useCreateInvitation } from './queries';
import { RoleChoices } from './role-choices';

const invitationSchema = z.object({
  email: emailSchema,
  displayName: z.string().trim(),
  role: zRole,
});

export function NewInvitationScreen(): ReactNode {
  const id = useNewRecordId();
  const creation = useCreateInvitation();
  const { control, formState, handleSubmit, setFocus } = useForm<
    z.infer<typeof invitationSchema>
  >({
    resolver: zodResolver(invitationSchema),
    defaultValues: { email: '', displayName: '', role: 'technician' },
  });

  return (
    <FormScreen
      title="New invitation"
      submitLabel="Send invitation"
      isDirty={formState.isDirty}
      request={creation}
      onSubmit={handleSubmit((values) => creation.mutate({ id, ...values }))}
      onSaved={() => router.replace(`/admin/invitations/${id}`)}
    >
      <FormEmailField
        control={control}
        name="email"
        label="E-mail"
        hint="They get a code at this address, and sign in with it."
        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('displayName')}
      />
      <FormTextField
        control={control}
        name="displayName"
        label="Name (optional)"
        hint="Shown on their job sheets. They can change it."
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="role"
        render={({ field }) => (
          <RoleChoices value={field.value} onChange={field.onChange} />
        )}
      />
    </FormScreen>
  );
}
