import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditTemplateScreen } from '@/features/templates/editor-screens';

export default function EditTemplateRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditTemplateScreen templateId={id} />;
}
