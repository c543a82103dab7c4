import type { Marker } from '@/domain/records';
import { CATALOG, getMarkerPanel, listNames } from './catalog';
import type { MarkerDefinition } from './definition';
import { PANEL_LABELS } from './panels';
import { splitWords } from './tokens';

const MATCH_SCORES = { exact: 6, prefix: 4, wordPrefixes: 2, none: 0 };
const DISPLAY_NAME_BONUS = 1;

/** The words of each name of each marker, the display name first. */
const NAME_WORDS_BY_CODE = new Map(
  CATALOG.map((definition) => [definition.code, listNames(definition).map(splitWords)]),
);

function scoreName(nameWords: string[], queryWords: string[]): number {
  const name = nameWords.join('');
  const query = queryWords.join('');
  if (name === query) return MATCH_SCORES.exact;
  // The fraction ranks "hemoglobin" above "hemoglobin A1c" for the query "hemog".
  if (name.startsWith(query)) return MATCH_SCORES.prefix + query.length / name.length;

  const hasEveryWord = queryWords.every((queryWord) =>
    // Chinese has no spaces, so its words match anywhere.
    /^\w/.test(queryWord) ? nameWords.some((word) => word.startsWith(queryWord)) : name.includes(queryWord),
  );
  return hasEveryWord ? MATCH_SCORES.wordPrefixes : MATCH_SCORES.none;
}

function scoreCode(code: string, queryWords: string[]): number {
  const [nameScore = 0, ...aliasScores] = (NAME_WORDS_BY_CODE.get(code) ?? []).map((words) =>
    scoreName(words, queryWords),
  );
  return Math.max(nameScore, ...aliasScores) + (nameScore > 0 ? DISPLAY_NAME_BONUS : 0);
}

/** Returns the markers with a name or alias that starts like `query`, best match first. */
export function searchCatalog(query: string): MarkerDefinition[] {
  const queryWords = splitWords(query);
  if (queryWords.length === 0) return [];
  return CATALOG.map((definition, index) => ({ definition, index, score: scoreCode(definition.code, queryWords) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score || first.index - second.index)
    .map(({ definition }) => definition);
}

/** Returns whether `query` matches a result's printed name, panel or any alias. A blank query matches everything. */
export function matchesQuery(marker: Pick<Marker, 'code' | 'name'>, query: string): boolean {
  const queryWords = splitWords(query);
  const otherNames = [marker.name, PANEL_LABELS[getMarkerPanel(marker.code)]];
  return (
    scoreCode(marker.code, queryWords) > 0 || otherNames.some((name) => scoreName(splitWords(name), queryWords) > 0)
  );
}
