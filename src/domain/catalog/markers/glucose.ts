import type { MarkerFacts, Limit } from '@/domain/catalog/definition';
import { SOURCES } from '@/domain/catalog/sources';

const GLUCOSE_UNITS = { 'mmol/L': 1, 'mg/dL': 0.05551, 'g/L': 5.551 };
const CRITICAL_LOW_LIMIT: Limit = { operator: '<=', threshold: { 'mmol/L': 3 } };
const CRITICAL_HIGH_LIMIT: Limit = { operator: '>=', threshold: { 'mmol/L': 25 } };
const CONSULTATION_LOW_LIMIT: Limit = { operator: '<', threshold: { 'mmol/L': 3.9, 'mg/dL': 70 } };
const FASTING_DIABETES_THRESHOLD = { 'mmol/L': 7, 'mg/dL': 126 };
const NON_FASTING_DIABETES_THRESHOLD = { 'mmol/L': 11.1, 'mg/dL': 200 };

const NON_FASTING_LIMITS: Pick<MarkerFacts, 'criticalLimits' | 'consultationLimits' | 'sources'> = {
  criticalLimits: [
    CRITICAL_LOW_LIMIT,
    CRITICAL_HIGH_LIMIT,
    { operator: '>=', threshold: NON_FASTING_DIABETES_THRESHOLD, ageGroup: 'child' },
  ],
  consultationLimits: [CONSULTATION_LOW_LIMIT, { operator: '>=', threshold: NON_FASTING_DIABETES_THRESHOLD }],
  sources: [SOURCES.merckDiabetes, SOURCES.melbourneCritical, SOURCES.arupCritical, SOURCES.peterboroughCritical],
};

export const GLUCOSE_MARKERS: MarkerFacts[] = [
  {
    code: 'glucose_fasting',
    name: 'Fasting glucose',
    loinc: '1558-6',
    aliases: {
      en: ['fasting blood sugar', 'FBS', 'FBG', 'FPG', 'glucose F', 'fasting glucose F', 'fP-glucose', 'fS-glucose'],
      de: ['Nüchternglukose', 'Nüchternblutzucker', 'Glukose nüchtern'],
      fr: ['glycémie à jeun'],
      es: ['glucosa en ayunas', 'glucosa basal'],
      it: ['glicemia a digiuno', 'glicemia basale'],
      zh: ['空腹血糖', '空腹葡萄糖', '葡萄糖 空腹'],
    },
    units: GLUCOSE_UNITS,
    ranges: { 'mmol/L': [3.88, 5.5], 'mg/dL': [70, 99] },
    criticalLimits: [
      CRITICAL_LOW_LIMIT,
      CRITICAL_HIGH_LIMIT,
      { operator: '>=', threshold: FASTING_DIABETES_THRESHOLD, ageGroup: 'child' },
    ],
    consultationLimits: [CONSULTATION_LOW_LIMIT, { operator: '>=', threshold: FASTING_DIABETES_THRESHOLD }],
    sources: [
      SOURCES.abim,
      SOURCES.merckDiabetes,
      SOURCES.melbourneCritical,
      SOURCES.arupCritical,
      SOURCES.peterboroughCritical,
    ],
  },
  {
    code: 'glucose_random',
    name: 'Glucose',
    loinc: '2345-7',
    aliases: {
      en: ['blood sugar', 'random glucose', 'RBS', 'RBG', 'glucose R', 'non-fasting glucose', 'casual glucose'],
      de: ['Glukose', 'Blutzucker'],
      fr: ['glycémie'],
      es: ['glucosa', 'glucemia'],
      it: ['glucosio', 'glicemia'],
      zh: ['葡萄糖', '血糖', '随机血糖'],
    },
    units: GLUCOSE_UNITS,
    ...NON_FASTING_LIMITS,
  },
  {
    code: 'glucose_postprandial',
    name: 'Glucose after a meal',
    aliases: {
      en: [
        'postprandial glucose',
        'post prandial blood sugar',
        'PPBS',
        'PPBG',
        'glucose PP',
        'glucose 2 h PP',
        'glucose 2 h postprandial',
        'post lunch blood sugar',
        'post meal glucose',
      ],
      de: ['Glukose postprandial'],
      fr: ['glycémie postprandiale'],
      es: ['glucosa posprandial'],
      zh: ['餐后血糖', '餐后2小时血糖'],
    },
    units: GLUCOSE_UNITS,
    ...NON_FASTING_LIMITS,
  },
  {
    code: 'glucose_2h',
    name: 'Glucose tolerance, 2 hours',
    loinc: '1518-0',
    aliases: {
      en: [
        '2 h glucose',
        'OGTT 2 h',
        'GTT 2 h',
        'glucose 120 min',
        'glucose 2 h post 75 g',
        '2 h post-load glucose',
        'glucose, 2 h after 75 g load',
      ],
      de: ['oGTT 120 min'],
      zh: ['糖耐量2小时'],
    },
    units: GLUCOSE_UNITS,
    ranges: { 'mmol/L': [null, 7.72], 'mg/dL': [null, 139] },
    ...NON_FASTING_LIMITS,
  },
  {
    code: 'hba1c',
    name: 'HbA1c',
    loinc: '4548-4',
    aliases: {
      en: ['A1c', 'hemoglobin A1c', 'glycated hemoglobin', 'glycosylated hemoglobin', 'glycohemoglobin'],
      de: ['glykiertes Hämoglobin'],
      fr: ['hémoglobine glyquée'],
      es: ['hemoglobina glicosilada', 'hemoglobina glucosilada', 'hemoglobina glicada'],
      it: ['emoglobina glicata', 'emoglobina glicosilata'],
      zh: ['糖化血红蛋白'],
    },
    units: { 'mmol/mol': 1, '%': { factor: 1 / 0.09148, offset: -2.152 / 0.09148 } },
    ranges: { 'mmol/mol': [20, 38], '%': [4, 5.6] },
    consultationLimits: [{ operator: '>=', threshold: { 'mmol/mol': 48, '%': 6.5 } }],
    sources: [SOURCES.abim, 'http://www.ngsp.org/ifcc.asp', SOURCES.merckDiabetes],
  },
  {
    code: 'glucose_average',
    name: 'Estimated average glucose',
    aliases: {
      en: ['eAG', 'mean plasma glucose', '90-day average glucose'],
      de: ['mittlere Glukose'],
      fr: ['glycémie moyenne estimée'],
      es: ['glucosa media estimada'],
      it: ['glicemia media stimata'],
      zh: ['平均血糖'],
    },
    units: { 'mmol/L': 1, 'mg/dL': 0.05551 },
    sources: [],
  },
  {
    code: 'fructosamine',
    name: 'Fructosamine',
    aliases: {
      en: ['glycated serum protein'],
      de: ['Fruktosamin'],
      es: ['fructosamina'],
      it: ['fruttosamina'],
      zh: ['果糖胺'],
    },
    units: { 'µmol/L': 1, 'mmol/L': 1000 },
    sources: [],
  },
  {
    code: 'insulin_fasting',
    name: 'Fasting insulin',
    loinc: '20448-7',
    aliases: {
      en: ['insulin', 'insulin F'],
      de: ['Insulin nüchtern'],
      fr: ['insuline', 'insulinémie'],
      es: ['insulina', 'insulina basal'],
      zh: ['胰岛素', '空腹胰岛素'],
    },
    units: { 'pmol/L': 1, 'µIU/mL': 6 },
    ranges: { 'pmol/L': [null, 120] },
    sources: [SOURCES.abim, 'https://labtests.co.in/unit-converter/insulin'],
  },
  {
    code: 'homa_ir',
    name: 'Insulin resistance (HOMA-IR)',
    aliases: {
      en: ['HOMA-IR', 'HOMA index', 'HOMA-IR index', 'insulin resistance index'],
      fr: ['indice HOMA'],
      zh: ['胰岛素抵抗指数'],
    },
    units: { '': 1 },
    sources: [],
  },
  {
    code: 'c_peptide',
    name: 'C-peptide',
    loinc: '1986-9',
    aliases: { en: ['C-peptide, fasting'], de: ['C-Peptid'], es: ['péptido C'], zh: ['C肽', '空腹C肽'] },
    units: { 'nmol/L': 1, 'ng/mL': 0.3311, 'pmol/L': 0.001 },
    ranges: { 'nmol/L': [0.264, 1.03], 'ng/mL': [0.8, 3.1] },
    sources: [SOURCES.abim],
  },
];
