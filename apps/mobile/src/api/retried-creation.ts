import { getChangedFields } from '@/domain/changed-fields';

import { ApiError } from './errors';

interface CreationResult<Stored> {
  /** The server's response to the create request. */
  record: Stored;
  /** The values that the request carried. */
  values: Partial<NoInfer<Stored>>;
  /** The user's words for `record`, to start a sentence. */
  recordLabel: string;
  /** The user's word for each field that `sendUpdate` cannot apply in full. */
  immutableFieldLabels?: Partial<Record<keyof Stored, string>>;
  sendUpdate: (changes: Partial<Stored>) => Promise<Stored>;
}

/**
 * A create request that is retried after a lost response returns the first attempt's
 * record. Applies the values edited since, or throws if one of them is immutable.
 */
export async function reconcileCreation<Stored extends object>({
  record,
  values,
  recordLabel,
  immutableFieldLabels = {},
  sendUpdate,
}: CreationResult<Stored>): Promise<Stored> {
  const changes = getChangedFields<Partial<Stored>>(record, values);
  const conflictLabels = Object.entries(immutableFieldLabels)
    .filter(([fieldName]) => fieldName in changes)
    .map(([, label]) => label);
  if (conflictLabels.length > 0)
    throw new ApiError(409, {
      code: 'id_conflict',
      message: `${recordLabel} was already created with your earlier ${conflictLabels.join(' and ')}. Undo that change to keep it, or delete it and create another.`,
      details: {},
    });
  return Object.keys(changes).length > 0 ? sendUpdate(changes) : record;
}
