import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { UserSummary } from '@/api/generated';
import type { ListGroup } from '@/components/list/grouped-list';
import { PagedList } from '@/components/list/paged-list';
import {
  IconTile,
  NoMatchesState,
  Row,
  SearchField,
  Toolbar,
} from '@/components/ui';
import { ROLE_LABELS } from '@/domain/labels';
import { formatCount, joinDetails } from '@/domain/text';
import { useCurrentUser } from '@/features/session/context';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

import { useUsers } from './queries';

function groupUsers(users: UserSummary[]): ListGroup<UserSummary>[] {
  return [
    {
      key: 'active',
      title: 'Active',
      items: users.filter((user) => user.active),
    },
    {
      key: 'deactivated',
      title: 'Deactivated',
      items: users.filter((user) => !user.active),
    },
  ];
}

export function UserList(): ReactNode {
  const [search, setSearch] = useState('');
  const debouncedSearch = useDebouncedValue(search);
  const query = useUsers({ search: debouncedSearch });
  return (
    <>
      <Toolbar>
        <SearchField
          label="Search by name or e-mail"
          value={search}
          onChangeText={setSearch}
        />
      </Toolbar>
      <PagedList
        query={query}
        groupItems={groupUsers}
        getItemKey={(user) => user.uid}
        renderItem={(user) => <UserRow user={user} />}
        emptyState={<NoMatchesState />}
        scrollResetKey={debouncedSearch}
      />
    </>
  );
}

function UserRow({ user }: { user: UserSummary }): ReactNode {
  const isCurrentUser = useCurrentUser().uid === user.uid;
  return (
    <Row
      leading={
        <IconTile
          name={user.role === 'admin' ? 'briefcase' : 'construct'}
          colorRole={user.active ? 'accent' : 'neutral'}
        />
      }
      isTruncated
      title={isCurrentUser ? `${user.displayName} (you)` : user.displayName}
      subtitle={joinDetails(
        ROLE_LABELS[user.role],
        user.unclosedJobCount > 0 && formatCount(user.unclosedJobCount, 'job'),
      )}
      onPress={() => router.navigate(`/admin/users/${user.uid}`)}
    />
  );
}
