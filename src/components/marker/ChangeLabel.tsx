import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import type { ChangeKind } from '@/domain/lab/change';

import { CHANGE_LABELS, CHANGE_TONES } from './markerText';

/** Shows "Further out" or "Improved". Renders nothing for the other kinds. */
export function ChangeLabel({ kind }: { kind: ChangeKind }): ReactNode {
  const tone = CHANGE_TONES[kind];
  if (!tone) return null;
  return (
    <Text variant="badge" color={tone}>
      {CHANGE_LABELS[kind]}
    </Text>
  );
}
