import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ThreadScreen } from '@/features/tickets/thread-screen';

export default function ThreadRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ThreadScreen ticketId={id} />;
}
