import { AppState } from 'react-native';

import type { AppServices } from '@/services/types';

import { LiveConnection } from './live-connection';
import type { SyncEngine } from './sync-engine';

const POLL_INTERVAL_MS = 60_000;

interface TriggerOptions {
  services: AppServices;
  engine: SyncEngine;
  token: string;
  /** Called when data that is read from the server, not pulled, may be stale. */
  onServerChange: () => void;
}

/** Starts everything that causes a sync, and returns the function that stops it. */
export function startSyncTriggers({
  services,
  engine,
  token,
  onServerChange,
}: TriggerOptions): () => void {
  const liveConnection = new LiveConnection(services, token, () => {
    void engine.runSync();
    onServerChange();
  });

  function resumeSync(): void {
    liveConnection.connect();
    void engine.forceSync();
    onServerChange();
  }

  const removeNetworkListener = services.network.addListener((isConnected) => {
    // A reported disconnection is only a hint: a request finds out if it is true.
    if (isConnected) resumeSync();
    else void engine.runSync();
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') resumeSync();
  });
  const interval = setInterval(() => void engine.runSync(), POLL_INTERVAL_MS);
  resumeSync();

  return () => {
    clearInterval(interval);
    appStateSubscription.remove();
    removeNetworkListener();
    liveConnection.disconnect();
  };
}
