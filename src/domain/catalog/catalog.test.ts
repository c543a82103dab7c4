import { CATALOG, listNames, listUnits } from './catalog';
import { convertValue } from './conversion';
import { resolveMarkerCode } from './identity';

// KDIGO rounds 30 mg/g (3.39 mg/mmol) to 3, the largest difference.
const MAX_RELATIVE_ERROR = 0.14;

function listNumbers(entry) {
  if (entry === null) return [];
  return typeof entry === 'number' ? [entry] : Object.values(entry).flatMap(listNumbers);
}

/** Returns the units whose numbers, once converted, differ from those of the first unit. */
function listMismatchedUnits(code, entriesByUnit) {
  const [firstUnit, ...otherUnits] = Object.keys(entriesByUnit);
  return otherUnits.filter((unit) => {
    const expectedValues = listNumbers(entriesByUnit[firstUnit]);
    const convertedValues = listNumbers(entriesByUnit[unit]).map((value) => convertValue(code, value, unit, firstUnit));
    return convertedValues.some((value, index) => Math.abs(value / expectedValues[index] - 1) > MAX_RELATIVE_ERROR);
  });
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
  const mismatches = CATALOG.flatMap(({ code, ranges = {}, criticalLimits = [], consultationLimits = [] }) => {
    const thresholds = [...criticalLimits, ...consultationLimits].map((limit) => limit.threshold);
    const units = [ranges, ...thresholds].flatMap((entriesByUnit) => listMismatchedUnits(code, entriesByUnit));
    return units.map((unit) => ({ code, unit }));
  });

  expect(mismatches).toEqual([]);
});
