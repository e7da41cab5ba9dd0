import type { ReactNode } from 'react';

import { ApiError, getErrorMessage } from '@/api/errors';

import { Banner } from '../ui';

/** Says why a form's request failed. Renders nothing without an error. */
export function RequestError({ error }: { error: unknown }): ReactNode {
  if (!error) return null;
  const title = getErrorMessage(error);
  return error instanceof ApiError ? (
    <Banner icon="alert-circle" colorRole="danger" title={title} />
  ) : (
    <Banner icon="cloud-offline" colorRole="warning" title={title} />
  );
}
