import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BuildingDetailScreen } from '@/features/buildings/building-detail-screen';

export default function BuildingDetailRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BuildingDetailScreen buildingId={id} />;
}
