import type { Marker } from '@/domain/records';
import type { MarkerDefinition, MarkerFacts } from './definition';
import { CBC_MARKERS } from './markers/cbc';
import { COAGULATION_MARKERS } from './markers/coagulation';
import { DIFFERENTIAL_MARKERS } from './markers/differential';
import { ELECTROLYTES_MARKERS } from './markers/electrolytes';
import { ENZYMES_MARKERS } from './markers/enzymes';
import { GLUCOSE_MARKERS } from './markers/glucose';
import { HORMONES_MARKERS } from './markers/hormones';
import { INFLAMMATION_MARKERS } from './markers/inflammation';
import { IRON_MARKERS } from './markers/iron';
import { KIDNEY_MARKERS } from './markers/kidney';
import { LIPIDS_MARKERS } from './markers/lipids';
import { LIVER_MARKERS } from './markers/liver';
import { THYROID_MARKERS } from './markers/thyroid';
import { TUMOUR_MARKERS } from './markers/tumourMarkers';
import { URINE_MARKERS } from './markers/urine';
import { VITALS_MARKERS } from './markers/vitals';
import { VITAMINS_MARKERS } from './markers/vitamins';
import { PANELS, type Panel } from './panels';

const FACTS_BY_PANEL: Record<Panel, MarkerFacts[]> = {
  vitals: VITALS_MARKERS,
  glucose: GLUCOSE_MARKERS,
  lipids: LIPIDS_MARKERS,
  kidney: KIDNEY_MARKERS,
  liver: LIVER_MARKERS,
  cbc: CBC_MARKERS,
  differential: DIFFERENTIAL_MARKERS,
  iron: IRON_MARKERS,
  vitamins: VITAMINS_MARKERS,
  thyroid: THYROID_MARKERS,
  hormones: HORMONES_MARKERS,
  electrolytes: ELECTROLYTES_MARKERS,
  inflammation: INFLAMMATION_MARKERS,
  coagulation: COAGULATION_MARKERS,
  enzymes: ENZYMES_MARKERS,
  tumour_markers: TUMOUR_MARKERS,
  urine: URINE_MARKERS,
  other: [],
};

/** Every marker, in display order. */
export const CATALOG: MarkerDefinition[] = PANELS.flatMap((panel) =>
  FACTS_BY_PANEL[panel].map((facts) => ({ ...facts, panel })),
);

/** In the order of a printed reading. */
export const BLOOD_PRESSURE_CODES = ['systolic_bp', 'diastolic_bp'];

const DEFINITIONS_BY_CODE = new Map(CATALOG.map((definition) => [definition.code, definition]));
const CAPITALIZED_FIRST_WORD_PATTERN = /^[A-Z][a-z]+(?=[\s,]|$)/;

export function findDefinition(code: string): MarkerDefinition | undefined {
  return DEFINITIONS_BY_CODE.get(code);
}

/** Returns the catalog's display name, or the printed name of an unknown marker. */
export function getMarkerName(marker: Pick<Marker, 'code' | 'name'>): string {
  return findDefinition(marker.code)?.name ?? marker.name;
}

export function getMarkerPanel(code: string): Panel {
  return findDefinition(code)?.panel ?? (code.startsWith('custom:urine:') ? 'urine' : 'other');
}

/** Returns the units in which the marker is reported, the canonical one first. The unit of a ratio is ''. */
export function listUnits(code: string): string[] {
  return Object.keys(findDefinition(code)?.units ?? {});
}

/** Returns the display name and the aliases in every language. */
export function listNames(definition: MarkerDefinition): string[] {
  return [definition.name, ...Object.values(definition.aliases).flat()];
}

/** Lower-cases "Fasting glucose", and leaves "LDL cholesterol" and "HbA1c" unchanged. */
export function formatInlineName(marker: Pick<Marker, 'code' | 'name'>): string {
  return getMarkerName(marker).replace(CAPITALIZED_FIRST_WORD_PATTERN, (word) => word.toLowerCase());
}

/** The two numbers of a blood pressure reading are one result to the user. */
export function getResultName(marker: Pick<Marker, 'code' | 'name'>): string {
  return BLOOD_PRESSURE_CODES.includes(marker.code) ? 'blood pressure' : formatInlineName(marker);
}
