import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditContactScreen } from '@/features/contacts/contact-screens';

export default function EditContactRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditContactScreen contactId={id} />;
}
