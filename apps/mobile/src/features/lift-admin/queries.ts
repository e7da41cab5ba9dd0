import {
  createLift,
  deleteLift,
  regenerateLiftCode,
  returnLiftToService,
  updateLift,
  type LiftResponse,
} from '@/api/generated';
import { lifts } from '@/db/schema';
import {
  useCreateRecord,
  useDeleteRecord,
  useSaveRecord,
  useUpdateRecord,
} from '@/features/lifts/record-mutations';
import { useSession } from '@/features/session/context';
import type { ServerMutation } from '@/features/session/use-server-mutation';

import type { LiftValues } from './lift-schema';

export type LiftMutation = ServerMutation<LiftResponse, LiftValues>;

export function useCreateLift(id: string): LiftMutation {
  return useCreateRecord({
    table: lifts,
    id,
    sendCreation: (client, values: LiftValues) =>
      createLift({ client, body: { id, ...values } }),
    sendUpdate: updateLift,
  });
}

export function useUpdateLift(lift: LiftResponse): LiftMutation {
  return useUpdateRecord({
    table: lifts,
    record: lift,
    sendUpdate: updateLift,
  });
}

export function useSetSuspended(
  id: string,
): ServerMutation<LiftResponse, boolean> {
  return useSaveRecord({
    table: lifts,
    id,
    send: (client, suspended: boolean) =>
      updateLift({ client, path: { id }, body: { suspended } }),
    getSuccessMessage: ({ name, suspendedAt }) =>
      `${name} ${suspendedAt ? 'suspended' : 'resumed'}`,
    shouldToastError: true,
  });
}

export function useReturnToService(id: string): ServerMutation<LiftResponse> {
  const { engine } = useSession();
  return useSaveRecord({
    table: lifts,
    id,
    async send(client) {
      // The sheet that reports the outage may still be in this phone's outbox.
      await engine.forceSync();
      return returnLiftToService({ client, path: { id } });
    },
    getSuccessMessage: ({ name }) => `${name} is back in service`,
    shouldToastError: true,
  });
}

export function useRegenerateCode(id: string): ServerMutation<LiftResponse> {
  return useSaveRecord({
    table: lifts,
    id,
    send: (client) => regenerateLiftCode({ client, path: { id } }),
    getSuccessMessage: () => 'New code ready. Print the label again.',
    shouldToastError: true,
  });
}

export function useDeleteLift(lift: LiftResponse): ServerMutation<void> {
  return useDeleteRecord({
    table: lifts,
    record: lift,
    sendDeletion: deleteLift,
  });
}
