import type { LocalDate, Member } from '@/domain/records';

type DatedMember = Pick<Member, 'name' | 'birthDate'>;

export interface DateSelection {
  /** The date to save. Null until the user or the report settles it. */
  date: LocalDate | null;
  /** True when `date` is printed on the report. */
  isPrinted: boolean;
  /** Other dates that are printed on the report, for the user to choose from. */
  offeredDates: LocalDate[];
}

/** Returns the message to show beside the date field, or null for a valid date. */
export function validateReportDate(date: LocalDate | null, member: DatedMember, today: LocalDate): string | null {
  if (date === null) return 'Choose the date of the test.';
  if (date > today) return 'The date can’t be in the future.';
  return date < member.birthDate ? `This is before ${member.name} was born.` : null;
}

/** The user's choice wins. Without one, a printed date is used only when it is the single possible reading. */
export function selectReportDate(
  chosenDate: LocalDate | null,
  candidates: LocalDate[],
  today: LocalDate,
): DateSelection {
  const possibleDates = candidates.filter((candidate) => candidate <= today);
  const date = chosenDate ?? (possibleDates.length === 1 ? possibleDates[0] : null) ?? null;
  const isPrinted = date !== null && possibleDates.includes(date);
  return { date, isPrinted, offeredDates: isPrinted ? [] : possibleDates };
}
