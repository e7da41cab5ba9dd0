import { pullChanges, type SyncResponse } from '@/api/generated';
import type { ChangeTopic, Database } from '@/db/database';
import { deleteRemovedJobs, markJobsRemoved } from '@/db/jobs';
import {
  clearPullCursor,
  readPullState,
  writePullState,
} from '@/db/pull-state';
import {
  deleteRecords,
  listRecordIds,
  replaceRecords,
  replaceTemplates,
  type RecordData,
  type RecordTable,
} from '@/db/records';
import * as schema from '@/db/schema';
import { deleteUneditedDrafts } from '@/db/sheet-drafts';
import { deletePulledSheets } from '@/db/unpulled-sheets';

import type { SyncContext } from './context';
import { getQueueDirectory } from './file-paths';
import { listValidationSteps, runSteps, splitIntoSteps } from './pull-steps';

// The part of the progress bar that validation fills. Storing fills the rest.
const VALIDATION_SHARE = 0.25;
const REGISTRY_COLLECTIONS = [
  'buildings',
  'contacts',
  'lifts',
  'defects',
  'plans',
] as const;

type Collection = (typeof REGISTRY_COLLECTIONS)[number] | 'jobs';

interface WriteStep {
  topic: ChangeTopic;
  write: () => void;
}

export async function pullAndStore(
  context: SyncContext,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { database } = context;
  const cursor = readPullState(database)?.cursor;
  const response = await pullChanges({
    client: context.client,
    query: { cursor },
    // The generated validator would check the whole response in one long task.
    responseValidator: undefined,
  });
  // Read before the steps, which pause while the app is in the background.
  const receivedAtMs = context.getDeviceTimeMs();
  await runSteps(listValidationSteps(response), (fraction) =>
    onProgress(fraction * VALIDATION_SHARE),
  );

  // If storing a snapshot is interrupted, the next pull must be a snapshot again.
  if (response.isSnapshot) clearPullCursor(database);
  const steps = listWriteSteps(database, response);
  await runSteps(
    steps.map((step) => step.write),
    (fraction) =>
      onProgress(VALIDATION_SHARE + fraction * (1 - VALIDATION_SHARE)),
  );
  if (deletePulledSheets(database) > 0) context.onChange('work');
  // The cursor is stored last, so an interrupted pull is repeated.
  writePullState(database, {
    cursor: response.cursor,
    clockOffsetMs: Date.parse(response.serverTime) - receivedAtMs,
    pulledAt: response.serverTime,
    firm: response.firm,
    user: response.user,
  });

  for (const topic of new Set(steps.map((step) => step.topic)))
    context.onChange(topic);
  purgeRemovedJobs(context);
}

/** Deletes the removed jobs that no outbox row needs, with their files. */
export function purgeRemovedJobs({
  database,
  files,
  userId,
  onChange,
}: SyncContext): void {
  const jobIds = deleteRemovedJobs(database);
  if (jobIds.length === 0) return;
  deleteUneditedDrafts(database, jobIds);
  onChange('work');
  for (const jobId of jobIds)
    files.deleteDirectory(getQueueDirectory(userId, jobId));
}

/** Orders the steps so that a job is stored after the records that it refers to. */
function listWriteSteps(
  database: Database,
  response: SyncResponse,
): WriteStep[] {
  function getRemovedIds(collection: Collection): string[] {
    if (!response.isSnapshot) return response.removed[collection];
    const pulledIds = new Set(response[collection].map((record) => record.id));
    return listRecordIds(database, schema[collection]).filter(
      (id) => !pulledIds.has(id),
    );
  }

  return [
    ...createSteps('registry', response.templates, (templates) =>
      replaceTemplates(database, templates),
    ),
    ...REGISTRY_COLLECTIONS.flatMap((collection) => [
      ...createSteps<RecordData<RecordTable>>(
        'registry',
        response[collection],
        (records) =>
          replaceRecords<RecordTable>(database, schema[collection], records),
      ),
      ...createSteps('registry', getRemovedIds(collection), (ids) =>
        deleteRecords(database, schema[collection], ids),
      ),
    ]),
    ...createSteps('work', response.jobs, (jobs) =>
      replaceRecords(database, schema.jobs, jobs),
    ),
    ...createSteps('work', getRemovedIds('jobs'), (ids) =>
      markJobsRemoved(database, ids),
    ),
  ];
}

function createSteps<Item>(
  topic: ChangeTopic,
  items: Item[],
  writeChunk: (chunk: Item[]) => void,
): WriteStep[] {
  return splitIntoSteps(items, writeChunk).map((write) => ({ topic, write }));
}
