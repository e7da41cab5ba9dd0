// What a job sheet states about its lift: the service state and the earlier defects.
import type { SheetDefect } from '@/api/generated';

import type { ChecklistEntry } from './checklist';
import {
  includesDefect,
  isFoundOnlyByJob,
  sortDefects,
  type Defect,
} from './defects';
import type { JobDetail } from './job-detail';
import type { LiftState } from './lift-state';

const OUTAGE_HAZARD = 'out_of_service';

export interface ServiceAnswer {
  leftInService: boolean;
  /** `DisplayedOutcome.hazards` at the time of the answer. */
  knownHazards: string[];
}

/** A null field has not been edited. */
interface OutcomeDraft {
  fixedDefects: SheetDefect[] | null;
  serviceAnswer: ServiceAnswer | null;
}

export interface DisplayedOutcome {
  /** Null if the technician has yet to answer, or a submitted sheet has no answer. */
  leftInService: boolean | null;
  wasInService: boolean;
  /** The reasons not to run the lift: an outage, and the id of each unsafe item. */
  hazards: string[];
  hasUnsafeDefect: boolean;
  /** The defects that other jobs found, including those that failed again. */
  earlierDefects: Defect[];
  fixedDefects: Defect[];
  openDefects: Defect[];
}

/** Returns the outcome as submitted, or else as drafted over the previous sheet's. */
export function buildDisplayedOutcome(
  { job, entries }: Pick<JobDetail, 'job' | 'entries'>,
  liftState: LiftState | null,
  draft: OutcomeDraft,
): DisplayedOutcome {
  const { sheetOutcome } = job;
  const isSubmitted = job.sheetId !== null;
  const liftDefects = (liftState?.openDefects ?? []).filter(
    (defect) => !isFoundOnlyByJob(defect, job.id),
  );
  const submittedFixes = sheetOutcome?.fixedDefects ?? [];
  const fixes = isSubmitted
    ? submittedFixes
    : (draft.fixedDefects ?? submittedFixes);
  // A defect leaves the pull once it is fixed, so the copies stand in for it.
  const earlierDefects = mergeDefects(
    submittedFixes,
    fixes,
    isSubmitted ? (sheetOutcome?.openDefects ?? []) : liftDefects,
  );

  // A Fail continues its item's defect, even one that is marked as fixed.
  const hasFailedAgain = (defect: Defect): boolean =>
    entries.some(
      ({ itemId, grade }) => itemId === defect.itemId && grade === 'fail',
    );
  const isFixed = (defect: Defect): boolean =>
    includesDefect(fixes, defect) && !hasFailedAgain(defect);
  const unfixedDefects = earlierDefects.filter((defect) => !isFixed(defect));

  const unsafeItemIds = listUnsafeItemIds(entries, unfixedDefects);
  const wasInService = !liftState?.lift.outOfServiceAt;
  const outcome = {
    wasInService,
    hazards: wasInService ? unsafeItemIds : [OUTAGE_HAZARD, ...unsafeItemIds],
    hasUnsafeDefect: unsafeItemIds.length > 0,
    earlierDefects,
    fixedDefects: earlierDefects.filter(isFixed),
    openDefects: unfixedDefects.filter((defect) => !hasFailedAgain(defect)),
  };
  const submittedAnswer = sheetOutcome?.leftInService ?? null;
  return {
    ...outcome,
    leftInService: isSubmitted
      ? submittedAnswer
      : getDraftAnswer(outcome, draft.serviceAnswer, submittedAnswer),
  };
}

/** Of the copies of one defect, that of the last list wins. */
function mergeDefects(...lists: Defect[][]): Defect[] {
  const defectsById = new Map(
    lists.flat().map((defect) => [defect.id, defect]),
  );
  return sortDefects([...defectsById.values()]);
}

export function listUnsafeItemIds(
  entries: ChecklistEntry[],
  defects: Defect[],
): string[] {
  return [...entries, ...defects]
    .filter(({ severity }) => severity === 'unsafe')
    .map(({ itemId }) => itemId);
}

/** "In service" never carries over to a hazard that its author has not seen. */
function getDraftAnswer(
  {
    hazards,
    hasUnsafeDefect,
    wasInService,
  }: Omit<DisplayedOutcome, 'leftInService'>,
  answer: ServiceAnswer | null,
  previousSheetAnswer: boolean | null,
): boolean | null {
  const leftInService = answer?.leftInService ?? previousSheetAnswer;
  if (leftInService === null) return hasUnsafeDefect ? null : wasInService;
  if (!leftInService) return false;
  const hasNewHazard = hazards.some(
    (hazard) => !answer?.knownHazards.includes(hazard),
  );
  return hasNewHazard ? null : true;
}
