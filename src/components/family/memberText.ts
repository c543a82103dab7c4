import { computeAgeYears } from '@/domain/dates';
import type { LocalDate } from '@/domain/records';

export function formatAge(birthDate: LocalDate, today: LocalDate): string {
  const ageYears = computeAgeYears(birthDate, today);
  return ageYears < 1 ? 'Under 1' : `Age ${ageYears}`;
}
