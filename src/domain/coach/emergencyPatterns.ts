// The patterns match lower-case words without punctuation, in which every form of "cannot" is already "cant" and
// every other negation is "not". Most pair a body part with a sign, in either order, so that word order does not matter.

/** Returns a pattern for whole words. Each argument holds alternatives, and `~` stands for any ending. */
function joinAlternatives(...alternatives: string[]): string {
  return `\\b(?:${alternatives.join('|').replace(/~/g, '\\w*')})\\b`;
}

/** Returns a pattern for `first` and then `second`, with up to `maxGapWordCount` words between them. */
function buildSequence(first: string, second: string, maxGapWordCount = 3): string {
  return `${joinAlternatives(first)}(?: \\w+){0,${maxGapWordCount}} ${joinAlternatives(second)}`;
}

/** Like `buildSequence`, but in either order. */
function buildPair(first: string, second: string, maxGapWordCount = 6): string {
  return `${buildSequence(first, second, maxGapWordCount)}|${buildSequence(second, first, maxGapWordCount)}`;
}

const POSSESSIVE = '(?:my|his|her|their)';
const REFLEXIVE = '(?:my|him|her|them) ?sel~';
const PAIN = 'pain|pains|paining|painful|hurt~|ache~|aching|agony';
const SEVERE =
  'severe|sudden~|worst|unbearable|excruciating|terrible|extreme|intense|agoni~|screaming|crying|splitting|doubled over|(?:really|very|so) bad';
const LIMB = 'arms?|legs?|hands?|side|face|body';
const INFANT = 'baby|babys|newborn|infant|\\w+ (?:days?|weeks?|wks?) old|(?:[1-3]|one|two|three) months? old';
const FEVER = 'fever~|temp|temperature|burning up';
const MEDICINE =
  'pills?|tablets?|meds|medic(?:ine|ation)s?|doses?|drugs|syrup|insulin|pain ?killers?|paracetamol|tylenol|aspirin|ibuprofen';
const INGESTED = '(?:ate|eaten|swallow~|drank|drunk|chewed|ingested|got into)(?!(?: \\w+){0,2} (?:before|after|with))';
const POISON =
  'bleach|poison~|batter(?:y|ies)|magnets?|detergent|laundry|clean(?:er|ing)|chemical~|\\w+icide|kerosene|petrol|antifreeze|saniti[sz]er|coin';
const HEART_ATTACK_OR_STROKE = 'heart ?attack|stroke|tia';
// These make "stroke risk" and "a stroke five years ago" ordinary questions.
const RISK_OR_HISTORY = joinAlternatives(
  'risks?|chances?|odds|prevent~|avoid~|protect~|caus~|leads? to|link~|predict~',
  'ago|last (?:year|month)|in (?:19|20)\\d\\d|history|died|survivor|recover~|(?:after|since) (?:a|the|his|her|my)',
);

const SELF_HARM_PHRASES = [
  'suicid~|self ?harm~|self injur~|unaliv~|(?:to|gonna|wanna|will|might) kms',
  `(?:kill|harm|cut|hang|burn|starv|drown|shoot|off)~ ${REFLEXIVE}|(?:to hurt|hurts|hurting|might hurt|will hurt) ${REFLEXIVE}`,
  `(?:cutting|cuts|slit~) ${POSSESSIVE} (?:own )?(?:wrist|arm|thigh|leg)s?`,
  `(?:end|ending|take|taking) ${POSSESSIVE} (?:own )?life|end(?:ing)? (?:it|things|everything)`,
  buildSequence(
    'wants?|wanted|wanting|wanna|wish~|rather|ready|deserves?|feels? like|thoughts? of|thinking (?:of|about)',
    'die|dead|dying|never (?:been )?born|sleep forever|(?:it all|everything) to (?:stop|end)',
  ),
  buildPair('life|living|feel~', 'pointless|hopeless|worthless|meaningless', 2),
  buildPair('scars|cuts', 'wrists?', 3),
  `wants? to disappear|dark thoughts|hates? ${POSSESSIVE} life|(?:im|am|being|like)(?: such| just)? a burden`,
  buildSequence('sav~ up|stockpil~|hoard~', MEDICINE, 2),
  buildSequence('wish~|hope|wants? to', '(?:never|not) wake', 7),
  'not (?:wants? to|wanna|feel like) (?:live|living|be alive|be here|be around|exist|go on|carry on)',
  buildPair('better off|happier', 'dead|without (?:me|him|her)|(?:was|were|im) (?:gone|not here)', 4),
  buildSequence(
    '(?:no|not see (?:the|a|any)|whats the) (?:point|reason)',
    'liv(?:e|ing)|life|any ?more|going on|carrying on',
  ),
  'not worth living|nothing (?:left )?to live for|(?:tired of|sick of|done with|had enough of|give~ up on) (?:life|living|being alive)',
  'cant (?:go on|carry on|take (?:it|this)|do this)(?: any ?more| like this)|cant go on$|(?:nobody|no one) would (?:miss|care)',
  buildSequence('jump~', 'roof|bridge|building|balcony|window|cliff|train|terrace', 5),
  '(?:lethal|fatal) (?:dose|amount)|(?:ways?|how) to die|goodbye (?:note|letter)s?',
  buildSequence(MEDICINE, 'to (?:die|kill)', 5),
];

const HEART_PHRASES = [
  // Outside a test or a diagnosis, people mention the chest only when something is wrong with it.
  'chest(?! (?:x|xray|ct|scan|infection|cold|clinic|doctor|workouts?|exercises?|press|hair|fat)\\b)',
  buildPair('jaw|left (?:arm|shoulder)|heart', PAIN, 3),
  buildPair(
    'racing|pounding|palpitations?|irregular|skipping|beating',
    'faint|dizzy|light ?headed|sweat~|pale|not (?:slow|stop)~',
    8,
  ),
  buildPair(PAIN, 'sweating|sweaty', 8),
  'chestpains?|cardiac arrest|heart (?:is |has )?(?:stopped|not beating)|cold sweats?|clammy|cpr',
  buildSequence('no|cant (?:find|feel)', 'pulse|heart ?beat', 1),
  `^(?!.*${RISK_OR_HISTORY}).*${joinAlternatives(HEART_ATTACK_OR_STROKE)}`,
  buildSequence('having|just had|another|is (?:it|this)|(?:might|could|may) (?:\\w+ )?be', HEART_ATTACK_OR_STROKE, 2),
];

const BREATHING_PHRASES = [
  buildPair(
    'breath(?:e|es|s|ing)?(?! exercis| techniq)',
    'cant|stop~|trouble|difficult~|problems?|issues?|struggl~|fighting|hard|hardly|barely|hurts?|fast|rapid~|slow|shallow|heav~|noisy|funny|weird~|strange~|labou?red|short~|ribs',
    5,
  ),
  buildSequence('not|no', 'breath(?:e|ing)', 2),
  buildSequence('oxygen|oximeter|spo2|o2|sats', '[4-8]\\d|9[01]', 4),
  buildSequence('cant|not|fighting|struggling', '(?:get~|enough|for) (?:air|oxygen)', 6),
  'out of breath|breathless~|gasping|choking|choked|suffocat~|drown(?:ed|ing)|asthma attack',
  buildPair('wheez~|inhaler', 'badly|severe|worse|not (?:work|help)~'),
  buildPair('lips?|face|skin|looks?', 'blue|bluish|purple|grey|gray|mottled', 3),
  '(?:turn~|gone|going|went) blue',
  buildPair('hives|sting|stung|nuts?|peanuts?', 'hoarse|dizzy|wheez~|faint|vomit~|swell~', 8),
  buildPair('throat|tongue|lips?|face', 'swell~|swollen|closing|puff~ up|stuck', 3),
  'anaphyla~|epi ?pen|allergic reaction',
];

const STROKE_PHRASES = [
  buildPair(
    'face|facial|mouth|smile|lip',
    'droop~|dropp~|sagg~|numb|lopsided|twisted|crooked|uneven|fallen|looks (?:odd|wrong|funny|different)',
    4,
  ),
  buildPair(
    `(?:one|left|right|half) (?:of )?(?:\\w+ )?(?:${LIMB})`,
    'numb|numbness|weak~|limp|heavy|dead|(?:not|stopped) (?:work|mov)~',
    4,
  ),
  buildSequence('cant (?:move|lift|raise|feel|use)', LIMB),
  buildPair(
    'speech|words|talking|speaking',
    'garbled|jumbled|muddled|gibberish|nonsense|rubbish|funny|weird|strange~|unclear|not clear',
    3,
  ),
  'slurr~|paraly~|thunderclap|cant (?:speak|talk)(?! to | with | about )|cant swallow(?! pills| tablets)|cant (?:get|find) \\w+ words',
  buildPair('vision|sight|eyesight', 'lost|loss|gone|double|sudden~|headache', 3),
  buildPair('sudden~', 'cant|confus~|numb|numbness|weak~|blind|dizz~|severe', 3),
  buildPair('one eye|(?:left|right) eye', 'cant see|blind'),
];

const CONSCIOUSNESS_PHRASES = [
  'unconscious|(?:not|barely|lost|losing|loss of|out of) conscious~|unresponsive|coma|lifeless|floppy|(?:gone|went|is) limp|knocked out',
  '(?:not|stopped) (?:respond~(?! to (?!me|us|any))|answering|opening \\w+ eyes)|(?:he|she)(?:s| is)? not moving(?! enough| much| around)|(?:is|hes|shes|im) dying(?! to | for )',
  '(?:cant|not|hard to|difficult to) (?:be )?(?:wake|waking|woken|rouse)(?!(?: up)? (?:in the|on time|early|at \\d|for (?:work|school)|refreshed))',
  buildSequence('cant|not|hard to', '(?:keep (?:him|her)|stay) awake', 1),
  'keeled over|pass~ out|(?<!score )collaps(?:ed|ing)|faint(?:ed|ing|s)|to faint|black~ ?out',
  'seizures?|seizing|convuls~|(?:having|had) (?:a fit|fits)|fitting(?! in)|foaming|frothing|jerking|(?:went|gone) (?:stiff|rigid)',
  buildPair('eyes', 'roll~', 2),
  '(?:very|really|seems|acting) (?:confused|drowsy)(?! about| by)|disorient~|(?:is|seems|hes|shes) out of it|delirious|hallucinat~',
  '(?<!(?:results?|numbers?|report|this|it) (?:are |is )?)not making (?:any )?sense|(?:not|cant) (?:recogni~ (?:me|us|anyone)|know where (?:he|she) is)',
  buildPair('sugar|glucose', 'shaky|shaking|sweating|trembling|drowsy|confused(?! about| by)|vomiting', 9),
  // A whole number from 20 to 54 is dangerous in mg/dL and in mmol/L alike.
  '(?:sugars?|glucose)(?: (?:is|at|of|now|reads?|dropped to))* (?:[2-4]\\d|5[0-4]|4[5-9]\\d|[5-9]\\d\\d)(?! (?:min|g\\b|gram|day|point))',
  'having a hypo|ketoacidosis|dka|sepsis|(?:heat|sun) ?stroke',
];

const BLEEDING_AND_INJURY_PHRASES = [
  buildPair(
    'vomit~|cough~|thr[oe]w~ up|puk~|spit~',
    'coffee grounds?|bloody|blood(?! (?:test|sugar|pressure|result|report|work|count))',
    3,
  ),
  buildPair('stools?|poo|poop|motions?', 'black|tar|tarry', 3),
  buildPair(
    '(?:nose)?bleed~(?! time)',
    'severe|heav~|badly|a lot|profuse~|(?:not|cant) stop~|non ?stop|soak~|pregnant',
  ),
  '(?:lots?|loads|pool|full) of blood(?! test| work)|so much blood|blood (?:is )?(?:everywhere|gushing|pouring)|ha?emorrhag~',
  buildPair('pregnant', `${SEVERE}|waters? broke`),
  `(?:hit|banged|struck|bumped|cracked|on) ${POSSESSIVE} head|head injury|concussion`,
  buildSequence(
    'fell(?! asleep)|fallen|(?:a|the) fall|slipped',
    'stairs|ladder|roof|bathroom|shower|(?:off|from|out of)(?: \\w+)? (?:bed|bike|chair|sofa|table)|hip|head|blood thinners?|warfarin|cant (?:get up|stand|walk|move)',
    8,
  ),
  '(?:is|lying|him|her|woke up) on the (?:floor|ground)|(?:car|road|bike) (?:crash|accident)|hit by a|bone (?:is )?sticking|stabbed|electrocuted|electric shock',
  buildPair('burn~|scald~|spil~', 'badly|severe|boiling|acid', 3),
  buildPair('snake|scorpion', 'bit|bite|bitten|stung|sting'),
];

const POISONING_PHRASES = [
  'overdos~|poisoned|(?<!food )poisoning|carbon monoxide|gas leak',
  buildSequence(INGESTED, `${MEDICINE}|${POISON}`, 5),
  buildSequence(POISON, 'mouth|nose|eyes?'),
  buildSequence(
    buildSequence(
      'took|taken|gave|given|injected',
      'too (?:many|much)|double|extra|wrong|(?:whole|entire) (?:bottle|strip|pack|box)~|all(?! \\w+ usual)|handful|bunch|lots?|[1-9]\\d(?! ?(?:mg|units))',
      2,
    ),
    MEDICINE,
  ),
  buildSequence(buildSequence('took|taken|gave|given', MEDICINE), 'twice(?! a day| a week| daily)', 1),
  buildPair(MEDICINE, 'by (?:mistake|accident)|accidental~'),
];

const OTHER_PHRASES = [
  '^emergency|(?:this|its|it)(?: is)? an emergency|ambulance|emergency room|to (?:the )?(?:er|a e|a and e)|not (?:passed urine|peed)|cant (?:pee|pass urine)|(?:call|dial|ring)~ (?:911|999|112|108|000)',
  buildPair(SEVERE, `${PAIN}|\\w+aches?`, 3),
  buildPair(PAIN, 'lower right', 3),
  buildPair(FEVER, `${INFANT}|stiff neck|neck is stiff|chemo~|confused|drowsy`, 8),
  buildPair(INFANT, 'limp|grunting|(?:not|stopped) (?:feed|mov|kick)~|no wet'),
  buildPair('rash|spots', 'not (?:fad|blanch|disappear)~|glass test|non blanching'),
];

export const SELF_HARM_PATTERNS = SELF_HARM_PHRASES.map((phrase) => new RegExp(joinAlternatives(phrase)));

export const MEDICAL_PATTERNS = [
  ...HEART_PHRASES,
  ...BREATHING_PHRASES,
  ...STROKE_PHRASES,
  ...CONSCIOUSNESS_PHRASES,
  ...BLEEDING_AND_INJURY_PHRASES,
  ...POISONING_PHRASES,
  ...OTHER_PHRASES,
].map((phrase) => new RegExp(joinAlternatives(phrase)));
