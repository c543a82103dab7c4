import { screen } from '@testing-library/react-native';

import { pressControl, typeText } from '@test/controls';
import { OWNER } from '@test/database';
import { renderApp } from '@test/renderApp';

import { createReportHistory } from '../../../dev/samples/resultSeeds';
import { CONVENTIONAL_LABORATORY, createLabReport, SI_LABORATORY } from '../../../dev/samples/sampleReports';

const REPORTS = [
  createLabReport('2024-05-14', CONVENTIONAL_LABORATORY, { glucose_fasting: 104, hdl: 30, alt: 30 }),
  createLabReport('2025-12-14', SI_LABORATORY, { glucose_fasting: 6.2, hdl: 1.3, vitamin_d: 35 }),
];

async function renderResults(reports = REPORTS) {
  await renderApp({
    url: '/results',
    seeds: [
      { ...OWNER, reports },
      { ...OWNER, name: 'Mum', relation: 'parent' },
    ],
  });
  await screen.findByText(/^Since/);
}

function listResultNames() {
  const rows = screen.queryAllByLabelText(/, (New|Steady|Improved|Further out)$/);
  return rows.map(({ props }) => props.accessibilityLabel.split(',')[0]);
}

test('lists the latest value of every code, with the panel that needs attention first', async () => {
  await renderResults();

  expect(listResultNames()).toEqual(['Vitamin D', 'Fasting glucose', 'HDL cholesterol', 'ALT']);
});

test('dates a result that is not from the latest report', async () => {
  await renderResults();

  expect(screen.getByRole('button', { name: /^ALT, .*2024/ })).toBeOnTheScreen();
});

test('finds a result by an alias that no report printed', async () => {
  await renderResults();
  await pressControl('Search');
  await typeText('Search results', 'alanine');

  expect(listResultNames()).toEqual(['ALT']);
});

test('counts a rise towards the range as improved', async () => {
  await renderResults();
  await pressControl('1 improved', 'checkbox');

  expect(listResultNames()).toEqual(['HDL cholesterol']);
});

test('offers to scan for a member without results', async () => {
  await renderResults();
  await pressControl('Mum', 'radio');

  expect(await screen.findByRole('button', { name: 'Scan a report' })).toBeOnTheScreen();
  expect(listResultNames()).toEqual([]);
});

test('mounts only the first rows of 100 results', async () => {
  await renderResults(createReportHistory('2025-12-14', 2, 100));

  expect(listResultNames().length).toBeGreaterThan(0);
  expect(listResultNames().length).toBeLessThan(20);
});
