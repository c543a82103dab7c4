import { COMBINING_ACCENT_PATTERN } from '@/domain/catalog/tokens';

export interface Token {
  /** Lower case, without accents or a possessive suffix. */
  word: string;
  /** Offsets of `word` in the source text; `end` excludes a possessive suffix. */
  start: number;
  end: number;
  isPossessive: boolean;
  isCapitalized: boolean;
  startsSentence: boolean;
}

/**
 * Captures a word and its optional possessive suffix. A word is a run of letters, a run of digits, or one character
 * of Thai, kana, Han or Hangul (the four ranges), which attach particles to a name without a space.
 */
const TOKEN_PATTERN =
  /((?:(?![\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af])[\p{L}\p{M}])+|[\p{L}\p{M}]|\d+)(['’‘`´][sS](?!\p{L}))?/gu;

// Letters that have no accent to remove, as they are typed on an English keyboard.
const LETTER_REPLACEMENTS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };

export function tokenizeText(text: string): Token[] {
  let previousEnd = 0;
  return Array.from(text.matchAll(TOKEN_PATTERN), (match, index) => {
    const [matchedText, source = '', suffix] = match;
    const separator = text.slice(previousEnd, match.index);
    previousEnd = match.index + matchedText.length;
    return {
      word: source
        .normalize('NFD')
        .replace(COMBINING_ACCENT_PATTERN, '')
        .toLowerCase()
        .replace(/[øłđıßæœ]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter),
      start: match.index,
      end: match.index + source.length,
      isPossessive: suffix !== undefined,
      isCapitalized: /^\p{Lu}\p{Ll}/u.test(source),
      startsSentence: index === 0 || /[.!?\n•]/.test(separator),
    };
  });
}

export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}
