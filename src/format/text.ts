import { formatNumber } from './numbers';

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins `items` as "a, b and c". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[], conjunction: 'and' | 'or' = 'and'): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}

export function formatPossessive(name: string): string {
  return `${name}’s`;
}

export function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns the first code point of `name` in upper case, so that a surrogate pair is not split. */
export function getInitial(name: string): string {
  const [initial = ''] = Array.from(name.trim().normalize());
  return initial.toUpperCase();
}

export function joinSentences(...sentences: (string | false | null | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}
