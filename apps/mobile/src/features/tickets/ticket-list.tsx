import type { ReactNode } from 'react';

import { InfiniteQueryList } from '@/components/list/infinite-query-list';
import { buildTicketList } from '@/domain/ticket-view';
import { useSession } from '@/features/session/context';
import { useRefresh } from '@/features/session/use-refresh';

import {
  useLocalTickets,
  usePrefetchAnswers,
  useTicketPages,
  type TicketFilter,
} from './queries';
import { TicketRow } from './ticket-row';

interface TicketListProps {
  filter: TicketFilter;
  emptyState: ReactNode;
}

/** The server's tickets, merged with those that are still on this phone. */
export function TicketList({ filter, emptyState }: TicketListProps): ReactNode {
  const { userId } = useSession();
  const refreshData = useRefresh();
  const query = useTicketPages(filter);
  const localTickets = useLocalTickets();
  const pages = query.data?.pages ?? [];
  const isOwnList = filter.author === 'me';
  usePrefetchAnswers(isOwnList ? pages[0] : undefined);
  const tickets = buildTicketList(
    localTickets,
    pages.flatMap((page) => page.items),
    // Only the server knows which tickets still match a status or a search.
    isOwnList ? userId : undefined,
  );

  return (
    <InfiniteQueryList
      query={query}
      groups={[{ key: 'tickets', items: tickets }]}
      getItemKey={(ticket) => ticket.id}
      renderItem={(ticket) => (
        <TicketRow ticket={ticket} isAuthorShown={!isOwnList} />
      )}
      emptyState={emptyState}
      scrollResetKey={JSON.stringify(filter)}
      onRefresh={refreshData}
    />
  );
}
