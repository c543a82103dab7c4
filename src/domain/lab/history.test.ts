import { buildAssessedMarker } from '@test/markers';
import { buildSeries } from './history';

function buildHistory(code, ...results) {
  return results.map(([value, unit], index) =>
    buildAssessedMarker({ code, value, unit, reportDate: `2026-0${index + 1}-01` }),
  );
}

test.each([
  ['calcium', [92, 'mg/L'], [2.3, 'mmol/L']],
  ['hematocrit', [41, '%'], [0.41, 'L/L']],
  ['hba1c', [53, 'mmol/mol'], [7, '%']],
])('draws a flat line for %s in %j and %j', (code, olderResult, newerResult) => {
  const [series] = buildSeries(buildHistory(code, olderResult, newerResult));

  expect(series.points.map((point) => point.value)).toEqual([expect.closeTo(newerResult[0], 2), newerResult[0]]);
});

test('puts values that cannot be converted in separate series', () => {
  const series = buildSeries(buildHistory('pdw', [12, 'fL'], [16, '%'], [13, 'fl']));

  expect(series.map(({ points }) => points.map((point) => point.value))).toEqual([[12, 13], [16]]);
});

test('orders points by date', () => {
  const [series] = buildSeries(buildHistory('alt', [20, 'U/L'], [30, 'IU/L']).reverse());

  expect(series.points.map((point) => point.value)).toEqual([20, 30]);
});

test('leaves text results out', () => {
  expect(buildSeries([buildAssessedMarker({ textValue: 'Negative' })])).toEqual([]);
});
