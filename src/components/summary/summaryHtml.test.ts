import { trackMarkers } from '@/domain/lab/tracking';
import { getSummaryFileName, splitQuestions } from '@/domain/summary/doctorSummary';
import { buildAssessedMarker } from '@test/markers';

import { renderSummaryHtml } from './summaryHtml';

const TODAY = '2027-01-09';
const METRIC_UNITS = { weightUnit: 'kg', volumeUnit: 'ml', heightUnit: 'cm' };
const GLUCOSE = { code: 'glucose_fasting', value: 6.8, unit: 'mmol/L', refLow: 3.9, refHigh: 6.1 };

function renderHtml({ name = 'Dad', markers = [], logs = [], questions = '', units = METRIC_UNITS }) {
  const member = { name, sex: 'm', birthDate: '1980-01-01' };
  const trackedMarkers = trackMarkers(markers.map((fields) => buildAssessedMarker(fields)));
  return renderSummaryHtml({ member, today: TODAY, markers: trackedMarkers, readings: [], logs }, questions, units);
}

function renderText(options) {
  return renderHtml(options)
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');
}

test('escapes every text that a user or a report can supply', () => {
  const text = '<mark>"&';
  const markers = [
    { code: 'custom:a', name: text, unit: text, value: 9, refHigh: 1 },
    { code: 'custom:a', name: text, textValue: text, reportDate: '2025-01-01' },
    { code: 'custom:b', name: text, textValue: `Positive ${text}`, expectedText: `Negative ${text}` },
  ];
  const source = renderHtml({ name: text, markers, questions: text });

  expect(source).not.toContain('<mark>');
  expect(source).toContain('<h1>&#60;mark&#62;&#34;&#38;</h1>');
});

test('lists an out-of-range result with its range and its earlier values in the same unit', () => {
  const markers = [GLUCOSE, { code: 'glucose_fasting', value: 104, unit: 'mg/dL', reportDate: '2025-05-01' }];

  expect(renderText({ markers })).toContain('6.8 mmol/L 3.9–6.1 ▲ High Severe 5.8† May 2025');
});

test('an earlier value that cannot be converted keeps its own unit', () => {
  const markers = [GLUCOSE, { code: 'glucose_fasting', value: 104, unit: '', reportDate: '2025-05-01' }];

  expect(renderText({ markers })).toContain('104 (no unit) May 2025');
});

test('marks a range that was not printed on the report', () => {
  expect(renderText({ markers: [{ code: 'systolic_bp', value: 130, unit: 'mmHg' }] })).toContain('under 120*');
});

test('lists an in-range result that reached a consultation level', () => {
  const markers = [{ code: 'glucose_fasting', value: 66, unit: 'mg/dL', refHigh: 100 }];

  expect(renderText({ markers })).toContain('66 mg/dL under 100 ▼ Low Alert level');
});

test('does not count an ungraded result as in range', () => {
  const markers = [{ ...GLUCOSE, value: 5 }, { value: 3 }];

  expect(renderText({ markers })).toContain('1 result is in range. 1 result has no grade');
});

test('averages each habit over the days on which it was logged, in the chosen unit', () => {
  const blankLog = { sleepHours: null, waterMl: null, steps: null, weightKg: null };
  const logs = [
    { ...blankLog, sleepHours: 6, weightKg: 80 },
    { ...blankLog, sleepHours: 8 },
  ];

  expect(renderText({ logs, units: { ...METRIC_UNITS, weightUnit: 'lb' } })).toContain(
    '7.0 h Sleep, 2 days logged 176.4 lb Weight, 1 day logged',
  );
});

test('splitQuestions drops blank lines and list markers, but not a leading number', () => {
  expect(splitQuestions('1. Repeat?\r\n\n - Diet?\n7.0 is high?')).toEqual(['Repeat?', 'Diet?', '7.0 is high?']);
});

test('the file name keeps the letters of a name and no path characters', () => {
  expect(getSummaryFileName({ member: { name: '../José / 爸爸' }, today: TODAY })).toBe(
    'Labkin-summary-José-爸爸-2027-01-09.pdf',
  );
});
