import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  FormPasswordField,
  FormTextField,
} from '@/components/form/form-text-field';
import { RequestError } from '@/components/form/request-error';
import {
  Button,
  Header,
  Screen,
  ScrollContent,
  TitleBlock,
} from '@/components/ui';
import { createNameSchema, newPasswordSchema } from '@/domain/field-schemas';
import { MIN_PASSWORD_LENGTH } from '@/domain/limits';

import { useSignUp } from './queries';

const signUpSchema = z.object({
  code: createNameSchema('Enter your invite code.'),
  password: newPasswordSchema,
});

export function SignUpScreen(): ReactNode {
  const signUp = useSignUp();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { code: '', password: '' },
  });
  const submitForm = handleSubmit((values) => {
    if (!signUp.isPending) signUp.mutate(values);
  });

  return (
    <Screen
      footer={
        <>
          <RequestError error={signUp.error} />
          <Button
            label="Create account"
            variant="primary"
            isBusy={signUp.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <Header title="Invitation" />
      <ScrollContent>
        <TitleBlock
          title="Join your company"
          subtitle="You will sign in with the e-mail address that your invitation was sent to."
        />
        <FormTextField
          control={control}
          name="code"
          label="Invite code"
          hint="8 letters and digits."
          placeholder="XXXX-XXXX"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormPasswordField
          control={control}
          name="password"
          label="Choose a password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
          autoComplete="new-password"
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
      </ScrollContent>
    </Screen>
  );
}
