import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import {
  ActionRow,
  ChipGroup,
  IconTile,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  TabHeader,
  Text,
  type Option,
} from '@/components/ui';
import { ROLE_LABELS } from '@/domain/labels';
import { formatCount, joinDetails } from '@/domain/text';
import { CallButton } from '@/features/contacts/call-button';
import {
  useCurrentUser,
  useFirm,
  useSession,
  useSessionManager,
  useSyncStatus,
} from '@/features/session/context';
import { attemptLocalWrite } from '@/features/session/local-write';
import { getSyncAppearance } from '@/features/sync-status/sync-badge';
import { useAnsweredTicketCount } from '@/features/tickets/queries';
import { useServices } from '@/services/context';
import { requestConfirmation } from '@/store/dialog';
import {
  saveThemePreference,
  useThemePreference,
  type ThemePreference,
} from '@/store/theme-preference';

const THEME_OPTIONS: Option<ThemePreference>[] = [
  { value: 'system', label: 'Same as phone' },
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
];

export function MoreScreen(): ReactNode {
  const { preferences } = useServices();
  const user = useCurrentUser();
  const firm = useFirm();
  const sync = useSyncStatus(getSyncAppearance);
  const themePreference = useThemePreference();

  return (
    <Screen isTab>
      <TabHeader title="More" />
      <ScrollContent>
        <RowGroup>
          <Row
            leading={<IconTile name="person" colorRole="accent" size={52} />}
            title={user.displayName}
            subtitle={joinDetails(ROLE_LABELS[user.role], firm.name)}
            isTruncated
            onPress={() => router.navigate('/profile')}
          />
        </RowGroup>
        <Section title="Work">
          <RowGroup>
            <SupportTicketsRow />
            <Row
              leading={<IconTile name={sync.icon} colorRole={sync.colorRole} />}
              title="Sync status"
              subtitle={sync.label}
              onPress={() => router.navigate('/sync-status')}
            />
            {firm.phone ? (
              <Row
                leading={<IconTile name="briefcase" />}
                title="The office"
                subtitle={firm.phone}
                trailing={<CallButton name="the office" phone={firm.phone} />}
              />
            ) : null}
          </RowGroup>
        </Section>
        <Section title="Theme">
          <ChipGroup
            label="Theme"
            shouldWrap
            options={THEME_OPTIONS}
            value={themePreference}
            onChange={(preference) =>
              attemptLocalWrite(() =>
                saveThemePreference(preferences, preference),
              )
            }
          />
        </Section>
        <Section title="Account">
          <RowGroup>
            <SignOutRow />
          </RowGroup>
        </Section>
        <Text variant="caption" color="muted" align="center">
          Sheave {Constants.expoConfig?.version}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

function SupportTicketsRow(): ReactNode {
  const answeredCount = useAnsweredTicketCount();
  const hasAnswers = answeredCount > 0;
  return (
    <Row
      leading={
        <IconTile
          name="chatbubbles"
          colorRole={hasAnswers ? 'success' : 'neutral'}
        />
      }
      title="Support tickets"
      subtitle={hasAnswers ? null : 'Ask the office, or report a problem'}
      onPress={() => router.navigate('/tickets')}
    >
      {hasAnswers && (
        <Text variant="captionStrong" color="success">
          The office answered {formatCount(answeredCount, 'ticket')}
        </Text>
      )}
    </Row>
  );
}

function SignOutRow(): ReactNode {
  const manager = useSessionManager();
  const session = useSession();
  const unsentCount = useSyncStatus(
    (status) => status.pendingCount + status.attentionCount,
  );

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message:
        unsentCount > 0
          ? `${formatCount(unsentCount, 'unsent change')} will stay on this phone, and be sent when you next sign in here.`
          : 'You will need a signal to sign in again.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) manager.signOut(session);
  }

  return (
    <ActionRow
      title="Sign out"
      icon="log-out-outline"
      color="danger"
      onPress={confirmSignOut}
    />
  );
}
