import { formatMeasurement } from '@/format/markers';
import { capitalizeFirst, formatList, joinSentences } from '@/format/text';

import { BLOOD_PRESSURE_CODES, formatInlineName, getMarkerPanel } from '@/domain/catalog/catalog';
import { findMarkerText } from '@/domain/catalog/markerTexts';
import { PANEL_LABELS } from '@/domain/catalog/panels';
import type { AssessedMarker } from '@/domain/lab/assessment';
import type { ChangeKind } from '@/domain/lab/change';
import { getBuiltInExplanation, type Explanation } from '@/domain/lab/explanation';
import { UNGRADED_NOTES, USUALLY_HARMLESS_NOTE } from '@/domain/lab/notes';
import { isFlagged, isUrgent } from '@/domain/lab/attention';
import type { TrackedMarker } from '@/domain/lab/tracking';
import type { Intent } from '@/domain/coach/intents';
import { selectTopicMarkers, type Topic } from '@/domain/coach/topic';
import { formatBulletList, joinAnswers, type Answer, type AnswerData } from './answer';
import { describeBloodPressure } from './bloodPressureAnswer';
import {
  describeCounts,
  describeListedMarker,
  describeMovement,
  describePositionWithRange,
  formatDate,
  formatMarkerNames,
  getMemberName,
  getPossessive,
} from './wording';

const CHANGE_NOTES: Partial<Record<ChangeKind, string>> = {
  improved: ', so it has improved',
  further_out: ', so it is further out',
};
const PARTS_BY_INTENT: Partial<Record<Intent, keyof Explanation>> = {
  meaning: 'meaning',
  causes: 'causes',
  improve: 'lifestyle',
  seeDoctor: 'seeDoctor',
  diagnosis: 'seeDoctor',
  medicine: 'seeDoctor',
};

/** Matches "platelets", "lymphocytes %" and "neutrophils (count)". */
const PLURAL_NAME_PATTERN = /[a-z]s( %| \(.*)?$/;
const CODE_VARIANT_PATTERN = /^(free|total|hs)_|_(pct|abs|total|cv|sd|mass|molar)$/;

function describeMarker(marker: TrackedMarker, topic: Topic, data: AnswerData): string {
  const { assessment, change } = marker;
  const name = formatInlineName(marker);
  const verb = PLURAL_NAME_PATTERN.test(name) ? 'were' : 'was';
  const result = `${name} ${verb} **${formatMeasurement(marker)}** on ${formatDate(marker.reportDate, data)}`;
  const hasExpectedText = marker.value === null && assessment.expectedText !== null && !assessment.differsFromExpected;
  return joinSentences(
    hasExpectedText
      ? `${getPossessive(data)} ${result}. The expected result is “${assessment.expectedText}”.`
      : `${getPossessive(data)} ${result}, which is ${describePositionWithRange(marker)}.`,
    marker.value !== null && assessment.ungradedReason && UNGRADED_NOTES[assessment.ungradedReason],
    change.previous
      ? capitalizeFirst(
          `${describeMovement(marker)} on ${formatDate(change.previous.reportDate, data)}${CHANGE_NOTES[change.kind] ?? ''}.`,
        )
      : topic.intents.includes('change') && 'It is the first saved result, so there is no trend yet.',
  );
}

function describeMarkers(markers: TrackedMarker[], topic: Topic, data: AnswerData): string[] {
  const bloodPressure = describeBloodPressure(markers, data);
  const otherMarkers = markers.filter(({ code }) => !bloodPressure || !BLOOD_PRESSURE_CODES.includes(code));
  if (otherMarkers.length <= 2) {
    return [bloodPressure, ...otherMarkers.map((marker) => describeMarker(marker, topic, data))];
  }

  const reportDates = otherMarkers.map((marker) => marker.reportDate).sort();
  const latestDate = reportDates.at(-1) ?? data.today;
  const panelLabels = [...new Set(otherMarkers.map(({ code }) => PANEL_LABELS[getMarkerPanel(code)].toLowerCase()))];
  const heading = `${getPossessive(data)} latest test for ${formatList(panelLabels)} was on ${formatDate(latestDate, data)}. ${describeCounts(otherMarkers)}`;
  return [
    bloodPressure,
    formatBulletList(
      heading,
      otherMarkers.map((marker) => describeListedMarker(marker, latestDate, data)),
    ),
  ];
}

/** Returns the parts of the built-in explanation that `intents` ask for. An urgent result always gets `seeDoctor`. */
function selectExplanationParts(marker: AssessedMarker, intents: Intent[]): Answer['paragraphs'] {
  const fields = new Set(intents.flatMap((intent) => PARTS_BY_INTENT[intent] ?? []));
  const isOpenQuestion = intents.every((intent) => ['meaning', 'overview', 'change', 'thanks'].includes(intent));
  if (isOpenQuestion && isFlagged(marker)) fields.add('lifestyle').add('seeDoctor');
  if (isUrgent(marker)) fields.add('seeDoctor');
  const explanation = getBuiltInExplanation(marker);
  return [
    marker.assessment.isUsuallyHarmless && USUALLY_HARMLESS_NOTE,
    ...(['meaning', 'causes', 'lifestyle', 'seeDoctor'] as const).map(
      (field) => fields.has(field) && explanation[field],
    ),
  ];
}

/** Variants of one test share a stem, such as free_t4 and total_t4, or every glucose code. */
function getCodeStem(code: string): string {
  return code.replace(CODE_VARIANT_PATTERN, '').replace(/^glucose_.*/, 'glucose');
}

/** Returns one code for each test that `topic` names outside its panels, and that `markers` lacks in every variant. */
function listMissingCodes(topic: Topic, markers: TrackedMarker[]): string[] {
  const seenStems = new Set(markers.map(({ code }) => getCodeStem(code)));
  const missingCodes: string[] = [];
  for (const code of topic.codes) {
    const stem = getCodeStem(code);
    if (!seenStems.has(stem) && !topic.panels.includes(getMarkerPanel(code))) missingCodes.push(code);
    seenStems.add(stem);
  }
  return missingCodes;
}

function describeMissingResults(topic: Topic, markers: TrackedMarker[], data: AnswerData): Answer {
  const missingPanels = topic.panels.filter((panel) => !markers.some(({ code }) => getMarkerPanel(code) === panel));
  const missingCodes = listMissingCodes(topic, markers);
  const isBloodPressureMissing = BLOOD_PRESSURE_CODES.every((code) => missingCodes.includes(code));
  const testCodes = missingCodes.filter((code) => !isBloodPressureMissing || !BLOOD_PRESSURE_CODES.includes(code));
  const names = [
    ...missingPanels.map((panel) => PANEL_LABELS[panel].toLowerCase()),
    formatMarkerNames(
      testCodes.map((code) => ({ code, name: code })),
      'or',
    ),
  ].filter(Boolean);
  return {
    paragraphs: [
      isBloodPressureMissing &&
        `No blood pressure reading is saved for ${getMemberName(data)}. You can add a home reading from the dashboard.`,
      names.length > 0 && `No saved report for ${getMemberName(data)} has measured ${formatList(names, 'or')}.`,
      markers.length === 0 && testCodes.length === 1 && `About this test: ${findMarkerText(testCodes[0] ?? '')?.about}`,
      markers.length === 0 &&
        names.length > 0 &&
        'If another report has it, scan that one. A doctor can say whether the test is needed.',
    ],
  };
}

/** Answers a question that names markers or panels. */
export function answerAboutMarkers(topic: Topic, data: AnswerData): Answer {
  const markers = selectTopicMarkers(topic, data.markers);
  const [worstMarker] = markers;
  const missingResults = describeMissingResults(topic, markers, data);
  if (!worstMarker) return missingResults;

  const parts = selectExplanationParts(worstMarker, topic.intents);
  const isSingleSubject = markers.length === 1 || markers.every(({ code }) => BLOOD_PRESSURE_CODES.includes(code));
  const advice = isSingleSubject ? parts : [formatBulletList(`About ${formatInlineName(worstMarker)}:`, parts)];
  return joinAnswers({ paragraphs: describeMarkers(markers, topic, data), markers }, missingResults, {
    paragraphs: advice,
  });
}
