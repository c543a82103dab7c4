import type { Marker, Report } from '@/domain/records';

type Result = Pick<Marker, 'code' | 'value' | 'textValue'>;

export interface ComparableReport extends Pick<Report, 'memberId' | 'reportDate'> {
  results: Result[];
}

/** Below 1, because a second photo of a page may be read or corrected differently in a few rows. */
const MIN_MATCH_RATIO = 0.8;
/** This many equal numbers are no coincidence, so they reveal a copy under another date or member too. */
const MIN_DISTINCTIVE_MATCH_COUNT = 5;

function isDuplicate(report: ComparableReport, savedReport: ComparableReport): boolean {
  const matches = report.results.filter((result) =>
    savedReport.results.some(
      ({ code, value, textValue }) => code === result.code && value === result.value && textValue === result.textValue,
    ),
  );
  const shorterLength = Math.min(report.results.length, savedReport.results.length);
  if (matches.length === 0 || matches.length < MIN_MATCH_RATIO * shorterLength) return false;

  const hasSameMemberAndDate = report.memberId === savedReport.memberId && report.reportDate === savedReport.reportDate;
  return hasSameMemberAndDate || matches.filter(({ value }) => value !== null).length >= MIN_DISTINCTIVE_MATCH_COUNT;
}

/** Returns the saved report whose results `report` repeats, or null. */
export function findDuplicate(report: ComparableReport, savedReports: ComparableReport[]): ComparableReport | null {
  return savedReports.find((savedReport) => isDuplicate(report, savedReport)) ?? null;
}
