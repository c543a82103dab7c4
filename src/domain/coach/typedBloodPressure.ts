import { getMarkerPanel } from '@/domain/catalog/catalog';
import { findMentions } from '@/domain/catalog/mentions';

export const NUMBER_PAIR_PATTERN = /\b(\d{2,3}) ?(?:\/|over) ?(\d{2,3})\b/i;

// A pair outside these limits is more likely a date or a score.
const MIN_SYSTOLIC = 60;
const MAX_SYSTOLIC = 300;
const MIN_DIASTOLIC = 30;

/** Returns the systolic and diastolic value of a reading typed as "150/95" or "150 over 95". */
export function findTypedBloodPressure(question: string): number[] | null {
  const match = NUMBER_PAIR_PATTERN.exec(question);
  if (!match) return null;
  // In "sugar 190/120" and "LDL/HDL 130/45" the pair belongs to the test named before it.
  const precedingText = question.slice(0, match.index);
  const { codes } = findMentions(precedingText.replace(/\bsugars?\b/gi, 'glucose'));
  const followsOtherTest = codes.some((code) => getMarkerPanel(code) !== 'vitals');
  if (followsOtherTest && !/\b(bp|pressure)\b/i.test(question)) return null;

  const [, systolic = 0, diastolic = 0] = match.map(Number);
  const isPlausible =
    systolic >= MIN_SYSTOLIC && systolic <= MAX_SYSTOLIC && diastolic >= MIN_DIASTOLIC && diastolic < systolic;
  return isPlausible ? [systolic, diastolic] : null;
}
