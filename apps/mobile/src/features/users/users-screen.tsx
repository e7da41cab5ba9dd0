import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button, ChipGroup, Header, Screen, Toolbar } from '@/components/ui';

import { InvitationList } from './invitation-list';
import { useInvitations } from './queries';
import { UserList } from './user-list';

/** Returns "Invitations", "Invitations (3)" or "Invitations (50+)". */
function useInvitationsLabel(): string {
  const firstPage = useInvitations().data?.pages[0];
  if (!firstPage?.items.length) return 'Invitations';
  return `Invitations (${firstPage.items.length}${firstPage.nextCursor ? '+' : ''})`;
}

export function UsersScreen(): ReactNode {
  const [listName, setListName] = useState<'users' | 'invitations'>('users');
  const invitationsLabel = useInvitationsLabel();
  return (
    <Screen
      footer={
        <Button
          label="Invite someone"
          icon="person-add"
          variant="primary"
          onPress={() => router.navigate('/admin/invitations/new')}
        />
      }
    >
      <Header title="Users and invitations" />
      <Toolbar>
        <ChipGroup
          label="List"
          options={
            [
              { value: 'users', label: 'Users' },
              { value: 'invitations', label: invitationsLabel },
            ] as const
          }
          value={listName}
          onChange={setListName}
        />
      </Toolbar>
      {listName === 'users' ? <UserList /> : <InvitationList />}
    </Screen>
  );
}
