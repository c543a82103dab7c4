import { keepPreviousData, useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { Session } from '@/storage/database';

import { useRuntime } from './useRuntime';

const KEY_PREFIX = 'database';

interface TrackedResult<Value> {
  value: Value;
  tableNames: string[];
}

interface DatabaseQueryOptions {
  /** Shows the previous key's result while the new one loads. Never use it where the key selects a member. */
  keepsPreviousData?: boolean;
}

function selectValue<Value>({ value }: TrackedResult<Value>): Value {
  return value;
}

/** Runs `query`, and again after each write to a table that it read. `key` must contain every input of `query`. */
export function useDatabaseQuery<Value>(
  key: readonly unknown[],
  query: (session: Session) => Promise<Value>,
  { keepsPreviousData = false }: DatabaseQueryOptions = {},
): UseQueryResult<Value> {
  const { database } = useRuntime();
  return useQuery({
    queryKey: [KEY_PREFIX, ...key],
    async queryFn(): Promise<TrackedResult<Value>> {
      const tableNames = new Set<string>();
      const value = await database.read(query, tableNames);
      return { value, tableNames: [...tableNames] };
    },
    select: selectValue,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    staleTime: Infinity,
    // A form that mounted with a cached result would start from outdated values.
    gcTime: 0,
  });
}

export function refreshDatabaseQueries(queryClient: QueryClient, writtenTableNames: ReadonlySet<string>): void {
  void queryClient.invalidateQueries({
    queryKey: [KEY_PREFIX],
    predicate({ state }) {
      const result = state.data as TrackedResult<unknown> | undefined;
      // The tables of a query are unknown until it has a result.
      return result === undefined || result.tableNames.some((name) => writtenTableNames.has(name));
    },
  });
}
