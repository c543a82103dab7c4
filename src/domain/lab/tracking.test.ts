import { buildAssessedMarker } from '@test/markers';
import { trackMarkers } from './tracking';

test('keeps both rows of a code that one report repeats', () => {
  const rows = [5, 15].map((value) =>
    buildAssessedMarker({ code: 'glucose_random', value, refLow: 3.9, refHigh: 7.8 }),
  );

  expect(trackMarkers(rows).map(({ value }) => value)).toEqual([15, 5]);
});
