import { useState, type ReactNode } from 'react';

import type { TicketStatus } from '@/api/generated';
import {
  ChipGroup,
  EmptyState,
  Header,
  NoMatchesState,
  Screen,
  SearchField,
  Toolbar,
  type Option,
} from '@/components/ui';
import { SyncBadge } from '@/features/sync-status/sync-badge';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

import { TicketList } from './ticket-list';

type StatusFilter = TicketStatus | 'all';

const STATUS_OPTIONS: Option<StatusFilter>[] = [
  { value: 'open', label: 'To answer' },
  { value: 'answered', label: 'Answered' },
  { value: 'closed', label: 'Closed' },
  { value: 'all', label: 'All' },
];

const EMPTY_TEXTS: Record<StatusFilter, { title: string; message: string }> = {
  open: {
    title: 'No tickets to answer.',
    message: 'New tickets and replies from your team appear here.',
  },
  answered: {
    title: 'No answered tickets.',
    message: 'A ticket moves here when the office replies to it.',
  },
  closed: {
    title: 'No closed tickets.',
    message: 'Close a ticket once it has been dealt with.',
  },
  all: {
    title: 'No tickets yet.',
    message: 'Your team raises tickets from the More tab.',
  },
};

export function InboxScreen(): ReactNode {
  const [status, setStatus] = useState<StatusFilter>('open');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());

  return (
    <Screen>
      <Header title="Tickets inbox" action={<SyncBadge />} />
      <Toolbar>
        <SearchField
          label="Search by subject, person or lift"
          value={searchText}
          onChangeText={setSearchText}
        />
        <ChipGroup
          label="Status"
          options={STATUS_OPTIONS}
          value={status}
          onChange={setStatus}
        />
      </Toolbar>
      <TicketList
        filter={{ status: status === 'all' ? undefined : status, search }}
        emptyState={
          search ? (
            <NoMatchesState />
          ) : (
            <EmptyState icon="chatbubbles" {...EMPTY_TEXTS[status]} />
          )
        }
      />
    </Screen>
  );
}
