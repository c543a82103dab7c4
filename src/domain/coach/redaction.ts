import { format } from 'date-fns';

import { parseLocalDate } from '@/domain/dates';
import type { LocalDate, Relation } from '@/domain/records';
import { findNameMatches } from './nameMatches';
import { getRelationToUser, type Person } from './person';
import { tokenizeText } from './tokens';

export type Redactor = (text: string, maxLength?: number) => string;

const PLACEHOLDERS: Record<Relation, string> = {
  self: '[user]',
  parent: '[parent]',
  partner: '[partner]',
  child: '[child]',
  other: '[relative]',
};

const COMPACT_DATE_FORMATS = ['yyyyMMdd', 'ddMMyyyy', 'MMddyyyy', 'ddMMMyyyy', 'dMMMyyyy'];

/** Matches `date` with its day and month in either order, as digits or with the month's English name. */
function createDatePattern(date: LocalDate): RegExp {
  const [year = '', month, monthName, day] = format(parseLocalDate(date), 'yyyy M MMM d').split(' ');
  const dayPattern = `0?${day}(?:st|nd|rd|th)?`;
  const monthPattern = `(?:0?${month}|${monthName}[a-z]*)`;
  const yearPattern = `(?:${year}|'?${year.slice(2)})`;
  const orders = [
    [yearPattern, monthPattern, dayPattern],
    [dayPattern, monthPattern, yearPattern],
    [monthPattern, dayPattern, yearPattern],
  ];
  const separatedDates = orders.map((order) => order.join('(?: of |[\\s.,/-]{1,3})'));
  const compactDates = COMPACT_DATE_FORMATS.map((dateFormat) => format(parseLocalDate(date), dateFormat));
  return new RegExp(`\\b(?:${[...separatedDates, ...compactDates].join('|')})\\b`, 'gi');
}

function replaceNames(text: string, family: Person[]): string {
  const tokens = tokenizeText(text);
  const spans = family
    .flatMap((member) =>
      findNameMatches(tokens, member.name).map(({ firstIndex, lastIndex }) => ({
        start: tokens[firstIndex]?.start ?? 0,
        end: tokens[lastIndex]?.end ?? 0,
        placeholder: PLACEHOLDERS[getRelationToUser(member)],
      })),
    )
    .sort((first, second) => first.start - second.start || second.end - first.end);

  let redactedText = '';
  let offset = 0;
  for (const { start, end, placeholder } of spans) {
    if (start >= offset) redactedText += text.slice(offset, start) + placeholder;
    offset = Math.max(offset, end);
  }
  return redactedText + text.slice(offset);
}

/** Returns the function that replaces each member's name with their relation to the user, and removes birth dates. */
export function createRedactor(family: Person[]): Redactor {
  const datePatterns = family.map((member) => createDatePattern(member.birthDate));
  return (text, maxLength) => {
    const undatedText = datePatterns.reduce((result, pattern) => result.replace(pattern, '[birth date]'), text);
    // A placeholder can be longer than the name. Cutting by code point keeps surrogate pairs whole.
    return Array.from(replaceNames(undatedText, family)).slice(0, maxLength).join('');
  };
}
