import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useIsAdmin } from '@/features/session/context';

export function AdminLayout(): ReactNode {
  return useIsAdmin() ? (
    <Stack screenOptions={{ headerShown: false }} />
  ) : (
    <Redirect href="/" />
  );
}
