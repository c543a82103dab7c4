import * as fc from 'fast-check';

import { resolveMarkerCode } from './identity';
import { markerSchema } from '@/domain/records';

describe('names', () => {
  test.each([
    'SGPT',
    'ALT',
    'Alanine aminotransferase',
    'S.G.P.T.',
    'ALT (SGPT)',
    'SGPT/ALT',
    'Serum ALT level',
    'ALT UV kinetic',
    'ALT 丙胺酸轉胺酶',
    '12. ALT (UV without P5P)',
  ])('resolves %j to alt', (name) => {
    expect(resolveMarkerCode({ name, unit: 'U/L' })).toBe('alt');
  });

  test.each([
    ['Glucose', '', 'glucose_random'],
    ['Blood Sugar (F)', 'mg/dL', 'glucose_fasting'],
    ['Cholesterol, HDL', 'mg/dL', 'hdl'],
    ['Cholesterol (non-HDL)', 'mg/dL', 'non_hdl'],
    ['Cholesterol/HDL', '', 'chol_hdl_ratio'],
    ['Thyroxine (T4), Free', 'ng/dL', 'free_t4'],
    ['Haemoglobin A1c', '%', 'hba1c'],
    ['Calcium (corr.)', 'mmol/L', 'calcium_adjusted'],
    ['CA 19-9', 'U/mL', 'ca_19_9'],
    ['Blood urea', 'mg/dL', 'urea'],
    ['Blood urea nitrogen', 'mg/dL', 'bun'],
    ['TSH w/reflex to FT4', 'mIU/L', 'tsh'],
    ['fP-Glucose', 'mmol/L', 'glucose_fasting'],
    ['Creatinine, Random Urine', 'mg/dL', 'urine_creatinine'],
    ['Creatinine (Ur)', 'mg/dL', 'urine_creatinine'],
    ['Creatinine (spot)', 'mg/dL', 'urine_creatinine'],
    ['GFR calculated abbreviated MDRD', 'mL/min', 'egfr'],
    ['eGFR result (EPI)', 'mL/min', 'egfr'],
    ['Serum adjusted calcium conc', 'mmol/L', 'calcium_adjusted'],
    ['Serum non high density lipoprotein cholesterol level', 'mmol/L', 'non_hdl'],
    ['血钾', 'mmol/L', 'potassium'],
    ['血肌酐', 'µmol/L', 'creatinine'],
  ])('tells %j from similar names', (name, unit, expected) => {
    expect(resolveMarkerCode({ name, unit })).toBe(expected);
  });

  test.each([
    ['HbAlc', 'hba1c'],
    ['TotalBilirubin', 'bilirubin_total'],
    ['Triglycerdies', 'triglycerides'],
    ['M C H C', 'mchc'],
    ['Mean corpusc. volume', 'mcv'],
  ])('repairs the misread or shortened name %j', (name, expected) => {
    expect(resolveMarkerCode({ name, unit: '' })).toBe(expected);
  });

  test.each(['Harnsäure', 'Acide urique', 'Ácido úrico', 'Uricemia', '血清尿酸'])(
    'resolves %j to uric_acid',
    (name) => {
      expect(resolveMarkerCode({ name, unit: 'µmol/L' })).toBe('uric_acid');
    },
  );

  test.each([
    ['HDL/LDL ratio', ''],
    ['HDL : Cholesterol', ''],
    ['IDL cholesterol', 'mg/dL'],
    ['Creatine kinase (MB)', 'U/L'],
    ['Prealbumin', 'g/L'],
    ['Glucose (1 hour)', 'mg/dL'],
    ['1,25-OH vitamin D', 'pmol/L'],
    ['Folate (RBC)', 'ng/mL'],
    ['Neutrophils (bands)', '%'],
    ['Hemoglobin A2', '%'],
    ['Prothrombin time (control)', 's'],
    ['Albumin', 'mg/L'],
    ['Vitamin D (D2)', 'ng/mL'],
    ['LDL (size)', 'nm'],
    ['Ca++', 'mmol/L'],
    ['前白蛋白', 'g/L'],
  ])('gives %j in %j no catalog code', (name, unit) => {
    expect(resolveMarkerCode({ name, unit })).toMatch(/^custom:/);
  });
});

describe('units and ranges', () => {
  test.each([
    ['Lymphocytes', '%', 'lymphocytes_pct'],
    ['Lymphocytes', '10^9/L', 'lymphocytes_abs'],
    ['LYM#', '', 'lymphocytes_abs'],
    ['PCT', '%', 'plateletcrit'],
    ['PCT', 'ng/mL', 'procalcitonin'],
    ['TG', 'mmol/L', 'triglycerides'],
    ['TG', 'ng/mL', 'thyroglobulin'],
    ['Lp(a)', 'mg/dL', 'lpa_mass'],
    ['Lp(a)', 'nmol/L', 'lpa_molar'],
    ['RBC', '/hpf', 'urine_rbc'],
  ])('resolves %j in %j to %s', (name, unit, expected) => {
    expect(resolveMarkerCode({ name, unit })).toBe(expected);
  });

  test.each([
    [40, 'lymphocytes_pct'],
    [3.5, 'lymphocytes_abs'],
    [null, 'custom:blood:lymphocyte'],
  ])('resolves lymphocytes without a unit by the upper bound %s', (refHigh, expected) => {
    expect(resolveMarkerCode({ name: 'Lymphocytes', unit: '', refHigh })).toBe(expected);
  });

  test('recognises ionised calcium by its range', () => {
    expect(resolveMarkerCode({ name: 'Ca++', unit: 'mmol/L', refLow: 1.12, refHigh: 1.32 })).toBe('calcium_ionized');
  });

  test.each([
    ['Glucose', 'mg/dL', 0, 15],
    ['GLU', 'mmol/L', null, 2.8],
    ['Creatinine', 'mg/dL', 20, 320],
    ['Sodium', 'mmol/L', 40, 220],
    ['Kalium (Vollblut)', 'mmol/L', 41, 50],
    ['O2 saturation (venous)', '%', 60, 80],
    ['WBC', '', 0, 5],
  ])('takes %j in %j with the range %s to %s for another specimen’s test', (name, unit, refLow, refHigh) => {
    expect(resolveMarkerCode({ name, unit, refLow, refHigh })).toMatch(/^custom:/);
  });

  test.each([
    ['Hemoglobin', 'g/L', 12, 16, 'hemoglobin'],
    ['Platelets', '/cumm', 1.5, 4.5, 'platelets'],
    ['Glucose', 'mmol/L', 70, 100, 'glucose_random'],
  ])('keeps the code of %j when only its unit %j is misprinted', (name, unit, refLow, refHigh, expected) => {
    expect(resolveMarkerCode({ name, unit, refLow, refHigh })).toBe(expected);
  });

  test('does not take a urine cell count for a blood count', () => {
    expect(resolveMarkerCode({ name: 'WBC', unit: '/uL', refLow: 0, refHigh: 25 })).not.toBe('wbc');
  });
});

describe('specimens', () => {
  test.each([
    { name: 'Glucose', unit: '', textValue: '2+', section: 'Urinalysis' },
    { name: 'Glucose', unit: '', textValue: '2+' },
    { name: 'Glucose', unit: 'mmol/L', section: '尿常规' },
    { name: 'Glucose', unit: 'mg/dL', specimen: 'urine' },
    { name: 'U-Glucose', unit: 'mmol/L' },
  ])('resolves %j to urine_glucose', (row) => {
    expect(resolveMarkerCode(row)).toBe('urine_glucose');
  });

  test('lets the name override the section', () => {
    expect(resolveMarkerCode({ name: 'Creatinine, serum', unit: 'mg/dL', section: 'Urinalysis' })).toBe('creatinine');
  });

  test('keeps a stool test apart from the urine test of the same name', () => {
    expect(resolveMarkerCode({ name: 'Occult blood', unit: '', textValue: 'Negative', section: 'Stool' })).toBe(
      'custom:stool:occult_blood',
    );
  });

  test('does not take a smear remark for a count', () => {
    expect(resolveMarkerCode({ name: 'Platelets', unit: '', textValue: 'Adequate' })).not.toBe('platelets');
  });
});

describe('unknown markers', () => {
  test.each(['Zinc', 'ZINC, Serum', ' zinc '])('gives %j a stable code', (name) => {
    expect(resolveMarkerCode({ name, unit: 'µg/dL' })).toBe('custom:blood:zinc');
  });

  test('keeps a percentage and a count apart', () => {
    expect(resolveMarkerCode({ name: 'Blasts', unit: '%' })).not.toBe(
      resolveMarkerCode({ name: 'Blasts', unit: '/uL' }),
    );
  });

  test('returns a storable code for any name and unit', () => {
    const texts = fc.oneof(
      fc.string({ maxLength: 120, size: 'max' }),
      fc.string({ unit: 'binary', maxLength: 120, size: 'max' }),
    );
    fc.assert(
      fc.property(texts, texts, (name, unit) => {
        expect(markerSchema.shape.code.safeParse(resolveMarkerCode({ name, unit })).success).toBe(true);
      }),
      { seed: 20260601 },
    );
  });
});
