import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { UrgencyBanner } from '@/components/family/UrgencyBanner';
import { isUrgent } from '@/domain/coach/coachData';
import type { AssessedMarker } from '@/domain/lab/assessment';
import type { FamilyMember } from '@/storage/repositories/members';
import { spacing } from '@/theme/metrics';

// Below this height, in units of unscaled text, the full banner leaves no room for the conversation.
const MIN_FULL_BANNER_HEIGHT = 700;

interface CoachBannerProps {
  member: FamilyMember;
  markers: AssessedMarker[];
  isKeyboardOpen: boolean;
}

/** The urgency banner. It is outside the conversation, so no reply can remove it or scroll it away. */
export function CoachBanner({ member, markers, isKeyboardOpen }: CoachBannerProps): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  if (!markers.some(isUrgent)) return null;
  return (
    <View style={styles.frame}>
      <UrgencyBanner
        member={member}
        markers={markers}
        isCompact={isKeyboardOpen || height / fontScale < MIN_FULL_BANNER_HEIGHT}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs } });
