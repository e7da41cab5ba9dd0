import {
  hashKey,
  replaceEqualDeep,
  useQueryClient,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { create } from 'zustand';

import type { ChangeTopic } from '@/db/database';

/** The query cache holds the latest result of each local query under this key. */
export const LOCAL_KEY = 'local';

interface LocalQuery<Data> {
  /** Names the query, and holds every value that `read` depends on. */
  key: QueryKey;
  topics: ChangeTopic[];
  read: () => Data;
}

interface Snapshot<Data> {
  /** How often the query's topics had changed when `data` was read. */
  version: number;
  data: Data;
}

const useChangeCounts = create<Record<ChangeTopic, number>>(() => ({
  work: 0,
  registry: 0,
}));

/**
 * Reads from SQLite synchronously, so a focused screen never renders stale data.
 * A covered screen keeps its data, and reads in the render that restores its focus.
 */
export function useLocalQuery<Data>(query: LocalQuery<Data>): Data {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const [readData] = useState(() => createReader<Data>(queryClient));
  return useChangeCounts((counts) => {
    const version = query.topics.reduce((sum, topic) => sum + counts[topic], 0);
    return readData(query, version, isFocused);
  });
}

export function invalidateLocalQueries(topic: ChangeTopic): void {
  useChangeCounts.setState((counts) => ({ [topic]: counts[topic] + 1 }));
}

/** The unchanged parts of a reader's data keep their identity, so their rows do not render. */
function createReader<Data>(
  queryClient: QueryClient,
): (query: LocalQuery<Data>, version: number, isFocused: boolean) => Data {
  let shown: (Snapshot<Data> & { keyHash: string }) | undefined;
  return (query, version, isFocused) => {
    const keyHash = hashKey(query.key);
    if (shown?.keyHash !== keyHash || (isFocused && shown.version < version)) {
      const data = readThroughCache(queryClient, query, version);
      shown = { keyHash, version, data: replaceEqualDeep(shown?.data, data) };
    }
    return shown.data;
  };
}

/** Lets the screens that show the same data, such as every lift, share one read. */
function readThroughCache<Data>(
  queryClient: QueryClient,
  { key, read }: LocalQuery<Data>,
  version: number,
): Data {
  const queryKey = [LOCAL_KEY, ...key];
  const cached = queryClient.getQueryData<Snapshot<Data>>(queryKey);
  if (cached?.version === version) return cached.data;
  const data = read();
  queryClient.setQueryData<Snapshot<Data>>(queryKey, { version, data });
  return data;
}
