import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { FallbackScreen } from '@/components/ui/FallbackScreen';
import type { IntroProps } from '@/components/ui/Intro';

const MISSING_MEMBER: IntroProps = {
  icon: 'person',
  title: 'This profile is no longer here',
  message: 'It may have been deleted on this phone or on another one.',
};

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
  return <FallbackScreen title={title} query={query} emptyState={MISSING_MEMBER} />;
}
