import { getDisplayGrade } from '@/components/marker/markerText';
import { GRADE_LABELS } from '@/components/ui/grades';
import { getMarkerName } from '@/domain/catalog/catalog';
import { isFlagged } from '@/domain/lab/attention';
import type { TrackedMarker } from '@/domain/lab/tracking';
import { describeUnlistedResults, EARLIER_VALUE_COUNT, listEarlierValues } from '@/domain/summary/doctorSummary';
import { formatShortDate, formatShortMonthYear } from '@/format/dates';
import { html, type Markup } from '@/format/html';
import { formatMeasurement, formatRange } from '@/format/markers';
import { joinSentences } from '@/format/text';

const DIRECTION_FLAGS = { high: '▲ High', low: '▼ Low' };

function hasBuiltInReference({ assessment, expectedText }: TrackedMarker): boolean {
  return assessment.rangeSource === 'built_in' || (assessment.differsFromExpected && !expectedText);
}

function renderFlag(marker: TrackedMarker): Markup {
  const { grade, direction, limitDirection, urgency } = marker.assessment;
  const side = limitDirection ?? direction;
  if (side === null) return html`Unexpected`;
  const flag = DIRECTION_FLAGS[side];
  if (urgency === 'critical') return html`<span class="urgent critical">${flag}</span><small>Critical level</small>`;
  const detail = limitDirection && grade !== 'severe' ? 'Alert level' : GRADE_LABELS[getDisplayGrade(marker)];
  return html`<span class="${urgency !== 'none' && 'urgent'}">${flag}</span><small>${detail}</small>`;
}

function renderEarlierCells(marker: TrackedMarker): Markup[] {
  const values = listEarlierValues(marker);
  return Array.from({ length: EARLIER_VALUE_COUNT }, (_, index) => {
    const value = values[index];
    if (!value) return html`<td>${index === 0 && '–'}</td>`;
    return html`<td>${value.text}${value.isConverted && '†'}<small>${formatShortMonthYear(value.date)}</small></td>`;
  });
}

function renderRow(marker: TrackedMarker): Markup {
  const { expectedText } = marker.assessment;
  return html`<tr>
    <td><strong>${getMarkerName(marker)}</strong><small>${formatShortDate(marker.reportDate)}</small></td>
    <td><strong>${formatMeasurement(marker)}</strong></td>
    <td>${formatRange(marker) ?? expectedText ?? '–'}${hasBuiltInReference(marker) && '*'}</td>
    <td>${renderFlag(marker)}</td>
    ${renderEarlierCells(marker)}
  </tr>`;
}

function renderTable(markers: TrackedMarker[]): Markup {
  const footnotes = joinSentences(
    'Ranges are as printed on the report.',
    markers.some(hasBuiltInReference) && '* None was printed; this is Labkin’s built-in reference.',
    markers.flatMap(listEarlierValues).some(({ isConverted }) => isConverted) && '† Converted from another unit.',
    markers.some(({ assessment }) => assessment.limitDirection !== null) &&
      'Alert and critical levels are fixed limits that apply whatever the range.',
    'Mild, moderate and severe give the distance from the range, not clinical severity.',
  );
  return html`<table>
      <thead>
        <tr>
          <th style="width: 24%">Test</th>
          <th style="width: 18%">Latest result</th>
          <th style="width: 13%">Range</th>
          <th style="width: 13%">Flag</th>
          <th colspan="${EARLIER_VALUE_COUNT}">Earlier results</th>
        </tr>
      </thead>
      <tbody>
        ${markers.map(renderRow)}
      </tbody>
    </table>
    <p class="note">${footnotes}</p>`;
}

export function renderResultsSection(markers: TrackedMarker[]): Markup {
  const flaggedMarkers = markers.filter(isFlagged);
  return html`<h2>${flaggedMarkers.length > 0 ? 'Lab results to review' : 'Lab results'}</h2>
    ${flaggedMarkers.length > 0 && renderTable(flaggedMarkers)}
    <p>${describeUnlistedResults(markers)}</p>`;
}
