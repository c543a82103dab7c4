/** In display order. `other` holds the markers that are not in the catalog. */
export const PANEL_LABELS = {
  vitals: 'Blood pressure and body',
  glucose: 'Blood sugar',
  lipids: 'Cholesterol',
  kidney: 'Kidneys',
  liver: 'Liver',
  cbc: 'Blood count',
  differential: 'White cell types',
  iron: 'Iron',
  vitamins: 'Vitamins',
  thyroid: 'Thyroid',
  hormones: 'Hormones',
  electrolytes: 'Salts and minerals',
  inflammation: 'Inflammation',
  coagulation: 'Clotting',
  enzymes: 'Muscle and pancreas',
  tumour_markers: 'Tumour markers',
  urine: 'Urine',
  other: 'Other results',
};

export type Panel = keyof typeof PANEL_LABELS;

export const PANELS = Object.keys(PANEL_LABELS) as Panel[];
