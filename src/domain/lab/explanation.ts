import type { DirectionText, MarkerText } from '@/domain/catalog/definition';
import { findMarkerText } from '@/domain/catalog/markerTexts';
import { joinSentences } from '@/format/text';
import type { AssessedMarker } from './assessment';
import { INFANT_TEXT, UNEXPECTED_RESULT_TEXT, UNGRADED_TEXT, UNKNOWN_MARKER_TEXT } from './generalTexts';
import { CRITICAL_NOTES } from './notes';
import { classifyTextResult } from './textResult';

export interface Explanation {
  meaning: string;
  causes: string;
  lifestyle: string;
  seeDoctor: string;
}

type ExplainedMarker = Pick<AssessedMarker, 'code' | 'textValue' | 'assessment' | 'reportKind'>;

/** The timing comes from the assessment and never from the marker's text, so it always agrees with the banner. */
function describeTiming({ assessment, reportKind }: ExplainedMarker, warningSigns: string): string {
  const { urgency, grade, isUsuallyHarmless } = assessment;
  if (urgency === 'critical') return CRITICAL_NOTES[reportKind];
  if (urgency === 'consultation_required') {
    return isUsuallyHarmless
      ? 'This is far enough from the range to show a doctor promptly, even though it is usually harmless.'
      : `See a doctor promptly. If no doctor has seen this result yet, call today and ask how soon to come. Go sooner with ${warningSigns}.`;
  }
  if (grade === 'mild' || isUsuallyHarmless) return `Mention it at the next visit. Go sooner with ${warningSigns}.`;
  if (grade === 'moderate') return `Book a visit in the next few weeks. Go sooner with ${warningSigns}.`;
  return `Ask a doctor about it in the next few days. Go sooner with ${warningSigns}.`;
}

function explainFinding(about: string, text: DirectionText, marker: ExplainedMarker): Explanation {
  const { assessment } = marker;
  const isAdult = !assessment.isChild;
  return {
    meaning: joinSentences(
      about,
      assessment.grade === 'normal' &&
        'This result is inside its range, but at a level that doctors want to know about.',
      text.meaning,
    ),
    causes: joinSentences(text.causes, isAdult && text.adultCauses),
    lifestyle: joinSentences(
      assessment.urgency === 'critical' && 'At this level, medical advice comes first.',
      text.lifestyle,
      isAdult && text.adultLifestyle,
    ),
    seeDoctor: joinSentences(
      describeTiming(marker, text.warningSigns),
      text.emergencySigns && `Get emergency help for ${text.emergencySigns}.`,
    ),
  };
}

function explainExpectedResult(text: MarkerText, verdict: string): Explanation {
  return {
    ...text.inRange,
    meaning: joinSentences(text.about, verdict),
    seeDoctor: 'This result alone needs no visit. Symptoms are still worth a doctor’s time, whatever a test shows.',
  };
}

function explainResult(marker: ExplainedMarker): Explanation {
  const { assessment } = marker;
  const catalogText = findMarkerText(marker.code);
  const text = catalogText ?? UNKNOWN_MARKER_TEXT;

  const direction = assessment.limitDirection ?? assessment.direction;
  if (direction !== null) return explainFinding(text.about, text[direction], marker);
  if (assessment.grade === 'normal') return explainExpectedResult(text, 'This result is in range.');
  if (assessment.differsFromExpected) {
    return explainFinding(text.about, catalogText?.high ?? UNEXPECTED_RESULT_TEXT, marker);
  }
  if ([marker.textValue, assessment.expectedText].every((result) => classifyTextResult(result ?? '') === 'negative')) {
    return explainExpectedResult(text, 'None was found, as expected.');
  }

  const { numericMeaning, textMeaning, ...generalParts } = UNGRADED_TEXT;
  const verdict = assessment.ungradedReason === 'text_result' ? textMeaning : numericMeaning;
  return { ...generalParts, meaning: joinSentences(text.about, verdict) };
}

/** Returns the four-part explanation that is available offline, for any result. */
export function getBuiltInExplanation(marker: ExplainedMarker): Explanation {
  return { ...explainResult(marker), ...(marker.assessment.isInfant && INFANT_TEXT) };
}
