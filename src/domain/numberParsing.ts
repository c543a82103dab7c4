type InvalidCause = 'not_a_number' | 'not_an_integer' | 'ambiguous_separator' | 'too_many_digits';

interface ValidNumber {
  status: 'valid';
  value: number;
  /** The number of digits typed after the decimal separator. */
  fractionDigitCount: number;
}

/** `message` is shown to the user beside the field. */
type MissingNumber = { status: 'blank' } | { status: 'invalid'; cause: InvalidCause; message: string };

export type ParsedNumber = ValidNumber | MissingNumber;
export type ParsedMarkerValue = (ValidNumber & { comparator: '<' | '>' | null }) | MissingNumber;

// A double holds 15 decimal digits exactly.
const MAX_INTEGER_DIGIT_COUNT = 9;
const MAX_FRACTION_DIGIT_COUNT = 6;

const BLANK_PATTERN = /^[-\s]*$/;
/** One separator before exactly three digits: either grouping or a decimal separator. */
const SINGLE_GROUP_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** Each pattern captures the integer part and the fraction. Groups of two digits are Indian grouping. */
const NUMBER_PATTERNS = [
  /^(\d+)(?:[.,](\d*))?$/, // 1234, 1234.5, 1234,5
  /^()[.,](\d+)$/, // .5
  /^([1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d+))?$/, // 1,234.5 and 2,45,000
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d+))?$/, // 1.234,5
  /^([1-9]\d{0,2}(?:[ ']\d{3})+)(?:[.,](\d+))?$/, // 1 234,5 and 1'234.5
];

/** Maps the digits, signs and separators of other keyboards to ASCII. */
function normalizeCharacters(text: string): string {
  return text
    .replace(/[！-～]/g, (character) => character.normalize('NFKC')) // full-width forms
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16)) // Arabic and Persian digits
    .replace(/\u066b/g, '.') // Arabic decimal separator
    .replace(/[’\u066c]/g, "'")
    .replace(/[−–—]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

function createInvalidResult(cause: InvalidCause, message: string): MissingNumber {
  return { status: 'invalid', cause, message };
}

function parseDigits(digits: string, isNegative: boolean): ParsedNumber {
  const match = NUMBER_PATTERNS.map((pattern) => pattern.exec(digits)).find((result) => result !== null);
  if (!match) return createInvalidResult('not_a_number', 'Enter a number.');

  const integerDigits = (match[1] ?? '').replace(/\D/g, '');
  const fractionDigits = match[2] ?? '';
  if (integerDigits.length > MAX_INTEGER_DIGIT_COUNT || fractionDigits.length > MAX_FRACTION_DIGIT_COUNT) {
    return createInvalidResult('too_many_digits', 'This number has too many digits.');
  }
  const magnitude = Number(`${integerDigits}.${fractionDigits}`);
  const value = isNegative && magnitude > 0 ? -magnitude : magnitude;
  return { status: 'valid', value, fractionDigitCount: fractionDigits.length };
}

function parseText(text: string, isInteger: boolean): ParsedNumber {
  const normalizedText = normalizeCharacters(text);
  if (BLANK_PATTERN.test(normalizedText)) return { status: 'blank' };

  const isNegative = normalizedText.startsWith('-');
  const digits = normalizedText.replace(/^[-+] ?/, '');
  if (SINGLE_GROUP_PATTERN.test(digits)) {
    const ungroupedDigits = digits.replace(/\D/, '');
    if (isInteger) return parseDigits(ungroupedDigits, isNegative);
    if (digits.includes(',')) {
      // The message suggests a trailing zero because a decimal keypad in a comma locale has no point key.
      return createInvalidResult(
        'ambiguous_separator',
        `The comma could mean ${ungroupedDigits} or ${digits.replace(',', '.')}. Type ${ungroupedDigits}, or ${digits}0 for the decimal.`,
      );
    }
  }
  return parseDigits(digits, isNegative);
}

/** Parses a typed number with a decimal point or comma and optional digit grouping. */
export function parseNumber(text: string): ParsedNumber {
  return parseText(text, false);
}

/** Parses a typed whole number, for which `8,000` and `8.000` can only be grouping. */
export function parseInteger(text: string): ParsedNumber {
  const result = parseText(text, true);
  if (result.status === 'valid' && !Number.isInteger(result.value)) {
    return createInvalidResult('not_an_integer', 'Enter a whole number.');
  }
  return result;
}

/** Parses a typed lab value, which may start with a comparator. `≤` and `≥` are stored as `<` and `>`. */
export function parseMarkerValue(text: string): ParsedMarkerValue {
  const normalizedText = normalizeCharacters(text)
    .replace(/^(≤|<=)/, '<')
    .replace(/^(≥|>=)/, '>');
  const firstCharacter = normalizedText[0];
  const comparator = firstCharacter === '<' || firstCharacter === '>' ? firstCharacter : null;
  const result = parseNumber(comparator ? normalizedText.slice(1) : normalizedText);
  return result.status === 'valid' ? { ...result, comparator } : result;
}
