import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DuplicateTemplateScreen } from '@/features/templates/editor-screens';

export default function DuplicateTemplateRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DuplicateTemplateScreen templateId={id} />;
}
