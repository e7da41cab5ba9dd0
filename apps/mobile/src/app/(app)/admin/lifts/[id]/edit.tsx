import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditLiftScreen } from '@/features/lift-admin/lift-form-screens';

export default function EditLiftRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditLiftScreen liftId={id} />;
}
