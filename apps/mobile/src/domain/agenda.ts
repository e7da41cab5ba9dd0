import { addCalendarDays, getDayStartMs, type FirmCalendar } from './dates';
import { isEditable, isMissed, isUnstarted, type JobSummary } from './job-view';
import { findDecline } from './signing-link';

/** A technician's jobs by when they are due. Each list is in time order. */
export interface Agenda {
  /** Scheduled for today, in progress, or signed today. */
  todayJobs: JobSummary[];
  undatedJobs: JobSummary[];
  missedJobs: JobSummary[];
  upcomingJobs: JobSummary[];
  /** The job to continue, or else today's first unstarted job. Never a declined job. */
  nextJob: JobSummary | null;
}

export function getJobTimestamp(job: JobSummary): string | null {
  return job.scheduledAt ?? job.startedAt;
}

function getSortTimeMs(job: JobSummary): number {
  const timestamp = getJobTimestamp(job);
  return timestamp ? Date.parse(timestamp) : Number.MAX_SAFE_INTEGER;
}

export function sortJobs(jobs: JobSummary[]): JobSummary[] {
  return [...jobs].sort(
    (left, right) =>
      getSortTimeMs(left) - getSortTimeMs(right) ||
      left.jobNumber - right.jobNumber,
  );
}

export function buildAgenda(
  jobs: JobSummary[],
  { timeZone, today }: FirmCalendar,
): Agenda {
  const dayStartMs = getDayStartMs(today, timeZone);
  const dayEndMs = getDayStartMs(addCalendarDays(today, 1), timeZone);

  function getPeriod(
    timestamp: string | null,
  ): 'none' | 'past' | 'today' | 'future' {
    if (!timestamp) return 'none';
    if (Date.parse(timestamp) < dayStartMs) return 'past';
    return Date.parse(timestamp) < dayEndMs ? 'today' : 'future';
  }

  const sortedJobs = sortJobs(jobs);
  const unstartedJobs = sortedJobs.filter(isUnstarted);
  const todayJobs = sortedJobs.filter(
    (job) =>
      job.status === 'in_progress' ||
      getPeriod(job.scheduledAt) === 'today' ||
      getPeriod(job.signedAt) === 'today',
  );
  return {
    todayJobs,
    undatedJobs: unstartedJobs.filter(
      (job) => getPeriod(job.scheduledAt) === 'none',
    ),
    missedJobs: unstartedJobs.filter((job) => isMissed(job, dayStartMs)),
    upcomingJobs: unstartedJobs.filter(
      (job) => getPeriod(job.scheduledAt) === 'future',
    ),
    nextJob:
      findLastStartedJob(
        todayJobs.filter((job) => isEditable(job) && !findDecline(job)),
      ) ??
      todayJobs.find(isUnstarted) ??
      null,
  };
}

/** Returns the lifts of the jobs that are undated or scheduled before `endTimestamp`. */
export function listLiftIdsBefore(
  agenda: Agenda,
  endTimestamp: string,
): string[] {
  const { todayJobs, missedJobs, undatedJobs, upcomingJobs } = agenda;
  const nearJobs = upcomingJobs.filter(
    (job) => getSortTimeMs(job) < Date.parse(endTimestamp),
  );
  const jobs = [...todayJobs, ...missedJobs, ...undatedJobs, ...nearJobs];
  return [...new Set(jobs.map((job) => job.liftId))];
}

function findLastStartedJob(jobs: JobSummary[]): JobSummary | undefined {
  const getStartTimeMs = (job: JobSummary): number =>
    Date.parse(job.startedAt ?? '');
  return [...jobs].sort(
    (left, right) => getStartTimeMs(right) - getStartTimeMs(left),
  )[0];
}
