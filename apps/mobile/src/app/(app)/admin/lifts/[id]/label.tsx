import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LabelScreen } from '@/features/labels/label-screen';

export default function LabelRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LabelScreen liftId={id} />;
}
