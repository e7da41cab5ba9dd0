import { useState } from 'react';

import type { ContactResponse } from '@/api/generated';
import { readSheetDraft, type SheetDraft } from '@/db/sheet-drafts';
import type { JobDetail } from '@/domain/job-detail';
import { getLabourMinutes } from '@/domain/job-view';
import { useSite } from '@/features/jobs/queries';
import { useNowMs } from '@/features/session/clock';
import { useSession } from '@/features/session/context';
import { attemptLocalWrite } from '@/features/session/local-write';
import { useLocalQuery } from '@/hooks/use-local-query';
import { saveSheetDraft } from '@/sync/job-actions';
import type { DisplayedSheet } from '@/sync/sign-off-actions';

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
export function useSheet({ job, entries }: JobDetail): SheetState {
  const { database, engine } = useSession();
  const { contacts } = useSite(job.buildingId);
  const nowMs = useNowMs();
  const draft = useLocalQuery({
    key: ['sheet-draft', job.id],
    topics: ['work'],
    read: () => readSheetDraft(database, job.id),
  });
  const edits = job.sheetId ? null : draft;
  // The draft is deleted when the submission arrives, which must not change the signer.
  const [chosenId, setChosenId] = useState(draft.contactId);
  if (draft.contactId && draft.contactId !== chosenId)
    setChosenId(draft.contactId);
  const signerId = chosenId ?? job.signRequest?.contactId;

  return {
    sheet: {
      jobId: job.id,
      sheetId: job.sheetId,
      entries,
      technicianNotes: edits?.technicianNotes ?? job.technicianNotes,
      labourMinutes: edits?.labourMinutes ?? getLabourMinutes(job, nowMs),
    },
    isLabourEdited: draft.labourMinutes !== null,
    contacts,
    signer:
      contacts.find((contact) => contact.id === signerId) ??
      contacts[0] ??
      null,
    saveDraft: (values) =>
      attemptLocalWrite(() => saveSheetDraft(engine, job.id, values)),
  };
}
