import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { InvitationScreen } from '@/features/users/invitation-screen';

export default function InvitationRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <InvitationScreen invitationId={id} />;
}
