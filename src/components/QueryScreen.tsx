import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { hasErrorCode } from '../services/apiErrors';
import { probeServer } from '../sync/connectivity';
import { ErrorState } from './EmptyState';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { Skeleton } from './Skeleton';

export type QueryState<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused'> & {
  refetch: () => unknown;
};

interface QueryFallbackProps {
  query: QueryState<unknown>;
  skeleton?: ReactNode;
}

/** Stands in for a query that has no data: a skeleton, or why it could not be loaded. */
export function QueryFallback({ query, skeleton = <Skeleton /> }: QueryFallbackProps): ReactNode {
  if (!query.error && !query.isPaused) return skeleton;
  // A paused query resumes by itself as soon as the server answers.
  return <ErrorState error={query.error} onRetry={query.isPaused ? probeServer : query.refetch} />;
}

interface QueryScreenProps<Data> {
  /** The header's title until the data is there. */
  title: string;
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Returns the whole `Screen`. */
  children: (data: Data) => ReactNode;
}

/** A screen about one record: its loading, failed and offline states, and then `children`. */
export function QueryScreen<Data>({
  title,
  query,
  skeleton = <Skeleton cardHeights={[160]} rowCount={4} />,
  children,
}: QueryScreenProps<Data>): ReactNode {
  if (query.data !== undefined && !hasErrorCode(query.error, 'not_allowed', 'not_found')) {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      <ScrollContent>
        <QueryFallback query={query} skeleton={skeleton} />
      </ScrollContent>
    </Screen>
  );
}
