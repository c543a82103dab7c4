import { fireEvent, render, screen } from '@testing-library/react-native';

import { dataColors } from '@/theme/colors';

import { DailyChart } from './DailyChart';
import { HistoryChart } from './HistoryChart';
import { RangeBar } from './RangeBar';
import { ScoreRing } from './ScoreRing';

function tapChart(locationX: number) {
  const chart = screen.getByRole('img');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 356 } } });
  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX } });
}

function renderSleepChart() {
  const points = [
    { date: '2027-01-07', value: 6 },
    { date: '2027-01-08', value: null },
    { date: '2027-01-09', value: 8 },
  ];
  render(
    <DailyChart
      label="Sleep"
      kind="bar"
      points={points}
      color={dataColors.sleep}
      goal={7.5}
      formatValue={(value) => `${value} h`}
    />,
  );
}

test.each([
  [64, '64'],
  [0, '0'],
  [null, '—'],
])('the ring shows a score of %s as %s', (score, expected) => {
  render(<ScoreRing score={score} />);

  expect(screen.getByRole('img')).toHaveTextContent(expected);
});

test('the range bar speaks its grade and bounds', () => {
  render(<RangeBar value={7} low={3.9} high={6.1} grade="severe" />);

  expect(screen.getByRole('img')).toHaveAccessibleName('Severe at 7, lower limit 3.9, upper limit 6.1');
});

test('the daily chart leaves gaps out of its spoken summary', () => {
  renderSleepChart();

  expect(screen.getByRole('img')).toHaveAccessibleName('Sleep: 2 of 3 logged, from 6 h to 8 h, latest 8 h, goal 7.5 h');
});

test.each([
  [40, /^6 h ·/],
  [150, /^Not logged ·/],
])('a tap at x=%d on the daily chart shows %s', (locationX, expected) => {
  renderSleepChart();

  tapChart(locationX);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a tap on the history chart shows the nearest value with its unit and year', () => {
  const points = [
    { date: '2025-01-04', value: 5.4, text: '5.4', grade: 'normal' },
    { date: '2027-01-04', value: 7, text: '7.0', grade: 'severe' },
  ] as const;
  render(<HistoryChart label="Glucose" points={points} low={3.9} high={6.1} unit="mmol/L" />);

  tapChart(60);

  expect(screen.getByText(/^5\.4 mmol\/L · .*2025/)).toBeOnTheScreen();
});
