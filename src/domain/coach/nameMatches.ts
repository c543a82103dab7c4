import { createWordSet, tokenizeText, type Token } from './tokens';

export interface TokenRange {
  firstIndex: number;
  lastIndex: number;
}

// Part of a longer name that identifies nobody on its own.
const TITLES = createWordSet('mr mrs ms miss dr sir jr sr the of and my our little big old baby law');
// People name their own profile "Me".
const PRONOUN_NAMES = createWordSet('me myself i you self');
const MONTHS = createWordSet('jan mar april may june jun july august summer autumn winter');
// A question can start with one of these, so an initial capital does not make it a name.
const FUNCTION_WORDS = createWordSet(
  'will may can do does an a i me he so in on to no my be is has was his this ok how than the too you we any all per',
);
// Only words that are likely in a health question. Any other name, such as Grace or Bill, always counts as one.
const CONTENT_WORDS = createWordSet(`
  mark hope max min rose ray chance rich sunny ginger olive honey candy berry cherry basil sage rosemary pepper drew
  long low young sun man guy don red white brown green black day best good small short strong rice lamb bean ham cook
  park walker miles test user self`);

const WORDS_BEFORE_NAME = createWordSet(`
  is was does did has should can could would will about for with help tell give hows son daughter wife husband
  check compare show think than vs ask remind`);
const WORDS_AFTER_NAME = createWordSet(`
  and or is isn was wasn has hasn had does doesn did didn should can needs feels felt seems sleeps slept drinks drank
  eats ate walks weighs takes took wants gets got says said keeps went`);
const WORDS_BEFORE_FINAL_NAME = createWordSet('to of on and or');
const WORDS_BEFORE_SURNAME = createWordSet('mr mrs ms miss');
const WORDS_BEFORE_DATE = createWordSet('in since from until till by last next this before after during of early late');
const WORDS_AFTER_VERB = createWordSet('i it he she we they you this that these the a an my his her');
// A shorter name is too often another word without its doubled letter: Ann and "an", Anna and "ANA".
const MIN_RESPELLED_NAME_LENGTH = 4;

const DOUBLED_LETTER_PATTERN = /(.)\1+/g;
const NUMBER_OR_ORDINAL_SUFFIX_PATTERN = /^(\d+|st|nd|rd|th)$/;
const PAST_TENSE_PATTERN = /[^e]ed$/;
const INITIAL_OR_NUMBER_PATTERN = /^([a-z]?|\d+)$/;
const CHINESE_OR_KOREAN_NAME_PATTERN = /^[\u3400-\u9fff\uac00-\ud7af]{3}$/;

/** Returns whether `word` is `name`, or differs from it only in doubled letters, as Phillip does from Philip. */
function isSpellingOfName(word: string, name: string): boolean {
  const [wordKey = '', nameKey] = [word, name].map((text) => text.replace(DOUBLED_LETTER_PATTERN, '$1'));
  return word === name || (wordKey === nameKey && wordKey.length >= MIN_RESPELLED_NAME_LENGTH);
}

function isOrdinaryWord(word: string): boolean {
  return FUNCTION_WORDS.has(word) || CONTENT_WORDS.has(word) || MONTHS.has(word) || /^\d+$/.test(word);
}

/** Decides from its neighbours whether an ordinary word, such as "will" or "May", is used as a name. */
function isUsedAsName(token: Token, previousWord: string, nextWord = ''): boolean {
  if (token.isPossessive) return true;
  // The tokens of "don’t" and "x-ray".
  if (/^\d/.test(token.word) || nextWord === 't' || previousWord === 'x') return false;
  const isBesideNumber = NUMBER_OR_ORDINAL_SUFFIX_PATTERN.test(previousWord) || /^\d/.test(nextWord);
  if (MONTHS.has(token.word) && (WORDS_BEFORE_DATE.has(previousWord) || isBesideNumber)) return false;
  if (WORDS_AFTER_NAME.has(nextWord) || PAST_TENSE_PATTERN.test(nextWord)) return true;
  if (nextWord === '' && WORDS_BEFORE_FINAL_NAME.has(previousWord)) return true;
  if (!token.startsSentence) return token.isCapitalized || WORDS_BEFORE_NAME.has(previousWord);
  return nextWord === '' || !(FUNCTION_WORDS.has(token.word) || WORDS_AFTER_VERB.has(nextWord));
}

function listWords(text: string): string[] {
  return tokenizeText(text).map((token) => token.word);
}

/** Returns the full name, then each part of it that can identify the person, as lists of words. */
function listNameVariants(name: string): string[][] {
  const parts = name.split(/[\s\-–.,()/]+/).map(listWords);
  const identifyingParts = parts.filter(
    (words) => !INITIAL_OR_NUMBER_PATTERN.test(words.join('')) && !TITLES.has(words.join('')),
  );
  const nameWords = listWords(name);
  // A Chinese or Korean given name follows a surname of one character, without a space.
  const givenNames = CHINESE_OR_KOREAN_NAME_PATTERN.test(name) ? [nameWords.slice(1)] : [];
  // "annemarie", or "rajpatel" in an email address.
  const joinedNames = [nameWords, ...identifyingParts]
    .filter((words) => words.length > 1)
    .map((words) => [words.join('')]);
  return [nameWords, ...identifyingParts, ...givenNames, ...joinedNames].filter(
    (words) => words.length > 0 && !PRONOUN_NAMES.has(words.join('')),
  );
}

function matchesVariant(tokens: Token[], index: number, variant: string[], isGivenName: boolean): boolean {
  const hasWords = variant.every((expectedWord, offset) => {
    const word = tokens[index + offset]?.word ?? '';
    // People leave out the apostrophe: "Mayas iron".
    return (
      isSpellingOfName(word, expectedWord) || (word === `${expectedWord}s` && word.length > 3 && !isOrdinaryWord(word))
    );
  });
  const token = tokens[index];
  if (!hasWords || !token) return false;
  if (variant.length > 1 || !isOrdinaryWord(token.word)) return true;
  const previousWord = token.startsSentence ? '' : (tokens[index - 1]?.word ?? '');
  if (isGivenName) return isUsedAsName(token, previousWord, tokens[index + 1]?.word);
  // Nobody in a family goes by its surname, so "iron is low" does not mean Mr Low.
  return token.isPossessive || WORDS_BEFORE_SURNAME.has(previousWord) || (token.isCapitalized && !token.startsSentence);
}

/** Returns the token ranges in which `name`, or a part of it, is used as a name. */
export function findNameMatches(tokens: Token[], name: string): TokenRange[] {
  const variants = listNameVariants(name);
  const matches: TokenRange[] = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const variant = variants.find((words, variantIndex) => matchesVariant(tokens, index, words, variantIndex <= 1));
    if (!variant) continue;
    matches.push({ firstIndex: index, lastIndex: index + variant.length - 1 });
    index += variant.length - 1;
  }
  return matches;
}
