import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Redirect, Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useAuthState } from '@/features/session/context';

export function SignedOutLayout(): ReactNode {
  const { status } = useAuthState();
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: { mutations: { networkMode: 'always' } },
      }),
  );
  if (status !== 'signed_out') return <Redirect href="/" />;
  return (
    <QueryClientProvider client={queryClient}>
      <Stack screenOptions={{ headerShown: false }} />
    </QueryClientProvider>
  );
}
