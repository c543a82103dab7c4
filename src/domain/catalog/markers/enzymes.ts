import type { MarkerFacts } from '@/domain/catalog/definition';
import { SOURCES } from '@/domain/catalog/sources';

export const ENZYMES_MARKERS: MarkerFacts[] = [
  {
    code: 'ldh',
    name: 'LDH',
    loinc: '2532-0',
    aliases: {
      en: ['LD', 'lactic dehydrogenase', 'lactate dehydrogenase'],
      de: ['Laktatdehydrogenase'],
      fr: ['lactate déshydrogénase'],
      es: ['lactato deshidrogenasa'],
      it: ['lattato deidrogenasi'],
      zh: ['乳酸脱氢酶'],
    },
    units: { 'U/L': 1, 'µkat/L': 60 },
    ranges: { 'U/L': [80, 225] },
    harmlessDirection: 'low',
    sources: [SOURCES.abim],
  },
  {
    code: 'ck',
    name: 'Creatine kinase',
    loinc: '2157-6',
    aliases: {
      en: ['CK', 'CPK', 'creatine phosphokinase'],
      de: ['Kreatinkinase'],
      es: ['creatina quinasa'],
      it: ['creatinchinasi'],
      zh: ['肌酸激酶'],
    },
    units: { 'U/L': 1, 'µkat/L': 60 },
    ranges: { 'U/L': { f: [30, 135], m: [55, 170] } },
    criticalLimits: [{ operator: '>=', threshold: { 'U/L': 5000 } }],
    harmlessDirection: 'low',
    sources: [SOURCES.abim, SOURCES.peterboroughCritical],
  },
  {
    code: 'amylase',
    name: 'Amylase',
    loinc: '1798-8',
    aliases: { en: ['alpha-amylase', 'AMY', 'AMS'], es: ['amilasa'], it: ['amilasi'], zh: ['淀粉酶'] },
    units: { 'U/L': 1, 'µkat/L': 60 },
    ranges: { 'U/L': [25, 125] },
    criticalLimits: [{ operator: '>=', threshold: { 'U/L': 625 } }],
    sources: [SOURCES.abim, SOURCES.peterboroughCritical],
  },
  {
    code: 'lipase',
    name: 'Lipase',
    loinc: '3040-3',
    aliases: { en: ['LPS'], es: ['lipasa'], it: ['lipasi'], zh: ['脂肪酶'] },
    units: { 'U/L': 1, 'µkat/L': 60 },
    ranges: { 'U/L': [10, 140] },
    sources: [SOURCES.abim],
  },
];
