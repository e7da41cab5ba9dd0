import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditBuildingScreen } from '@/features/buildings/building-form-screens';

export default function EditBuildingRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditBuildingScreen buildingId={id} />;
}
