import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { describeWarning } from '@/domain/family/warningText';
import type { AssessedMarker } from '@/domain/lab/assessment';
import { sortBySeverity } from '@/domain/lab/summary';
import type { FamilyMember } from '@/storage/repositories/members';

import { getMarkerHref } from './markerHref';

const CRITICAL_ADVICE = 'If the number is right and no doctor has seen it, get medical advice now.';

interface UrgencyBannerProps {
  member: FamilyMember;
  markers: AssessedMarker[];
  /** Shows the title alone. */
  isCompact?: boolean;
}

/** Names the most urgent of `markers` and leads to it. Renders nothing when none has an urgency. */
export function UrgencyBanner({ member, markers, isCompact }: UrgencyBannerProps): ReactNode {
  const [marker, ...otherMarkers] = sortBySeverity(markers.filter(({ assessment }) => assessment.urgency !== 'none'));
  if (!marker) return null;
  const isCritical = marker.assessment.urgency === 'critical';
  const warning = describeWarning(member, marker, otherMarkers.length);
  const message = isCritical ? `${warning} ${CRITICAL_ADVICE}` : warning;
  return (
    <Banner
      tone="severe"
      isStrong={isCritical}
      title={isCritical ? 'Check this result now' : 'See a doctor promptly'}
      message={isCompact ? undefined : message}
      onPress={() => router.navigate(getMarkerHref(marker))}
    />
  );
}
