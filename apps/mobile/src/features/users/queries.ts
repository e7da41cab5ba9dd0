import {
  skipToken,
  useQuery,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import * as api from '@/api/generated';
import { useSession } from '@/features/session/context';
import {
  useServerMutation,
  type ServerMutation,
} from '@/features/session/use-server-mutation';
import {
  SERVER_KEY,
  usePagedQuery,
  useServerQuery,
  type Page,
  type PagedQueryResult,
} from '@/hooks/use-server-query';

const USER_KEY = 'user';
const INVITATION_KEY = 'invitation';
const ISSUED_INVITATION_KEY = 'issued-invitation';

export function useUsers(
  query: api.ListUsersData['query'],
): PagedQueryResult<Page<api.UserSummary>> {
  const { client } = useSession();
  return usePagedQuery({
    key: ['user-list', query],
    fetchPage: (cursor) =>
      api.listUsers({ client, query: { ...query, cursor } }),
  });
}

/** Fetches nothing while `id` is null. */
export function useUser(id: string | null): UseQueryResult<api.UserSummary> {
  const { client } = useSession();
  return useServerQuery(
    [USER_KEY, id],
    () => api.getUser({ client, path: { id: id ?? '' } }),
    { isEnabled: id !== null },
  );
}

export function useUpdateUser(
  id: string,
  getSuccessMessage: (user: api.UserSummary) => string,
): ServerMutation<api.UserSummary, api.UserUpdate> {
  const { queryClient } = useSession();
  return useServerMutation({
    async send(client, body) {
      const user = await api.updateUser({ client, path: { id }, body });
      queryClient.setQueryData([SERVER_KEY, USER_KEY, id], user);
      return user;
    },
    getSuccessMessage,
    shouldToastError: true,
  });
}

export function useInvitations(): PagedQueryResult<
  Page<api.InvitationResponse>
> {
  const { client } = useSession();
  return usePagedQuery({
    key: ['invitation-list'],
    fetchPage: (cursor) => api.listInvitations({ client, query: { cursor } }),
  });
}

export function useInvitation(
  id: string,
): UseQueryResult<api.InvitationResponse> {
  const { client } = useSession();
  return useServerQuery([INVITATION_KEY, id], () =>
    api.getInvitation({ client, path: { id } }),
  );
}

/** The server returns a code only once, so the session keeps it in memory. */
function cacheIssuedInvitation(
  queryClient: QueryClient,
  issued: api.IssuedInvitation,
): api.IssuedInvitation {
  queryClient.setQueryData([ISSUED_INVITATION_KEY, issued.id], issued);
  queryClient.setQueryData([SERVER_KEY, INVITATION_KEY, issued.id], issued);
  return issued;
}

/** Returns the code if this session issued it and no resend has replaced it. */
export function useInvitationCode({
  id,
  issuedAt,
}: api.InvitationResponse): string | null {
  const { data: issued } = useQuery<api.IssuedInvitation>({
    queryKey: [ISSUED_INVITATION_KEY, id],
    queryFn: skipToken,
    gcTime: Infinity,
  });
  return issued?.issuedAt === issuedAt ? issued.code : null;
}

export function useCreateInvitation(): ServerMutation<
  api.IssuedInvitation,
  api.InvitationCreate
> {
  const { queryClient } = useSession();
  return useServerMutation({
    send: async (client, body) =>
      cacheIssuedInvitation(
        queryClient,
        await api.createInvitation({ client, body }),
      ),
  });
}

export function useResendInvitation(
  id: string,
): ServerMutation<api.IssuedInvitation> {
  const { queryClient } = useSession();
  return useServerMutation({
    send: async (client) =>
      cacheIssuedInvitation(
        queryClient,
        await api.resendInvitation({ client, path: { id } }),
      ),
    getSuccessMessage: () => 'New code created',
    shouldToastError: true,
  });
}

export function useRevokeInvitation(
  id: string,
): ServerMutation<api.DeletionResponse> {
  return useServerMutation({
    send: (client) => api.revokeInvitation({ client, path: { id } }),
    getSuccessMessage: () => 'Invitation revoked',
    shouldToastError: true,
  });
}
