import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewJobScreen } from '@/features/job-admin/new-job-screen';

export default function NewJobRoute(): ReactNode {
  const { liftId } = useLocalSearchParams<{ liftId?: string }>();
  return <NewJobScreen liftId={liftId} />;
}
