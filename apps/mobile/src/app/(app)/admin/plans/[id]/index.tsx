import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PlanDetailScreen } from '@/features/plans/plan-detail-screen';

export default function PlanDetailRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlanDetailScreen planId={id} />;
}
