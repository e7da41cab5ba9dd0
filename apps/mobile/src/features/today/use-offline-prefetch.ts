import { millisecondsInHour } from 'date-fns/constants';
import { useEffect } from 'react';

import { listLiftIdsBefore, type Agenda } from '@/domain/agenda';
import { addCalendarDays, getTimestamp } from '@/domain/dates';
import { getHistoryQuery } from '@/features/lifts/queries';
import {
  deleteOtherThumbnails,
  listPhotoIdsToCache,
  prefetchThumbnail,
} from '@/features/photos/thumbnail-cache';
import { useCalendar } from '@/features/session/clock';
import { useSession, useSyncStatus } from '@/features/session/context';
import { restoreQuery } from '@/features/session/query-client';
import type { Session } from '@/features/session/session';
import { useLocalQuery } from '@/hooks/use-local-query';
import { getPagedQueryOptions } from '@/hooks/use-server-query';
import { useServices } from '@/services/context';

const PREFETCH_DAY_COUNT = 7;
const HISTORY_STALE_TIME_MS = 6 * millisecondsInHour;

async function prefetchHistory(
  { client, database, queryClient }: Session,
  liftId: string,
): Promise<void> {
  const options = getPagedQueryOptions(getHistoryQuery(client, liftId));
  await restoreQuery(queryClient, database, options.queryKey);
  await queryClient.prefetchInfiniteQuery({
    ...options,
    staleTime: HISTORY_STALE_TIME_MS,
    gcTime: HISTORY_STALE_TIME_MS,
  });
}

/** Stores the lift history and the thumbnails that the next week's jobs show. */
export function useOfflinePrefetch(agenda: Agenda): void {
  const services = useServices();
  const session = useSession();
  const { today, timeZone } = useCalendar();
  const isOnline = useSyncStatus((status) => status.connection === 'online');
  const lastDate = addCalendarDays(today, PREFETCH_DAY_COUNT);
  const liftIds = listLiftIdsBefore(
    agenda,
    getTimestamp(lastDate, '23:59', timeZone),
  );
  // A query's data keeps its identity while its content is the same.
  const targets = useLocalQuery({
    key: ['prefetch-targets', liftIds],
    topics: ['registry', 'work'],
    read: () => ({
      liftIds,
      photoIds: listPhotoIdsToCache(services, session, liftIds),
    }),
  });

  useEffect(() => {
    if (!isOnline) return;
    let isCancelled = false;

    // One request at a time leaves a weak connection free for the outbox.
    async function prefetchInOrder(): Promise<void> {
      deleteOtherThumbnails(services, session, targets.photoIds);
      for (const photoId of targets.photoIds)
        if (!isCancelled) await prefetchThumbnail(services, session, photoId);
      for (const liftId of targets.liftIds)
        if (!isCancelled) await prefetchHistory(session, liftId);
    }

    void prefetchInOrder();
    return () => {
      isCancelled = true;
    };
  }, [services, session, isOnline, targets]);
}
