import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { VersionsScreen } from '@/features/templates/versions-screen';

export default function VersionsRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <VersionsScreen templateId={id} />;
}
