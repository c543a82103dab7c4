import { convertValue } from './conversion';

test.each([
  '10^9/L',
  '×10⁹/l',
  '10*9/L',
  '10~9/L',
  '109/L',
  'x10E3/uL',
  'X 10³ / µL',
  'x10(3)/mcL',
  'K/uL',
  'Thousand/uL',
  '/nl',
  'G/L',
  'Gpt/l',
  'thou/mm3',
  'xE9/L',
  'bil/L',
])('reads %j as 10⁹/L for a cell count', (unit) => {
  expect(convertValue('wbc', 6.5, unit, '10⁹/L')).toBe(6.5);
});

test.each(['meq/lt', 'mEq/Ltr', 'm.mol/Lit', 'mmols/L', 'mmol per litre', 'millimoles/liter'])(
  'reads %j as mmol/L',
  (unit) => {
    expect(convertValue('potassium', 6.2, unit, 'mmol/L')).toBe(6.2);
  },
);

test.each([
  ['hba1c', 50, 'mmol/mol Hb', 'mmol/mol', 50],
  ['alt', 700, 'U/l 37°C', 'U/L', 700],
  ['tsh', 12, 'mE/L', 'mIU/L', 12],
  ['mch', 30, 'picogram/cell', 'pg', 30],
  ['mcv', 88, 'femtolitres', 'fL', 88],
  ['platelets', 0.4, 'Lakhs', '10^9/L', 40],
  ['hemoglobin', 13.5, 'gm%', 'g/L', 135],
  ['hemoglobin', 135, 'G/L', 'g/dL', 13.5],
  ['platelets', 2.45, 'Lakhs/cumm', '10^9/L', 245],
  ['platelets', 245000, 'cells/cu.mm', '10^9/L', 245],
  ['rbc', 4.8, 'mill/cmm', 'T/l', 4.8],
  ['creatinine', 1, 'mg/d1', 'umo1/L', 88.4],
  ['tsh', 2, 'mlU/L', 'µIU/mL', 2],
  ['alt', 0.5, 'µkat/l', 'IU/L', 30],
  ['egfr', 1.5, 'ml/s/1,73m2', 'mL/min', 90],
  ['magnesium', 2, 'mEq/L', 'mmol/L', 1],
  ['crp', 2, 'mg/L', 'mg/dL', 0.2],
  ['ldl', 100, 'mg/dL (calc)', 'mmol/L', 2.586],
  ['bun', 14, 'mg/dL', 'mmol/L', 4.998],
  ['urea', 30, 'mg/dL', 'mmol/L', 4.995],
  ['hba1c', 6.5, '%', 'mmol/mol', 47.5295],
  ['custom:blood:zinc', 90, 'µg/dL', 'µg/L', 900],
])('converts %s %d %s to %s', (code, value, fromUnit, toUnit, expected) => {
  expect(convertValue(code, value, fromUnit, toUnit)).toBeCloseTo(expected, 4);
});

test.each([
  ['lpa_mass', 'mg/dL', 'nmol/L'],
  ['afp', 'IU/mL', 'ng/mL'],
  ['urine_rbc', '/uL', '/HPF'],
  ['glucose_fasting', '', 'mmol/L'],
  ['creatinine', 'pmol/L', 'µmol/L'],
  ['custom:blood:zinc', 'µg/dL', 'µmol/L'],
])('does not convert %s from %j to %j', (code, fromUnit, toUnit) => {
  expect(convertValue(code, 1, fromUnit, toUnit)).toBeNull();
});
