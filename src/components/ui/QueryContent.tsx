import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error or loaded state of `query`. A failed refetch keeps `children` and their input mounted. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.isPending) return <LoadingState />;
  if (query.isLoadingError) return <ErrorState onRetry={() => query.refetch()} />;
  return children(query.data);
}
