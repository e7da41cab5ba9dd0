import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewLiftScreen } from '@/features/lift-admin/lift-form-screens';

export default function NewLiftRoute(): ReactNode {
  const { buildingId } = useLocalSearchParams<{ buildingId?: string }>();
  return <NewLiftScreen buildingId={buildingId} />;
}
