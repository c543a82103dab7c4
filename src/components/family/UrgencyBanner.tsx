import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { URGENCY_TITLES } from '@/components/marker/markerText';
import { Banner } from '@/components/ui/Banner';
import { describeWarning } from '@/domain/family/warningText';
import type { AssessedMarker } from '@/domain/lab/assessment';
import { isUrgent } from '@/domain/lab/attention';
import { sortBySeverity } from '@/domain/lab/summary';
import { useToday } from '@/hooks/useToday';
import type { FamilyMember } from '@/storage/repositories/members';

import { getMarkerHref } from './markerHref';

interface UrgencyBannerProps {
  member: FamilyMember;
  markers: AssessedMarker[];
  /** `title` and `namedTitle` omit the message. `namedTitle` starts with the member's name. */
  variant?: 'full' | 'title' | 'namedTitle';
}

/** Names the most urgent of `markers` and leads to it. Renders nothing when none has an urgency. */
export function UrgencyBanner({ member, markers, variant = 'full' }: UrgencyBannerProps): ReactNode {
  const today = useToday();
  const [marker, ...otherMarkers] = sortBySeverity(markers.filter(isUrgent));
  if (!marker) return null;
  const isCritical = marker.assessment.urgency === 'critical';
  const title = URGENCY_TITLES[isCritical ? 'critical' : 'consultation_required'];
  return (
    <Banner
      tone="severe"
      isStrong={isCritical}
      title={variant === 'namedTitle' ? `${member.name}: ${title}` : title}
      message={variant === 'full' ? describeWarning(member, marker, otherMarkers, today) : undefined}
      onPress={() => router.navigate(getMarkerHref(marker))}
    />
  );
}
