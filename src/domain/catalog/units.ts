import { roundToSignificantDigits } from '@/domain/arithmetic';
import { joinPatterns } from '@/domain/patterns';

/** One meaning of a unit's spelling. Units of one `dimension` differ only by `scale`. */
export interface UnitReading {
  dimension: string;
  scale: number;
}

type Spelling = [pattern: RegExp, dimension: string, scale: number];

/** Enough digits to keep any printed value, and few enough to drop floating-point error. */
export const EXACT_DIGIT_COUNT = 12;

const PREFIX_SCALES: Record<string, number> = { k: 1e3, d: 0.1, m: 1e-3, u: 1e-6, n: 1e-9, p: 1e-12, f: 1e-15 };

// `[il1]` and `[o0]` in these patterns accept the characters that OCR confuses.

/** Units that are not a quotient of two terms. */
const WHOLE_UNITS: Spelling[] = [
  [/^(ratio|index|ph|inr|-*)$/, 'none', 1],
  [/^(%|percent|vol%|%cv|%ngsp|%(of)?(total)?hg?b)$/, 'percent', 1],
  [/^‰$/, 'percent', 0.1],
  [/^f\/l$/, 'volume', 1e-15],
  // A count in lakhs is always per µL.
  [/^(lakh|lac)s?$/, 'count/volume', 1e11],
  [/^m[il1]\/min/, 'filtration', 1],
  [/^m[il1]\/s/, 'filtration', 60],
  [/^mm(\/|in|at)?([il1](st)?)?h(rs?|our)?$/, 'sedimentation', 1],
  [/^mm(of)?hg$/, 'pressure', 1],
  [/^(bpm|(beats)?\/min(ute)?)$/, 'frequency', 1],
  [/^(s|secs?|sek|seg|seconds?|秒)$/, 'time', 1],
  [/^\/?hpf?$/, 'high_power_field', 1],
  [/^\/?lpf?$/, 'low_power_field', 1],
  [/^kg\/(m2|sqm)$/, 'mass/area', 1],
  [/^cms?$/, 'length', 1],
  [/^in(ch|ches)?$/, 'length', 2.54],
];

/** Numerators and denominators. The first capture group, if any, is a metric prefix. */
const TERMS: Spelling[] = [
  [/^([munp]?)g(?:ms?|r|rams?)?$/, 'mass', 1],
  [/^([munpf]?)m[o0][il1]e?s?$/, 'substance', 1],
  [/^(m)(?:eq|val)$/, 'charge', 1],
  [/^([kmu]?)(?:[il1]?u|ui|i?e|units?)$/, 'activity', 1],
  [/^([un])kat$/, 'activity', 6e7],
  [/^([dmunpf]?)(?:[il1]|li?tr?s?|lit(?:re|er)s?)$/, 'volume', 1],
  [/^100ml$/, 'volume', 0.1],
  [/^(?:um3|u3|cuum)$/, 'volume', 1e-15],
  [/^$/, 'count', 1],
  [/^(?:k|th|thou|thous|thousands?|tsd|mil|mila|miles|bin|x?1000)$/, 'count', 1e3],
  [/^(?:lakhs?|lacs?)$/, 'count', 1e5],
  [/^(?:m|mil|mill|millions?|mio|millones|milioni|milyon)$/, 'count', 1e6],
  [/^(?:g|giga|gpt|bil|billions?)$/, 'count', 1e9],
  [/^(?:t|tera|tpt)$/, 'count', 1e12],
];

/** Matches `x10^9`, `10E9`, `E9`, `10*9`, `10⁹` and the `109` that OCR makes of it, after `normalizeUnit`. */
const POWER_OF_TEN_PATTERN = /^[x×*]?(?:10[e*~]*|e)(3|4|5|6|9|12)$/;

/** Parts of a printed unit that do not affect its meaning. */
const IGNORED_TEXT_PATTERN = joinPatterns(
  [
    /[\s.,()[\]^]/,
    /calc/, // mg/dL (calc)
    /(?<=mol ?)hg?b/, // mmol/mol Hb
    /37 ?° ?c?/, // U/L 37°C
    /\/?cells?|个/, // cells/µL, pg/cell
    /alb(umin)?|crea(t(inine?)?)?/, // mg albumin/g creatinine
  ],
  'g',
);
const MICRO_PREFIX_PATTERN = /μ|micro|mc(?=[gliu])/g;
const SPELLED_PREFIX_PATTERN = /deci|milli(?!on)|nano|pico|femto/g;
const CUBIC_MILLIMETER_PATTERN = /\/?(cumm|cmm|mm3|mmc)$/;
/** "mg%" and "gm%" mean a mass per 100 mL. */
const MASS_PERCENT_PATTERN = /(gm?s?)%$/;

export function normalizeUnit(unit: string): string {
  return unit
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\bper\b/, '/')
    .replace(IGNORED_TEXT_PATTERN, '')
    .replace(MICRO_PREFIX_PATTERN, 'u')
    .replace(SPELLED_PREFIX_PATTERN, (prefix) => prefix.charAt(0))
    .replace(CUBIC_MILLIMETER_PATTERN, '/ul')
    .replace(MASS_PERCENT_PATTERN, '$1/dl');
}

function parseTerm(term: string): UnitReading[] {
  const exponent = POWER_OF_TEN_PATTERN.exec(term)?.[1];
  if (exponent !== undefined) return [{ dimension: 'count', scale: 10 ** Number(exponent) }];

  return TERMS.flatMap(([pattern, dimension, scale]) => {
    const match = pattern.exec(term);
    return match ? [{ dimension, scale: scale * (PREFIX_SCALES[match[1] ?? ''] ?? 1) }] : [];
  });
}

function parseNormalizedUnit(text: string): UnitReading[] {
  for (const [pattern, dimension, scale] of WHOLE_UNITS) {
    if (pattern.test(text)) return [{ dimension, scale }];
  }

  const [numeratorText = '', denominatorText, ...extraTerms] = text.split('/');
  if (extraTerms.length > 0) return [];
  // A lone term is a unit only at the scale of a cell (fL, pg, fmol). A lone "mg" has lost its denominator.
  if (denominatorText === undefined) return parseTerm(numeratorText).filter((reading) => reading.scale <= 1e-12);

  const denominators = parseTerm(denominatorText).filter((reading) => reading.dimension !== 'count');
  return parseTerm(numeratorText).flatMap((numerator) =>
    denominators.map((denominator) => ({
      dimension: `${numerator.dimension}/${denominator.dimension}`,
      scale: numerator.scale / denominator.scale,
    })),
  );
}

// Assessing one result parses its unit several times, and a family's reports hold only dozens of distinct units.
const readingsByUnit = new Map<string, readonly UnitReading[]>();

/** Returns every meaning of a printed unit: none when it is unknown, and two for `G/L` (grams or 10⁹ per litre). */
export function parseUnit(unit: string): readonly UnitReading[] {
  const readings = readingsByUnit.get(unit) ?? parseNormalizedUnit(normalizeUnit(unit));
  readingsByUnit.set(unit, readings);
  return readings;
}

/** Returns the factor from each meaning of `unit` to the usual meaning of `targetUnit`, where dimensions agree. */
export function listScaleFactors(unit: string, targetUnit: string): number[] {
  const [target] = parseUnit(targetUnit);
  if (target === undefined) return [];
  return parseUnit(unit)
    .filter((reading) => reading.dimension === target.dimension)
    .map((reading) => roundToSignificantDigits(reading.scale / target.scale, EXACT_DIGIT_COUNT));
}
