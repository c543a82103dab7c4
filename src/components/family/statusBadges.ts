import { GRADE_ICONS } from '@/components/ui/grades';
import type { IconName } from '@/components/ui/Icon';
import type { Attention } from '@/domain/lab/attention';
import type { MarkerSummary } from '@/domain/lab/summary';
import type { Tone } from '@/theme/colors';

export interface StatusBadge {
  label: string;
  tone: Tone;
  icon?: IconName;
}

function createAlertBadge(label: string, tone: 'mild' | 'moderate' | 'severe'): StatusBadge {
  return { label, tone, icon: GRADE_ICONS[tone] };
}

/** Names the most important finding of one report. */
export function getReportBadge(summary: MarkerSummary): StatusBadge {
  const { urgency, gradeCounts, differingTextCount, gradedCount, ungradedCount } = summary;
  if (urgency === 'critical') return createAlertBadge('Get advice now', 'severe');
  if (urgency === 'consultation_required') return createAlertBadge('See a doctor', 'severe');
  if (gradeCounts.moderate > 0) return createAlertBadge(`${gradeCounts.moderate} to check`, 'moderate');
  if (gradeCounts.mild > 0) return createAlertBadge(`${gradeCounts.mild} mild`, 'mild');
  if (differingTextCount > 0) return createAlertBadge(`${differingTextCount} unexpected`, 'mild');
  if (gradedCount === 0) return { label: 'Not graded', tone: 'neutral' };
  return { label: ungradedCount > 0 ? `${gradedCount} in range` : 'All in range', tone: 'normal' };
}

export function getAttentionBadge({ markers, urgency, hasReport, earlierWarnings, summary }: Attention): StatusBadge {
  if (markers.length > 0)
    return createAlertBadge(`${markers.length} to check`, urgency === 'none' ? 'moderate' : 'severe');
  if (!hasReport) return { label: 'No reports yet', tone: 'neutral' };
  const badge = getReportBadge(summary);
  return badge.tone === 'normal' && earlierWarnings.length > 0 ? { label: 'Latest in range', tone: 'neutral' } : badge;
}

export function getLogBadge(isLoggedToday: boolean): StatusBadge {
  return isLoggedToday
    ? { label: 'Logged today', tone: 'normal', icon: 'checkmark' }
    : { label: 'Not logged today', tone: 'neutral' };
}
