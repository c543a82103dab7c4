const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  œ: 'oe',
  ı: 'i',
  α: ' alpha ',
  β: ' beta ',
  γ: ' gamma ',
};

const SUPERSCRIPT_DIGIT_PATTERN = /[⁰¹²³⁴-⁹]/g;
export const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;
const CHINESE_TEXT_PATTERN = /[\u4e00-\u9fff]+/g;
const WORD_SEPARATOR_PATTERN = /[^\p{L}\p{M}\p{N}]+/u;
const SPACED_LETTERS_PATTERN = /\b[a-z](?: [a-z]\b)+/g;

/** Lowercases `text` and removes accents, full-width forms and superscript footnote marks. */
export function foldText(text: string): string {
  return text
    .replace(SUPERSCRIPT_DIGIT_PATTERN, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENT_PATTERN, '')
    .replace(/[ßœıαβγ]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** Splits `text` into folded words. A run of Chinese characters is one word. */
export function splitWords(text: string): string[] {
  return foldText(text)
    .replace(CHINESE_TEXT_PATTERN, ' $& ')
    .split(WORD_SEPARATOR_PATTERN)
    .filter((word) => word !== '');
}

/** Like `splitWords`, but joins spelled-out abbreviations such as `M.C.V.` and `M C H`. */
export function splitNameWords(text: string): string[] {
  return splitWords(text)
    .join(' ')
    .replace(SPACED_LETTERS_PATTERN, (letters) => letters.replace(/ /g, ''))
    .split(' ')
    .filter((word) => word !== '');
}

/** Reduces a folded word to the form that its British, American and plural spellings share. */
export function stemWord(word: string): string {
  return word
    .replace(/[ao]e(?=[mst])/g, 'e') // haemoglobin, oestradiol
    .replace(/^leuc/, 'leuk') // leucocyte
    .replace(/([a-z]{4})s$/, '$1'); // platelets
}

/** Returns whether one insertion, deletion, substitution or swap of adjacent letters turns `first` into `second`. */
export function isOneEditApart(first: string, second: string): boolean {
  if (first === second || Math.abs(first.length - second.length) > 1) return false;
  let index = 0;
  while (first[index] === second[index]) index += 1;

  const isSwap = first[index] === second[index + 1] && first[index + 1] === second[index];
  return (
    first.slice(index + 1) === second.slice(index + 1) ||
    first.slice(index + 1) === second.slice(index) ||
    first.slice(index) === second.slice(index + 1) ||
    (isSwap && first.slice(index + 2) === second.slice(index + 2))
  );
}

/** Returns the first of `spellings` that is one edit away from `word`, or else `word`. */
export function correctSpelling(word: string, spellings: string[]): string {
  return spellings.find((spelling) => isOneEditApart(word, spelling)) ?? word;
}
