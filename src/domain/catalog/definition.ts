import type { Sex } from '@/domain/records';
import type { Panel } from './panels';

type Language = 'en' | 'de' | 'fr' | 'es' | 'it' | 'zh';
type Bounds = [low: number | null, high: number | null];

/** `canonicalValue = value × factor + offset` */
export interface UnitConversion {
  factor: number;
  offset: number;
}

export interface Limit {
  operator: '<' | '<=' | '>=';
  /** Keyed by unit, because guidelines round a limit separately in each unit system. */
  threshold: Record<string, number>;
  /** Omitted when the limit applies at every age. */
  ageGroup?: 'adult' | 'child';
}

export interface MarkerFacts {
  /** Stored with every result, so it never changes. */
  code: string;
  name: string;
  loinc?: string;
  /** Letter case, punctuation, word order and words such as "serum" need no alias of their own. */
  aliases: Partial<Record<Language, string[]>>;
  /** The factor from each unit to the first, canonical one. Null marks a unit that is in use but does not convert. */
  units: Record<string, number | UnitConversion | null>;
  /** Adult ranges keyed by unit, for results printed without one. Omitted where laboratories disagree too much. */
  ranges?: Record<string, Bounds | Partial<Record<Sex, Bounds>>>;
  /** The precision to which a value is rounded before it is compared with `ranges`. */
  rangeFractionDigitCount?: number;
  criticalLimits?: Limit[];
  consultationLimits?: Limit[];
  requiresConsultationAboveRange?: boolean;
  harmlessDirection?: 'low' | 'high';
  /** The usual result when the marker is reported as text. */
  expectedText?: string;
  /** Where the ranges and critical limits come from. */
  sources: string[];
}

export interface MarkerDefinition extends MarkerFacts {
  panel: Panel;
}

/** Texts never address the reader as the patient, because the result may be a relative's. */
export interface DirectionText {
  meaning: string;
  causes: string;
  /** Appended for adults only: alcohol, smoking, body weight, pregnancy. */
  adultCauses?: string;
  lifestyle: string;
  adultLifestyle?: string;
  /** Completes "Go sooner with …". */
  warningSigns: string;
  /** Completes "Get emergency help for …". */
  emergencySigns?: string;
}

export interface MarkerText {
  /** What the marker is, whatever the result. */
  about: string;
  inRange: { causes: string; lifestyle: string };
  low: DirectionText;
  /** Also used for a positive text result. */
  high: DirectionText;
}
