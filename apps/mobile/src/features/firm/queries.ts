import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  listTimeZones,
  updateFirm,
  type FirmResponse,
  type FirmUpdate,
} from '@/api/generated';
import { isSupportedTimeZone } from '@/domain/dates';
import { useSession } from '@/features/session/context';
import {
  useServerMutation,
  type ServerMutation,
} from '@/features/session/use-server-mutation';

/** Fetched once a session, because it tests each of several hundred zones. */
export function useTimeZones(): UseQueryResult<string[]> {
  const { client } = useSession();
  return useQuery({
    queryKey: ['time-zones'],
    queryFn: async () =>
      (await listTimeZones({ client })).names.filter(isSupportedTimeZone),
    staleTime: Infinity,
    gcTime: Infinity,
  });
}

export function useUpdateFirm(): ServerMutation<FirmResponse, FirmUpdate> {
  return useServerMutation({
    send: (client, body) => updateFirm({ client, body }),
    getSuccessMessage: () => 'Firm settings saved',
  });
}
