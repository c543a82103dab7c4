import { buildAssessedMarker } from '@test/markers';
import { groupByGrade, sortBySeverity, summarizeMarkers } from './summary';

const normalMarker = buildAssessedMarker({ value: 5, refHigh: 10 });
const ungradedMarker = buildAssessedMarker({ value: 5 });
const differingMarker = buildAssessedMarker({ textValue: '2+', expectedText: 'Negative' });
const severeMarker = buildAssessedMarker({ value: 20, refHigh: 10 });
const markers = [normalMarker, ungradedMarker, differingMarker, severeMarker];

test('never counts an ungraded result as in range', () => {
  expect(summarizeMarkers(markers)).toEqual({
    totalCount: 4,
    gradeCounts: { normal: 1, mild: 0, moderate: 0, severe: 1 },
    gradedCount: 2,
    ungradedCount: 2,
    differingTextCount: 1,
    urgency: 'consultation_required',
  });
});

test('groups severe first and lists ungraded results with the normal ones', () => {
  expect(groupByGrade(markers)).toEqual([
    { grade: 'severe', markers: [severeMarker] },
    { grade: 'normal', markers: [differingMarker, normalMarker, ungradedMarker] },
  ]);
});

describe('sortBySeverity', () => {
  test('orders a mild result at a consultation limit before a severe result without one', () => {
    const egfr = buildAssessedMarker({ code: 'egfr', value: 57, unit: 'mL/min/1.73m²' });

    expect(sortBySeverity([severeMarker, egfr])).toEqual([egfr, severeMarker]);
  });

  test('orders a usually harmless result after another of the same grade', () => {
    const highHdl = buildAssessedMarker({ code: 'hdl', value: 3, unit: 'mmol/L', refHigh: 2, sortIndex: 0 });

    expect(sortBySeverity([highHdl, severeMarker])).toEqual([severeMarker, highHdl]);
  });

  test('orders the later of two equally serious results first', () => {
    const laterMarker = buildAssessedMarker({ value: 20, refHigh: 10, reportDate: '2026-12-01' });

    expect(sortBySeverity([severeMarker, laterMarker])).toEqual([laterMarker, severeMarker]);
  });
});
