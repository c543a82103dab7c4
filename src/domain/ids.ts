import { v5 as createUuidV5 } from 'uuid';

import type { LocalDate } from './records';

/** Two phones that log the same day write the same record. */
export function deriveDailyLogId(memberId: string, date: LocalDate): string {
  return createUuidV5(date, memberId);
}

/** Repeating a copy, or making it on two phones, gives the same records. */
export function deriveCopyId(destinationId: string, sourceId: string): string {
  return createUuidV5(sourceId, destinationId);
}
