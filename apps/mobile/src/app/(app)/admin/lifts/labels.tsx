import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LabelSheetsScreen } from '@/features/labels/label-sheets-screen';

export default function LabelSheetsRoute(): ReactNode {
  const { buildingId } = useLocalSearchParams<{ buildingId?: string }>();
  return <LabelSheetsScreen buildingId={buildingId} />;
}
