import { isCatalogWord } from '@/domain/catalog/mentions';
import { joinPatterns } from '@/domain/patterns';
import type { Sex } from '@/domain/records';
import { findNameMatches, type TokenRange } from './nameMatches';
import { getRelationToUser, type Person } from './person';
import { findRelationPhrase } from './relationPhrases';
import { createWordSet, tokenizeText, type Token } from './tokens';

export type Subject =
  | { status: 'resolved'; memberId: string }
  /** The user has to choose. `candidateIds` is empty when the question names a relative who is not a member. */
  | { status: 'unclear'; candidateIds: string[] };

interface Mention extends TokenRange {
  memberIds: string[];
  /** False for a word such as "sister": the relation `other` does not say which relative a member is. */
  isConclusive: boolean;
}

const THIRD_PARTIES = createWordSet('doctor dr doc gp nurse pharmacist');
const IMPERSONAL_NOUNS = createWordSet(`
  phone family question questions options concern worry god what how it he she that there let labkin
  january february march april may june july august september october november december
  monday tuesday wednesday thursday friday saturday sunday today yesterday`);
const PRONOUNS: Record<Sex, ReadonlySet<string>> = { m: createWordSet('he him his'), f: createWordSet('she her hers') };
// "I" alone is not enough, because it is also the person who asks about somebody else: "I am worried".
const FIRST_PERSON_PATTERN = joinPatterns(
  [
    /\b(am i|did i|mine|myself|(about|(good|bad|safe|ok|okay) for) me)\b/,
    /\bi (sleep|slept|eat|ate|drink|drank|walk|walked|weigh|feel|lose|lost|gained|exercise|smoke)\b/,
    /\bi(['’]?m|['’]?ve| am| have)( \w+)? (high|low|tired|dizzy|pregnant|vegan|vegetarian|\w*weight|\w*diabet\w+|ana?emi[ac])\b/,
  ],
  'i',
);

function containsMatch(outer: TokenRange, inner: TokenRange): boolean {
  return outer.firstIndex <= inner.firstIndex && inner.lastIndex <= outer.lastIndex;
}

/** A shared surname mentions everyone who has it, unless it is part of one member's full name. */
function findNameMentions(tokens: Token[], family: Person[]): Mention[] {
  const matches = family
    .flatMap(({ id, name }) => findNameMatches(tokens, name).map((match) => ({ ...match, id })))
    .filter(({ firstIndex }) => tokens[firstIndex - 1]?.word !== 'dr');
  return matches.flatMap((match) => {
    const containingMatches = matches.filter((other) => containsMatch(other, match));
    if (containingMatches.some((other) => !containsMatch(match, other))) return [];
    return [{ ...match, memberIds: containingMatches.map(({ id }) => id), isConclusive: true }];
  });
}

function findRelationMention(tokens: Token[], index: number, family: Person[]): Mention | null {
  const phrase = findRelationPhrase(tokens, index);
  if (!phrase) return null;
  const { relations, sex, lastIndex } = phrase;
  const memberIds = family
    .filter((member) => relations.includes(getRelationToUser(member)) && member.sex === (sex ?? member.sex))
    .map((member) => member.id);
  return { firstIndex: index, lastIndex, memberIds, isConclusive: !relations.includes('other') };
}

/** Finds "Priya’s" and "my neighbour’s", so that a stranger's results are never answered with a member's. */
function findStrangerMention(tokens: Token[], index: number): Mention | null {
  const token = tokens[index];
  if (!token?.isPossessive || THIRD_PARTIES.has(token.word) || IMPERSONAL_NOUNS.has(token.word)) return null;
  const isPerson = tokens[index - 1]?.word === 'my' || (token.isCapitalized && !token.startsSentence);
  // A disease is named after a person, and may end the question: "Is it Hashimoto’s?"
  const isDisease = /^(disease|syndrome|thyroiditis)?$/.test(tokens[index + 1]?.word ?? '');
  if (!isPerson || isDisease || isCatalogWord(token.word)) return null;
  return { firstIndex: index, lastIndex: index, memberIds: [], isConclusive: false };
}

/** Joins adjacent mentions of one person, as in "my son Leo". */
function mergeAdjacentMentions(mentions: Mention[]): Mention[] {
  const merged: Mention[] = [];
  for (const mention of [...mentions].sort((first, second) => first.firstIndex - second.firstIndex)) {
    const previous = merged.at(-1);
    const commonIds = previous?.memberIds.filter((id) => mention.memberIds.includes(id)) ?? [];
    if (previous && mention.firstIndex <= previous.lastIndex + 1 && commonIds.length > 0) {
      previous.lastIndex = Math.max(previous.lastIndex, mention.lastIndex);
      previous.memberIds = commonIds;
      previous.isConclusive ||= mention.isConclusive;
    } else {
      merged.push({ ...mention });
    }
  }
  return merged;
}

function findMemberMentions(tokens: Token[], family: Person[]): Mention[] {
  const nameMentions = findNameMentions(tokens, family);
  // A member named "Dad" is meant by that word even when the family has another father.
  const isInName = (index: number): boolean =>
    nameMentions.some((name) => name.firstIndex <= index && index <= name.lastIndex);
  const relationMentions = tokens.map((_, index) =>
    isInName(index) ? null : (findRelationMention(tokens, index, family) ?? findStrangerMention(tokens, index)),
  );
  return mergeAdjacentMentions([...nameMentions, ...relationMentions.filter((mention) => mention !== null)]);
}

/** Returns true for "my cholesterol", and false for "my doctor" and "my elderly father". */
function hasOwnPossessive(tokens: Token[], mentions: Mention[]): boolean {
  return tokens.some(({ word }, index) => {
    const noun = tokens[index + 1]?.word ?? '';
    const precedesMention = mentions.some(({ firstIndex }) => firstIndex >= index && firstIndex <= index + 2);
    const precedesAge = /^\d+$/.test(noun) && /^(year|yr|yo|month)/.test(tokens[index + 2]?.word ?? '');
    return word === 'my' && !precedesMention && !precedesAge && !THIRD_PARTIES.has(noun) && !IMPERSONAL_NOUNS.has(noun);
  });
}

/** Returns the sexes of the pronouns in a question, unless they can mean a doctor or nurse. */
function listPronounSexes(tokens: Token[]): Sex[] {
  const hasWord = (words: ReadonlySet<string>): boolean => tokens.some(({ word }) => words.has(word));
  return hasWord(THIRD_PARTIES) ? [] : (['f', 'm'] as const).filter((sex) => hasWord(PRONOUNS[sex]));
}

/** Returns the members that "he" or "she" can mean when the pronoun does not fit `selected`, and otherwise null. */
function listPronounCandidates(tokens: Token[], family: Person[], selected: Person): Person[] | null {
  const sexes = listPronounSexes(tokens);
  if (sexes.length === 0 || (sexes.includes(selected.sex) && !selected.isOwn)) return null;
  return family.filter((member) => sexes.includes(member.sex) && !member.isOwn);
}

/** Returns whom `question` is about. Without a name, relation word or first-person wording, that is `selected`. */
export function resolveSubject(question: string, family: Person[], selected: Person): Subject {
  const tokens = tokenizeText(question);
  const mentions = findMemberMentions(tokens, family);
  const namesOtherPerson = mentions.length > 0 || listPronounSexes(tokens).length > 0;
  const isAboutUser = hasOwnPossessive(tokens, mentions) || (!namesOtherPerson && FIRST_PERSON_PATTERN.test(question));
  const candidateIds = family
    .filter(({ id, isOwn }) => (isOwn && isAboutUser) || mentions.some(({ memberIds }) => memberIds.includes(id)))
    .map(({ id }) => id);

  const [memberId] = candidateIds;
  if (memberId === undefined && mentions.length === 0) {
    const candidates = listPronounCandidates(tokens, family, selected);
    return candidates
      ? { status: 'unclear', candidateIds: candidates.map(({ id }) => id) }
      : { status: 'resolved', memberId: selected.id };
  }
  const isConclusive = mentions.every((mention) => mention.isConclusive && mention.memberIds.length > 0);
  return memberId !== undefined && candidateIds.length === 1 && isConclusive
    ? { status: 'resolved', memberId }
    : { status: 'unclear', candidateIds };
}
