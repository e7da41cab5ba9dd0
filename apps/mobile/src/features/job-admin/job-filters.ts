import type { AttentionReason, JobStatus, ListJobsData } from '@/api/generated';

export type JobQuery = NonNullable<ListJobsData['query']>;

export const UNCLOSED_STATUSES: JobStatus[] = [
  'open',
  'scheduled',
  'in_progress',
  'signed',
];

export interface JobFilters {
  status: JobStatus | 'unclosed';
  assigneeUid: string | null;
  dateFrom: string | null;
  dateTo: string | null;
}

export const DEFAULT_FILTERS: JobFilters = {
  status: 'unclosed',
  assigneeUid: null,
  dateFrom: null,
  dateTo: null,
};

/** Moves the other end of the date range if `changes` would invert it. */
export function mergeFilters(
  filters: JobFilters,
  changes: Partial<JobFilters>,
): JobFilters {
  const merged = { ...filters, ...changes };
  const { dateFrom, dateTo } = merged;
  if (!dateFrom || !dateTo || dateFrom <= dateTo) return merged;
  const date = changes.dateFrom ?? dateTo;
  return { ...merged, dateFrom: date, dateTo: date };
}

export function hasFieldFilters({
  assigneeUid,
  dateFrom,
  dateTo,
}: JobFilters): boolean {
  return Boolean(assigneeUid ?? dateFrom ?? dateTo);
}

export function buildJobQuery(
  filters: JobFilters,
  search: string,
  attention?: AttentionReason,
): JobQuery {
  return {
    search,
    attention,
    status:
      filters.status === 'unclosed' ? UNCLOSED_STATUSES : [filters.status],
    assignee: filters.assigneeUid ?? undefined,
    dateFrom: filters.dateFrom ?? undefined,
    dateTo: filters.dateTo ?? undefined,
  };
}
