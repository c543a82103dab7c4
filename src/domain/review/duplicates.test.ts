import { findDuplicate, type ComparableReport } from './duplicates';

function buildReport(values: (number | string)[], fields: Partial<ComparableReport> = {}): ComparableReport {
  const results = values.map((value, index) => ({
    code: `code_${index}`,
    value: typeof value === 'number' ? value : null,
    textValue: typeof value === 'string' ? value : null,
  }));
  return { memberId: 'dad', reportDate: '2026-04-03', results, ...fields };
}

const SAVED_REPORT = buildReport([1, 2, 3, 4, 5, 6]);

test.each([
  ['the same results', buildReport([1, 2, 3, 4, 5, 6])],
  ['one misread value', buildReport([1, 2, 3, 4, 5, 60])],
  ['its first page alone', buildReport([1, 2])],
  ['another date', buildReport([1, 2, 3, 4, 5, 6], { reportDate: '2026-03-04' })],
  ['another member', buildReport([1, 2, 3, 4, 5, 6], { memberId: 'mum' })],
])('recognises a report imported again with %s', (_description, report) => {
  expect(findDuplicate(report, [SAVED_REPORT])).toBe(SAVED_REPORT);
});

test.each([
  ['other results on the same date', buildReport([7, 8, 9])],
  ['one equal value on another date', buildReport([1], { reportDate: '2026-05-01' })],
])('accepts %s', (_description, report) => {
  expect(findDuplicate(report, [SAVED_REPORT])).toBeNull();
});

test('accepts equal text results on another date', () => {
  const values = Array(8).fill('Negative');
  expect(findDuplicate(buildReport(values, { reportDate: '2026-05-01' }), [buildReport(values)])).toBeNull();
});
