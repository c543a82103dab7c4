import { useState } from 'react';

import type { ChangeKind } from '@/domain/lab/change';

export type ResultsView = 'trends' | 'reports';

interface ResultsFilter {
  view: ResultsView;
  /** Null while the search field is closed. */
  searchText: string | null;
  changeKind: ChangeKind | null;
}

const NO_FILTER: ResultsFilter = { view: 'trends', searchText: null, changeKind: null };

/** Holds what the Results list shows. Setting a filter resets the fields that it omits. */
export function useResultsFilter(memberId: string): [ResultsFilter, (filter: Partial<ResultsFilter>) => void] {
  const [state, setState] = useState({ memberId, filter: NO_FILTER });
  // Another member may have no ChangeCard on which to see or clear `changeKind`.
  const filter = state.memberId === memberId ? state.filter : { ...state.filter, changeKind: null };
  return [filter, (fields) => setState({ memberId, filter: { ...NO_FILTER, ...fields } })];
}
