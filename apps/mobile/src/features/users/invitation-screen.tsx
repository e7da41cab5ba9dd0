import type { ReactNode } from 'react';

import type { InvitationResponse } from '@/api/generated';
import { useMutateAndGoBack } from '@/components/form/use-mutate-and-go-back';
import {
  QueryScreen,
  StaleDataBanner,
  type QueryState,
} from '@/components/query-content';
import {
  Banner,
  Button,
  EmptyState,
  Header,
  navigateBack,
  Screen,
  ScrollContent,
  TitleBlock,
} from '@/components/ui';
import { ROLE_LABELS } from '@/domain/labels';
import { joinDetails } from '@/domain/text';
import { requestConfirmation } from '@/store/dialog';

import { CodeSection, ShareCodeButton } from './invitation-code';
import {
  useInvitation,
  useInvitationCode,
  useResendInvitation,
  useRevokeInvitation,
} from './queries';
import { getInvitationAppearance } from './statuses';

const TITLE = 'Invitation';

export function InvitationScreen({
  invitationId,
}: {
  invitationId: string;
}): ReactNode {
  const query = useInvitation(invitationId);
  return (
    <QueryScreen title={TITLE} query={query}>
      {(invitation) =>
        invitation.state === 'used' || invitation.state === 'revoked' ? (
          <ClosedInvitation invitation={invitation} />
        ) : (
          <OpenInvitation invitation={invitation} query={query} />
        )
      }
    </QueryScreen>
  );
}

function ClosedInvitation({
  invitation: { state, email },
}: {
  invitation: InvitationResponse;
}): ReactNode {
  return (
    <Screen
      footer={<Button label="Done" variant="primary" onPress={navigateBack} />}
    >
      <Header title={TITLE} />
      <ScrollContent>
        {state === 'used' ? (
          <EmptyState
            icon="checkmark-circle"
            colorRole="success"
            title="Invitation accepted"
            message={`${email} has joined your firm.`}
          />
        ) : (
          <EmptyState
            icon="ban"
            title="Revoked"
            message={`The code for ${email} no longer works.`}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

interface OpenInvitationProps {
  invitation: InvitationResponse;
  query: QueryState<unknown>;
}

function OpenInvitation({ invitation, query }: OpenInvitationProps): ReactNode {
  const { id, email, displayName, role, expiresAt } = invitation;
  const isExpired = invitation.state === 'expired';
  const code = useInvitationCode(invitation);
  const canShare = code !== null && !isExpired;
  const status = getInvitationAppearance(invitation);
  const resend = useResendInvitation(id);
  const revocation = useRevokeInvitation(id);
  const revokeInvitation = useMutateAndGoBack(revocation);

  async function confirmResend(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Resend the invitation?',
      message: `${email} gets a new code, which replaces the earlier one.`,
      confirmLabel: 'Resend',
    });
    if (isConfirmed) resend.mutate();
  }

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Revoke the invitation?',
      message: `The code for ${email} stops working. You can invite them again later.`,
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (isConfirmed) revokeInvitation();
  }

  const resendButton = (
    <Button
      label="Resend invitation"
      icon="refresh"
      variant={canShare ? 'secondary' : 'primary'}
      isBusy={resend.isPending}
      onPress={confirmResend}
    />
  );

  return (
    <Screen
      footer={
        canShare ? (
          <ShareCodeButton code={code} invitation={invitation} />
        ) : (
          resendButton
        )
      }
    >
      <Header title={TITLE} />
      <ScrollContent onRefresh={query.refetch}>
        <StaleDataBanner query={query} />
        <TitleBlock
          title={displayName || email}
          subtitle={joinDetails(ROLE_LABELS[role], displayName && email)}
        />
        <Banner
          icon={status.icon}
          colorRole={status.colorRole}
          title={status.label}
          detail={status.advice}
        />
        {!isExpired && <CodeSection code={code} expiresAt={expiresAt} />}
        {canShare && resendButton}
        <Button
          label="Revoke invitation"
          icon="ban"
          variant="destructive"
          isBusy={revocation.isPending}
          onPress={confirmRevocation}
        />
      </ScrollContent>
    </Screen>
  );
}
