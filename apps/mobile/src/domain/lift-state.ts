// Predicts what the server does with a submitted sheet, until a pull delivers the result.
import type { LiftResponse, SheetOutcome } from '@/api/generated';

import type { ChecklistEntry } from './checklist';
import {
  includesDefect,
  isFoundOnlyByJob,
  sortDefects,
  type Defect,
} from './defects';
import { isMoreSevere } from './severity';

export interface LiftState {
  lift: LiftResponse;
  openDefects: Defect[];
}

export interface SubmittedSheet {
  jobId: string;
  submittedAt: string;
  entries: ChecklistEntry[];
  outcome: SheetOutcome | null;
  wasInService: boolean;
}

/** Applies `sheets` over the pulled copy of a lift, in order of submission. */
export function buildLiftState(
  lift: LiftResponse,
  pulledDefects: Defect[],
  sheets: SubmittedSheet[],
): LiftState {
  const sortedSheets = [...sheets].sort(
    (left, right) =>
      Date.parse(left.submittedAt) - Date.parse(right.submittedAt),
  );
  const openDefects = sortedSheets.reduce(applyToDefects, pulledDefects);
  return {
    lift: {
      ...lift,
      outOfServiceAt: sortedSheets.reduce(applyToOutage, lift.outOfServiceAt),
      hasUnsafeDefect: openDefects.some(
        ({ severity }) => severity === 'unsafe',
      ),
    },
    openDefects: sortDefects(openDefects),
  };
}

function applyToOutage(
  outOfServiceAt: string | null,
  { outcome, submittedAt, wasInService }: SubmittedSheet,
): string | null {
  if (!outcome) return outOfServiceAt;
  if (!outcome.leftInService) return outOfServiceAt ?? submittedAt;
  // A sheet ends only an outage that its author knew of.
  return wasInService ? outOfServiceAt : null;
}

function applyToDefects(defects: Defect[], sheet: SubmittedSheet): Defect[] {
  const { jobId, submittedAt, entries, outcome } = sheet;
  const remainingDefects = defects.filter(
    (defect) => !includesDefect(outcome?.fixedDefects ?? [], defect),
  );
  // The sheet's own list supplies a defect whose fix it retracts.
  const defectsByItemId = new Map<string, Defect>(
    [...(outcome?.openDefects ?? []), ...remainingDefects].map((defect) => [
      defect.itemId,
      defect,
    ]),
  );

  for (const { itemId, text, severity, note, photos } of entries) {
    const defect = defectsByItemId.get(itemId);
    // A corrected sheet replaces what the job's previous sheet found.
    const earlier = defect && !isFoundOnlyByJob(defect, jobId) ? defect : null;
    if (!earlier) defectsByItemId.delete(itemId);
    if (!severity) continue;
    const photoIds = [
      ...photos.map(({ id }) => id),
      ...(earlier?.photoIds ?? []),
    ];
    defectsByItemId.set(itemId, {
      id: defect?.id ?? itemId,
      itemId,
      itemText: text,
      severity:
        earlier && isMoreSevere(earlier.severity, severity)
          ? earlier.severity
          : severity,
      note: note.trim() ? note : (earlier?.note ?? ''),
      photoIds: [...new Set(photoIds)],
      firstJobId: earlier ? earlier.firstJobId : jobId,
      firstFoundAt: earlier?.firstFoundAt ?? submittedAt,
      lastJobId: jobId,
      lastFoundAt: submittedAt,
    });
  }
  return [...defectsByItemId.values()];
}
