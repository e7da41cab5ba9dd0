// An admin's writes to lifts, buildings and contacts. Screens read these records from
// SQLite, so each write stores the server's answer there without waiting for the pull.
import { useState } from 'react';

import type { ApiClient } from '@/api/client';
import { reconcileCreation } from '@/api/retried-creation';
import {
  deleteRecords,
  findRecord,
  replaceRecords,
  type RecordData,
  type RecordTable,
} from '@/db/records';
import type { buildings, contacts, lifts } from '@/db/schema';
import { getChangedFields } from '@/domain/changed-fields';
import { useSession } from '@/features/session/context';
import {
  useServerMutation,
  type ServerMutation,
} from '@/features/session/use-server-mutation';

type NamedTable = typeof buildings | typeof contacts | typeof lifts;
type Fields<Table extends NamedTable> = Partial<RecordData<Table>>;

interface RecordRequest {
  client: ApiClient;
  path: { id: string };
}

type UpdateOperation<Table extends NamedTable> = (
  request: RecordRequest & { body: Fields<Table> },
) => Promise<RecordData<Table>>;

/** Reads a record once, so that a form compares its input with the values it opened with. */
export function useRecordSnapshot<Table extends RecordTable>(
  table: Table,
  id: string,
): RecordData<Table> | null {
  const { database } = useSession();
  const [record] = useState(() => findRecord(database, table, id));
  return record;
}

interface SaveOptions<Table extends RecordTable, Variables> {
  table: Table;
  id: string;
  send: (client: ApiClient, variables: Variables) => Promise<RecordData<Table>>;
  getSuccessMessage: (record: RecordData<Table>) => string;
  shouldToastError?: boolean;
}

export function useSaveRecord<Table extends RecordTable, Variables = void>({
  table,
  id,
  send,
  ...options
}: SaveOptions<Table, Variables>): ServerMutation<
  RecordData<Table>,
  Variables
> {
  const { database, onChange } = useSession().engine.context;
  const readStoredJson = (): string =>
    JSON.stringify(findRecord(database, table, id));
  return useServerMutation({
    ...options,
    async send(client, variables: Variables) {
      const initialJson = readStoredJson();
      const record = await send(client, variables);
      // A version that was pulled during the request may be newer than `record`.
      if (readStoredJson() === initialJson)
        replaceRecords(database, table, [record]);
      onChange('registry');
      return record;
    },
  });
}

interface CreateOptions<Table extends NamedTable, Values> {
  table: Table;
  id: string;
  sendCreation: (
    client: ApiClient,
    values: Values,
  ) => Promise<RecordData<Table>>;
  sendUpdate: UpdateOperation<NoInfer<Table>>;
}

export function useCreateRecord<
  Table extends NamedTable,
  Values extends Fields<Table>,
>({
  table,
  id,
  sendCreation,
  sendUpdate,
}: CreateOptions<Table, Values>): ServerMutation<RecordData<Table>, Values> {
  return useSaveRecord({
    table,
    id,
    async send(client, values: Values) {
      const record = await sendCreation(client, values);
      return reconcileCreation({
        record,
        values,
        recordLabel: record.name,
        sendUpdate: (body) => sendUpdate({ client, path: { id }, body }),
      });
    },
    getSuccessMessage: ({ name }) => `${name} added`,
  });
}

interface UpdateOptions<Table extends NamedTable> {
  table: Table;
  record: RecordData<Table>;
  sendUpdate: UpdateOperation<NoInfer<Table>>;
}

/** Sends only the values that differ from `record`, which keeps another user's changes. */
export function useUpdateRecord<
  Table extends NamedTable,
  Values extends Fields<Table>,
>({
  table,
  record,
  sendUpdate,
}: UpdateOptions<Table>): ServerMutation<RecordData<Table>, Values> {
  const { id } = record;
  return useSaveRecord({
    table,
    id,
    send: (client, values: Values) =>
      sendUpdate({
        client,
        path: { id },
        body: getChangedFields<Fields<Table>>(record, values),
      }),
    getSuccessMessage: ({ name }) => `${name} saved`,
  });
}

interface DeleteOptions {
  table: RecordTable;
  record: { id: string; name: string };
  sendDeletion: (request: RecordRequest) => Promise<unknown>;
}

export function useDeleteRecord({
  table,
  record: { id, name },
  sendDeletion,
}: DeleteOptions): ServerMutation<void> {
  const { database, onChange } = useSession().engine.context;
  return useServerMutation({
    async send(client) {
      await sendDeletion({ client, path: { id } });
      deleteRecords(database, table, [id]);
      onChange('registry');
    },
    getSuccessMessage: () => `${name} deleted`,
    shouldToastError: true,
  });
}
