import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { FirmResponse, UserResponse } from '@/api/generated';
import type { PullState } from '@/db/pull-state';
import type { SyncStatus } from '@/sync/sync-engine';

import type { Session } from './session';
import type { AuthState, SessionManager } from './session-manager';

export const SessionManagerContext = createContext<SessionManager | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useSessionManager(): SessionManager {
  const manager = use(SessionManagerContext);
  if (!manager)
    throw new Error('useSessionManager requires a SessionManagerContext');
  return manager;
}

export function useAuthState(): AuthState {
  return useStore(useSessionManager().state);
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext');
  return session;
}

export function useSyncStatus<Selection>(
  select: (status: SyncStatus) => Selection,
): Selection {
  return useStore(useSession().engine.status, useShallow(select));
}

export function useIsOffline(): boolean {
  return useSyncStatus((status) => status.connection === 'offline');
}

function requirePullState({ pullState }: SyncStatus): PullState {
  if (!pullState)
    throw new Error('pullState is null until the first pull is stored');
  return pullState;
}

export function useCurrentUser(): UserResponse {
  return useSyncStatus((status) => requirePullState(status).user);
}

export function useFirm(): FirmResponse {
  return useSyncStatus((status) => requirePullState(status).firm);
}

export function useIsAdmin(): boolean {
  return useCurrentUser().role === 'admin';
}
