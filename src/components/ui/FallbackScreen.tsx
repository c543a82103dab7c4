import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import type { IntroProps } from './Intro';
import { QueryContent } from './QueryContent';
import { StackScreen } from './StackScreen';

interface FallbackScreenProps {
  title: string;
  query: UseQueryResult;
  /** Shown when `query` resolves without data. */
  emptyState: IntroProps | null;
}

/** Replaces a screen whose query is loading, has failed or has found nothing. */
export function FallbackScreen({ title, query, emptyState }: FallbackScreenProps): ReactElement {
  const action = { label: 'Go to Family', onPress: () => router.dismissTo('/') };
  return (
    <StackScreen title={title}>
      <QueryContent query={query}>{() => emptyState && <EmptyState {...emptyState} action={action} />}</QueryContent>
    </StackScreen>
  );
}
