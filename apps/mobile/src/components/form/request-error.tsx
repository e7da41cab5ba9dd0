import type { ReactNode } from 'react';

import { ApiError, getErrorMessage } from '@/api/errors';

import { Banner } from '../ui';

interface RequestErrorProps {
  error: unknown;
  /** Why the request was not sent, for a field that may be out of view. Replaces `error`. */
  validationError?: string;
}

/** Says why a form's request failed. Renders nothing without an error. */
export function RequestError({
  error,
  validationError,
}: RequestErrorProps): ReactNode {
  if (!error && !validationError) return null;
  const title = validationError ?? getErrorMessage(error);
  return validationError || error instanceof ApiError ? (
    <Banner isAlert icon="alert-circle" colorRole="danger" title={title} />
  ) : (
    <Banner isAlert icon="cloud-offline" colorRole="warning" title={title} />
  );
}
