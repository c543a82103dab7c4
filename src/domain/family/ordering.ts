import type { Attention } from '@/domain/lab/attention';

function getAttentionRank({ urgency, bannerUrgency }: Attention): number {
  if (urgency === 'critical' || bannerUrgency === 'critical') return 2;
  return urgency === 'none' && bannerUrgency === 'none' ? 0 : 1;
}

/** Orders the most urgent first, counting earlier warnings, and then by the number of results to check. */
export function compareByAttention(first: Attention, second: Attention): number {
  return getAttentionRank(second) - getAttentionRank(first) || second.markers.length - first.markers.length;
}
