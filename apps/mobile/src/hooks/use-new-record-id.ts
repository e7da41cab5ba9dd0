import { useState } from 'react';

import { useServices } from '@/services/context';

/** Returns one id for the life of a form, so that a retried save creates no duplicate. */
export function useNewRecordId(): string {
  const { createId } = useServices();
  const [id] = useState(() => createId());
  return id;
}
