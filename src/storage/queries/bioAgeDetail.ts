import { computePhenoAge, PHENO_AGE_CODES, type PhenoAge } from '@/domain/bioAge/phenoAge';
import type { AssessedMarker } from '@/domain/lab/assessment';
import type { LocalDate } from '@/domain/records';

import type { Session } from '../database';
import { listMarkerHistory } from '../repositories/markers';
import { loadMemberStatusById, type MemberStatus } from './memberStatus';

export interface BioAgeDetail extends MemberStatus {
  phenoAge: PhenoAge;
}

export async function loadBioAgeDetail(
  session: Session,
  memberId: string,
  today: LocalDate,
): Promise<BioAgeDetail | null> {
  const status = await loadMemberStatusById(session, memberId, today);
  if (!status) return null;
  const markers: AssessedMarker[] = [];
  for (const code of PHENO_AGE_CODES) markers.push(...(await listMarkerHistory(session, status.member, code)));
  return { ...status, phenoAge: computePhenoAge(markers, status.member.birthDate, today) };
}
