import { createReadingMarkers } from '@/domain/bloodPressure/reading';
import type { LocalDate } from '@/domain/records';
import type { NewMarker } from '@/storage/repositories/reports';

import type { ReportSeed } from './seed';

type PrintedRow = [
  name: string,
  unit: string,
  refLow: number | null,
  refHigh: number | null,
  fractionDigitCount: number,
];

/** How a laboratory that uses SI units prints each code. */
export const SI_LABORATORY = {
  glucose_fasting: ['Fasting glucose', 'mmol/L', 3.9, 6.1, 1],
  hba1c: ['HbA1c', '%', 4, 6, 1],
  ldl: ['LDL cholesterol', 'mmol/L', null, 3.4, 1],
  hdl: ['HDL cholesterol', 'mmol/L', 1, null, 1],
  triglycerides: ['Triglycerides', 'mmol/L', null, 1.7, 1],
  uric_acid: ['Uric acid', 'µmol/L', 208, 428, 0],
  creatinine: ['Creatinine', 'µmol/L', 53, 106, 0],
  egfr: ['eGFR', 'mL/min/1.73m²', 60, null, 0],
  sodium: ['Sodium', 'mmol/L', 135, 145, 0],
  potassium: ['Potassium', 'mmol/L', 3.5, 5.1, 1],
  alt: ['ALT', 'U/L', 7, 45, 0],
  ast: ['AST', 'U/L', 10, 40, 0],
  alp: ['Alkaline phosphatase', 'U/L', 40, 129, 0],
  albumin: ['Albumin', 'g/L', 35, 50, 0],
  crp: ['C-reactive protein', 'mg/L', null, 5, 1],
  hemoglobin: ['Haemoglobin', 'g/L', 120, 170, 0],
  wbc: ['White blood cells', '10⁹/L', 4, 10, 1],
  platelets: ['Platelets', '10⁹/L', 150, 400, 0],
  mcv: ['MCV', 'fL', 80, 100, 0],
  rdw_cv: ['RDW-CV', '%', 11.5, 14.5, 1],
  lymphocytes_pct: ['Lymphocytes', '%', 20, 40, 0],
  tsh: ['TSH', 'mIU/L', 0.4, 4, 2],
  ferritin: ['Ferritin', 'µg/L', 24, 307, 0],
  vitamin_d: ['Vitamin D (25-OH)', 'nmol/L', 50, 125, 0],
} satisfies Record<string, PrintedRow>;

/** How a laboratory that uses conventional units and other names prints each code. */
export const CONVENTIONAL_LABORATORY = {
  glucose_fasting: ['Glucose, Fasting', 'mg/dL', 70, 110, 0],
  hba1c: ['Hemoglobin A1c', '%', 4, 6, 1],
  ldl: ['LDL-C', 'mg/dL', null, 130, 0],
  hdl: ['HDL-C', 'mg/dL', 40, null, 0],
  triglycerides: ['Triglycerides', 'mg/dL', null, 150, 0],
  creatinine: ['Creatinine, Serum', 'mg/dL', 0.6, 1.2, 2],
  alt: ['SGPT', 'U/L', 10, 55, 0],
  hemoglobin: ['Hemoglobin', 'g/dL', 12, 17, 1],
  ferritin: ['Ferritin', 'ng/mL', 24, 307, 0],
  vitamin_d: ['Vitamin D, 25-Hydroxy', 'ng/mL', 20, 50, 0],
} satisfies Record<string, PrintedRow>;

export function createLabReport<Code extends string>(
  reportDate: LocalDate,
  laboratory: Record<Code, PrintedRow>,
  values: Partial<Record<NoInfer<Code>, number>>,
  textMarkers: NewMarker[] = [],
): ReportSeed {
  const numericMarkers = (Object.keys(values) as Code[]).map((code) => {
    const [name, unit, refLow, refHigh, fractionDigitCount] = laboratory[code];
    return { code, name, value: values[code], unit, refLow, refHigh, fractionDigitCount };
  });
  return { reportDate, markers: [...numericMarkers, ...textMarkers] };
}

export function createReadingReport(
  reportDate: LocalDate,
  systolic: number,
  diastolic: number,
  pulse: number,
): ReportSeed {
  const markers = createReadingMarkers({ date: reportDate, systolic, diastolic, pulse });
  return { kind: 'home_reading', reportDate, markers };
}
