import { roundToSignificantDigits } from '@/domain/arithmetic';
import { findBuiltInRange } from '@/domain/catalog/builtInRange';
import { CATALOG, listUnits } from '@/domain/catalog/catalog';
import { shiftDate } from '@/domain/dates';
import type { LocalDate } from '@/domain/records';
import type { NewMarker } from '@/storage/repositories/reports';

import { createReadingReport } from './sampleReports';
import type { ReportSeed } from './seed';

const REPORT_INTERVAL_DAY_COUNT = 60;

/** One result of each kind that the screens present differently. */
// prettier-ignore
export const EDGE_CASE_MARKERS = {
  critical: { code: 'potassium', name: 'Potassium', value: 6.8, fractionDigitCount: 1, unit: 'mmol/L', refLow: 3.5, refHigh: 5.1 },
  mildButUrgent: { code: 'ferritin', name: 'Ferritin', value: 9, unit: 'µg/L', refLow: 24, refHigh: 307 },
  normalButUrgent: { code: 'glucose_fasting', name: 'Glucose, Fasting', value: 66, unit: 'mg/dL', refHigh: 100 },
  harmless: { code: 'alt', name: 'SGPT', value: 8, unit: 'U/L', refLow: 10, refHigh: 55 },
  builtInRange: { code: 'sodium', name: 'Sodium', value: 140, unit: 'mmol/L' },
  comparator: { code: 'egfr', name: 'eGFR', value: 90, comparator: '>', unit: 'mL/min/1.73m²', refLow: 60 },
  largeValue: { code: 'platelets', name: 'Platelets', value: 245000, unit: '/µL', refLow: 150000, refHigh: 400000 },
  inconclusive: { code: 'crp', name: 'CRP', value: 10, comparator: '<', unit: 'mg/L', refHigh: 5 },
  unknown: { code: 'custom:blood:tissue factor', name: 'Tissue factor pathway inhibitor, free antigen', value: 12.4, fractionDigitCount: 1, unit: 'ng/mL' },
  unexpectedText: { code: 'urine_protein', name: 'Protein', textValue: '2+', expectedText: 'Negative' },
  longText: { code: 'custom:urine:microscopy', name: 'Urine microscopy', textValue: 'Occasional calcium oxalate crystals seen' },
} satisfies Record<string, NewMarker>;

/** Returns `markerCount` catalog results that drift with `reportIndex`. Some are out of range. */
function createCatalogMarkers(markerCount: number, reportIndex: number): NewMarker[] {
  return CATALOG.flatMap(({ code, name, panel }, index) => {
    const [unit = ''] = listUnits(code);
    const range = findBuiltInRange(code, unit, 'm') ?? { low: 2, high: 10 };
    if (unit === '' || panel === 'vitals') return [];
    const high = range.high ?? 2 * (range.low ?? 1);
    const low = range.low || high / 2;
    // Geometric interpolation keeps a value below the range positive.
    const position = 0.5 + 0.45 * Math.sin(1.7 * index) + 0.2 * Math.sin(0.45 * reportIndex + index);
    const value = roundToSignificantDigits(low * (high / low) ** position, 3);
    const fractionDigitCount = String(value).split('.')[1]?.length ?? 0;
    return { code, name, value, fractionDigitCount, unit, refLow: range.low, refHigh: range.high };
  }).slice(0, markerCount);
}

/** Creates `reportCount` lab reports of `markerCount` results each, the newest first. */
export function createReportHistory(lastDate: LocalDate, reportCount: number, markerCount: number): ReportSeed[] {
  return Array.from({ length: reportCount }, (_, index) => ({
    reportDate: shiftDate(lastDate, -index * REPORT_INTERVAL_DAY_COUNT),
    markers: createCatalogMarkers(markerCount, index),
  }));
}

/** Creates one home reading a day for `dayCount` days, the newest first. */
export function createReadingHistory(lastDate: LocalDate, dayCount: number): ReportSeed[] {
  return Array.from({ length: dayCount }, (_, index) => {
    const offset = Math.round(9 * Math.sin(0.2 * index - 1) + 5 * Math.sin(1.9 * index));
    return createReadingReport(
      shiftDate(lastDate, -index),
      127 + offset,
      80 + Math.round(offset / 2),
      68 + (index % 7),
    );
  });
}
