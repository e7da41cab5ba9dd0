import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { SessionManagerContext } from '@/features/session/context';
import { SessionManager } from '@/features/session/session-manager';
import { ServicesContext } from '@/services/context';
import type { AppServices } from '@/services/types';

const routes = require.context('./app');

/**
 * Call this once per process. Android mounts the element again when it recreates the
 * activity, and a second `SessionManager` would run a second sync loop on the outbox.
 */
export function createAppRoot(services: AppServices): ReactNode {
  return (
    <ServicesContext value={services}>
      <SessionManagerContext value={new SessionManager(services)}>
        <ExpoRoot context={routes} />
      </SessionManagerContext>
    </ServicesContext>
  );
}
