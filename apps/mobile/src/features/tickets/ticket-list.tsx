import type { ReactNode } from 'react';

import { GroupedList } from '@/components/list/grouped-list';
import { QueryPlaceholder, StaleDataBanner } from '@/components/query-content';
import { RowSkeleton } from '@/components/ui';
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

/** Unlike a `PagedList`, it has rows to show before any page has loaded. */
export function TicketList({ filter, emptyState }: TicketListProps): ReactNode {
  const { userId } = useSession();
  const refreshData = useRefresh();
  const query = useTicketPages(filter);
  const localTickets = useLocalTickets();
  const { data, error, refetch } = query;
  const isOwnList = filter.author === 'me';
  usePrefetchAnswers(isOwnList ? data?.pages[0] : undefined);
  const tickets = buildTicketList(
    localTickets,
    data?.pages.flatMap((page) => page.items) ?? [],
    // Only the server knows which tickets still match a status or a search.
    isOwnList ? userId : undefined,
  );
  const shownTickets = data || tickets.length > 0 ? tickets : undefined;

  return (
    <GroupedList
      groups={[{ key: 'tickets', items: tickets }]}
      getItemKey={(ticket) => ticket.id}
      renderItem={(ticket) => (
        <TicketRow ticket={ticket} isAuthorShown={!isOwnList} />
      )}
      header={
        error && (
          <StaleDataBanner query={{ data: shownTickets, error, refetch }} />
        )
      }
      footer={query.isFetchingNextPage && <RowSkeleton rowCount={2} />}
      emptyState={data ? emptyState : <QueryPlaceholder query={query} />}
      scrollResetKey={JSON.stringify(filter)}
      onRefresh={refreshData}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
      }}
    />
  );
}
