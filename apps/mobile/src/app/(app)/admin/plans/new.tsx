import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewPlanScreen } from '@/features/plans/plan-form-screens';

export default function NewPlanRoute(): ReactNode {
  const { liftId } = useLocalSearchParams<{ liftId?: string }>();
  return <NewPlanScreen liftId={liftId} />;
}
