// These are stored in the outbox as JSON, so changing a shape needs a migration.
import type {
  ContactResponse,
  DisplayedResult,
  Grade,
  JobSubmission,
  PhotoResponse,
  Severity,
  TicketMessageResponse,
  TicketSummary,
} from '@/api/generated';

export interface ItemResult {
  itemId: string;
  grade: Grade;
  /** A stored result may lack it, so read it with `getSeverity`. */
  severity?: Severity | null;
  note: string;
  updatedAt: string;
}

export type PhotoDetails = Pick<
  PhotoResponse,
  'id' | 'itemId' | 'width' | 'height' | 'takenAt'
>;

interface SignatureDetails {
  id: string;
  sheetId: string;
  contactId: string;
  signerName: string;
  signedAt: string;
}

/** The fields about defects and service stay optional, since a stored row may lack them. */
interface Submission extends JobSubmission {
  sheetId: string;
  submittedAt: string;
  labourMinutes: number;
  technicianNotes: string;
  results: DisplayedResult[];
}

/** A change to the job whose id is the outbox row's `queueKey`. */
export type JobMutation =
  | { type: 'startJob'; startedAt: string }
  | { type: 'saveResult'; result: ItemResult }
  | {
      type: 'addPhoto';
      photo: PhotoDetails;
      filePath: string;
      byteCount: number;
    }
  | { type: 'deletePhoto'; photoId: string }
  | { type: 'addContact'; contact: Omit<ContactResponse, 'lastSignedAt'> }
  | { type: 'submitJob'; submission: Submission }
  | { type: 'signJob'; signature: SignatureDetails; filePath: string };

export type TicketDetails = Pick<
  TicketSummary,
  | 'subject'
  | 'body'
  | 'liftId'
  | 'liftName'
  | 'buildingName'
  | 'authorUid'
  | 'authorName'
  | 'createdAt'
>;

/** A change to the ticket whose id is the outbox row's `queueKey`. */
export type TicketMutation =
  | { type: 'createTicket'; ticket: TicketDetails }
  | {
      type: 'addScreenshot';
      fileId: string;
      filePath: string;
      byteCount: number;
    }
  | { type: 'addReply'; message: TicketMessageResponse };

export type Mutation = JobMutation | TicketMutation;

/**
 * `failed` is an upload that ran out of automatic attempts: it stays on screen.
 * `refused` is a change that the server rejected: a job's is rolled back on screen, and
 * a ticket's is marked as not sent.
 */
export type MutationState = 'pending' | 'failed' | 'refused';

export interface QueuedMutation {
  mutation: Mutation;
  state: MutationState;
}

export function isSignOff(mutation: Mutation): boolean {
  return mutation.type === 'submitJob' || mutation.type === 'signJob';
}

export function isTicketMutation(
  mutation: Mutation,
): mutation is TicketMutation {
  return (
    mutation.type === 'createTicket' ||
    mutation.type === 'addScreenshot' ||
    mutation.type === 'addReply'
  );
}
