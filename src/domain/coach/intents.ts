import { createWordSet } from './tokens';

// The patterns match lower-case words without punctuation, in which each name is already a relation such as "parent".

const PERSON =
  '(?:i|he|she|we|everything|things|user|parent|partner|child|relative|dad|father|mum|mom|mother|wife|husband|son|daughter|kid|baby)';
const DOCTOR = '(?:doctors?|doc|dr|gp|physician|nurse|specialist|\\w+ologist|hospital|clinic|appointment)';

const INTENT_PHRASES = {
  medicine: [
    'medicines?|medications?|meds|drugs?|pills?|tablets?|doses?|dosage|supplements?|prescri\\w+|injections?|antibiotics?',
    '\\w*(?:statin|sartan|olol|dipine|opril|ipril|april|thyroxine|glutide)s?|metformin|aspirin|ibuprofen|paracetamol|warfarin|ozempic',
    '(?:stop|start|keep) taking|(?:should|can) (?:\\w+ ){1,2}take(?! (?:a walk|more steps|him|her|my|the test|care|\\w+ to))|need insulin',
  ],
  pregnancy: ['pregnan\\w+|breast ?feeding'],
  smoking: ['smok\\w+|cigarettes?|vap(?:e|es|ing)'],
  stress: ['stress\\w*'],
  safety: ['safe|safely'],
  doctorQuestions: [
    `(?:ask|tell|say|raise|discuss|mention|bring|show|questions?|prepare|talk)\\b.* ${DOCTOR}`,
    'to ask|should \\w+ ask',
  ],
  recheck: [
    '(?:when|how often|how soon) (?!was|did|were).*(?:test|tested|check|checked|repeat|repeated|due)',
    're ?test\\w*|re ?check\\w*|next (?:check ?up|appointment|blood test|test)',
  ],
  diagnosis: [
    'diagnos\\w+|disease|cancer|failure|at risk|(?:pre)?diabetic|ana?emic',
    '(?:do|does|could|might|has|have) (?:\\w+ ){1,2}(?:have|got) (?:pre ?)?(?:diabetes|ana?emia|gout|hyp\\w+|fatty)',
  ],
  diet: [
    'eat|eating|foods?|diet|meals?|nutrition|breakfast|lunch|dinner|snacks?|cook|avoid|cut (?:out|down|back)',
    'alcohol|beer|wine|coffee|caffeine|tea|juice|soda|salt|eggs?|fruits?|bananas?|meat|rice|bread|pasta|carbs',
    'sweets|cake|desserts?|chocolate|(?:can|should) \\w+ have sugar|dairy|keto|vegan|vegetarian',
  ],
  change: [
    'changed|changes? (?:since|from|in|over)|any changes?|trend\\w*|compar\\w+|since|progress|history|previous|last time|differen\\w+|whats new',
    'worse|improved|improving|improvement|(?:getting|got|gotten|any|doing|is it) better|better than|(?:gone|going|went) (?:up|down)|rising|dropp\\w+',
  ],
  seeDoctor: [
    `(?:see|visit|go|call|need|book|take)\\b.* ${DOCTOR}`,
    'worr\\w+|serious|danger\\w*|urgent\\w*|concern\\w*|how bad|(?:it|this|that) bad|risks?|alarming|scary',
    'red flags?|keep an eye|watch out|to watch|be (?:ok|okay|alright|all right|fine)',
  ],
  causes: ['why|causes?|caused|causing|reasons?|how come|due to|because|affects?'],
  improve: [
    'lower|lowering|reduce|raise|increase|improve|fix|boost|control|manage|prevent|reverse|treat|lose|healthier|live longer',
    '(?:bring|get|come|go)\\b.* (?:down|up|better|back)|(?:should|can|could|do|to|must) (?:\\w+ ){0,2}(?:do|change)',
    '(?:what|whats) (?:next|now)|next steps?|advice|advise|tips?|focus|tackle|recommend\\w*|suggest\\w*|priorit\\w+|plan|lifestyle|\\w+ helps?',
  ],
  overview: [
    `(?:how is|hows|how am|how are|what about|how about|tell me about) (?:my )?${PERSON}(?: doing| going)?(?: overall| today| lately| now)?$`,
    `(?:is|am|are) (?:my )?${PERSON} (?:doing )?(?:ok|okay|alright|all right|fine|well|normal|good)`,
    'summar\\w+|overall|overview|rundown|recap|results?|reports?|labs?|blood ?(?:tests?|work)|bloods|numbers|levels|markers|check ?up|health|healthy',
    'abnormal|out of range|attention|wrong|worst|stands? out|flagged|(?:anything|whats|what is) (?:high|low|off|bad)$',
  ],
  meaning: [
    'means?|meaning|explain\\w*|stands? for|measures?|calculated|worked out|understand|what is|whats|what are|tell me about',
  ],
  thanks: ['thanks?|thank you|thx|cheers|^(?:ok|okay|great|got it|bye)$'],
  greeting: [
    '^(?:hi|hello|hey|help|good (?:morning|afternoon|evening))(?: there| coach)?$|what can (?:you do|i ask)|who are you',
  ],
};

export type Intent = keyof typeof INTENT_PHRASES;

const INTENT_PATTERNS = Object.entries(INTENT_PHRASES).map(
  ([intent, phrases]) => [intent as Intent, new RegExp(`\\b(?:${phrases.join('|')})\\b`, 'g')] as const,
);

const GENERAL_WORDS = createWordSet(`
  about actually after again all alright also and any anything are ask back bad based been before being best better
  biggest blood book bring but call can change changes check checked coach come could current currently cut daily
  data day days did discuss does doing dont down drink due each else enough evening every eye find fine first flag
  flags for found from general get getting give going gone good got gotten had has have hello help helps her here
  hey high him his how hows ideas important into isnt its just keep kind know last lately latest least less let
  level levels like list live longer look looking looks lot low main make many mention might month more morning most
  much must need needs new newest news next normal not now off often okay one ones our out over overall plain please
  pls prepare problem problems question questions quick range really recent recently red repeat repeated right say
  says see she should show simple simply some something soon stand stands start stay step steps still sugar sure
  take talk tell terms test tested tests than that thats the their them then there these they thing things think
  this those time today tomorrow too top try value values very visit want was watch way ways week well went were
  what whats when where which who will with words work would year you your
  although bit borderline chance elevated even helpful higher little quite raised said seem seems slightly though told`);
const KNOWN_NOUN_PATTERN = new RegExp(`^(?:${PERSON}s?|${DOCTOR})$`);

/** Returns what `text` asks for, the most specific intent first. */
export function findIntents(text: string): Intent[] {
  return INTENT_PATTERNS.filter(([, pattern]) => text.search(pattern) >= 0).map(([intent]) => intent);
}

/** Returns true when `text` has a word that is neither general nor part of an intent, such as "zinc" or "knee". */
export function hasSpecificWord(text: string): boolean {
  const isIntentWord = (word: string): boolean => findIntents(word).length > 0;
  const isGeneralWord = (word: string): boolean =>
    word.length < 3 || GENERAL_WORDS.has(word) || KNOWN_NOUN_PATTERN.test(word);
  return text.split(' ').some((word) => !isGeneralWord(word) && !isIntentWord(word));
}
