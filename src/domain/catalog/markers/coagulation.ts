import type { MarkerFacts } from '@/domain/catalog/definition';
import { SOURCES } from '@/domain/catalog/sources';

export const COAGULATION_MARKERS: MarkerFacts[] = [
  {
    code: 'prothrombin_time',
    name: 'Prothrombin time',
    aliases: {
      en: ['PT', 'protime'],
      de: ['Prothrombinzeit', 'Thromboplastinzeit'],
      fr: ['temps de Quick'],
      es: ['tiempo de protrombina'],
      it: ['tempo di protrombina'],
      zh: ['凝血酶原时间'],
    },
    units: { s: 1 },
    criticalLimits: [{ operator: '>=', threshold: { s: 37 } }],
    sources: [SOURCES.coagulationCritical],
  },
  {
    code: 'inr',
    name: 'INR',
    aliases: {
      en: [
        'PT INR',
        'PT/INR ratio',
        'prothrombin time INR',
        'international normalised ratio',
        'international normalized ratio',
      ],
      zh: ['国际标准化比值'],
    },
    units: { '': 1 },
    criticalLimits: [{ operator: '>=', threshold: { '': 5 } }],
    sources: [SOURCES.coagulationCritical],
  },
  {
    code: 'aptt',
    name: 'Clotting time (aPTT)',
    aliases: {
      en: ['aPTT', 'PTT', 'activated partial thromboplastin time', 'partial thromboplastin time'],
      de: ['partielle Thromboplastinzeit'],
      fr: ['TCA', 'temps de céphaline activée'],
      es: ['TTPa', 'tiempo de tromboplastina parcial'],
      it: ['tempo di tromboplastina parziale'],
      zh: ['活化部分凝血活酶时间'],
    },
    units: { s: 1 },
    ranges: { s: [25, 35] },
    criticalLimits: [{ operator: '>=', threshold: { s: 100 } }],
    sources: [SOURCES.abim, SOURCES.coagulationCritical],
  },
  {
    code: 'thrombin_time',
    name: 'Thrombin time',
    aliases: {
      en: ['TT'],
      de: ['Thrombinzeit'],
      fr: ['temps de thrombine'],
      es: ['tiempo de trombina'],
      it: ['tempo di trombina'],
      zh: ['凝血酶时间'],
    },
    units: { s: 1 },
    sources: [],
  },
  {
    code: 'fibrinogen',
    name: 'Fibrinogen',
    aliases: { en: ['FIB'], fr: ['fibrinogène'], es: ['fibrinógeno'], zh: ['纤维蛋白原'] },
    units: { 'g/L': 1, 'mg/dL': 0.01 },
    ranges: { 'mg/dL': [200, 400] },
    criticalLimits: [{ operator: '<=', threshold: { 'g/L': 1 } }],
    sources: [SOURCES.abim, SOURCES.coagulationCritical],
  },
  {
    code: 'd_dimer',
    name: 'D-dimer',
    aliases: { de: ['D-Dimere'], es: ['dímero D'], zh: ['D-二聚体'] },
    units: { 'mg/L': 1, 'µg/mL': 1, 'ng/mL': 0.001 },
    expectedText: 'Negative',
    sources: [],
  },
];
