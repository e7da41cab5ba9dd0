import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ResolveDefectScreen } from '@/features/defects/resolve-defect-screen';

export default function ResolveDefectRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ResolveDefectScreen key={id} defectId={id} />;
}
