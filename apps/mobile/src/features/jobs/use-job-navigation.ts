import { router } from 'expo-router';

import { canSubmit } from '@/domain/checklist';
import type { JobDetail } from '@/domain/job-detail';
import { isUnstarted } from '@/domain/job-view';
import { useSession } from '@/features/session/context';
import { attemptLocalWrite } from '@/features/session/local-write';
import { useServices } from '@/services/context';
import { startJob } from '@/sync/job-actions';

interface JobNavigation {
  /** Starts the job if necessary, then opens its checklist. */
  beginWork: () => void;
  /** Opens Job sheet review, or the checklist's problems if they block it. */
  beginSignOff: () => void;
}

export function useJobNavigation({ job, entries }: JobDetail): JobNavigation {
  const { engine } = useSession();
  const { playHaptic } = useServices();

  function beginWork(): void {
    if (isUnstarted(job) && !attemptLocalWrite(() => startJob(engine, job.id)))
      return;
    router.navigate(`/jobs/${job.id}/checklist`);
  }

  function beginSignOff(): void {
    if (canSubmit(entries)) {
      router.navigate(`/jobs/${job.id}/review`);
    } else {
      playHaptic('error');
      router.navigate(`/jobs/${job.id}/checklist?showProblems=true`);
    }
  }

  return { beginWork, beginSignOff };
}

/** Closes the screens of a finished visit first, so that Back leads to Today. */
export function openJobFromToday(jobId: string): void {
  router.dismissTo('/');
  router.push(`/jobs/${jobId}`);
}
