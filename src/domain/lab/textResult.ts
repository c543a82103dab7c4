import { foldText } from '@/domain/catalog/tokens';
import { joinPatterns } from '@/domain/patterns';

/** "Not done" and "No sample" start like a negative result, but are no result at all. */
const MISSING_RESULT_PATTERN = joinPatterns([
  /\bnot? (done|tested|performed|received|reported|requested|available|applicable|given|sample|specimen|result)/,
  /\bnicht (durchgef|bestimm|untersu)/,
  /\bnon (eseguit|effectu|realis)/,
]);
// Tested first, because "not detected" and "non-reactive" contain a positive word.
const NEGATIVE_PATTERN = joinPatterns([
  /^\W*(neg|nil\b|none|no\b|not\b|non\b|nonreac|nicht|absen|ausen|assen|undetect)/,
  /阴性|未见|未检出/,
  /^\(?-(ve)?\)?$/, // "-", "(-)", "-ve"
]);
const POSITIVE_PATTERN = joinPatterns([
  /[+±]/,
  /\b(pos\b|positi|reacti|reaktiv|reattiv|detected|presen|abnormal)/,
  /\b(trac[ce]|traza|spur|small|moderate|large|many|plenty|numerous|loaded|tntc)/, // any amount
  /阳性|微量/,
]);

/** Splits "Negative/Trace", "Nil or trace" and "Negative-Trace". */
const ALTERNATIVE_SEPARATOR_PATTERN = /\s*(?:[/,]|\bor\b|\bto\b|-(?=\s*trace))\s*/;

/** Classifies a text result such as "Not detected" or "2+". Returns null for other text, such as "Yellow" or "0-2". */
export function classifyTextResult(text: string): 'negative' | 'positive' | null {
  const foldedText = foldText(text).trim();
  if (MISSING_RESULT_PATTERN.test(foldedText)) return null;
  if (NEGATIVE_PATTERN.test(foldedText)) return 'negative';
  return POSITIVE_PATTERN.test(foldedText) ? 'positive' : null;
}

/** Returns whether `textValue` is positive where `expectedText` is negative or "Normal", and does not also allow it. */
export function isUnexpectedText(textValue: string, expectedText: string): boolean {
  const allowedTexts = foldText(expectedText).split(ALTERNATIVE_SEPARATOR_PATTERN);
  return (
    (classifyTextResult(expectedText) === 'negative' || allowedTexts.includes('normal')) &&
    classifyTextResult(textValue) === 'positive' &&
    !allowedTexts.includes(foldText(textValue).trim())
  );
}
