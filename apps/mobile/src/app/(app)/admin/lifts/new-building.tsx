import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewPickedBuildingScreen } from '@/features/buildings/building-form-screens';

export default function NewPickedBuildingRoute(): ReactNode {
  const { id, name } = useLocalSearchParams<{ id: string; name?: string }>();
  return <NewPickedBuildingScreen buildingId={id} name={name} />;
}
