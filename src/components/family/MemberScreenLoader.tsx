import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { StackScreen } from '@/components/ui/StackScreen';

interface MemberScreenLoaderProps<Data> {
  /** The header title until the data has loaded. */
  title: string;
  /** Resolves to null when the member does not exist. */
  query: UseQueryResult<Data | null>;
  /** Renders the whole screen, header included. */
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error and deleted states of a screen about one member. */
export function MemberScreenLoader<Data>({ title, query, children }: MemberScreenLoaderProps<Data>): ReactNode {
  if (query.data) return children(query.data);
  return (
    <StackScreen title={title}>
      <QueryContent query={query}>
        {() => (
          <EmptyState
            icon="person-outline"
            title="This profile is no longer here"
            message="It may have been deleted on this phone or on another one."
            action={{ label: 'Go to Family', onPress: () => router.dismissTo('/') }}
          />
        )}
      </QueryContent>
    </StackScreen>
  );
}
