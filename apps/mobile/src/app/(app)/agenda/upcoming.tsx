import type { ReactNode } from 'react';

import { AgendaScreen } from '@/features/today/agenda-screen';

export default function UpcomingJobsRoute(): ReactNode {
  return <AgendaScreen list="upcomingJobs" />;
}
