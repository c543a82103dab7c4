import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { formatSigned } from '@/format/numbers';

export function ScoreChangeBadge({ change }: { change: number }): ReactElement | null {
  if (change === 0) return null;
  return (
    <Badge
      label={formatSigned(change, 0)}
      tone={change > 0 ? 'normal' : 'neutral'}
      icon={change > 0 ? 'arrow-up' : 'arrow-down'}
    />
  );
}
