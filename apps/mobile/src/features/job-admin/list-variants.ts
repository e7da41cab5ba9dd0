import type { AttentionReason, JobListItem } from '@/api/generated';
import type { ListGroup } from '@/components/list/grouped-list';
import { groupBy } from '@/domain/collections';
import {
  formatRelativeDate,
  getLocalDate,
  type FirmCalendar,
} from '@/domain/dates';

import type { BulkAction } from './bulk-actions';

const GROUP_PREFIXES = {
  scheduledAt: '',
  submittedAt: 'Submitted ',
  signedAt: 'Signed ',
  closedAt: 'Closed ',
};

type SortField = keyof typeof GROUP_PREFIXES;

interface ListVariant {
  title: string;
  emptyTitle: string;
  emptyMessage: string;
  /** The timestamp that the server sorts this list by. */
  sortField: SortField;
  /** The main action comes first. */
  actions: [BulkAction, ...BulkAction[]];
}

export const LIST_VARIANTS: Record<AttentionReason | 'all', ListVariant> = {
  all: {
    title: 'Jobs',
    emptyTitle: 'No jobs to do.',
    emptyMessage: 'Create a job, or let a maintenance plan schedule them.',
    sortField: 'scheduledAt',
    actions: ['assign', 'close'],
  },
  ready_to_close: {
    title: 'Ready to close',
    emptyTitle: 'Nothing to close.',
    emptyMessage: 'Jobs appear here once they are signed.',
    sortField: 'signedAt',
    actions: ['close'],
  },
  unassigned: {
    title: 'Jobs to assign',
    emptyTitle: 'Every job has a technician.',
    emptyMessage: 'Jobs with no technician, or a deactivated one, appear here.',
    sortField: 'scheduledAt',
    actions: ['assign'],
  },
  missed: {
    title: 'Missed jobs',
    emptyTitle: 'No missed jobs.',
    emptyMessage: 'Jobs that were not started on their day appear here.',
    sortField: 'scheduledAt',
    actions: ['reschedule', 'assign'],
  },
  awaiting_sign_off: {
    title: 'Awaiting sign-off',
    emptyTitle: 'No sheets are waiting.',
    emptyMessage: 'Submitted job sheets stay here until they are signed.',
    sortField: 'submittedAt',
    actions: ['assign'],
  },
};

export function groupJobsByDay(
  jobs: JobListItem[],
  sortField: SortField,
  { timeZone, today }: FirmCalendar,
): ListGroup<JobListItem>[] {
  const jobsByDate = groupBy(jobs, (job) => {
    const timestamp = job[sortField];
    return timestamp && getLocalDate(timestamp, timeZone);
  });
  return [...jobsByDate].map(([date, items]) => ({
    key: date ?? 'undated',
    title: date
      ? GROUP_PREFIXES[sortField] + formatRelativeDate(date, today)
      : 'No date set',
    items,
  }));
}
