import type { ReactElement } from 'react';

import { SessionManagerContext } from '@/features/session/context';
import { SessionManager } from '@/features/session/session-manager';
import { ServicesContext } from '@/services/context';
import type { AppServices } from '@/services/types';

/**
 * This is not a component, because Android mounts the root again when it recreates the
 * activity, and a second `SessionManager` would run a second sync loop on the outbox.
 */
export function wrapInProviders(
  services: AppServices,
  router: ReactElement,
): ReactElement {
  return (
    <ServicesContext value={services}>
      <SessionManagerContext value={new SessionManager(services)}>
        {router}
      </SessionManagerContext>
    </ServicesContext>
  );
}
