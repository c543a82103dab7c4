import { formatShortDate } from '@/format/dates';
import { formatConvertedValue, formatMeasurement } from '@/format/markers';
import { formatCount, joinSentences } from '@/format/text';

import { computeAveragePressure, formatPressure, type HomeReading } from '@/domain/bloodPressure/reading';
import { formatHabitValue, type BodyUnits } from '@/domain/habits/bodyUnits';
import { computeHabitAverage, HABIT_LABELS, HABITS, listHabitValues, type HabitLog } from '@/domain/habits/habit';
import { isFlagged } from '@/domain/lab/attention';
import { convertToUnitOf } from '@/domain/lab/history';
import type { TrackedMarker } from '@/domain/lab/tracking';
import type { LocalDate, Member } from '@/domain/records';

export const HABIT_DAY_COUNT = 30;
export const EARLIER_VALUE_COUNT = 3;

const LIST_MARKER_PATTERN = /^\s*(?:[-*•]|\d{1,2}[.)])\s+/;

export interface DoctorSummary {
  member: Member;
  today: LocalDate;
  /** The latest lab result of every code, worst first. */
  markers: TrackedMarker[];
  /** The recent home readings, newest first. */
  readings: HomeReading[];
  /** The logs of the last `HABIT_DAY_COUNT` days. */
  logs: HabitLog[];
}

interface EarlierValue {
  date: LocalDate;
  text: string;
  isConverted: boolean;
}

interface HabitAverage {
  label: string;
  text: string;
  dayCount: number;
}

/** Returns the values before `marker`, newest first, in its unit. One that cannot be converted keeps its own unit. */
export function listEarlierValues(marker: TrackedMarker): EarlierValue[] {
  const earlierMarkers = marker.history.filter(({ reportDate }) => reportDate < marker.reportDate);
  return earlierMarkers
    .slice(-EARLIER_VALUE_COUNT)
    .reverse()
    .map((earlier) => {
      const date = earlier.reportDate;
      const value = marker.value === null ? null : convertToUnitOf(earlier, marker);
      if (value !== null) {
        return { date, text: formatConvertedValue(earlier, value, marker), isConverted: value !== earlier.value };
      }
      const lacksUnit = earlier.value !== null && earlier.unit === '';
      return { date, text: `${formatMeasurement(earlier)}${lacksUnit ? ' (no unit)' : ''}`, isConverted: false };
    });
}

/** Counts the results that the summary does not list. An ungraded result never counts as in range. */
export function describeUnlistedResults(markers: TrackedMarker[]): string {
  if (markers.length === 0) return 'No lab reports have been added.';
  const otherMarkers = markers.filter((marker) => !isFlagged(marker));
  const inRangeCount = otherMarkers.filter(({ assessment }) => assessment.grade === 'normal').length;
  const ungradedCount = otherMarkers.length - inRangeCount;
  const noun = otherMarkers.length < markers.length ? 'other result' : 'result';
  return joinSentences(
    inRangeCount > 0 && `${formatCount(inRangeCount, `${noun} is`, `${noun}s are`)} in range.`,
    ungradedCount > 0 && `${formatCount(ungradedCount, `${noun} has`, `${noun}s have`)} no grade: see the report.`,
  );
}

export function describeReadings(readings: HomeReading[]): string {
  const [newestReading] = readings;
  const oldestReading = readings.at(-1);
  if (!newestReading || !oldestReading) return 'No readings have been added.';
  const [firstDate, lastDate] = [formatShortDate(oldestReading.date), formatShortDate(newestReading.date)];
  if (readings.length === 1) return `One reading: ${formatPressure(newestReading)} mmHg on ${lastDate}.`;

  const period = firstDate === lastDate ? `on ${lastDate}` : `from ${firstDate} to ${lastDate}`;
  const formatExtent = (values: number[]): string => `${Math.min(...values)} to ${Math.max(...values)}`;
  return joinSentences(
    `Average ${formatPressure(computeAveragePressure(readings))} mmHg in ${readings.length} readings ${period}.`,
    `Systolic ${formatExtent(readings.map(({ systolic }) => systolic))},`,
    `diastolic ${formatExtent(readings.map(({ diastolic }) => diastolic))}.`,
  );
}

/** Leaves out a habit that was never logged. */
export function listHabitAverages(logs: HabitLog[], units: BodyUnits): HabitAverage[] {
  return HABITS.flatMap((habit) => {
    const average = computeHabitAverage(logs, habit);
    if (average === null) return [];
    const dayCount = listHabitValues(logs, habit).length;
    return { label: HABIT_LABELS[habit], text: formatHabitValue(habit, average, units), dayCount };
  });
}

/** Splits `text` into one question a line, without the bullet or number that the user may have typed. */
export function splitQuestions(text: string): string[] {
  const lines = text.split('\n').map((line) => line.replace(LIST_MARKER_PATTERN, '').trim());
  return lines.filter(Boolean);
}

export function getSummaryFileName({ member, today }: Pick<DoctorSummary, 'member' | 'today'>): string {
  const nameWords = member.name.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${['Labkin-summary', ...nameWords, today].join('-')}.pdf`;
}
