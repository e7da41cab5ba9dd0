import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormScreen } from '@/components/form/form-screen';
import { FormTextField } from '@/components/form/form-text-field';
import { IconTile, Row, RowGroup, Section } from '@/components/ui';
import { createNameSchema } from '@/domain/field-schemas';
import { ROLE_LABELS } from '@/domain/labels';
import { useCurrentUser, useFirm } from '@/features/session/context';

import { useUpdateProfile } from './queries';

const profileSchema = z.object({
  displayName: createNameSchema('Enter your name.'),
});

export function ProfileScreen(): ReactNode {
  const user = useCurrentUser();
  const firm = useFirm();
  const update = useUpdateProfile();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: user.displayName },
  });

  return (
    <FormScreen
      title="Profile"
      submitLabel="Save"
      isDirty={formState.isDirty}
      request={update}
      onSubmit={handleSubmit((values) => update.mutate(values))}
    >
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        hint="Shown on your job sheets."
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
      />
      <Section title="Account">
        <RowGroup>
          <Row
            leading={<IconTile name="mail" />}
            title={user.email}
            subtitle="You sign in with this address"
          />
          <Row
            leading={<IconTile name="briefcase" />}
            title={firm.name}
            subtitle={ROLE_LABELS[user.role]}
          />
          <Row
            leading={<IconTile name="key" />}
            title="Change password"
            onPress={() => router.navigate('/change-password')}
          />
        </RowGroup>
      </Section>
    </FormScreen>
  );
}
