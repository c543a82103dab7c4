import { joinPatterns } from '@/domain/patterns';
import { foldText } from './tokens';

/** `blood` includes serum and plasma. */
export type Specimen = 'blood' | 'urine' | 'stool' | 'other';

const URINE_PATTERN = joinPatterns(
  [
    /\b(urin[a-z]*|orina|harn(status|sediment|befund)?|moci?)\b/,
    /\bur(?=\))|(?<=\()spot\b/, // "Creatinine (Ur)", "Creatinine (spot)"
    /^u[-_]/, // "U-Glucose"
    // 尿 means urine, except in diabetes (糖尿病), urea (尿素) and uric acid (尿酸, but 尿酸碱度 is urine pH).
    /尿(?!病|素|酸(?!碱))(液|常规|沉渣|干化学?)?/,
  ],
  'g',
);

const SPECIMEN_PATTERNS: [Specimen, RegExp][] = [
  ['urine', URINE_PATTERN],
  ['stool', /\b(stool|fa?ecal|fa?eces|stuhl|selles|heces|feci)\b|粪|大便/],
  [
    'other',
    /\b(csf|cerebrospinal|fluid|semen|seminal|saliva|salivary|sputum|sweat|liquor)\b|脑脊液|精液|白带|胸水|腹水/,
  ],
  ['blood', /\b(serum|plasma|suero|siero)\b|^[sbp]_|血清|血浆/],
];

/** In a result's name "blood" is no evidence, because urine is tested for blood and red blood cells. */
const BLOOD_SECTION_PATTERN = /\b(serum|plasma|blood|blut[a-z]*|ha?emato[a-z]*|ha?emogram[a-z]*|cbc|fbc)\b|血/;

export function detectSpecimen(text: string): Specimen | null {
  const foldedText = foldText(text).trim();
  return SPECIMEN_PATTERNS.find(([, pattern]) => foldedText.search(pattern) >= 0)?.[0] ?? null;
}

/** Returns null for a section that names no specimen, or blood together with another one. */
export function detectSectionSpecimen(section: string): Specimen | null {
  const specimen = detectSpecimen(section);
  if (!BLOOD_SECTION_PATTERN.test(foldText(section))) return specimen;
  return specimen === null || specimen === 'blood' ? 'blood' : null;
}

export function removeUrineWords(name: string): string {
  return foldText(name).trim().replace(URINE_PATTERN, ' ');
}
