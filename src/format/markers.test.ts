import { buildAssessedMarker } from '@test/markers';

import { formatConvertedValue, formatMeasurement } from './markers';

test.each([
  [{ value: 7, fractionDigitCount: 1, unit: 'mmol/L' }, '7.0 mmol/L'],
  [{ value: 0.4, comparator: '<', unit: 'mg/L' }, '<0.4 mg/L'],
  [{ value: 6.4, unit: '%' }, '6.4%'],
  [{ value: 245, unit: '10⁹/L' }, '245 × 10⁹/L'],
  [{ value: 4.86, unit: '10^12/L' }, '4.86 × 10¹²/L'],
  [{ value: 250, unit: 'X 10^3 / µL' }, '250 × 10³/µL'],
  [{ value: 88, unit: 'mL/min/1.73m2' }, '88 mL/min/1.73m²'],
  [{ value: 1.8, unit: 'Ratio' }, '1.8'],
  [{ textValue: 'Negative' }, 'Negative'],
])('formatMeasurement formats %j as %s', (fields, expectedText) => {
  expect(formatMeasurement(buildAssessedMarker(fields))).toBe(expectedText);
});

test.each([
  { printed: 104, converted: 5.772, target: 6.3, expectedText: '5.8' },
  { printed: 104, converted: 5.772, target: 7, expectedText: '5.8' },
  { printed: 0.4, converted: 0.04, target: 1.2, expectedText: '0.040' },
  { printed: 5.77, converted: 5.77, target: 7, expectedText: '5.77' },
])(
  'formatConvertedValue shows $converted beside $target as $expectedText',
  ({ printed, converted, target, expectedText }) => {
    expect(
      formatConvertedValue(buildAssessedMarker({ value: printed }), converted, buildAssessedMarker({ value: target })),
    ).toBe(expectedText);
  },
);
