// Converts between a sheet's outcome and the fields of its submission.
import type { JobSubmission, SheetOutcome } from '@/api/generated';

import { getSheetDefect } from './defects';
import type { DisplayedOutcome } from './sheet-outcome';

export function getOutcomeFields({
  fixedDefects,
  openDefects,
  leftInService,
  wasInService,
}: DisplayedOutcome): Pick<
  JobSubmission,
  'fixedDefectIds' | 'displayedDefects' | 'leftInService' | 'wasInService'
> {
  return {
    fixedDefectIds: fixedDefects.map((defect) => defect.id),
    displayedDefects: [...fixedDefects, ...openDefects].map(getSheetDefect),
    leftInService,
    wasInService,
  };
}

/** Returns null for a submission that leaves the outcome to the server. */
export function getSubmittedOutcome({
  fixedDefectIds,
  displayedDefects,
  leftInService,
}: JobSubmission): SheetOutcome | null {
  if (
    !fixedDefectIds ||
    !displayedDefects ||
    typeof leftInService !== 'boolean'
  )
    return null;
  return {
    leftInService,
    fixedDefects: displayedDefects.filter(({ id }) =>
      fixedDefectIds.includes(id),
    ),
    openDefects: displayedDefects.filter(
      ({ id }) => !fixedDefectIds.includes(id),
    ),
  };
}
