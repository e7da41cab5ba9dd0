import type { ReactNode } from 'react';

import { GroupedList } from '@/components/list/grouped-list';
import { EmptyState, Header, Screen } from '@/components/ui';
import { groupBy } from '@/domain/collections';
import { formatLongDate, getLocalDate } from '@/domain/dates';
import { formatCount } from '@/domain/text';
import { useCalendar } from '@/features/session/clock';
import { useRefresh } from '@/features/session/use-refresh';
import { SyncBadge } from '@/features/sync-status/sync-badge';

import { JobRow } from './job-row';
import { useAgenda } from './use-agenda';

const TEXTS = {
  missedJobs: {
    title: 'Missed jobs',
    emptyTitle: 'No missed jobs.',
    emptyMessage: 'Every job from earlier days has been started.',
  },
  upcomingJobs: {
    title: 'Upcoming',
    emptyTitle: 'No upcoming jobs.',
    emptyMessage: 'Jobs scheduled for later days appear here.',
  },
};

/** Unstarted jobs of earlier or later days, grouped by day. */
export function AgendaScreen({
  list,
}: {
  list: keyof typeof TEXTS;
}): ReactNode {
  const jobs = useAgenda()[list];
  const { timeZone, today } = useCalendar();
  const refreshData = useRefresh();
  const { title, emptyTitle, emptyMessage } = TEXTS[list];
  const jobsByDate = groupBy(jobs, (job) =>
    job.scheduledAt ? getLocalDate(job.scheduledAt, timeZone) : today,
  );

  return (
    <Screen>
      <Header title={title} action={<SyncBadge />} />
      <GroupedList
        groups={[...jobsByDate].map(([date, items]) => ({
          key: date,
          title: formatLongDate(date),
          detail: formatCount(items.length, 'job'),
          items,
        }))}
        getItemKey={(job) => job.id}
        renderItem={(job) => <JobRow job={job} isGroupedByDay />}
        emptyState={
          <EmptyState
            icon="calendar"
            title={emptyTitle}
            message={emptyMessage}
          />
        }
        onRefresh={refreshData}
      />
    </Screen>
  );
}
