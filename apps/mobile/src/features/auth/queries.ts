import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  changePassword,
  logIn,
  requestPasswordReset,
  signUp,
  type LoginRequest,
  type PasswordChange,
  type PasswordResetRequest,
  type PasswordResetResponse,
  type SignUpRequest,
  type UserResponse,
} from '@/api/generated';
import { useSessionManager } from '@/features/session/context';
import {
  useServerMutation,
  type ServerMutation,
} from '@/features/session/use-server-mutation';

export function useSignIn(): UseMutationResult<void, Error, LoginRequest> {
  const manager = useSessionManager();
  return useMutation({
    mutationFn: async (body) =>
      manager.signIn(await logIn({ client: manager.createClient(), body })),
  });
}

export function useSignUp(): UseMutationResult<void, Error, SignUpRequest> {
  const manager = useSessionManager();
  return useMutation({
    mutationFn: async (body) =>
      manager.signIn(await signUp({ client: manager.createClient(), body })),
  });
}

export function useRequestPasswordReset(): UseMutationResult<
  PasswordResetResponse,
  Error,
  PasswordResetRequest
> {
  const manager = useSessionManager();
  return useMutation({
    mutationFn: (body) =>
      requestPasswordReset({ client: manager.createClient(), body }),
  });
}

export function useChangePassword(): ServerMutation<
  UserResponse,
  PasswordChange
> {
  return useServerMutation({
    send: (client, body) => changePassword({ client, body }),
    getSuccessMessage: () => 'Password changed',
  });
}
