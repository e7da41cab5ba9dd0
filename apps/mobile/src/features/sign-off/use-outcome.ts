import { readSheetDraft, type SheetDraft } from '@/db/sheet-drafts';
import type { JobDetail } from '@/domain/job-detail';
import {
  buildDisplayedOutcome,
  type DisplayedOutcome,
} from '@/domain/sheet-outcome';
import { useLiftState } from '@/features/lifts/queries';
import { useSession } from '@/features/session/context';
import { useLocalQuery } from '@/hooks/use-local-query';

export function useSheetDraft(jobId: string): SheetDraft {
  const { database } = useSession();
  return useLocalQuery({
    key: ['sheet-draft', jobId],
    topics: ['work'],
    read: () => readSheetDraft(database, jobId),
  });
}

export function useOutcome(detail: JobDetail): DisplayedOutcome {
  const liftState = useLiftState(detail.job.liftId);
  const draft = useSheetDraft(detail.job.id);
  return buildDisplayedOutcome(detail, liftState, draft);
}
