import type { ReferenceRange } from '@/domain/lab/grade';
import type { Sex } from '@/domain/records';
import { findDefinition } from './catalog';
import { convertForComparison, selectUnitEntry } from './conversion';

/** Returns the catalog's adult range in `unit`, or null when it has none or `unit` cannot be converted. */
export function findBuiltInRange(code: string, unit: string, sex: Sex): ReferenceRange | null {
  const selection = selectUnitEntry(code, findDefinition(code)?.ranges ?? {}, unit);
  if (selection === null) return null;

  const bounds = Array.isArray(selection.entry) ? selection.entry : selection.entry[sex];
  if (bounds === undefined) return null;

  const [low = null, high = null] = bounds.map((bound) =>
    bound === null ? null : convertForComparison(code, bound, selection.unit, unit),
  );
  return { low, high };
}
