import { BLOOD_PRESSURE_CODES, CATALOG, listNames } from './catalog';
import { PANELS, type Panel } from './panels';
import { splitWords, stemWord } from './tokens';

export interface Mentions {
  codes: string[];
  panels: Panel[];
}

const PANEL_PHRASES: Record<Panel, string[]> = {
  vitals: ['vital signs'],
  glucose: ['diabetes', 'diabetic', 'prediabetes', 'prediabetic'],
  lipids: ['cholesterol', 'lipids', 'blood fats'],
  kidney: ['kidneys', 'renal', 'KFT'],
  liver: ['liver', 'liver enzymes', 'hepatic', 'LFT', 'LFTs'],
  cbc: ['blood count', 'CBC', 'FBC', 'anaemia', 'anaemic'],
  differential: ['differential', 'white cell types'],
  iron: ['iron', 'anaemia', 'anaemic'],
  vitamins: ['vitamins'],
  thyroid: ['thyroid'],
  hormones: ['hormones'],
  electrolytes: ['electrolytes', 'minerals'],
  inflammation: ['inflammation', 'inflammatory'],
  coagulation: ['clotting', 'coagulation'],
  enzymes: ['pancreas', 'muscle enzymes'],
  tumour_markers: ['tumour markers', 'tumor markers', 'cancer markers'],
  urine: ['urine', 'urinalysis'],
  other: [],
};

const GLUCOSE_CODES = ['glucose_fasting', 'glucose_random', 'glucose_postprandial', 'glucose_2h'];

/** Everyday phrases that are not the name of exactly one marker. */
const CODES_BY_PHRASE: Record<string, string[]> = {
  'blood pressure': BLOOD_PRESSURE_CODES,
  hypertension: BLOOD_PRESSURE_CODES,
  bp: BLOOD_PRESSURE_CODES,
  glucose: GLUCOSE_CODES,
  'blood sugar': [...GLUCOSE_CODES, 'hba1c'],
  'sugar level': [...GLUCOSE_CODES, 'hba1c'],
  'fasting sugar': ['glucose_fasting'],
  'white cells': ['wbc'],
  'white count': ['wbc'],
  'red cells': ['rbc'],
  hb: ['hemoglobin'],
  t3: ['free_t3', 'total_t3'],
  t4: ['free_t4', 'total_t4'],
  'vit d': ['vitamin_d'],
  prostate: ['psa_total'],
  oestrogen: ['estradiol'],
  gout: ['uric_acid'],
};

/** Aliases that are also ordinary words, names or units. Like all aliases of one or two letters, they are not mentions. */
const AMBIGUOUS_ALIASES = new Set(
  'got gran mon mono bas fer fib amy pal ade tlc che glo glob prog cast ves ams pcr saturation'.split(' '),
);

function normalizePhrase(text: string): string {
  // Chinese has no spaces, so each of its characters counts as a word.
  return splitWords(text.replace(/[\u4e00-\u9fff]/g, ' $& '))
    .map(stemWord)
    .join(' ');
}

function buildPhrases(): [phrase: string, mentions: Mentions][] {
  const mentionsByPhrase = new Map<string, Mentions>();
  const addPhrase = (text: string, codes: string[], panels: Panel[]): void => {
    const phrase = normalizePhrase(text);
    const existing = mentionsByPhrase.get(phrase) ?? { codes: [], panels: [] };
    mentionsByPhrase.set(phrase, { codes: [...existing.codes, ...codes], panels: [...existing.panels, ...panels] });
  };

  for (const [phrase, codes] of Object.entries(CODES_BY_PHRASE)) addPhrase(phrase, codes, []);
  for (const panel of PANELS) {
    for (const phrase of PANEL_PHRASES[panel]) addPhrase(phrase, [], [panel]);
  }
  for (const definition of CATALOG) {
    const names = listNames(definition).filter(
      (name) => !/^[a-z]{1,2}$/i.test(name) && !AMBIGUOUS_ALIASES.has(normalizePhrase(name)),
    );
    for (const name of [definition.name, ...names]) addPhrase(name, [definition.code], []);
  }
  return [...mentionsByPhrase].sort(([first], [second]) => second.length - first.length);
}

/** Longest first, so that "LDL cholesterol" is consumed before "cholesterol" can match. */
const PHRASES = buildPhrases();

const PHRASE_WORDS = new Set(PHRASES.flatMap(([phrase]) => phrase.split(' ')));

/** Returns whether `word` is part of any name of a marker or panel. */
export function isCatalogWord(word: string): boolean {
  return PHRASE_WORDS.has(normalizePhrase(word));
}

/** Finds the markers and panels that a free-text question names. */
export function findMentions(question: string): Mentions {
  let remainingText = ` ${normalizePhrase(question)} `;
  const matches: Mentions[] = [];
  for (const [phrase, mentions] of PHRASES) {
    if (!remainingText.includes(` ${phrase} `)) continue;
    remainingText = remainingText.split(` ${phrase} `).join(' | ');
    matches.push(mentions);
  }
  return {
    codes: [...new Set(matches.flatMap((match) => match.codes))],
    panels: [...new Set(matches.flatMap((match) => match.panels))],
  };
}
