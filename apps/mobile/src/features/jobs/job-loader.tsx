import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { QueryScreen } from '@/components/query-content';
import type { JobDetail } from '@/domain/job-detail';

import { useJobDetail } from './queries';

interface JobLoaderProps {
  screen: ComponentType<{ detail: JobDetail }>;
}

/** Loads the job that the route's `id` names, then renders `screen` with it. */
export function JobLoader({ screen: JobScreen }: JobLoaderProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useJobDetail(id);
  return (
    <QueryScreen title="Job" query={query}>
      {(detail) => <JobScreen key={id} detail={detail} />}
    </QueryScreen>
  );
}
