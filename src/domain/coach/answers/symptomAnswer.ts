import { BLOOD_PRESSURE_CODES } from '@/domain/catalog/catalog';
import { formatBulletList, type Answer, type AnswerData } from './answer';
import { describeListedMarker } from './wording';

const DIABETES_TEST_CODES = ['glucose_fasting', 'glucose_random', 'hba1c'];

/** Each symptom with the tests that doctors commonly start with. */
const SYMPTOMS: { pattern: RegExp; codes: string[] }[] = [
  {
    pattern: /\b(tired\w*|fatigue\w*|exhaust\w+|(no|low|more) energy|sluggish|weak|weakness|pale)\b/,
    codes: ['hemoglobin', 'ferritin', 'tsh', 'vitamin_b12', 'vitamin_d', ...DIABETES_TEST_CODES],
  },
  {
    pattern: /\b(dizz\w+|light ?headed\w*|faint)\b/,
    codes: [...BLOOD_PRESSURE_CODES, 'hemoglobin', ...DIABETES_TEST_CODES],
  },
  { pattern: /\b(headaches?|migraines?)\b/, codes: BLOOD_PRESSURE_CODES },
  { pattern: /\b(thirst\w*|blurr\w+|peeing|urinating)\b/, codes: DIABETES_TEST_CODES },
  { pattern: /\b(hair|always cold|palpitations?)\b/, codes: ['tsh', 'hemoglobin', 'ferritin'] },
  { pattern: /\b(tingl\w+|numb|numbness|pins and needles)\b/, codes: ['vitamin_b12', ...DIABETES_TEST_CODES] },
  {
    pattern:
      /\b(pains?|painful|hurts?|\w*aches?|sore|fever|cough\w*|rash|itch\w*|swollen|swelling|nause\w+|vomit\w*|diarrh\w+|constipat\w+|bleeding|bruis\w+|cramps?|lump|unwell|sick|ill|anxious|anxiety|depress\w+)\b/,
    codes: [],
  },
];

/** Returns null when the question describes no symptom. */
export function answerAboutSymptoms(data: AnswerData): Answer | null {
  const symptoms = SYMPTOMS.filter(({ pattern }) => pattern.test(data.normalizedQuestion));
  if (symptoms.length === 0) return null;
  const markers = data.markers.filter(({ code }) => symptoms.some(({ codes }) => codes.includes(code)));
  const advice =
    data.ageYears < 1
      ? 'A baby can get worse quickly, so call a doctor today, and at once for a fever under 3 months.'
      : 'See a doctor if it is new, lasts or gets worse, even with results in range.';
  return {
    paragraphs: [
      `I can’t tell what is causing a symptom. ${advice} If it is sudden or severe, call your local emergency number.`,
      formatBulletList(
        'Results that a doctor may want to see:',
        markers.map((marker) => describeListedMarker(marker, undefined, data)),
      ),
    ],
    markers,
  };
}
