import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { useEffect } from 'react';

import type { ApiClient } from '@/api/client';
import { listLiftHistory, type HistoryPage } from '@/api/generated';
import type { Agenda } from '@/domain/agenda';
import type { LiftState } from '@/domain/lift-state';
import {
  findLiftState,
  listLocallyChangedLifts,
} from '@/features/defects/repository';
import { useSession, useSyncStatus } from '@/features/session/context';
import { useLocalQuery } from '@/hooks/use-local-query';
import {
  getPagedQueryOptions,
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
const PREFETCH_WINDOW_MS = 7 * millisecondsInDay;
const PREFETCH_STALE_TIME_MS = 6 * millisecondsInHour;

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

function getHistoryQuery(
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

/** Caches the history of each lift with a job in the next seven days, for use offline. */
export function usePrefetchHistory({
  todayJobs,
  missedJobs,
  undatedJobs,
  upcomingJobs,
}: Agenda): void {
  const { client, engine, queryClient } = useSession();
  const isOnline = useSyncStatus((status) => status.connection === 'online');

  useEffect(() => {
    if (!isOnline) return;
    const windowEndMs = engine.getTimeMs() + PREFETCH_WINDOW_MS;
    const liftIds = [
      ...todayJobs,
      ...missedJobs,
      ...undatedJobs,
      ...upcomingJobs,
    ]
      .filter(
        (job) => !job.scheduledAt || Date.parse(job.scheduledAt) <= windowEndMs,
      )
      .map((job) => job.liftId);
    let isCancelled = false;

    // One request at a time leaves a weak connection free for the outbox.
    async function prefetchInOrder(): Promise<void> {
      for (const liftId of new Set(liftIds)) {
        if (isCancelled) return;
        const options = getPagedQueryOptions(getHistoryQuery(client, liftId));
        await queryClient.prefetchInfiniteQuery({
          ...options,
          staleTime: PREFETCH_STALE_TIME_MS,
          gcTime: PREFETCH_STALE_TIME_MS,
        });
      }
    }

    void prefetchInOrder();
    return () => {
      isCancelled = true;
    };
  }, [
    client,
    engine,
    queryClient,
    isOnline,
    todayJobs,
    missedJobs,
    undatedJobs,
    upcomingJobs,
  ]);
}
