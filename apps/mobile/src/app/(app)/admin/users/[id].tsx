import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { UserScreen } from '@/features/users/user-screen';

export default function UserRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <UserScreen userId={id} />;
}
