import type { ReactNode } from 'react';

import { Column } from '@/components/ui/Column';
import type { FamilyOverview } from '@/storage/queries/familyOverview';
import { spacing } from '@/theme/metrics';

import { UrgencyBanner } from './UrgencyBanner';

/**
 * One banner for each member with an urgent result. Several banners omit their messages to leave room for the cards,
 * except a critical one, whose message says what to do.
 */
export function FamilyBanners({ statuses }: Pick<FamilyOverview, 'statuses'>): ReactNode {
  const urgentStatuses = statuses.filter(({ attention }) => attention.bannerUrgency !== 'none');
  if (urgentStatuses.length === 0) return null;
  return (
    <Column gap={spacing.sm}>
      {urgentStatuses.map(({ member, attention }) => (
        <UrgencyBanner
          key={member.id}
          member={member}
          markers={attention.bannerMarkers}
          variant={urgentStatuses.length === 1 || attention.bannerUrgency === 'critical' ? 'full' : 'namedTitle'}
        />
      ))}
    </Column>
  );
}
