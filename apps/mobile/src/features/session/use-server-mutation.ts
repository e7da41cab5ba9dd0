import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import { getErrorMessage } from '@/api/errors';
import { showErrorToast, showSuccessToast } from '@/store/toast';

import { useSession } from './context';
import { useRefresh } from './use-refresh';

interface ServerMutationOptions<Data, Variables> {
  send: (client: ApiClient, variables: Variables) => Promise<Data>;
  getSuccessMessage?: (data: Data) => string;
  /** For an action with no form to show the error in. */
  shouldToastError?: boolean;
}

export type ServerMutation<Data, Variables = void> = UseMutationResult<
  Data,
  Error,
  Variables
>;

/** A write that needs a connection. It refreshes server queries and pulls afterwards. */
export function useServerMutation<Data, Variables = void>({
  send,
  getSuccessMessage,
  shouldToastError,
}: ServerMutationOptions<Data, Variables>): ServerMutation<Data, Variables> {
  const { client } = useSession();
  const refreshData = useRefresh();
  return useMutation({
    mutationFn: (variables: Variables) => send(client, variables),
    onSuccess(data) {
      if (getSuccessMessage) showSuccessToast(getSuccessMessage(data));
      void refreshData();
    },
    onError(error) {
      if (shouldToastError) showErrorToast(getErrorMessage(error));
    },
  });
}
