import type { ApiClient } from '@/api/client';
import { listLiftHistory, type HistoryPage } from '@/api/generated';
import type { LiftState } from '@/domain/lift-state';
import {
  findLiftState,
  listLocallyChangedLifts,
} from '@/features/defects/repository';
import { useSession } from '@/features/session/context';
import { useLocalQuery } from '@/hooks/use-local-query';
import {
  PERSISTED_KEY,
  usePagedQuery,
  type PagedQuery,
  type PagedQueryResult,
} from '@/hooks/use-server-query';

import { replaceLifts, type RegistryBuilding } from './registry';
import {
  findLiftDetail,
  hasLifts,
  readRegistry,
  type LiftDetail,
} from './repository';

const HISTORY_PAGE_SIZE = 20;

export function useRegistry(): RegistryBuilding[] {
  const { database } = useSession();
  // A query of its own, so that an outbox change does not reread every lift.
  const changedLifts = useLocalQuery({
    key: ['changed-lifts'],
    topics: ['registry', 'work'],
    read: () => listLocallyChangedLifts(database),
  });
  const registry = useLocalQuery({
    key: ['registry'],
    topics: ['registry'],
    read: () => readRegistry(database),
  });
  return replaceLifts(registry, changedLifts);
}

export function useHasLifts(): boolean {
  const { database } = useSession();
  return useLocalQuery({
    key: ['has-lifts'],
    topics: ['registry'],
    read: () => hasLifts(database),
  });
}

export function useLiftDetail(liftId: string): LiftDetail | null {
  const { database } = useSession();
  return useLocalQuery({
    key: ['lift', liftId],
    topics: ['registry'],
    read: () => findLiftDetail(database, liftId),
  });
}

export function useLiftState(liftId: string): LiftState | null {
  const { database } = useSession();
  return useLocalQuery({
    key: ['lift-state', liftId],
    topics: ['registry', 'work'],
    read: () => findLiftState(database, liftId),
  });
}

export function getHistoryQuery(
  client: ApiClient,
  liftId: string,
): PagedQuery<HistoryPage> {
  return {
    key: [PERSISTED_KEY, 'lift-history', liftId],
    fetchPage: (cursor) =>
      listLiftHistory({
        client,
        path: { id: liftId },
        query: { cursor, limit: HISTORY_PAGE_SIZE },
      }),
  };
}

export function useLiftHistory(liftId: string): PagedQueryResult<HistoryPage> {
  return usePagedQuery(getHistoryQuery(useSession().client, liftId));
}
