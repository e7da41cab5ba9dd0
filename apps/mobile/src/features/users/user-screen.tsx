import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Role, UserSummary } from '@/api/generated';
import { QueryContent } from '@/components/query-content';
import {
  Badge,
  BadgeRow,
  Button,
  Header,
  IconTile,
  PlaceholderRow,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  TitleBlock,
} from '@/components/ui';
import { formatCount } from '@/domain/text';
import { useCurrentUser } from '@/features/session/context';
import { requestConfirmation } from '@/store/dialog';

import { useUpdateUser, useUser } from './queries';
import { RoleChoices } from './role-choices';
import { USER_APPEARANCES } from './statuses';
import {
  buildDeactivationConfirmation,
  buildRoleConfirmation,
} from './user-confirmations';

export function UserScreen({ userId }: { userId: string }): ReactNode {
  const query = useUser(userId);
  const isCurrentUser = useCurrentUser().uid === userId;
  return (
    <Screen>
      <Header title="User" />
      <ScrollContent onRefresh={query.refetch}>
        <QueryContent query={query}>
          {(user) => (
            <>
              <TitleBlock title={user.displayName} subtitle={user.email}>
                <BadgeRow>
                  <Badge
                    {...USER_APPEARANCES[
                      user.active ? 'active' : 'deactivated'
                    ]}
                  />
                </BadgeRow>
              </TitleBlock>
              <JobsSection user={user} />
              <RoleSection user={user} isCurrentUser={isCurrentUser} />
              <ActivationButton user={user} isCurrentUser={isCurrentUser} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}

function JobsSection({ user }: { user: UserSummary }): ReactNode {
  return (
    <Section title="Jobs">
      <RowGroup>
        {user.unclosedJobCount === 0 ? (
          <PlaceholderRow text="No jobs assigned." />
        ) : (
          <Row
            leading={
              <IconTile
                name="clipboard"
                colorRole={user.active ? 'neutral' : 'warning'}
              />
            }
            title={`${formatCount(user.unclosedJobCount, 'job')} assigned`}
            subtitle={
              user.active
                ? 'Not closed yet'
                : 'Reassign any that are not signed'
            }
            onPress={() => router.navigate(`/admin/jobs?assignee=${user.uid}`)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

interface UserActionProps {
  user: UserSummary;
  isCurrentUser: boolean;
}

function RoleSection({ user, isCurrentUser }: UserActionProps): ReactNode {
  const update = useUpdateUser(user.uid, () => 'Role changed');

  async function confirmRoleChange(role: Role): Promise<void> {
    if (role === user.role || update.isPending) return;
    const confirmation = buildRoleConfirmation(user, role, isCurrentUser);
    if (await requestConfirmation(confirmation)) update.mutate({ role });
  }

  return <RoleChoices value={user.role} onChange={confirmRoleChange} />;
}

function ActivationButton({ user, isCurrentUser }: UserActionProps): ReactNode {
  const update = useUpdateUser(
    user.uid,
    ({ displayName, active }) =>
      `${displayName} ${active ? 'reactivated' : 'deactivated'}`,
  );

  async function confirmDeactivation(): Promise<void> {
    const confirmation = buildDeactivationConfirmation(user, isCurrentUser);
    if (await requestConfirmation(confirmation))
      update.mutate({ active: false });
  }

  return user.active ? (
    <Button
      label="Deactivate user"
      icon="ban"
      variant="destructive"
      isBusy={update.isPending}
      onPress={confirmDeactivation}
    />
  ) : (
    <Button
      label="Reactivate user"
      icon="refresh"
      isBusy={update.isPending}
      onPress={() => update.mutate({ active: true })}
    />
  );
}
