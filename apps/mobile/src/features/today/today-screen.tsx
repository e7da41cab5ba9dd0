import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { JobStatus } from '@/api/generated';
import { GroupedList } from '@/components/list/grouped-list';
import {
  Banner,
  ChipGroup,
  EmptyState,
  HeadlineFigure,
  IconTile,
  Row,
  RowGroup,
  Screen,
  TabHeader,
  type Option,
} from '@/components/ui';
import type { Agenda } from '@/domain/agenda';
import { formatDateTime, formatLongDate } from '@/domain/dates';
import type { JobSummary } from '@/domain/job-view';
import { formatCount, joinDetails } from '@/domain/text';
import { useCalendar } from '@/features/session/clock';
import { useRefresh } from '@/features/session/use-refresh';
import { SyncBadge } from '@/features/sync-status/sync-badge';

import { DeclinedJobs } from './declined-jobs';
import { JobRow } from './job-row';
import { NextJobCard } from './next-job-card';
import { NoJobsState } from './no-jobs-state';
import { UnsentLinksBanner } from './unsent-links-banner';
import { useAgenda } from './use-agenda';
import { useOfflinePrefetch } from './use-offline-prefetch';

type Filter = 'all' | Exclude<JobStatus, 'closed'>;

function getFilterOptions({ undatedJobs }: Agenda): Option<Filter>[] {
  return [
    { value: 'all', label: 'All' },
    {
      value: 'open',
      label: undatedJobs.length > 0 ? `Open · ${undatedJobs.length}` : 'Open',
    },
    { value: 'scheduled', label: 'Scheduled' },
    { value: 'in_progress', label: 'In progress' },
    { value: 'signed', label: 'Signed' },
  ];
}

function filterJobs(
  { todayJobs, undatedJobs }: Agenda,
  filter: Filter,
): JobSummary[] {
  if (filter === 'open') return undatedJobs;
  return todayJobs.filter((job) => filter === 'all' || job.status === filter);
}

export function TodayScreen(): ReactNode {
  const agenda = useAgenda();
  const calendar = useCalendar();
  const refreshData = useRefresh();
  const [filter, setFilter] = useState<Filter>('all');
  const { todayJobs, missedJobs, upcomingJobs, nextJob } = agenda;
  useOfflinePrefetch(agenda);

  return (
    <Screen isTab>
      <TabHeader title="Today" action={<SyncBadge />} />
      <GroupedList
        isHeaderAttached
        header={
          <>
            <HeadlineFigure
              label={formatLongDate(calendar.today)}
              value={filterJobs(agenda, 'signed').length}
              suffix={
                todayJobs.length > 0
                  ? `of ${formatCount(todayJobs.length, 'job')} signed`
                  : 'jobs'
              }
            />
            <DeclinedJobs jobs={todayJobs} />
            {nextJob && <NextJobCard jobId={nextJob.id} />}
            <UnsentLinksBanner jobs={todayJobs} />
            {missedJobs.length > 0 && (
              <Banner
                icon="alert-circle"
                colorRole="danger"
                title={`${formatCount(missedJobs.length, 'missed job')} from earlier days`}
                onPress={() => router.navigate('/agenda/missed')}
              />
            )}
            <ChipGroup
              label="Job status"
              options={getFilterOptions(agenda)}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        groups={[{ key: 'jobs', items: filterJobs(agenda, filter) }]}
        getItemKey={(job) => job.id}
        renderItem={(job) => <JobRow job={job} />}
        emptyState={
          filter === 'all' ? (
            <NoJobsState undatedJobCount={agenda.undatedJobs.length} />
          ) : (
            <EmptyState
              icon="funnel"
              title="No matches"
              message="None of your jobs has this status today."
            />
          )
        }
        footer={<UpcomingLink jobs={upcomingJobs} />}
        onRefresh={refreshData}
      />
    </Screen>
  );
}

function UpcomingLink({ jobs }: { jobs: JobSummary[] }): ReactNode {
  const calendar = useCalendar();
  const firstTimestamp = jobs[0]?.scheduledAt;
  if (!firstTimestamp) return null;
  return (
    <RowGroup>
      <Row
        leading={<IconTile name="calendar" colorRole="info" />}
        title="Upcoming"
        subtitle={joinDetails(
          formatCount(jobs.length, 'job'),
          `Next: ${formatDateTime(firstTimestamp, calendar)}`,
        )}
        onPress={() => router.navigate('/agenda/upcoming')}
      />
    </RowGroup>
  );
}
