import type { ReactNode } from 'react';

import { getErrorMessage, hasErrorCode } from '@/api/errors';

import {
  Banner,
  Button,
  EmptyState,
  Header,
  navigateBack,
  RowSkeleton,
  Screen,
  ScrollContent,
} from './ui';

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

function MissingRecordState({ message }: { message: string }): ReactNode {
  return (
    <EmptyState icon="help" title="Not found" message={message}>
      <Button label="Go back" onPress={navigateBack} />
    </EmptyState>
  );
}

export function MissingRecordScreen({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactNode {
  return (
    <Screen>
      <Header title={title} />
      <ScrollContent>
        <MissingRecordState message={message} />
      </ScrollContent>
    </Screen>
  );
}

/** The loading, error or missing-record state of a server query that has no data. */
export function QueryPlaceholder({
  query,
}: {
  query: QueryState<unknown>;
}): ReactNode {
  if (!query.error) return <RowSkeleton />;
  const message = getErrorMessage(query.error);
  if (hasErrorCode(query.error, 'not_found'))
    return <MissingRecordState message={message} />;
  return (
    <EmptyState
      icon="cloud-offline"
      colorRole="warning"
      title="Couldn't load this"
      message={`${message} Your saved work is safe.`}
    >
      <Button label="Retry" icon="refresh" onPress={query.refetch} />
    </EmptyState>
  );
}

/** Says that the cached data on screen could not be refreshed. */
export function StaleDataBanner({
  query,
}: {
  query: QueryState<unknown>;
}): ReactNode {
  if (!query.error || query.data === undefined) return null;
  return (
    <Banner
      icon="cloud-offline"
      colorRole="warning"
      title="May be out of date. Tap to retry."
      onPress={() => void query.refetch()}
    />
  );
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a server query's data, or the state that stands in for it. */
export function QueryContent<Data>({
  query,
  children,
}: QueryContentProps<Data>): ReactNode {
  const data = getCurrentData(query);
  if (data === undefined) return <QueryPlaceholder query={query} />;
  return (
    <>
      <StaleDataBanner query={query} />
      {children(data)}
    </>
  );
}

/** Like `QueryContent`, for `children` that render a whole screen. */
export function QueryScreen<Data>({
  title,
  query,
  children,
}: QueryContentProps<Data> & { title: string }): ReactNode {
  const data = getCurrentData(query);
  if (data !== undefined) return children(data);
  return (
    <Screen>
      <Header title={title} />
      <ScrollContent>
        <QueryPlaceholder query={query} />
      </ScrollContent>
    </Screen>
  );
}

/** Returns the query's data, unless the record has since been deleted. */
function getCurrentData<Data>(query: QueryState<Data>): Data | undefined {
  return hasErrorCode(query.error, 'not_found') ? undefined : query.data;
}
