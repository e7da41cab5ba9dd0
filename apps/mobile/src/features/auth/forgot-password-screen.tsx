import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormScreen } from '@/components/form/form-screen';
import { FormEmailField } from '@/components/form/form-text-field';
import {
  Button,
  EmptyState,
  Header,
  navigateBack,
  Screen,
  ScrollContent,
  TitleBlock,
} from '@/components/ui';
import { emailSchema } from '@/domain/field-schemas';

import { useRequestPasswordReset } from './queries';

const TITLE = 'Forgot password';

const resetRequestSchema = z.object({ email: emailSchema });

export function ForgotPasswordScreen({
  initialEmail,
}: {
  initialEmail: string;
}): ReactNode {
  const request = useRequestPasswordReset();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const submitForm = handleSubmit((values) => {
    if (!request.isPending) request.mutate(values);
  });

  if (request.isSuccess)
    return (
      <LinkSentScreen email={request.data.email} onRetry={request.reset} />
    );
  return (
    <FormScreen
      title={TITLE}
      submitLabel="Send reset link"
      isDirty={false}
      request={request}
      onSubmit={submitForm}
    >
      <TitleBlock
        title="Reset your password"
        subtitle="We will e-mail you a link to choose a new one. Any unsent work stays on this phone."
      />
      <FormEmailField
        control={control}
        name="email"
        label="Your e-mail"
        hint="The address that you sign in with."
        autoComplete="username"
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
    </FormScreen>
  );
}

interface LinkSentScreenProps {
  email: string;
  onRetry: () => void;
}

function LinkSentScreen({ email, onRetry }: LinkSentScreenProps): ReactNode {
  return (
    <Screen
      footer={
        <Button
          label="Back to sign-in"
          variant="primary"
          onPress={navigateBack}
        />
      }
    >
      <Header title={TITLE} />
      <ScrollContent>
        <EmptyState
          icon="mail"
          colorRole="accent"
          title="Check your e-mail"
          message={`If ${email} has an account, a link is on its way. It works once, for one hour.`}
        >
          <Button
            label="Nothing arrived? Try again"
            variant="plain"
            onPress={onRetry}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
