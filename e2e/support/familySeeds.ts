import { OWNER } from '@test/database';
import { getPastDate } from '@test/dates';
import type { LogSeed, MemberSeed } from '../../dev/samples/seed';

export const DAD: MemberSeed = { name: 'Dad', birthDate: '1958-12-28', sex: 'm', relation: 'parent', color: 'blue' };

export function createOwner(fields: Partial<MemberSeed> = {}): MemberSeed {
  return { ...OWNER, ...fields };
}

/** Creates one log for each offset before today. By default each meets the adult goals. */
export function createLogs(dayOffsets: number[], values: Partial<LogSeed> = {}): LogSeed[] {
  return dayOffsets.map((dayOffset) => ({
    date: getPastDate(dayOffset),
    sleepHours: 7.5,
    waterMl: 2000,
    steps: 8000,
    ...values,
  }));
}

/** Creates a parent with five severe results, a BMI of 36 and poor habits. */
export function createHighRiskParent(fields: Partial<MemberSeed> = {}): MemberSeed {
  const markers = [
    { code: 'systolic_bp', name: 'Systolic', value: 190, unit: 'mmHg' },
    { code: 'ldl', name: 'LDL', value: 5.5, fractionDigitCount: 1, unit: 'mmol/L' },
    { code: 'glucose_fasting', name: 'Fasting glucose', value: 9, unit: 'mmol/L' },
    { code: 'hba1c', name: 'HbA1c', value: 9, unit: '%' },
    { code: 'uric_acid', name: 'Uric acid', value: 600, unit: 'µmol/L' },
  ];
  return {
    ...DAD,
    heightCm: 175,
    logs: createLogs([0, 2, 4], { sleepHours: 4, waterMl: 500, steps: 1000, weightKg: 110.3 }),
    reports: [{ reportDate: getPastDate(3), markers }],
    ...fields,
  };
}
