import {
  useQuery,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useId } from 'react';

import type { ChangeTopic } from '@/db/database';

const LOCAL_KEY = 'local';

interface LocalQuery<Data> {
  /** Every value that `read` depends on. */
  key: QueryKey;
  topics: ChangeTopic[];
  read: () => Data;
}

/**
 * Reads from SQLite during the first render, and again when one of `topics` changes.
 * A covered screen does not read until it regains focus.
 */
export function useLocalQuery<Data>({
  key,
  topics,
  read,
}: LocalQuery<Data>): Data {
  const isFocused = useIsFocused();
  // A shared cache entry would give a new screen the stale value of a covered one.
  const observerId = useId();
  const topicFlags = Object.fromEntries(topics.map((topic) => [topic, true]));
  const readValue = (): { value: Data } => ({ value: read() });
  const { data } = useQuery({
    queryKey: [LOCAL_KEY, topicFlags, observerId, ...key],
    queryFn: readValue,
    initialData: readValue,
    staleTime: Infinity,
    gcTime: 0,
    enabled: isFocused,
  });
  return data.value;
}

export function invalidateLocalQueries(
  queryClient: QueryClient,
  topic: ChangeTopic,
): void {
  void queryClient.invalidateQueries({
    queryKey: [LOCAL_KEY, { [topic]: true }],
  });
}
