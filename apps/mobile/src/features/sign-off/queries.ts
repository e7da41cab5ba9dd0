import { useIsMutating, useMutation } from '@tanstack/react-query';

import { isRefusal } from '@/api/errors';
import type { SignRequestCreate } from '@/api/generated';
import { useSession } from '@/features/session/context';
import { attemptLocalWrite } from '@/features/session/local-write';
import { useRefresh } from '@/features/session/use-refresh';
import {
  useServerMutation,
  type ServerMutation,
} from '@/features/session/use-server-mutation';
import { showSuccessToast } from '@/store/toast';
import { sendSigningLink, withdrawSheet } from '@/sync/remote-sign-off';
import { submitSheet, type DisplayedSheet } from '@/sync/sign-off-actions';

interface LinkSender {
  /** Also true for a send that another screen started. */
  isSending: boolean;
  /** Whether `sendLink` would repeat an attempt whose outcome is unknown. */
  isRetry: boolean;
  error: Error | null;
  sendLink: (onSuccess?: () => void) => void;
}

/** Submits `sheet` if necessary, and mails its signing link to `contactId`. */
export function useLinkSender(
  sheet: DisplayedSheet,
  contactId: string,
): LinkSender {
  const { engine } = useSession();
  const refreshData = useRefresh();
  const mutationKey = ['send-link', sheet.jobId];
  const isSending = useIsMutating({ mutationKey }) > 0;
  const { mutate, error, variables } = useMutation({
    mutationKey,
    mutationFn: (request: Required<SignRequestCreate>) =>
      sendSigningLink(engine, request),
    onSuccess({ recipientName }) {
      showSuccessToast(`Link created for ${recipientName}`);
      void refreshData();
    },
  });
  const isRetry =
    error !== null &&
    !isRefusal(error) &&
    variables?.contactId === contactId &&
    variables.sheetId === sheet.sheetId;

  function sendLink(onSuccess?: () => void): void {
    // The server may have mailed the link already, so a retry keeps its id.
    if (isRetry) return mutate(variables, { onSuccess });
    attemptLocalWrite(() => {
      const sheetId = submitSheet(engine, sheet);
      const id = engine.context.createId();
      mutate({ id, jobId: sheet.jobId, contactId, sheetId }, { onSuccess });
    });
  }

  return { isSending, isRetry, error, sendLink };
}

export function useWithdrawSheet(): ServerMutation<unknown, string> {
  const { engine } = useSession();
  return useServerMutation<unknown, string>({
    send: (_client, jobId) => withdrawSheet(engine, jobId),
    getSuccessMessage: () => 'You can edit the job sheet again',
  });
}
