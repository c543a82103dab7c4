import { joinPatterns } from '@/domain/patterns';
import { findAliases, hasSignificantTerm, parseTerms, type AliasMatch } from './aliasIndex';
import { foldText } from './tokens';
import { IGNORED_PHRASE_PATTERN, QUALIFIER_PATTERN } from './vocabulary';

export interface NameMatch {
  aliases: AliasMatch[];
  /** True when only a bracketed part was recognised, as in "Toplam Lökosit (WBC)". */
  isPartial: boolean;
}

const MAX_TERM_COUNT = 12;
/** Text in any kind of bracket. The closing bracket may be cut off at the end of the name. */
const BRACKET_PATTERN = /[([{][^()[\]{}]*(?:[)\]}]|$)/g;
const AFFIX_PATTERN = joinPatterns(
  [
    /^\W*\d{1,2}(?![.,\s-]*\d)[.)\s]*/, // a row number: "12."
    /^\W*(?:(?:s|se|sr|b|fs|fp)[-_.\s]+|p_)/, // a specimen initial: "S.", "B_"
    /\s0\d$/, // a footnote number: "01"
  ],
  'g',
);

const CHINESE_WORD_PATTERN = /(?:^|\s)([\u4e00-\u9fff]+)(?=\s|$)/g;

function intersectMatches(matchLists: AliasMatch[][]): AliasMatch[] {
  return matchLists
    .flat()
    .filter(({ definition }) =>
      matchLists.every((matches) => matches.some((match) => match.definition === definition)),
    );
}

/** Matches one alias, or several aliases of the same marker in a row ("HGB Hemoglobin"). */
function matchTerms(terms: string[]): AliasMatch[] {
  const matches = findAliases(terms);
  if (matches.length > 0 || terms.length > MAX_TERM_COUNT) return matches;

  for (let splitIndex = terms.length - 1; splitIndex > 0; splitIndex -= 1) {
    const headMatches = findAliases(terms.slice(0, splitIndex));
    if (headMatches.length === 0) continue;
    const commonMatches = intersectMatches([headMatches, matchTerms(terms.slice(splitIndex))]);
    if (commonMatches.length > 0) return commonMatches;
  }
  return [];
}

/** A slash or colon separates the parts of a ratio ("Cholesterol/HDL") or two names of one marker ("SGOT/AST"). */
function matchPhrase(text: string): AliasMatch[] {
  if (!/[/:]/.test(text)) return matchTerms(parseTerms(text));
  const ratioMatches = findAliases(parseTerms(`${text} ratio`));
  if (ratioMatches.length > 0) return ratioMatches;

  const partMatches = text
    .split(/[/:]/)
    .filter(hasSignificantTerm)
    .map((part) => matchTerms(parseTerms(part)));
  // A colon can also be plain punctuation, as in "Glucose: fasting".
  const isPunctuation = !text.includes('/') && partMatches.some((matches) => matches.length === 0);
  return isPunctuation ? matchTerms(parseTerms(text)) : intersectMatches(partMatches);
}

/** A bracket holds another name, which must agree; a qualifier, which must match too; or a note, which is skipped. */
function matchBracketedName(text: string): NameMatch {
  let mainText = text.replace(BRACKET_PATTERN, ' ');
  const bracketMatches: AliasMatch[][] = [];
  for (const bracket of (text.match(BRACKET_PATTERN) ?? []).filter(hasSignificantTerm)) {
    const matches = matchPhrase(bracket);
    if (matches.length > 0) bracketMatches.push(matches);
    else if (QUALIFIER_PATTERN.test(bracket)) mainText += ` ${bracket}`;
  }

  const mainMatches = matchPhrase(mainText);
  if (mainMatches.length > 0) return { aliases: intersectMatches([mainMatches, ...bracketMatches]), isPartial: false };
  return { aliases: QUALIFIER_PATTERN.test(mainText) ? [] : intersectMatches(bracketMatches), isPartial: true };
}

/** Returns the markers that a printed name can denote. It never matches on a substring: "non-HDL" is not "HDL". */
export function matchName(name: string): NameMatch {
  const text = foldText(name).replace(IGNORED_PHRASE_PATTERN, '').trim();
  const variants = [text, text.replace(AFFIX_PATTERN, '')];
  for (const variant of variants) {
    const aliases = matchPhrase(variant);
    if (aliases.length > 0) return { aliases, isPartial: false };
  }

  // The Chinese half of a bilingual name is another name, like one in brackets.
  const attempts = variants
    .map((variant) => matchBracketedName(variant.replace(CHINESE_WORD_PATTERN, ' ($1)')))
    .concat(variants.map(matchBracketedName))
    .filter((attempt) => attempt.aliases.length > 0);
  return attempts.find((attempt) => !attempt.isPartial) ?? attempts[0] ?? { aliases: [], isPartial: false };
}
