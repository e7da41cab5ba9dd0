import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { VersionScreen } from '@/features/templates/version-screen';

export default function VersionRoute(): ReactNode {
  const { id, version } = useLocalSearchParams<{
    id: string;
    version: string;
  }>();
  return <VersionScreen templateId={id} version={Number(version)} />;
}
