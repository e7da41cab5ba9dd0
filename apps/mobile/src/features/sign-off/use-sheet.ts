import type { ContactResponse } from '@/api/generated';
import type { SheetDraft } from '@/db/sheet-drafts';
import type { JobDetail } from '@/domain/job-detail';
import { getLabourMinutes } from '@/domain/job-view';
import { useSite } from '@/features/jobs/queries';
import { useNowMs } from '@/features/session/clock';
import { useSession } from '@/features/session/context';
import { attemptLocalWrite } from '@/features/session/local-write';
import { saveSheetDraft } from '@/sync/job-actions';
import type { DisplayedSheet } from '@/sync/sign-off-actions';

import { useOutcome, useSheetDraft } from './use-outcome';

export interface SheetState {
  sheet: DisplayedSheet;
  isLabourEdited: boolean;
  contacts: ContactResponse[];
  /** The chosen contact, or else the link's recipient, or else the one who signed last. */
  signer: ContactResponse | null;
  /** Returns whether the values were stored. */
  saveDraft: (values: Partial<SheetDraft>) => boolean;
}

/** Returns the job's sheet: as submitted, or else as drafted on this phone. */
export function useSheet(detail: JobDetail): SheetState {
  const { job, entries } = detail;
  const { engine } = useSession();
  const { contacts } = useSite(job.buildingId);
  const nowMs = useNowMs();
  const draft = useSheetDraft(job.id);
  const outcome = useOutcome(detail);
  const edits = job.sheetId ? null : draft;
  const signerId = draft.contactId ?? job.signRequest?.contactId;

  return {
    sheet: {
      jobId: job.id,
      sheetId: job.sheetId,
      entries,
      technicianNotes: edits?.technicianNotes ?? job.technicianNotes,
      labourMinutes: edits?.labourMinutes ?? getLabourMinutes(job, nowMs),
      outcome,
    },
    isLabourEdited: draft.labourMinutes !== null || job.labourMinutes > 0,
    contacts,
    signer:
      contacts.find((contact) => contact.id === signerId) ??
      contacts[0] ??
      null,
    saveDraft: (values) =>
      attemptLocalWrite(() => saveSheetDraft(engine, job.id, values)),
  };
}

export function needsServiceAnswer(sheet: DisplayedSheet): boolean {
  return sheet.sheetId === null && sheet.outcome.leftInService === null;
}
