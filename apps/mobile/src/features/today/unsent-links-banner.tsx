import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import type { JobSummary } from '@/domain/job-view';
import { isLinkUnsent } from '@/domain/signing-link';
import { formatCount } from '@/domain/text';
import { useIsOffline } from '@/features/session/context';

/** "Finish and send later" sends no link by itself, so this asks once there is a connection. */
export function UnsentLinksBanner({ jobs }: { jobs: JobSummary[] }): ReactNode {
  const isOffline = useIsOffline();
  const unsentJobs = jobs.filter(isLinkUnsent);
  const [firstJob] = unsentJobs;
  if (isOffline || !firstJob) return null;
  return (
    <Banner
      icon="mail"
      colorRole="warning"
      title={`${formatCount(unsentJobs.length, 'signing link')} to send`}
      onPress={() => router.navigate(`/jobs/${firstJob.id}`)}
    />
  );
}
