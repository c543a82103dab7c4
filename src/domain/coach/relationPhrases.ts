import type { Relation, Sex } from '@/domain/records';
import { createWordSet, type Token } from './tokens';

interface RelationPhrase {
  /** The relations under which the person may be saved. */
  relations: Relation[];
  sex?: Sex;
  lastIndex: number;
}

const MAX_PHRASE_WORD_COUNT = 5;

const PHRASES: { relation: Relation; sex?: Sex; phrases: string; isGeneric?: true }[] = [
  { relation: 'parent', sex: 'm', phrases: 'dad|daddy|father|papa|pappa|pops|appa|abba|abbu|baba' },
  { relation: 'parent', sex: 'f', phrases: 'mum|mom|mam|mummy|mommy|mammy|mother|mama|m[aou]mma|maa|amma|ammi' },
  { relation: 'partner', sex: 'm', phrases: 'husband|hubby|boyfriend|fiance' },
  { relation: 'partner', sex: 'f', phrases: 'wife|wifey|missus|girlfriend|fiancee' },
  { relation: 'partner', phrases: 'spouse' },
  { relation: 'child', sex: 'm', phrases: 'son' },
  { relation: 'child', sex: 'f', phrases: 'daughter' },
  { relation: 'other', sex: 'm', phrases: 'brother|uncle|nephew|gramps|grand(?:pa|d?ad|father|son)' },
  {
    relation: 'other',
    sex: 'f',
    phrases: 'sister|sis|aunt|aunty|auntie|niece|gran|granny|nan|nana|nani|dadi|grand(?:ma|mother|daughter)',
  },
  { relation: 'other', phrases: 'cousin|sibling|grand(?:parent|child|kid)' },
  // These also occur in general questions, such as "How much sleep does a child need?", so they need a determiner.
  { relation: 'parent', phrases: 'parent|folks', isGeneric: true },
  { relation: 'parent', sex: 'm', phrases: 'old man|pa', isGeneric: true },
  { relation: 'parent', sex: 'f', phrases: 'ma', isGeneric: true },
  { relation: 'partner', phrases: 'partner|(?:other|better) half', isGeneric: true },
  { relation: 'child', sex: 'm', phrases: 'boy|lad', isGeneric: true },
  { relation: 'child', sex: 'f', phrases: 'girl', isGeneric: true },
  {
    relation: 'child',
    phrases: 'child|children|kid|kiddo|baby|newborn|toddler|teen|teenager|little one|youngest|eldest',
    isGeneric: true,
  },
  { relation: 'child', phrases: '1?\\d (?:(?:year|yr|month|week)s? old|yo)', isGeneric: true },
  { relation: 'other', phrases: 'friend|neighbou?r|colleague|bro|mil|fil|in law', isGeneric: true },
];
/** Each pattern captures a "step" or "grand" prefix and an "in law" suffix. */
const PATTERNS = PHRASES.map(({ phrases, ...entry }) => ({
  ...entry,
  pattern: new RegExp(`^(step ?|grand )?(?:${phrases})s?( in laws?)?\\b`),
}));
const DETERMINERS = createWordSet('my our the');

/** Returns the phrase for a relative, such as "Mum" or "other half", that starts at `index`. */
export function findRelationPhrase(tokens: Token[], index: number): RelationPhrase | null {
  const text = tokens
    .slice(index, index + MAX_PHRASE_WORD_COUNT)
    .map(({ word }) => word)
    .join(' ');
  const hasDeterminer = tokens.slice(Math.max(0, index - 2), index).some(({ word }) => DETERMINERS.has(word));

  for (const { relation, sex, pattern, isGeneric } of PATTERNS) {
    const [phrase, prefix, inLawSuffix] = pattern.exec(text) ?? [];
    if (phrase === undefined || (isGeneric && !hasDeterminer)) continue;
    const relations: Relation[] = prefix || inLawSuffix ? [relation, 'other'] : [relation];
    return { relations, sex, lastIndex: index + phrase.split(' ').length - 1 };
  }
  return null;
}
