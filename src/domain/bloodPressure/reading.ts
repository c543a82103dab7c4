import { computeMean } from '@/domain/arithmetic';
import { getMarkerName } from '@/domain/catalog/catalog';
import { getWindowStart } from '@/domain/dates';
import { type AssessedMarker, assessMarker, type Assessment } from '@/domain/lab/assessment';
import { sortBySeverity } from '@/domain/lab/summary';
import { BLANK_MEASUREMENT, type LocalDate, type Marker, type Member, type Report } from '@/domain/records';

export const READING_FIELDS = {
  systolic: { code: 'systolic_bp', label: 'Systolic', unit: 'mmHg', min: 50, max: 300 },
  diastolic: { code: 'diastolic_bp', label: 'Diastolic', unit: 'mmHg', min: 25, max: 200 },
  pulse: { code: 'pulse', label: 'Pulse', unit: 'bpm', min: 25, max: 250 },
};

export type ReadingField = keyof typeof READING_FIELDS;

export const READING_FIELD_NAMES = Object.keys(READING_FIELDS) as ReadingField[];

const RECENT_DAY_COUNT = 30;

export interface ReadingValues {
  date: LocalDate;
  systolic: number;
  diastolic: number;
  pulse: number | null;
}

/** A saved report of kind `home_reading`. */
export interface HomeReading extends ReadingValues {
  report: Report;
  markers: AssessedMarker[];
}

type Pressure = Pick<ReadingValues, 'systolic' | 'diastolic'>;
type ReadingMarker = Omit<Marker, 'id' | 'memberId' | 'reportId'>;
export type AssessedValue = Pick<AssessedMarker, 'code' | 'assessment'>;

export function formatPressure({ systolic, diastolic }: Pressure): string {
  return `${systolic}/${diastolic}`;
}

/** Returns the markers that store `values`. They have no printed range, so the built-in one grades them. */
export function createReadingMarkers(values: ReadingValues): ReadingMarker[] {
  return READING_FIELD_NAMES.filter((field) => values[field] !== null).map((field, sortIndex) => {
    const { code, label, unit } = READING_FIELDS[field];
    const name = getMarkerName({ code, name: label });
    return { ...BLANK_MEASUREMENT, code, name, value: values[field], unit, sortIndex };
  });
}

export function assessReading(values: ReadingValues, member: Member): AssessedValue[] {
  return createReadingMarkers(values).map((marker) => ({
    code: marker.code,
    assessment: assessMarker(marker, member, values.date),
  }));
}

/** Returns null while a sync has delivered `report` without both of its pressures. */
export function buildHomeReading(report: Report, markers: AssessedMarker[]): HomeReading | null {
  const findValue = (field: ReadingField): number | null =>
    markers.find(({ code }) => code === READING_FIELDS[field].code)?.value ?? null;
  const [systolic, diastolic] = [findValue('systolic'), findValue('diastolic')];
  if (systolic === null || diastolic === null) return null;
  return { report, markers, date: report.reportDate, systolic, diastolic, pulse: findValue('pulse') };
}

/** Returns the readings of the 30 days that end with the newest one. `readings` are newest first. */
export function selectRecentReadings(readings: HomeReading[]): HomeReading[] {
  const [newestReading] = readings;
  if (!newestReading) return [];
  const firstDate = getWindowStart(newestReading.date, RECENT_DAY_COUNT);
  return readings.filter(({ date }) => date >= firstDate);
}

/** `readings` must not be empty. */
export function computeAveragePressure(readings: Pressure[]): Pressure {
  const computeAverage = (field: keyof Pressure): number =>
    Math.round(computeMean(readings.map((reading) => reading[field])));
  return { systolic: computeAverage('systolic'), diastolic: computeAverage('diastolic') };
}

/** Returns the worse grade of the two pressures. The pulse does not count. */
export function getPressureGrade({ markers }: HomeReading): Assessment['grade'] {
  const [worstPressure] = sortBySeverity(markers.filter(({ code }) => code !== READING_FIELDS.pulse.code));
  return worstPressure?.assessment.grade ?? null;
}

/** Returns the latest pressure from any kind of report, or null unless one report holds both of its numbers. */
export function findLatestPressure(latestMarkers: AssessedMarker[]): (Pressure & { date: LocalDate }) | null {
  const systolic = latestMarkers.find(({ code }) => code === READING_FIELDS.systolic.code);
  const diastolic = latestMarkers.find(
    ({ code, reportId }) => code === READING_FIELDS.diastolic.code && reportId === systolic?.reportId,
  );
  if (!systolic?.value || !diastolic?.value) return null;
  return { systolic: systolic.value, diastolic: diastolic.value, date: systolic.reportDate };
}
