import type { MarkerText } from '@/domain/catalog/definition';
import { CBC_TEXTS } from '@/domain/catalog/texts/cbc';
import { COAGULATION_TEXTS } from '@/domain/catalog/texts/coagulation';
import { DIFFERENTIAL_TEXTS } from '@/domain/catalog/texts/differential';
import { ELECTROLYTES_TEXTS } from '@/domain/catalog/texts/electrolytes';
import { ENZYMES_TEXTS } from '@/domain/catalog/texts/enzymes';
import { GLUCOSE_TEXTS } from '@/domain/catalog/texts/glucose';
import { HORMONES_TEXTS } from '@/domain/catalog/texts/hormones';
import { INFLAMMATION_TEXTS } from '@/domain/catalog/texts/inflammation';
import { IRON_TEXTS } from '@/domain/catalog/texts/iron';
import { KIDNEY_TEXTS } from '@/domain/catalog/texts/kidney';
import { LIPIDS_TEXTS } from '@/domain/catalog/texts/lipids';
import { LIVER_TEXTS } from '@/domain/catalog/texts/liver';
import { THYROID_TEXTS } from '@/domain/catalog/texts/thyroid';
import { TUMOUR_TEXTS } from '@/domain/catalog/texts/tumourMarkers';
import { URINE_TEXTS } from '@/domain/catalog/texts/urine';
import { VITALS_TEXTS } from '@/domain/catalog/texts/vitals';
import { VITAMINS_TEXTS } from '@/domain/catalog/texts/vitamins';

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
