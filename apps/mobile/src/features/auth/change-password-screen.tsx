import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage, hasErrorCode } from '@/api/errors';
import { FormScreen } from '@/components/form/form-screen';
import { FormPasswordField } from '@/components/form/form-text-field';
import { Text } from '@/components/ui';
import { newPasswordSchema } from '@/domain/field-schemas';
import { MIN_PASSWORD_LENGTH } from '@/domain/limits';

import { useChangePassword } from './queries';

const passwordChangeSchema = z
  .object({
    currentPassword: z.string().min(1, 'Enter your current password.'),
    newPassword: newPasswordSchema,
    confirmation: z.string(),
  })
  .refine((values) => values.confirmation === values.newPassword, {
    path: ['confirmation'],
    error: 'The two passwords are not the same.',
  });

function isCurrentPasswordError(error: unknown): boolean {
  return hasErrorCode(error, 'password_incorrect');
}

export function ChangePasswordScreen(): ReactNode {
  const change = useChangePassword();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '', confirmation: '' },
  });
  const footerError = isCurrentPasswordError(change.error)
    ? null
    : change.error;

  function showFieldError(error: Error): void {
    if (isCurrentPasswordError(error))
      setError(
        'currentPassword',
        { message: getErrorMessage(error) },
        { shouldFocus: true },
      );
  }

  const submitForm = handleSubmit(({ currentPassword, newPassword }) => {
    if (!change.isPending)
      change.mutate(
        { currentPassword, newPassword },
        { onError: showFieldError },
      );
  });

  return (
    <FormScreen
      title="Change password"
      submitLabel="Save password"
      isDirty={formState.isDirty}
      request={{ ...change, error: footerError }}
      onSubmit={submitForm}
    >
      <Text color="neutral">
        You stay signed in here, and are signed out on any other phone.
      </Text>
      <FormPasswordField
        control={control}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <FormPasswordField
        control={control}
        name="newPassword"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        autoComplete="new-password"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('confirmation')}
      />
      <FormPasswordField
        control={control}
        name="confirmation"
        label="Repeat the password"
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
    </FormScreen>
  );
}
