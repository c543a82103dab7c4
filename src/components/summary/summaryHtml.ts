import { formatAge } from '@/components/family/memberText';
import { formatPressure, type HomeReading } from '@/domain/bloodPressure/reading';
import { SAFETY_LINE } from '@/domain/coach/messageText';
import type { BodyUnits } from '@/domain/habits/bodyUnits';
import { isUrgent } from '@/domain/lab/attention';
import {
  describeReadings,
  HABIT_DAY_COUNT,
  listHabitAverages,
  splitQuestions,
  type DoctorSummary,
} from '@/domain/summary/doctorSummary';
import { formatLongDate, formatShortDayMonth } from '@/format/dates';
import { html, type Markup } from '@/format/html';
import { formatCount } from '@/format/text';

import { renderResultsSection } from './resultsHtml';
import { SUMMARY_STYLES } from './summaryStyles';

const LISTED_READING_COUNT = 10;
const DISCLAIMER =
  'Labkin is a health-management tool, not a medical device. These values were scanned or typed by its user: ' +
  'check them against the original reports.';

function renderHeader({ member, today }: DoctorSummary): Markup {
  const profile = [
    member.sex === 'f' ? 'Female' : 'Male',
    formatAge(member.birthDate, today),
    `Born ${formatLongDate(member.birthDate)}`,
  ];
  return html`<header>
    <div>
      <p class="overline">Summary for the doctor</p>
      <h1>${member.name}</h1>
      <p>${profile.join(' · ')}</p>
    </div>
    <div class="origin">
      <p class="brand">Labkin</p>
      <p>${formatLongDate(today)}</p>
    </div>
  </header>`;
}

function renderReadingTable(readings: HomeReading[]): Markup {
  const renderPressure = (reading: HomeReading): Markup =>
    html`<td class="${reading.markers.some(isUrgent) && 'urgent'}">${formatPressure(reading)}</td>`;
  return html`<table style="width: ${(100 * (readings.length + 1)) / (LISTED_READING_COUNT + 1)}%">
    <tr>
      <th>Date</th>
      ${readings.map(({ date }) => html`<th>${formatShortDayMonth(date)}</th>`)}
    </tr>
    <tr>
      <td>mmHg</td>
      ${readings.map(renderPressure)}
    </tr>
    <tr>
      <td>Pulse</td>
      ${readings.map(({ pulse }) => html`<td>${pulse ?? '–'}</td>`)}
    </tr>
  </table>`;
}

function renderReadingsSection(readings: HomeReading[]): Markup {
  return html`<section class="unbroken">
    <h2>Blood pressure at home</h2>
    <p>
      ${describeReadings(readings)} ${readings.length > LISTED_READING_COUNT && `The latest ${LISTED_READING_COUNT}:`}
    </p>
    ${readings.length > 0 && renderReadingTable(readings.slice(0, LISTED_READING_COUNT))}
  </section>`;
}

function renderHabitsSection({ logs }: DoctorSummary, units: BodyUnits): Markup {
  const cells = listHabitAverages(logs, units).map(
    ({ label, text, dayCount }) =>
      html`<td><strong>${text}</strong><small>${label}, ${formatCount(dayCount, 'day')} logged</small></td>`,
  );
  return html`<section class="unbroken">
    <h2>Daily averages, last ${HABIT_DAY_COUNT} days</h2>
    ${
      cells.length > 0
        ? html`<table class="averages">
            <tr>
              ${cells}
            </tr>
          </table>`
        : html`<p>Nothing was logged.</p>`
    }
  </section>`;
}

function renderQuestionsSection(questions: string[]): Markup {
  return html`<h2>Questions for the doctor</h2>
    <ol>
      ${questions.map((question) => html`<li>${question}</li>`)}
    </ol>`;
}

/** Returns the HTML document that is printed to the PDF. */
export function renderSummaryHtml(summary: DoctorSummary, questionsText: string, units: BodyUnits): string {
  const questions = splitQuestions(questionsText);
  const sections = [
    renderHeader(summary),
    renderResultsSection(summary.markers),
    renderReadingsSection(summary.readings),
    renderHabitsSection(summary, units),
  ];
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Summary for the doctor</title>
        ${SUMMARY_STYLES}
      </head>
      <body>
        ${sections} ${questions.length > 0 && renderQuestionsSection(questions)}
        <footer>
          <p><strong>${summary.member.name}, ${formatLongDate(summary.today)}</strong></p>
          ${DISCLAIMER} ${SAFETY_LINE}
        </footer>
      </body>
    </html>`.source;
}
