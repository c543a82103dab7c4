import { formatCount, formatList } from '@/format/text';
import type { MemberRecordCounts } from '@/storage/queries/memberRecordCounts';

export function describeDeletion(
  { logCount, reportCount, homeReadingCount }: MemberRecordCounts,
  isSynced: boolean,
  isLinked: boolean,
): string {
  const counts = { 'daily log': logCount, report: reportCount, 'blood pressure reading': homeReadingCount };
  const records = Object.entries(counts).flatMap(([noun, count]) => (count > 0 ? formatCount(count, noun) : []));
  const removedItems = formatList(['their profile', ...records, 'any coach messages and reminders']);
  const location = isSynced ? 'your account and all your phones' : 'this phone';
  const copyNote = isLinked ? ' They keep a copy in their own account.' : '';
  return `This removes ${removedItems} from ${location}. This can’t be undone.${copyNote}`;
}
