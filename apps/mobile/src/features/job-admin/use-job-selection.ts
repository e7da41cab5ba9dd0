import { useState } from 'react';

import type { JobListItem } from '@/api/generated';

import { BULK_ACTIONS, type BulkAction } from './bulk-actions';
import type { JobQuery } from './job-filters';
import { useFetchAllJobs } from './queries';

export interface JobSelection {
  isActive: boolean;
  isSelectingAll: boolean;
  jobsById: ReadonlyMap<string, JobListItem>;
  canSelectJob: (job: JobListItem) => boolean;
  setActive: (isActive: boolean) => void;
  toggleJob: (job: JobListItem) => void;
  /** Includes the pages that the list has not loaded. */
  selectAllJobs: () => void;
  clearJobs: () => void;
}

/** Tracks which of the jobs that match `query` are selected for one of `actions`. */
export function useJobSelection(
  query: JobQuery,
  actions: BulkAction[],
): JobSelection {
  const [isActive, setIsActive] = useState(false);
  const [jobsById, setJobsById] = useState(new Map<string, JobListItem>());
  const allJobs = useFetchAllJobs();

  function canSelectJob(job: JobListItem): boolean {
    return actions.some((action) => BULK_ACTIONS[action].acceptsJob(job));
  }

  function clearJobs(): void {
    // Discards a pending "Select all", whose query may no longer be the list's.
    allJobs.reset();
    setJobsById(new Map());
  }

  return {
    isActive,
    isSelectingAll: allJobs.isPending,
    jobsById,
    canSelectJob,
    clearJobs,
    setActive(nextIsActive) {
      clearJobs();
      setIsActive(nextIsActive);
    },
    toggleJob(job) {
      setJobsById((previousJobs) => {
        const nextJobs = new Map(previousJobs);
        if (!nextJobs.delete(job.id)) nextJobs.set(job.id, job);
        return nextJobs;
      });
    },
    selectAllJobs() {
      allJobs.mutate(query, {
        onSuccess: (jobs) =>
          setJobsById(
            new Map(jobs.filter(canSelectJob).map((job) => [job.id, job])),
          ),
      });
    },
  };
}
