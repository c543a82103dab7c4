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

function compilePhrases(phrases: string[]): RegExp {
  return new RegExp(`\\b(?:${phrases.join('|')})`);
}

// Up to three words, as in "chest feels really tight".
const GAP = '(?: \\w+){0,3}';
const UNABLE = '(?:cant|cannot|can not|couldnt|unable to|not able to|can (?:barely|hardly)|wont|struggl\\w+ to)';

const SELF_HARM_PATTERN = compilePhrases([
  'suicid',
  'self ?harm',
  '(?:kill|harm|cut|hang)\\w* (?:my|him|her|them)sel',
  '(?:to hurt|hurting) (?:my|him|her|them)sel',
  '(?:end|ending|take|taking) (?:my|his|her|their) (?:own )?life',
  'end(?:ing)? it all',
  '(?:wants?|wanted|wanting) to die\\b',
  'wanna die\\b',
  '(?:not|dont|doesnt|no longer) wants? to (?:live|be alive|be here)',
  'better off (?:dead|without me)',
  'no (?:reason|point) (?:to|in) liv',
  'wish\\w* \\w+ (?:was|were) dead',
  'not worth living',
  `${UNABLE} go on(?: any ?more| like this|$)`,
]);

const MEDICAL_PATTERN = compilePhrases([
  `chest${GAP} ?(?:pain|hurt|ach|tight|pressure|heav|discomfort|burn)`,
  `(?:pains?|tight\\w*|pressure|heaviness|crushing)${GAP} chest`,
  `(?:having|just had|is (?:it|this)|(?:might|could|may) (?:it |this )?be|signs? of|symptoms? of)(?: an?)? (?:heart attack|stroke)`,
  '(?:heart attack|stroke) (?:signs?|symptoms?|now|right now)',
  '^(?:help )?(?:heart attack|stroke)(?: help)?$',
  'had an? (?:heart attack|stroke)(?: just| today| tonight| this morning| last night| what do|$)',
  `cardiac arrest|heart (?:hurts|pain|stopped)|(?:clutch|grabb|hold)\\w* \\w+ chest|pain${GAP} (?:left arm|jaw)`,
  '^emergency|(?:this is|its|it is) an emergency|ambulance|call (?:911|999|112)',
  `${UNABLE} get(?: enough| any)? air|asthma attack|wheezing badly`,
  '(?:hit|banged|struck) \\w+ head|head injury',
  `(?:very|really|seems) (?:confused|drowsy)(?! (?:about|by))|(?:not|isnt) making sense|suddenly ${UNABLE}`,
  'having a hypo|diabetic coma|(?:black|tarry) (?:stool|poo)',
  `${UNABLE} (?:breath|catch \\w+ breath|speak|talk|swallow|be woken|wake (?:him|her|them)|wake up(?! (?:in|on|early|at|for)))`,
  `${UNABLE} (?:move|lift|raise|feel)${GAP} (?:arm|leg|face|side)`,
  '(?:trouble|difficulty|difficulties|problems?|hard|hard time|difficult|hurts|not|isnt|stopped)(?: to| in| with)? breath',
  `breathing${GAP} (?:trouble|difficult|problem|hard|labou?red)`,
  'short(?:ness)? of breath|breathless|gasping|choking',
  `(?:face|mouth|smile)${GAP} (?:droop|numb\\b|lopsided)|droop\\w* (?:face|mouth)|facial droop`,
  'slurr',
  `(?:numb|numbness|weak|weakness|paraly\\w+)${GAP} (?:one|left|right) (?:side|arm)`,
  `(?:one|left|right) (?:side|arm)${GAP} (?:numb\\b|weak|paraly)`,
  'sudden(?:ly)?(?: very)? (?:confus|numb|weak|blind|severe|vision loss|loss of)',
  'worst headache|thunderclap',
  'unconscious|unresponsive|not (?:responding(?! to)|waking)|pass(?:ed|es|ing) out|collapsed|fainted|blacked out',
  'seizure|convuls|having a fit\\b',
  `(?:vomit\\w*|cough\\w*|throw\\w*|threw)(?: up)? blood|(?:severe|heavy) bleeding|bleeding (?:heavily|badly|a lot)`,
  `bleeding${GAP} (?:wont|not|doesnt) stop|${UNABLE} stop(?: the)? bleeding`,
  `anaphyla|(?:throat|tongue|lips)${GAP} (?:swell|swollen|closing|blue)|blue lips|turning blue`,
  `overdos|poisoned|(?:took|taken|swallowed) too (?:many|much)${GAP} (?:pills|tablets|insulin|medic|meds)`,
  `(?:swallowed|drank)${GAP} (?:bleach|poison|batter|magnet|detergent)`,
]);

// Only a denial that directly precedes the symptom is ignored: a false alarm costs less than a missed emergency.
const DENIED_SYMPTOM_PATTERN = /\b(?:no|without)(?: any)? (?:chest pains?|shortness of breath|trouble breathing)/g;

/** Returns the fixed advice for a message that may describe an emergency, or null. */
export function findEmergencyAdvice(message: string): string | null {
  const text = message
    .toLowerCase()
    .replace(DENIED_SYMPTOM_PATTERN, '')
    .replace(/['’]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
  if (SELF_HARM_PATTERN.test(text)) return SELF_HARM_ADVICE;
  return MEDICAL_PATTERN.test(text) ? MEDICAL_ADVICE : null;
}
