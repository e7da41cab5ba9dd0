import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import {
  FormEmailField,
  FormPasswordField,
} from '@/components/form/form-text-field';
import { RequestError } from '@/components/form/request-error';
import {
  Banner,
  Button,
  Logo,
  Screen,
  ScrollContent,
  Text,
} from '@/components/ui';
import { emailSchema } from '@/domain/field-schemas';
import { useAuthState } from '@/features/session/context';
import { space } from '@/theme';

import { useSignIn } from './queries';

const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password.'),
});

export function SignInScreen(): ReactNode {
  const authState = useAuthState();
  const notice = authState.status === 'signed_out' ? authState.notice : null;
  const signIn = useSignIn();
  const { control, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: notice?.email ?? '', password: '' },
  });
  const submitForm = handleSubmit((values) => {
    if (!signIn.isPending) signIn.mutate(values);
  });

  return (
    <Screen>
      <ScrollContent>
        <View style={styles.brand}>
          <Logo />
          <View style={styles.brandText}>
            <Text role="heading" variant="display">
              Sheave
            </Text>
            <Text color="neutral">Lift visits, checked and signed.</Text>
          </View>
        </View>
        {notice && signIn.isIdle && (
          <Banner
            icon="lock-closed"
            colorRole="warning"
            title={notice.message}
            detail="Any unsent work is kept on this phone."
            isAlert
          />
        )}
        <FormEmailField
          control={control}
          name="email"
          label="E-mail"
          autoComplete="username"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormPasswordField
          control={control}
          name="password"
          label="Password"
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
        <RequestError error={signIn.error} />
        <View style={styles.actions}>
          <Button
            label="Sign in"
            variant="primary"
            isBusy={signIn.isPending}
            onPress={submitForm}
          />
          <Button
            label="Forgot password?"
            variant="plain"
            onPress={() =>
              router.navigate({
                pathname: '/forgot-password',
                params: { email: getValues('email') },
              })
            }
          />
        </View>
        <Button
          label="I have an invite code"
          icon="ticket"
          onPress={() => router.navigate('/sign-up')}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { gap: space.xl, paddingTop: space.section, paddingBottom: space.lg },
  brandText: { gap: space.xs },
  actions: { flexGrow: 1, gap: space.xs, paddingTop: space.sm },
});
