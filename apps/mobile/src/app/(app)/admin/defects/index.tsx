import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { zSeverity } from '@/api/generated/zod.gen';
import { DefectListScreen } from '@/features/defects/defect-list-screen';

export default function DefectListRoute(): ReactNode {
  const { severity } = useLocalSearchParams<{ severity?: string }>();
  return (
    <DefectListScreen
      key={severity}
      initialSeverity={zSeverity.safeParse(severity).data}
    />
  );
}
