import { correctSpelling, splitWords } from '@/domain/catalog/tokens';
import { MEDICAL_PATTERNS, SELF_HARM_PATTERNS } from './emergencyPatterns';

const MEDICAL_ADVICE = [
  '**Call your local emergency number now**, such as 911, 112 or 999, if this is happening or has just happened.',
  '• Do not wait to see if it passes, and do not drive yourself.\n• Stay with the person and note when it started.\n• Follow what the call handler tells you.',
  'Labkin cannot judge symptoms, and normal results do not rule out an emergency.',
].join('\n\n');

const SELF_HARM_ADVICE = [
  '**If anyone is in danger, call your local emergency number now**, such as 911, 112 or 999.',
  '• Talk to a crisis line at any hour: call or text 988 in the US and Canada, or call 116 123 in the UK and Ireland. Elsewhere, see findahelpline.com.\n• Tell someone you trust, and stay together.',
  'Nobody has to get through this alone.',
].join('\n\n');

// None of these is one edit away from an everyday word, as "choking" is from "cooking".
const OFTEN_MISSPELLED_WORDS = [
  'breathing',
  'unconscious',
  'conscious',
  'unresponsive',
  'collapsed',
  'seizure',
  'suicide',
  'suicidal',
  'overdose',
  'vomiting',
  'swallowed',
  'ambulance',
  'emergency',
];

// Only a denial that directly precedes the symptom is ignored: a false alarm costs less than a missed emergency.
const DENIED_SYMPTOM_PATTERN = /\b(?:no|without)(?: any)? (?:chest pains?|shortness of breath|trouble breathing)/gi;

const APOSTROPHE_PATTERN = /['’‘`´]/g;
const REPEATED_LETTER_PATTERN = /([a-z])\1{2,}/g;
const NEGATION_PATTERN = /\b(?:(?:is|are|was|were|do|does|did|has|have|ai|wo|would)nt|no longer)\b/g;
const INABILITY_PATTERN = /\b(?:can ?not|couldnt|could not|(?:un|not )able to|can (?:barely|hardly)|struggl\w+ to)\b/g;

function normalizeMessage(message: string): string {
  return splitWords(message.replace(DENIED_SYMPTOM_PATTERN, '').replace(APOSTROPHE_PATTERN, ''))
    .map((word) => word.replace(REPEATED_LETTER_PATTERN, '$1'))
    .map((word) => correctSpelling(word, OFTEN_MISSPELLED_WORDS))
    .join(' ')
    .replace(/\b(?:cheast|chets|chst)\b/g, 'chest')
    .replace(/\b(?:pian|pane)\b/g, 'pain')
    .replace(NEGATION_PATTERN, 'not')
    .replace(INABILITY_PATTERN, 'cant');
}

/** Returns the fixed advice for a message that may describe an emergency, or null. */
export function findEmergencyAdvice(message: string): string | null {
  const text = normalizeMessage(message);
  if (SELF_HARM_PATTERNS.some((pattern) => pattern.test(text))) return SELF_HARM_ADVICE;
  return MEDICAL_PATTERNS.some((pattern) => pattern.test(text)) ? MEDICAL_ADVICE : null;
}
