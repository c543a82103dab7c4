import { CATALOG, listNames, listUnits } from '@/domain/catalog/catalog';
import { convertValue } from '@/domain/catalog/conversion';
import { resolveMarkerCode } from '@/domain/catalog/identity';

function listNumbers(entry) {
  if (entry === null) return [];
  return typeof entry === 'number' ? [entry] : Object.values(entry).flatMap(listNumbers);
}

test('has unique codes', () => {
  expect(new Set(CATALOG.map(({ code }) => code)).size).toBe(CATALOG.length);
});

test('resolves every name and alias to its own marker in each of its units', () => {
  const mismatches = CATALOG.flatMap((definition) =>
    listNames(definition)
      .flatMap((name) => listUnits(definition.code).map((unit) => ({ name, unit })))
      .filter((row) => resolveMarkerCode(row) !== definition.code),
  );

  expect(mismatches).toEqual([]);
});

test('names a source for every range and critical limit', () => {
  const unsourcedDefinitions = CATALOG.filter(
    ({ ranges, criticalLimits, sources }) => (ranges || criticalLimits) && sources.length === 0,
  );

  expect(unsourcedDefinitions).toEqual([]);
});

test('lists ranges and limits that agree across units', () => {
  // KDIGO rounds 30 mg/g (3.39 mg/mmol) to 3, the largest difference.
  const maxRelativeError = 0.14;
  const mismatches = CATALOG.flatMap(({ code, ranges = {}, criticalLimits = [], consultationLimits = [] }) =>
    [ranges, ...[...criticalLimits, ...consultationLimits].map((limit) => limit.threshold)].flatMap((entries) => {
      const [firstUnit, ...otherUnits] = Object.keys(entries);
      return otherUnits
        .filter((unit) =>
          listNumbers(entries[unit]).some(
            (value, index) =>
              Math.abs(convertValue(code, value, unit, firstUnit) / listNumbers(entries[firstUnit])[index] - 1) >
              maxRelativeError,
          ),
        )
        .map((unit) => ({ code, unit }));
    }),
  );

  expect(mismatches).toEqual([]);
});
