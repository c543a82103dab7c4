import type { LocalDate } from '@/domain/records';

import type { MemberSeed } from './seed';

export function createSampleFamily(today: LocalDate): MemberSeed[] {
  return [{ name: 'Maya', birthDate: '1988-05-14', sex: 'f', relation: 'self', logs: [{ date: today, steps: 8000 }] }];
}
