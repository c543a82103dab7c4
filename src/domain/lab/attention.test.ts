import { buildAssessedMarker } from '@test/markers';
import { computeAttention } from './attention';

const LOW_FERRITIN = { code: 'ferritin', value: 3, unit: 'ng/mL', refLow: 24, refHigh: 307 };
const normalMarker = buildAssessedMarker({ value: 5, refHigh: 10 });

function getAttention({ latestReportMarkers = [], homeReadingMarkers = [], earlierMarkers = [] }) {
  const latestMarkers = [...latestReportMarkers, ...homeReadingMarkers, ...earlierMarkers];
  return computeAttention({ latestReportMarkers, homeReadingMarkers, latestMarkers });
}

test('counts moderate results but not mild ones', () => {
  const [mildMarker, moderateMarker] = [11, 12].map((value) => buildAssessedMarker({ value, refHigh: 10 }));

  expect(getAttention({ latestReportMarkers: [mildMarker, moderateMarker] })).toMatchObject({
    markers: [moderateMarker],
    urgency: 'none',
  });
});

test('counts a mild result that has an urgency', () => {
  const marker = buildAssessedMarker(LOW_FERRITIN);

  expect(getAttention({ latestReportMarkers: [marker] })).toMatchObject({
    markers: [marker],
    earlierWarnings: [],
    bannerUrgency: 'consultation_required',
  });
});

test('keeps an earlier urgent result that was not measured again', () => {
  const marker = buildAssessedMarker({ ...LOW_FERRITIN, reportDate: '2026-01-01' });

  expect(getAttention({ latestReportMarkers: [normalMarker], earlierMarkers: [marker] })).toMatchObject({
    markers: [],
    earlierWarnings: [marker],
    bannerMarkers: [marker],
  });
});

test('drops an earlier warning once its report is acknowledged', () => {
  const marker = buildAssessedMarker({ ...LOW_FERRITIN, reportDate: '2026-01-01', acknowledgedAt: 1 });

  expect(getAttention({ latestReportMarkers: [normalMarker], earlierMarkers: [marker] }).earlierWarnings).toEqual([]);
});

test('keeps the badge but not the banner of an acknowledged report', () => {
  const marker = buildAssessedMarker({ ...LOW_FERRITIN, acknowledgedAt: 1 });

  expect(getAttention({ latestReportMarkers: [marker] })).toMatchObject({
    urgency: 'consultation_required',
    bannerUrgency: 'none',
  });
});

test('counts a home reading without treating it as a report', () => {
  const marker = buildAssessedMarker({ code: 'systolic_bp', value: 185, unit: 'mmHg', reportKind: 'home_reading' });

  expect(getAttention({ homeReadingMarkers: [marker] })).toMatchObject({
    hasReport: false,
    markers: [marker],
    urgency: 'critical',
  });
});

test('counts the systolic and diastolic pressures of one reading separately', () => {
  const homeReadingMarkers = [
    buildAssessedMarker({ code: 'systolic_bp', value: 148, unit: 'mmHg', reportKind: 'home_reading' }),
    buildAssessedMarker({ code: 'diastolic_bp', value: 92, unit: 'mmHg', reportKind: 'home_reading' }),
  ];

  expect(getAttention({ homeReadingMarkers }).markers).toHaveLength(2);
});
