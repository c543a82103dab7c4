import { getReportBadge, type StatusBadge } from '@/components/family/statusBadges';
import { getGradeTone, GRADE_ICONS, GRADE_LABELS } from '@/components/ui/grades';
import { getPressureGrade, type HomeReading } from '@/domain/bloodPressure/reading';
import { toLocalDate } from '@/domain/dates';
import { isUrgent } from '@/domain/lab/attention';
import { summarizeMarkers } from '@/domain/lab/summary';
import type { LocalDate } from '@/domain/records';
import { formatRelativeDate, formatTime } from '@/format/dates';

/** Returns the reading's urgency if it has one, otherwise the grade of the worse of its two pressures. */
export function getReadingBadge(reading: HomeReading): StatusBadge {
  if (reading.markers.some(isUrgent)) return getReportBadge(summarizeMarkers(reading.markers));
  const grade = getPressureGrade(reading) ?? 'ungraded';
  return { label: GRADE_LABELS[grade], tone: getGradeTone(grade), icon: GRADE_ICONS[grade] };
}

/** Returns "Today, 8:10 · pulse 70". The time of entry says nothing about a reading that was added on a later day. */
export function describeReading({ date, pulse, report }: HomeReading, today: LocalDate): string {
  const time = toLocalDate(new Date(report.createdAt)) === date ? `, ${formatTime(report.createdAt)}` : '';
  return `${formatRelativeDate(date, today)}${time}${pulse === null ? '' : ` · pulse\u00a0${pulse}`}`;
}
