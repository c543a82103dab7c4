import type { MarkerText } from './definition';
import { CBC_TEXTS } from './texts/cbc';
import { COAGULATION_TEXTS } from './texts/coagulation';
import { DIFFERENTIAL_TEXTS } from './texts/differential';
import { ELECTROLYTES_TEXTS } from './texts/electrolytes';
import { ENZYMES_TEXTS } from './texts/enzymes';
import { GLUCOSE_TEXTS } from './texts/glucose';
import { HORMONES_TEXTS } from './texts/hormones';
import { INFLAMMATION_TEXTS } from './texts/inflammation';
import { IRON_TEXTS } from './texts/iron';
import { KIDNEY_TEXTS } from './texts/kidney';
import { LIPIDS_TEXTS } from './texts/lipids';
import { LIVER_TEXTS } from './texts/liver';
import { THYROID_TEXTS } from './texts/thyroid';
import { TUMOUR_TEXTS } from './texts/tumourMarkers';
import { URINE_TEXTS } from './texts/urine';
import { VITALS_TEXTS } from './texts/vitals';
import { VITAMINS_TEXTS } from './texts/vitamins';

const TEXTS_BY_CODE = new Map(
  Object.entries({
    ...CBC_TEXTS,
    ...COAGULATION_TEXTS,
    ...DIFFERENTIAL_TEXTS,
    ...ELECTROLYTES_TEXTS,
    ...ENZYMES_TEXTS,
    ...GLUCOSE_TEXTS,
    ...HORMONES_TEXTS,
    ...INFLAMMATION_TEXTS,
    ...IRON_TEXTS,
    ...KIDNEY_TEXTS,
    ...LIPIDS_TEXTS,
    ...LIVER_TEXTS,
    ...THYROID_TEXTS,
    ...TUMOUR_TEXTS,
    ...URINE_TEXTS,
    ...VITALS_TEXTS,
    ...VITAMINS_TEXTS,
  }),
);

export function findMarkerText(code: string): MarkerText | undefined {
  return TEXTS_BY_CODE.get(code);
}
