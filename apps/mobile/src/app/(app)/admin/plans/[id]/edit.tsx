import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditPlanScreen } from '@/features/plans/plan-form-screens';

export default function EditPlanRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditPlanScreen planId={id} />;
}
