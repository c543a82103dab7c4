import type { MarkerFacts, Limit } from '@/domain/catalog/definition';
import { SOURCES } from '@/domain/catalog/sources';

const UREA_CRITICAL_LIMITS: Limit[] = [
  { operator: '>=', threshold: { 'mmol/L': 30 } },
  { operator: '>=', threshold: { 'mmol/L': 10 }, ageGroup: 'child' },
];

export const KIDNEY_MARKERS: MarkerFacts[] = [
  {
    code: 'creatinine',
    name: 'Creatinine',
    loinc: '2160-0',
    aliases: {
      en: ['creat', 'CREA', 'Cr', 'SCr'],
      de: ['Kreatinin'],
      fr: ['créatininémie'],
      es: ['creatinina'],
      zh: ['肌酐', '血肌酐'],
    },
    units: { 'µmol/L': 1, 'mg/dL': 88.4 },
    ranges: { 'µmol/L': { f: [44.2, 97.3], m: [61.8, 115] }, 'mg/dL': { f: [0.5, 1.1], m: [0.7, 1.3] } },
    criticalLimits: [
      { operator: '>=', threshold: { 'µmol/L': 354 } },
      { operator: '>=', threshold: { 'µmol/L': 200 }, ageGroup: 'child' },
    ],
    sources: [SOURCES.abim, SOURCES.peterboroughCritical],
  },
  {
    code: 'egfr',
    name: 'eGFR',
    loinc: '98979-8',
    aliases: {
      en: [
        'GFR',
        'glomerular filtration rate',
        'eGFR creatinine',
        'eGFR non-African American',
        'eGFR non-Afr. American',
        'eGFR NonAfricn Am',

        'estimated GFR',
      ],
      de: ['glomeruläre Filtrationsrate'],
      fr: ['DFG', 'débit de filtration glomérulaire'],
      es: ['filtrado glomerular', 'TFG'],
      it: ['filtrato glomerulare', 'VFG'],
      zh: ['肾小球滤过率', '估算肾小球滤过率'],
    },
    units: { 'mL/min/1.73m²': 1, 'mL/min': 1, 'mL/s/1.73m²': 60 },
    ranges: { 'mL/min/1.73m²': [60, null] },
    consultationLimits: [{ operator: '<', threshold: { 'mL/min/1.73m²': 60 } }],
    harmlessDirection: 'high',
    sources: [SOURCES.kdigo],
  },
  {
    code: 'bun',
    name: 'Urea nitrogen (BUN)',
    loinc: '3094-0',
    aliases: {
      en: ['BUN', 'urea N', 'blood urea nitrogen'],
      de: ['Harnstoff-Stickstoff', 'Harnstoff-N'],
      fr: ['azote uréique'],
      es: ['nitrógeno ureico'],
      it: ['azoto ureico'],
      zh: ['尿素氮'],
    },
    units: { 'mmol/L': 1, 'mg/dL': 0.357 },
    ranges: { 'mmol/L': [2.85, 7.14], 'mg/dL': [8, 20] },
    criticalLimits: UREA_CRITICAL_LIMITS,
    sources: [SOURCES.abim, SOURCES.cldReferenceValues, SOURCES.peterboroughCritical, SOURCES.homertonCritical],
  },
  {
    code: 'urea',
    name: 'Urea',
    loinc: '3091-6',
    aliases: { de: ['Harnstoff'], fr: ['urée'], zh: ['尿素', '尿素 BUN'] },
    units: { 'mmol/L': 1, 'mg/dL': 0.1665, 'g/L': 16.65 },
    ranges: { 'mmol/L': [2.5, 7.8] },
    criticalLimits: UREA_CRITICAL_LIMITS,
    sources: ['https://www.exeterlaboratory.com/test/urea/', SOURCES.peterboroughCritical, SOURCES.homertonCritical],
  },
  {
    code: 'bun_creatinine_ratio',
    name: 'BUN/creatinine ratio',
    aliases: { en: ['urea nitrogen/creatinine ratio'], zh: ['尿素氮肌酐比'] },
    units: { '': 1 },
    sources: [],
  },
  {
    code: 'uric_acid',
    name: 'Uric acid',
    loinc: '3084-1',
    aliases: {
      en: ['urate', 'UA'],
      de: ['Harnsäure'],
      fr: ['acide urique', 'uricémie'],
      es: ['ácido úrico'],
      zh: ['尿酸', '血尿酸'],
    },
    units: { 'µmol/L': 1, 'mg/dL': 59.48, 'mmol/L': 1000 },
    ranges: { 'µmol/L': { f: [140, 360], m: [200, 430] } },
    sources: ['https://www.exeterlaboratory.com/test/urate-uric-acid/'],
  },
  {
    code: 'cystatin_c',
    name: 'Cystatin C',
    loinc: '33863-2',
    aliases: { en: ['CysC'], fr: ['cystatine C'], es: ['cistatina C'], zh: ['胱抑素C'] },
    units: { 'mg/L': 1 },
    ranges: { 'mg/L': [0.5, 1] },
    sources: ['https://www.healthcare.uiowa.edu/path_handbook/handbook/test2626.html'],
  },
];
