import type { ReactNode } from 'react';

import type { InvitationResponse } from '@/api/generated';
import { Button, Card, Section, Text } from '@/components/ui';
import { formatCode } from '@/domain/codes';
import { formatDateTime } from '@/domain/dates';
import { useCalendar } from '@/features/session/clock';
import { useFirm } from '@/features/session/context';
import { useServices } from '@/services/context';
import { showErrorToast } from '@/store/toast';

interface CodeSectionProps {
  code: string | null;
  expiresAt: string;
}

export function CodeSection({ code, expiresAt }: CodeSectionProps): ReactNode {
  const calendar = useCalendar();
  return (
    <Section
      title="Invite code"
      detail={`Expires ${formatDateTime(expiresAt, calendar)}`}
    >
      <Card>
        {code ? (
          <>
            <Text
              selectable
              variant="display"
              align="center"
              maxFontSizeMultiplier={1.2}
            >
              {formatCode(code)}
            </Text>
            <Text variant="caption" color="muted" align="center">
              Anyone who has this code can use it to join, once. It is shown
              only until you close the app.
            </Text>
          </>
        ) : (
          <Text color="neutral">
            A code is shown only when it is created. Resend the invitation to
            get a new one that you can share.
          </Text>
        )}
      </Card>
    </Section>
  );
}

interface ShareCodeButtonProps {
  code: string;
  invitation: InvitationResponse;
}

export function ShareCodeButton({
  code,
  invitation,
}: ShareCodeButtonProps): ReactNode {
  const { documents } = useServices();
  const firm = useFirm();

  function shareCode(): void {
    documents
      .shareText(
        `Join ${firm.name} on Sheave. Open the app, tap "I have an invite code" and enter ${formatCode(code)}. You will sign in as ${invitation.email}.`,
      )
      .catch(() => showErrorToast("Couldn't share the code. Try again."));
  }

  return (
    <Button
      label="Share code"
      icon="share-outline"
      variant="primary"
      onPress={shareCode}
    />
  );
}
