import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { formatPossessive } from '@/format/text';
import type { FamilyMember } from '@/storage/repositories/members';

import type { ResultsView } from './useResultsFilter';

interface ResultsEmptyStateProps {
  member: FamilyMember;
  view: ResultsView;
  /** Given when the member has results but none passes the filter. */
  onClearFilter?: () => void;
}

export function ResultsEmptyState({ member, view, onClearFilter }: ResultsEmptyStateProps): ReactElement {
  const possessive = member.isOwn ? 'your' : formatPossessive(member.name);
  if (onClearFilter) {
    return (
      <EmptyState
        icon="search"
        title="No matching results"
        message={`Nothing like that is in ${possessive} reports. Try another name, such as “sugar” or “liver”.`}
        secondaryAction={{ label: 'Show all results', onPress: onClearFilter }}
      />
    );
  }
  return (
    <EmptyState
      icon={view === 'trends' ? 'analytics' : 'document-text'}
      title={view === 'trends' ? 'No results yet' : 'No reports yet'}
      message={`Add ${possessive} first lab report to see each result graded and followed over time.`}
      action={{
        label: 'Scan a report',
        icon: 'scan',
        onPress: () => router.navigate({ pathname: '/scan', params: { memberId: member.id } }),
      }}
      secondaryAction={{
        label: 'Add blood pressure',
        onPress: () => router.navigate(`/member/${member.id}/blood-pressure`),
      }}
    />
  );
}
