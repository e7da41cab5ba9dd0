import type { OutboxRow } from '@/db/outbox';
import type { Mutation } from '@/domain/mutations';
import type { DisplayedOutcome } from '@/domain/sheet-outcome';

import type { ServerState, SheetContent } from './server-state';
import type { SimulatedPhone } from './simulated-phone';

/** One change that the app showed as saved. */
export interface SavedChange {
  type: Mutation['type'];
  phone: SimulatedPhone;
  /** A text or an id that tells the change from others of its type. */
  marker: string;
  /** Returns how many times the server holds the change. */
  countApplications: (server: ServerState) => number;
  /** Whether a later change explains its absence from the server. */
  isSuperseded?: (server: ServerState) => boolean;
  isDiscarded?: boolean;
}

interface ResultEdit {
  jobId: string;
  itemId: string;
  /** Unique to this edit. */
  note: string;
  /** The note that was on screen before. */
  replacedNote: string;
  isClockCorrected: boolean;
}

/** What one sheet stated about the lift, whether or not the server accepted it. */
interface StatedOutcome extends Pick<
  DisplayedOutcome,
  'leftInService' | 'wasInService' | 'fixedDefects'
> {
  jobId: string;
}

/** What the users did and saw, oldest first. It is kept apart from the app's storage. */
export class WorkRecord {
  readonly changes: SavedChange[] = [];
  readonly edits: ResultEdit[] = [];
  readonly signOffs: { jobId: string; phone: SimulatedPhone }[] = [];
  readonly outcomes: StatedOutcome[] = [];
  readonly reassignedJobIds: string[] = [];
  readonly removedPhotoIds = new Set<string>();
  readonly sheetsBySignerName = new Map<string, SheetContent>();

  isEditSuperseded(edit: ResultEdit, storedNote: string | undefined) {
    const itemEdits = this.edits.filter(
      ({ jobId, itemId }) => jobId === edit.jobId && itemId === edit.itemId,
    );
    if (itemEdits.some(({ replacedNote }) => replacedNote === edit.note))
      return true;

    const storedIndex = itemEdits.findIndex(({ note }) => note === storedNote);
    if (storedIndex === -1 || storedNote === edit.replacedNote) return false;
    // An uncorrected clock can reorder edits whose authors did not see each other's.
    return (
      storedIndex > itemEdits.indexOf(edit) ||
      itemEdits.some(({ isClockCorrected }) => !isClockCorrected)
    );
  }
}

export function isRowOfChange(row: OutboxRow, { type, marker }: SavedChange) {
  return (
    row.mutation.type === type && JSON.stringify(row).includes(`"${marker}"`)
  );
}
