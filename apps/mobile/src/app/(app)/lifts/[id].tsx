import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LiftDetailScreen } from '@/features/lifts/lift-detail-screen';

export default function LiftDetailRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LiftDetailScreen liftId={id} />;
}
