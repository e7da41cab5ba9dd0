import { QueryClientProvider } from '@tanstack/react-query';
import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { ClockProvider } from '@/features/session/clock';
import {
  SessionContext,
  useAuthState,
  useSyncStatus,
} from '@/features/session/context';

import { FirstPullScreen } from './first-pull-screen';
import { StorageUnavailableScreen } from './storage-unavailable-screen';

export function SignedInLayout(): ReactNode {
  const state = useAuthState();
  if (state.status === 'signed_out') return <Redirect href="/sign-in" />;
  if (state.status !== 'signed_in') return <StorageUnavailableScreen />;
  return (
    <SessionContext key={state.session.token} value={state.session}>
      <QueryClientProvider client={state.session.queryClient}>
        <SignedInStack />
      </QueryClientProvider>
    </SessionContext>
  );
}

function SignedInStack(): ReactNode {
  const hasPulled = useSyncStatus((status) => status.pullState !== null);
  if (!hasPulled) return <FirstPullScreen />;
  return (
    <ClockProvider>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        {/* A stroke that starts at the left edge must not swipe the pad away. */}
        <Stack.Screen
          name="jobs/[id]/signature"
          options={{ gestureEnabled: false }}
        />
      </Stack>
    </ClockProvider>
  );
}
