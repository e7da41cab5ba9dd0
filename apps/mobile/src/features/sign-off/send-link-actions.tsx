import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { ContactResponse } from '@/api/generated';
import { Button, ButtonRow } from '@/components/ui';
import type { JobView } from '@/domain/job-view';
import { useIsOffline } from '@/features/session/context';
import { requestConfirmation } from '@/store/dialog';
import type { DisplayedSheet } from '@/sync/sign-off-actions';

import { OfflineNotice } from './offline-notice';
import { useLinkSender } from './queries';
import { SendProgress } from './send-progress';
import { SignOffError } from './sign-off-error';

interface SendLinkActionsProps {
  job: JobView;
  sheet: DisplayedSheet;
  recipient: ContactResponse;
  /** Omitted where the screen's primary button is elsewhere. */
  primaryAction?: 'send' | 'sign';
  canSignHere: boolean;
  onSent?: () => void;
  /** Offered instead of sending while the phone is offline. */
  onSendLater?: () => void;
}

/** "Send link" or "Resend", with its progress and errors, beside "Sign here". */
export function SendLinkActions({
  job,
  sheet,
  recipient,
  primaryAction,
  canSignHere,
  onSent,
  onSendLater,
}: SendLinkActionsProps): ReactNode {
  const isOffline = useIsOffline();
  const { isSending, isRetry, error, sendLink } = useLinkSender(
    sheet,
    recipient.id,
  );
  const signRequest = job.sheetId ? job.signRequest : null;
  const sendLabel =
    signRequest?.contactId === recipient.id ? 'Resend' : 'Send link';

  async function confirmSend(): Promise<void> {
    const consequence =
      signRequest?.state === 'pending'
        ? 'The earlier link stops working.'
        : 'The job sheet stays locked until they answer.';
    const isConfirmed =
      isRetry ||
      (await requestConfirmation({
        title: `Send a link to ${recipient.name}?`,
        message: `It goes to ${recipient.email} and works for 72 hours. ${consequence}`,
        confirmLabel: 'Send',
      }));
    if (isConfirmed) sendLink(onSent);
  }

  return (
    <>
      {isSending && <SendProgress jobId={job.id} />}
      {!isSending && !error && (
        <OfflineNotice text="Sending a link needs a connection." />
      )}
      <SignOffError error={error} />
      <ButtonRow>
        {isOffline && !isSending && onSendLater ? (
          <Button label="Finish and send later" onPress={onSendLater} />
        ) : (
          <Button
            label={isRetry ? 'Try again' : sendLabel}
            icon="mail"
            variant={primaryAction === 'send' ? 'primary' : 'secondary'}
            isBusy={isSending}
            onPress={confirmSend}
          />
        )}
        {canSignHere && (
          <Button
            label="Sign here"
            icon="pencil"
            variant={primaryAction === 'sign' ? 'primary' : 'secondary'}
            isDisabled={isSending}
            onPress={() =>
              router.navigate(
                `/jobs/${job.id}/signature?contactId=${recipient.id}`,
              )
            }
          />
        )}
      </ButtonRow>
    </>
  );
}
