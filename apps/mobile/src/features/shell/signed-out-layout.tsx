import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Redirect, Stack } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { useAuthState } from '@/features/session/context';

export function SignedOutLayout(): ReactNode {
  const { status } = useAuthState();
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: { mutations: { networkMode: 'always' } },
      }),
  );
  // A cached mutation would hold its password and a timer for five minutes.
  useEffect(() => () => queryClient.clear(), [queryClient]);
  if (status !== 'signed_out') return <Redirect href="/" />;
  return (
    <QueryClientProvider client={queryClient}>
      <Stack screenOptions={{ headerShown: false }} />
    </QueryClientProvider>
  );
}
