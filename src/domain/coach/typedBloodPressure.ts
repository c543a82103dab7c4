import { getMarkerPanel } from '@/domain/catalog/catalog';
import { findMentions } from '@/domain/catalog/mentions';

export const NUMBER_PAIR_PATTERN = /\b(\d{2,3}) ?(?:\/|over) ?(\d{2,3})\b/i;

/** Returns the systolic and diastolic value of a reading typed as "150/95" or "150 over 95". */
export function findTypedBloodPressure(question: string): number[] | null {
  const match = NUMBER_PAIR_PATTERN.exec(question);
  if (!match) return null;
  // In "sugar 190/120" and "LDL/HDL 130/45" the pair belongs to the test named before it.
  const precedingText = question.slice(0, match.index);
  const { codes } = findMentions(precedingText.replace(/\bsugars?\b/gi, 'glucose'));
  if (codes.some((code) => getMarkerPanel(code) !== 'vitals') && !/\b(bp|pressure)\b/i.test(question)) return null;

  const [, systolic = 0, diastolic = 0] = match.map(Number);
  return systolic >= 60 && systolic <= 300 && diastolic >= 30 && diastolic < systolic ? [systolic, diastolic] : null;
}
