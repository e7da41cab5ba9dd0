import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

import type { AttentionReason } from '@/api/generated';
import { PagedList } from '@/components/list/paged-list';
import {
  Button,
  EmptyState,
  Header,
  HeaderButtons,
  NoMatchesState,
  Screen,
} from '@/components/ui';
import { useCalendar } from '@/features/session/clock';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

import { AdminJobRow } from './admin-job-row';
import { BULK_ACTIONS, type BulkAction } from './bulk-actions';
import { BulkChangeScreen } from './bulk-change-screen';
import {
  buildJobQuery,
  DEFAULT_FILTERS,
  hasFieldFilters,
  mergeFilters,
  type JobFilters,
} from './job-filters';
import { AttentionFooter, SelectionFooter } from './job-list-footers';
import { JobToolbar } from './job-toolbar';
import { groupJobsByDay, LIST_VARIANTS } from './list-variants';
import { useJobs } from './queries';
import { useJobSelection } from './use-job-selection';

interface JobListScreenProps {
  attention?: AttentionReason;
  initialAssigneeUid?: string;
}

export function JobListScreen({
  attention,
  initialAssigneeUid,
}: JobListScreenProps): ReactNode {
  const variant = LIST_VARIANTS[attention ?? 'all'];
  const calendar = useCalendar();
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState<JobFilters>({
    ...DEFAULT_FILTERS,
    assigneeUid: initialAssigneeUid ?? null,
  });
  const [bulkAction, setBulkAction] = useState<BulkAction | null>(null);
  const debouncedSearch = useDebouncedValue(search);
  const jobQuery = buildJobQuery(filters, debouncedSearch, attention);
  const jobs = useJobs(jobQuery);
  const selection = useJobSelection(jobQuery, variant.actions);
  // Going back ends a selection before it leaves the list.
  usePreventRemove(selection.isActive && !bulkAction, () =>
    selection.setActive(false),
  );
  const firstJob = jobs.data?.pages[0]?.items[0];
  const isClosedList = filters.status === 'closed';
  const isFiltered =
    debouncedSearch !== '' ||
    filters.status !== 'unclosed' ||
    hasFieldFilters(filters);

  if (bulkAction)
    return (
      <BulkChangeScreen
        action={bulkAction}
        jobs={[...selection.jobsById.values()].filter(
          BULK_ACTIONS[bulkAction].acceptsJob,
        )}
        onClose={(hasResults) => {
          setBulkAction(null);
          if (hasResults) selection.setActive(false);
        }}
      />
    );

  function renderFooter(): ReactNode {
    if (selection.isActive)
      return (
        <SelectionFooter
          selection={selection}
          actions={variant.actions}
          onAction={setBulkAction}
        />
      );
    if (!attention)
      return (
        <Button
          label="New job"
          icon="add"
          variant="primary"
          onPress={() => router.navigate('/admin/jobs/new')}
        />
      );
    return (
      firstJob && (
        <AttentionFooter
          attention={attention}
          oldestJobId={firstJob.id}
          onSelect={() => selection.setActive(true)}
        />
      )
    );
  }

  return (
    <Screen footer={renderFooter()}>
      <Header
        title={variant.title}
        action={
          selection.isActive || (firstJob && !isClosedList) ? (
            <HeaderButtons>
              <Button
                label={selection.isActive ? 'Cancel' : 'Select'}
                variant="plain"
                isCompact
                onPress={() => selection.setActive(!selection.isActive)}
              />
            </HeaderButtons>
          ) : undefined
        }
      />
      {/* A new search or filter clears the selection, so no hidden job is changed. */}
      <JobToolbar
        search={search}
        filters={filters}
        hasStatusFilter={!attention}
        onSearchChange={(nextSearch) => {
          selection.clearJobs();
          setSearch(nextSearch);
        }}
        onFiltersChange={(changes) => {
          selection.clearJobs();
          setFilters(mergeFilters(filters, changes));
        }}
      />
      <PagedList
        query={jobs}
        groupItems={(items) =>
          groupJobsByDay(
            items,
            isClosedList ? 'closedAt' : variant.sortField,
            calendar,
          )
        }
        getItemKey={(job) => job.id}
        renderItem={(job) => (
          <AdminJobRow
            job={job}
            isSelected={selection.jobsById.has(job.id)}
            onToggle={
              selection.isActive && selection.canSelectJob(job)
                ? () => selection.toggleJob(job)
                : undefined
            }
          />
        )}
        emptyState={
          isFiltered ? (
            <NoMatchesState />
          ) : (
            <EmptyState
              icon="clipboard"
              title={variant.emptyTitle}
              message={variant.emptyMessage}
            />
          )
        }
        scrollResetKey={JSON.stringify(jobQuery)}
      />
    </Screen>
  );
}
