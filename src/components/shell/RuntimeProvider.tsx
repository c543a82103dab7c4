import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { refreshDatabaseQueries } from '@/hooks/useDatabaseQuery';
import { RuntimeContext } from '@/hooks/useRuntime';
import { useServices } from '@/platform/ServicesContext';
import { createRuntime, type Runtime } from '@/runtime';
import { NewerDatabaseError } from '@/storage/migrate';

import { FailureScreen } from './FailureScreen';

function describeOpenFailure(error: Error): string {
  return error instanceof NewerDatabaseError
    ? 'It was saved by a newer version of Labkin. Nothing has been deleted. Update the app to open it.'
    : 'Nothing has been deleted. Check that this phone has some free storage, then try again.';
}

export function RuntimeProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const queryClient = useQueryClient();
  const { data, error, refetch } = useQuery({
    queryKey: ['runtime'],
    async queryFn(): Promise<Runtime> {
      const runtime = await createRuntime(services);
      runtime.database.subscribe((tableNames) => refreshDatabaseQueries(queryClient, tableNames));
      return runtime;
    },
    staleTime: 'static',
    structuralSharing: false,
  });

  if (error) {
    return (
      <FailureScreen
        title="Labkin can’t open your data"
        message={describeOpenFailure(error)}
        onRetry={() => refetch()}
      />
    );
  }
  return data ? <RuntimeContext value={data}>{children}</RuntimeContext> : null;
}
