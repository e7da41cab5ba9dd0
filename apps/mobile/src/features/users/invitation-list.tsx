import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { InvitationResponse } from '@/api/generated';
import { PagedList } from '@/components/list/paged-list';
import { Badge, EmptyState, Row } from '@/components/ui';
import { ROLE_LABELS } from '@/domain/labels';
import { joinDetails } from '@/domain/text';
import { space } from '@/theme';

import { useInvitations } from './queries';
import { getInvitationAppearance } from './statuses';

export function InvitationList(): ReactNode {
  const query = useInvitations();
  return (
    <PagedList
      query={query}
      getItemKey={(invitation) => invitation.id}
      renderItem={(invitation) => <InvitationRow invitation={invitation} />}
      emptyState={
        <EmptyState
          icon="mail"
          title="No open invitations."
          message="People you invite are listed here until they join."
        />
      }
    />
  );
}

function InvitationRow({
  invitation,
}: {
  invitation: InvitationResponse;
}): ReactNode {
  const { id, displayName, email, role } = invitation;
  return (
    <Row
      isTruncated
      title={displayName || email}
      subtitle={joinDetails(ROLE_LABELS[role], displayName && email)}
      onPress={() => router.navigate(`/admin/invitations/${id}`)}
    >
      <View style={styles.badge}>
        <Badge {...getInvitationAppearance(invitation)} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', paddingTop: space.xs },
});
