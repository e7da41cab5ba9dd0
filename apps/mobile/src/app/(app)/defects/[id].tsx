import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DefectScreen } from '@/features/defects/defect-screen';

export default function DefectRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DefectScreen key={id} defectId={id} />;
}
