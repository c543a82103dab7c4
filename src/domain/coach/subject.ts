import type { Relation, Sex } from '../records';
import { findNameMatches, type NameMatch } from './nameMatches';
import { getRelationToUser, type Person } from './person';
import { createWordSet, tokenizeText, type Token } from './tokens';

export type Subject =
  | { status: 'resolved'; memberId: string }
  /** The user has to choose. `candidateIds` is empty when the question names a relative who is not a member. */
  | { status: 'unclear'; candidateIds: string[] };

interface Mention extends NameMatch {
  memberIds: string[];
  /** False for a word such as "sister": the relation `other` does not say which relative a member is. */
  isConclusive: boolean;
}

const RELATION_WORDS: { relation: Relation; sex?: Sex; words: ReadonlySet<string> }[] = [
  { relation: 'parent', sex: 'm', words: createWordSet('dad daddy father papa') },
  { relation: 'parent', sex: 'f', words: createWordSet('mum mom mam mummy mommy mother mama') },
  { relation: 'parent', words: createWordSet('parent') },
  { relation: 'partner', sex: 'm', words: createWordSet('husband hubby boyfriend fiance') },
  { relation: 'partner', sex: 'f', words: createWordSet('wife girlfriend fiancee') },
  { relation: 'partner', words: createWordSet('partner spouse') },
  { relation: 'child', sex: 'm', words: createWordSet('son boy') },
  { relation: 'child', sex: 'f', words: createWordSet('daughter girl') },
  { relation: 'child', words: createWordSet('child children kid baby toddler teen teenager') },
  { relation: 'other', sex: 'm', words: createWordSet('brother uncle nephew grandpa grandad grandfather grandson') },
  {
    relation: 'other',
    sex: 'f',
    words: createWordSet('sister aunt niece grandma granny nana grandmother granddaughter'),
  },
  { relation: 'other', words: createWordSet('cousin friend') },
];
// These also occur in general questions, such as "How much sleep does a child need?", so they need "my" or "our".
const GENERIC_WORDS = createWordSet('parent partner boy girl child children kid baby toddler teen teenager friend');
const DETERMINERS = createWordSet('my our the');
const THIRD_PARTIES = createWordSet('doctor dr doc gp nurse pharmacist');
const IMPERSONAL_NOUNS = createWordSet('phone family question questions options concern worry god');
const PRONOUNS: Record<Sex, ReadonlySet<string>> = { m: createWordSet('he him his'), f: createWordSet('she her hers') };
const FIRST_PERSON_PATTERN =
  /\b(am i|mine|myself|about me|(do|could|might) i have|i (sleep|slept|eat|drink|walk|weigh|feel|lose|exercise))\b/i;

function containsMatch(outer: NameMatch, inner: NameMatch): boolean {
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
  const word = tokens[index]?.word.replace(/s$/, '') ?? '';
  const entry = RELATION_WORDS.find(({ words }) => words.has(word));
  const hasDeterminer = tokens.slice(Math.max(0, index - 2), index).some((token) => DETERMINERS.has(token.word));
  if (!entry || (GENERIC_WORDS.has(word) && !hasDeterminer)) return null;

  const isInLaw = tokens[index + 1]?.word === 'in' && tokens[index + 2]?.word.startsWith('law');
  const relations: Relation[] = isInLaw ? [entry.relation, 'other'] : [entry.relation];
  const memberIds = family
    .filter((member) => relations.includes(getRelationToUser(member)) && member.sex === (entry.sex ?? member.sex))
    .map((member) => member.id);
  return {
    firstIndex: index,
    lastIndex: isInLaw ? index + 2 : index,
    memberIds,
    isConclusive: !relations.includes('other'),
  };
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
    isInName(index) ? null : findRelationMention(tokens, index, family),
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

/** Returns the members that "he" or "she" can mean when the pronoun does not fit `selected`, and otherwise null. */
function listPronounCandidates(tokens: Token[], family: Person[], selected: Person): Person[] | null {
  const hasWord = (words: ReadonlySet<string>): boolean => tokens.some(({ word }) => words.has(word));
  const otherSex = selected.sex === 'm' ? 'f' : 'm';
  if (!hasWord(PRONOUNS[otherSex]) || hasWord(PRONOUNS[selected.sex]) || hasWord(THIRD_PARTIES)) return null;
  return family.filter((member) => member.sex === otherSex && !member.isOwn);
}

/** Returns whom `question` is about. Without a name, relation word or first-person wording, that is `selected`. */
export function resolveSubject(question: string, family: Person[], selected: Person): Subject {
  const tokens = tokenizeText(question);
  const mentions = findMemberMentions(tokens, family);
  const isAboutUser =
    hasOwnPossessive(tokens, mentions) || (mentions.length === 0 && FIRST_PERSON_PATTERN.test(question));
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
