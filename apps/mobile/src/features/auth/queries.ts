import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  logIn,
  signUp,
  type LoginRequest,
  type SignUpRequest,
} from '@/api/generated';
import { useSessionManager } from '@/features/session/context';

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
