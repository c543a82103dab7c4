import { selectReportDate, validateReportDate } from './reportDate';

const TODAY = '2026-06-01';
const MEMBER = { name: 'Leo', birthDate: '2018-03-01' };

test('uses the single date printed on the report', () => {
  expect(selectReportDate(null, ['2026-04-03'], TODAY)).toEqual({
    date: '2026-04-03',
    isPrinted: true,
    offeredDates: [],
  });
});

test('asks when nothing settles the order of day and month', () => {
  const candidates = ['2026-04-03', '2026-03-04'];
  expect(selectReportDate(null, candidates, TODAY)).toMatchObject({ date: null, offeredDates: candidates });
});

test('settles the order when one reading is in the future', () => {
  expect(selectReportDate(null, ['2026-10-03', '2026-03-10'], TODAY).date).toBe('2026-03-10');
});

test('never defaults to today', () => {
  expect(selectReportDate(null, [], TODAY).date).toBeNull();
});

test('keeps a chosen date, and offers the printed date that differs from it', () => {
  expect(selectReportDate(TODAY, ['2026-04-03'], TODAY)).toMatchObject({ date: TODAY, offeredDates: ['2026-04-03'] });
});

test('accepts today', () => {
  expect(validateReportDate(TODAY, MEMBER, TODAY)).toBeNull();
});

test.each([
  [null, 'Choose the date of the test.'],
  ['2026-06-02', 'The date can’t be in the future.'],
  ['2018-02-28', 'This is before Leo was born.'],
])('refuses the date %s', (date, expectedMessage) => {
  expect(validateReportDate(date, MEMBER, TODAY)).toBe(expectedMessage);
});
