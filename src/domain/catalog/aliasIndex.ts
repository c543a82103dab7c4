import { CATALOG, listNames } from './catalog';
import type { MarkerDefinition } from './definition';
import { detectSpecimen, removeUrineWords } from './specimen';
import { isOneEditApart, splitNameWords, stemWord } from './tokens';
import { IGNORED_CHINESE_PATTERN, IGNORED_WORDS, SYNONYMS } from './vocabulary';

export interface AliasMatch {
  definition: MarkerDefinition;
  /** True for "urine pH", which a bare "pH" matches only in urine; false for "specific gravity". */
  requiresUrine: boolean;
}

// Shorter words are too often one letter away from another test (lactase, lactate; inulin, insulin).
const MIN_CORRECTABLE_LENGTH = 7;
const MIN_TRUNCATED_LENGTH = 5;
const MIN_FRAGMENT_LENGTH = 3;
const MAX_SPLITTABLE_LENGTH = 48;

/** Writes each group of characters that OCR confuses (i, l, 1; o, 0) as one letter. */
function foldConfusableCharacters(word: string): string {
  // The initial of a short abbreviation is kept, because IDL is not LDL.
  const keptLength = /^[a-z]{1,3}$/.test(word) ? 1 : 0;
  return word.slice(0, keptLength) + word.slice(keptLength).replace(/[i1]/g, 'l').replace(/0/g, 'o');
}

function splitTerms(text: string): string[] {
  const words = splitNameWords(removeUrineWords(text).replace(IGNORED_CHINESE_PATTERN, ''));
  return words.map(foldConfusableCharacters).map(stemWord);
}

const RATIO_TERM = foldConfusableCharacters('ratio');
const IGNORED_TERMS = new Set(IGNORED_WORDS.flatMap(splitTerms));
const SYNONYM_TERMS = new Map(
  Object.entries(SYNONYMS).flatMap(([replacement, words]) =>
    words.flatMap(splitTerms).map((term) => [term, splitTerms(replacement)] as const),
  ),
);
const ALIASES = CATALOG.flatMap((definition) =>
  listNames(definition).map((name) => ({
    definition,
    requiresUrine: detectSpecimen(name) === 'urine',
    terms: splitTerms(name),
  })),
);
const KNOWN_TERMS = new Set([...ALIASES.flatMap((alias) => alias.terms), ...IGNORED_TERMS, ...SYNONYM_TERMS.keys()]);

function normalizeTerms(terms: string[]): string[] {
  const significantTerms = terms.filter((term) => !IGNORED_TERMS.has(term));
  // The urine test "Blood" consists of ignored words alone.
  if (significantTerms.length === 0) return terms.slice(0, 1);
  return significantTerms.flatMap((term) => SYNONYM_TERMS.get(term) ?? term);
}

/** Returns a key that ignores spacing and one that ignores word order. Order matters in a ratio, so it has one key. */
function buildKeys(terms: string[]): string[] {
  if (terms.includes(RATIO_TERM)) return [`${terms.filter((term) => term !== RATIO_TERM).join('')}${RATIO_TERM}`];
  return [terms.join(''), [...new Set(terms)].sort().join(' ')];
}

function buildIndex(): Map<string, AliasMatch[]> {
  const index = new Map<string, AliasMatch[]>();
  for (const alias of ALIASES) {
    for (const key of buildKeys(normalizeTerms(alias.terms))) index.set(key, [...(index.get(key) ?? []), alias]);
  }
  return index;
}

const ALIASES_BY_KEY = buildIndex();

/** Splits words that OCR ran together, such as "totalbilirubin". Returns null unless every fragment is known. */
function splitConcatenatedTerm(term: string): string[] | null {
  if (KNOWN_TERMS.has(term)) return [term];
  for (let length = term.length - 2; length >= MIN_FRAGMENT_LENGTH; length -= 1) {
    const fragment = stemWord(term.slice(0, length));
    const remainingFragments = KNOWN_TERMS.has(fragment) ? splitConcatenatedTerm(term.slice(length)) : null;
    if (remainingFragments) return [fragment, ...remainingFragments];
  }
  return null;
}

function repairTerm(term: string): string[] {
  // One Chinese character is a whole word, so a near miss there is another test.
  if (term.length > MAX_SPLITTABLE_LENGTH || !/^\w+$/.test(term)) return [term];
  const fragments = splitConcatenatedTerm(term);
  if (fragments) return fragments;

  const knownTerms = [...KNOWN_TERMS];
  const completedTerm =
    term.length >= MIN_TRUNCATED_LENGTH ? knownTerms.find((known) => known.startsWith(term)) : undefined;
  return [completedTerm ?? knownTerms.find((known) => isMisspelling(term, known)) ?? term];
}

/** An extra or different character at the start, or an extra one at the end, may be a qualifier: "hemoglobinf". */
function isMisspelling(term: string, knownTerm: string): boolean {
  return (
    term.length >= MIN_CORRECTABLE_LENGTH &&
    term[0] === knownTerm[0] &&
    !term.startsWith(knownTerm) &&
    isOneEditApart(term, knownTerm)
  );
}

/** Returns the normalised terms of a printed name, with truncations, misspellings and missing spaces repaired. */
export function parseTerms(text: string): string[] {
  return normalizeTerms(splitTerms(text).flatMap(repairTerm));
}

export function hasSignificantTerm(text: string): boolean {
  return splitTerms(text).some((term) => !IGNORED_TERMS.has(term));
}

export function findAliases(terms: string[]): AliasMatch[] {
  return buildKeys(terms).flatMap((key) => ALIASES_BY_KEY.get(key) ?? []);
}
