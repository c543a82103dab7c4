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
  /** Shows the title alone. */
  isCompact?: boolean;
}

/** Names the most urgent of `markers` and leads to it. Renders nothing when none has an urgency. */
export function UrgencyBanner({ member, markers, isCompact }: UrgencyBannerProps): ReactNode {
  const today = useToday();
  const [marker, ...otherMarkers] = sortBySeverity(markers.filter(isUrgent));
  if (!marker) return null;
  const isCritical = marker.assessment.urgency === 'critical';
  return (
    <Banner
      tone="severe"
      isStrong={isCritical}
      title={URGENCY_TITLES[isCritical ? 'critical' : 'consultation_required']}
      message={isCompact ? undefined : describeWarning(member, marker, otherMarkers, today)}
      onPress={() => router.navigate(getMarkerHref(marker))}
    />
  );
}
