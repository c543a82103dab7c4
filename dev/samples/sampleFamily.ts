import { subYears } from 'date-fns';

import { parseLocalDate, shiftDate, toLocalDate } from '@/domain/dates';
import type { LocalDate } from '@/domain/records';

import { createSampleLogs } from './sampleLogs';
import { CONVENTIONAL_LABORATORY, createReadingReport, createLabReport, SI_LABORATORY } from './sampleReports';
import type { MemberSeed } from './seed';

function getBirthDate(today: LocalDate, ageYears: number, daysSinceBirthday: number): LocalDate {
  return shiftDate(toLocalDate(subYears(parseLocalDate(today), ageYears)), -daysSinceBirthday);
}

/** The owner: everything in range after a low ferritin, and not logged today. */
function createMaya(today: LocalDate): MemberSeed {
  return {
    name: 'Maya',
    birthDate: getBirthDate(today, 38, 240),
    sex: 'f',
    relation: 'self',
    color: 'green',
    heightCm: 166,
    logs: createSampleLogs(today, {
      dayCount: 400,
      skippedDayOffsets: [0, 5, 11],
      sleepHours: 7.1,
      waterMl: 1750,
      steps: 6600,
      weightKg: 61.4,
      dailyWeightChangeKg: -0.004,
    }),
    // prettier-ignore
    reports: [
      createLabReport(shiftDate(today, -410), CONVENTIONAL_LABORATORY, {
        glucose_fasting: 86, ldl: 104, hdl: 62, triglycerides: 80, hemoglobin: 11.8, ferritin: 17,
      }),
      createLabReport(shiftDate(today, -52), SI_LABORATORY, {
        glucose_fasting: 4.9, hba1c: 5.1, ldl: 2.5, hdl: 1.7, triglycerides: 0.9, creatinine: 68, egfr: 101, alt: 17,
        alp: 62, albumin: 45, crp: 1.1, hemoglobin: 132, wbc: 5.9, platelets: 262, mcv: 89, rdw_cv: 13.4,
        lymphocytes_pct: 33, tsh: 1.84, ferritin: 46, vitamin_d: 72,
      }),
    ],
  };
}

/** Rising glucose across two laboratories, all nine PhenoAge inputs, and home readings. */
function createDad(today: LocalDate): MemberSeed {
  return {
    name: 'Dad',
    birthDate: getBirthDate(today, 68, 12),
    sex: 'm',
    relation: 'parent',
    color: 'blue',
    heightCm: 175,
    nextCheckupDate: shiftDate(today, 24),
    doctorQuestions: 'Should the glucose test be repeated?',
    logs: createSampleLogs(today, {
      dayCount: 200,
      skippedDayOffsets: [0, 4, 10],
      sleepHours: 6.6,
      waterMl: 1400,
      steps: 5200,
      weightKg: 74.2,
      dailyWeightChangeKg: -0.02,
    }),
    // prettier-ignore
    reports: [
      createLabReport(shiftDate(today, -725), CONVENTIONAL_LABORATORY, {
        glucose_fasting: 97, hba1c: 5.5, ldl: 147, hdl: 46, triglycerides: 142, creatinine: 0.9, alt: 29, hemoglobin: 14.9,
      }),
      createLabReport(shiftDate(today, -480), CONVENTIONAL_LABORATORY, {
        glucose_fasting: 104, hba1c: 5.7, ldl: 166, hdl: 48, triglycerides: 168, creatinine: 0.92, alt: 34, hemoglobin: 14.6,
      }),
      createLabReport(shiftDate(today, -240), SI_LABORATORY, {
        glucose_fasting: 6.3, hba1c: 6, ldl: 4.2, hdl: 1.2, triglycerides: 1.9, creatinine: 82, egfr: 88, sodium: 141,
        potassium: 4.3, alt: 48, ast: 31, alp: 81, albumin: 43, crp: 2.9, hemoglobin: 147, wbc: 6.5, platelets: 238,
        mcv: 90, rdw_cv: 13.3, lymphocytes_pct: 29, tsh: 2.05, ferritin: 131,
      }),
      createLabReport(shiftDate(today, -5), SI_LABORATORY, {
        glucose_fasting: 7, hba1c: 6.4, ldl: 3.9, hdl: 1.3, triglycerides: 1.5, uric_acid: 441, creatinine: 84, egfr: 86,
        sodium: 140, potassium: 4.2, alt: 33, ast: 27, alp: 78, albumin: 42, crp: 2.5, hemoglobin: 146, wbc: 6.8,
        platelets: 245, mcv: 91, rdw_cv: 14.1, lymphocytes_pct: 27, tsh: 2.1, ferritin: 126,
      }, [{ code: 'urine_protein', name: 'Urine protein', textValue: 'Negative', expectedText: 'Negative' }]),
      createReadingReport(shiftDate(today, -61), 131, 84, 74),
      createReadingReport(shiftDate(today, -40), 127, 82, 71),
      createReadingReport(shiftDate(today, -26), 124, 79, 72),
      createReadingReport(shiftDate(today, -12), 121, 78, 68),
      createReadingReport(shiftDate(today, -5), 118, 76, 69),
    ],
  };
}

/** One moderate result, a long streak, and PhenoAge inputs that are partly missing. */
function createMum(today: LocalDate): MemberSeed {
  return {
    name: 'Mum',
    birthDate: getBirthDate(today, 66, 150),
    sex: 'f',
    relation: 'parent',
    color: 'pink',
    heightCm: 160,
    logs: createSampleLogs(today, {
      dayCount: 150,
      skippedDayOffsets: [],
      sleepHours: 7.2,
      waterMl: 1650,
      steps: 6900,
      weightKg: 66.3,
      dailyWeightChangeKg: 0,
    }),
    // prettier-ignore
    reports: [
      createLabReport(shiftDate(today, -390), CONVENTIONAL_LABORATORY, {
        glucose_fasting: 92, ldl: 139, hdl: 60, triglycerides: 110, creatinine: 0.78, hemoglobin: 13.1, vitamin_d: 19,
      }),
      createLabReport(shiftDate(today, -33), SI_LABORATORY, {
        glucose_fasting: 5.2, hba1c: 5.5, ldl: 3.5, hdl: 1.6, triglycerides: 1.2, creatinine: 70, egfr: 82, alt: 21,
        alp: 88, albumin: 43, hemoglobin: 133, wbc: 5.4, mcv: 92, tsh: 2.6, vitamin_d: 38,
      }),
      createReadingReport(shiftDate(today, -9), 116, 74, 66),
    ],
  };
}

/** A child without reports. */
function createLeo(today: LocalDate): MemberSeed {
  return {
    name: 'Leo',
    birthDate: getBirthDate(today, 8, 314),
    sex: 'm',
    relation: 'child',
    color: 'orange',
    heightCm: 131,
    logs: createSampleLogs(today, {
      dayCount: 60,
      skippedDayOffsets: [9],
      sleepHours: 10.2,
      waterMl: 1200,
      steps: 10400,
      weightKg: 28.1,
      dailyWeightChangeKg: 0.008,
    }),
  };
}

/** Returns an invented family whose dates are relative to `today`. */
export function createSampleFamily(today: LocalDate): MemberSeed[] {
  return [createMaya(today), createDad(today), createMum(today), createLeo(today)];
}
