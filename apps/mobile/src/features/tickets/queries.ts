import type { QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';

import { hasErrorCode } from '@/api/errors';
import {
  closeTicket,
  getTicket,
  listTickets,
  type TicketResponse,
  type TicketStatus,
  type TicketSummary,
} from '@/api/generated';
import type { QueryState } from '@/components/query-content';
import {
  deleteStoredTicket,
  listLocalTickets,
  readLocalTicket,
  storeTicket,
} from '@/db/tickets';
import {
  buildTicketList,
  buildTicketView,
  type LocalTicket,
  type TicketView,
} from '@/domain/ticket-view';
import { useSession } from '@/features/session/context';
import { restoreQuery } from '@/features/session/query-client';
import {
  useServerMutation,
  type ServerMutation,
} from '@/features/session/use-server-mutation';
import { useLocalQuery } from '@/hooks/use-local-query';
import {
  PERSISTED_KEY,
  SERVER_KEY,
  usePagedQuery,
  useServerQuery,
  type Page,
  type PagedQueryResult,
} from '@/hooks/use-server-query';
import type { SyncContext } from '@/sync/context';

export interface TicketFilter {
  author?: 'me';
  status?: TicketStatus;
  search?: string;
}

interface TicketQuery extends QueryState<TicketView> {
  fetchedTicket: TicketResponse | undefined;
}

export function useTicketPages(
  filter: TicketFilter,
): PagedQueryResult<Page<TicketSummary>> {
  const { client } = useSession();
  const { author, status, search } = filter;
  const key = ['tickets', filter];
  return usePagedQuery({
    // Persisted entries never expire, and each search text would add one.
    key: search ? key : [PERSISTED_KEY, ...key],
    fetchPage: (cursor) =>
      listTickets({
        client,
        query: { author, status: status && [status], search, cursor },
      }),
  });
}

export function useLocalTickets(): LocalTicket[] {
  const { database } = useSession();
  return useLocalQuery({
    key: ['tickets'],
    topics: ['work'],
    read: () => listLocalTickets(database),
  });
}

function getTicketKey(id: string): QueryKey {
  return [PERSISTED_KEY, 'ticket', id];
}

async function fetchTicket(
  { client, database, onChange }: SyncContext,
  id: string,
): Promise<TicketResponse> {
  try {
    return await getTicket({ client, path: { id } });
  } catch (error) {
    // A stored copy would keep listing a ticket that the server no longer has.
    if (hasErrorCode(error, 'not_found')) {
      deleteStoredTicket(database, id);
      onChange('work');
    }
    throw error;
  }
}

export function useTicket(id: string): TicketQuery {
  const { database, engine } = useSession();
  const localTicket = useLocalQuery({
    key: ['ticket', id],
    topics: ['work'],
    read: () => readLocalTicket(database, id),
  });
  const isCreationQueued = localTicket.queue.some(
    ({ mutation }) => mutation.type === 'createTicket',
  );
  const { data, error, refetch } = useServerQuery(
    getTicketKey(id),
    () => fetchTicket(engine.context, id),
    { isEnabled: !isCreationQueued },
  );
  return {
    data: buildTicketView(localTicket, data),
    fetchedTicket: data,
    error,
    refetch,
  };
}

/** Caches the answered tickets of `page`, so that their answers can be read offline. */
export function usePrefetchAnswers(
  page: Page<TicketSummary> | undefined,
): void {
  const { database, engine, queryClient } = useSession();
  useEffect(() => {
    let isCancelled = false;

    // Sequential, so that the requests do not compete with the outbox.
    async function prefetchChangedAnswers(): Promise<void> {
      for (const { id, status, updatedAt } of page?.items ?? []) {
        if (isCancelled) return;
        if (status !== 'answered') continue;
        const queryKey = [SERVER_KEY, ...getTicketKey(id)];
        await restoreQuery(queryClient, database, queryKey);
        const cachedTicket = queryClient.getQueryData<TicketResponse>(queryKey);
        if (cachedTicket?.updatedAt !== updatedAt)
          await queryClient.prefetchQuery({
            queryKey,
            queryFn: () => fetchTicket(engine.context, id),
          });
      }
    }

    void prefetchChangedAnswers();
    return () => {
      isCancelled = true;
    };
  }, [database, engine, queryClient, page]);
}

/** Counts the user's recent tickets that are answered, until they reply or close them. */
export function useAnsweredTicketCount(): number {
  const page = useTicketPages({ author: 'me' }).data?.pages[0];
  const tickets = buildTicketList(useLocalTickets(), page?.items ?? []);
  usePrefetchAnswers(page);
  return tickets.filter(({ status }) => status === 'answered').length;
}

/** Needs a connection: a queued request could close a ticket that has unread replies. */
export function useCloseTicket(id: string): ServerMutation<void> {
  const { database, engine } = useSession();
  return useServerMutation({
    async send(client) {
      const ticket = await closeTicket({ client, path: { id } });
      engine.commitWrite(() => {
        storeTicket(database, ticket);
      });
    },
    shouldToastError: true,
  });
}
