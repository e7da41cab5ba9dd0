import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewContactScreen } from '@/features/contacts/contact-screens';

export default function NewContactRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <NewContactScreen buildingId={id} />;
}
