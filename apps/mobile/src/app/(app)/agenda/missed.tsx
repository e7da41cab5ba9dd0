import type { ReactNode } from 'react';

import { AgendaScreen } from '@/features/today/agenda-screen';

export default function MissedJobsRoute(): ReactNode {
  return <AgendaScreen list="missedJobs" />;
}
