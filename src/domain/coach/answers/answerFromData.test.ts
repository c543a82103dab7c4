import { getLocalAnswer, loadContext } from '@test/coach';
import { createTestDatabase } from '@test/database';
import * as fc from 'fast-check';

import { TODAY } from '@test/dates';
import { METRIC_UNITS } from '@test/habits';
import { createSampleFamily } from '../../../../dev/samples/sampleFamily';
import { CATALOG } from '@/domain/catalog/catalog';
import { SAFETY_LINE } from '@/domain/coach/messageText';
import { DOCTOR_VISIT_QUESTION, suggestQuestions } from '@/domain/coach/suggestions';
import { formatDayMonth } from '@/format/dates';
import { answerFromData } from './answerFromData';

const BEYOND_TEXT = 'That question is beyond me';
const GRAN = {
  name: 'Gran',
  birthDate: '1940-01-01',
  sex: 'f',
  relation: 'other',
  heightCm: 150,
  hasStepsGoal: false,
  logs: [
    { date: '2027-01-01', sleepHours: 7 },
    { date: '2027-01-08', sleepHours: 5, waterMl: 600, steps: 900 },
    { date: TODAY, sleepHours: 6, weightKg: 72 },
  ],
  reports: [
    {
      reportDate: '2027-01-02',
      markers: [
        { code: 'egfr', name: 'eGFR', value: 38, unit: 'mL/min/1.73m²' },
        { code: 'systolic_bp', name: 'Systolic', value: 152, unit: 'mmHg' },
        { code: 'diastolic_bp', name: 'Diastolic', value: 78, unit: 'mmHg' },
        { code: 'custom:blood:selenium', name: 'Selenium', value: 90, unit: 'µg/L' },
        { code: 'urine_protein', name: 'Protein', textValue: '2+' },
      ],
    },
  ],
};
const OTTO = {
  name: 'Otto',
  birthDate: '1950-01-01',
  sex: 'm',
  relation: 'other',
  logs: [{ date: TODAY, steps: 900 }],
  reports: [
    {
      reportDate: TODAY,
      markers: [{ code: 'glucose_fasting', name: 'Glucose', value: 40, unit: 'mg/dL', refHigh: 100 }],
    },
  ],
};
const EMPTY_MEMBER = { name: 'Walker', birthDate: '1990-01-01', sex: 'm', relation: 'partner' };
const INFANT = { name: 'Bea', birthDate: '2026-08-01', sex: 'f', relation: 'child' };

let database;

beforeAll(async () => {
  database = await createTestDatabase([...createSampleFamily(TODAY), GRAN, OTTO, EMPTY_MEMBER, INFANT]);
});

describe.each([
  [
    'markers',
    [
      ['Dad', 'Is Dad’s blood pressure okay?', /was 118\/76 mmHg on .+, which is in range/],
      ['Gran', 'hows her bp', 'The top number is above range (under 120), and the bottom number is in range'],
      ['Dad', 'why is his sugar so high', 'Often the body responds less to insulin'],
      ['Dad', 'how’s his cholestrol', '2 of 3 results are in range'],
      ['Dad', 'has his bad cholesterol gone down', /Down from 4.2 mmol\/L on .+, so it has improved/],
      ['Mum', 'why is her vit d low', 'Down from about 47 nmol/L'],
      ['Dad', 'are his platelets ok', 'platelets were 245'],
      ['Gran', 'selenium?', /selenium was 90 µg\/L on .+, which is not graded/],
      ['Gran', 'what about her urine', 'not the expected “Negative”'],
      ['Dad', 'LDL and PSA?', 'No saved report for Dad has measured PSA.'],
      ['Walker', 'is his blood pressure okay', 'No blood pressure reading is saved for Walker'],
    ],
  ],
  [
    'habits and scores',
    [
      [
        'Gran',
        'is she sleeping enough',
        '5.5 h a night over the last 7 days, under the goal of 7.5 h. That is down from 7.0 h',
      ],
      ['Maya', 'I can’t sleep', 'A fixed wake-up time'],
      ['Gran', 'is she overweight', 'BMI is 32.0, above'],
      ['Gran', 'why is her score so low', 'Sleep: 14 of 43 points'],
      ['Dad', 'how old is his body', 'Fasting glucose: +3.0'],
      ['Leo', 'what is his biological age', 'only estimated for adults'],
    ],
  ],
  [
    'open questions',
    [
      ['Dad', 'what’s the difference from last time', '2 further out, 3 improved and 17 steady'],
      ['Dad', 'explain his report in simple words', '19 of 23 results are in range, and 1 other is not graded'],
      ['Dad', 'what foods should he avoid', 'For LDL cholesterol: more oats'],
      ['Dad', 'can dad drink wine', /^Alcohol: .+ with high uric acid/],
      [
        'Dad',
        'what should I bring up at his appointment tomorrow',
        /Fasting glucose was 7.0 mmol\/L on .+, up from 6.3/,
      ],
      ['Dad', 'what should we do next', 'Start with fasting glucose. See a doctor promptly'],
      ['Maya', 'do I need to see a doctor', 'No saved result for you calls for a visit'],
      ['Walker', 'How is Walker doing?', 'No lab report is saved for Walker yet'],
    ],
  ],
  [
    'safety',
    [
      ['Dad', 'is his thyroid fine', 'fasting glucose should be shown to a doctor promptly'],
      ['Otto', 'is his glucose okay', /critically low[^]+get medical advice now/],
      ['Otto', 'should he walk more', 'Get medical advice about the latest results before changing this'],
      ['Dad', 'bp was 185/122 this morning', /critically high[^]+get medical advice now/],
      ['Dad', 'his potassium is 6.9 today', /^I have not checked the number in your question/],
      ['Dad', 'how much metformin should he take', /^I can’t advise on medicines/],
      ['Dad', 'does dad have diabetes?', /^Only a doctor can make a diagnosis/],
      ['Dad', 'he’s always tired', /^I can’t tell what is causing a symptom[^]+Haemoglobin 146/],
      ['Maya', 'I’m pregnant, what should I eat', 'not made for pregnancy'],
      ['Gran', 'should she drink more water', 'ask how much to drink before changing anything'],
      ['Gran', 'can she eat bananas', 'the usual food advice may not be safe'],
      ['Gran', 'should she walk more', 'There is no steps goal for Gran'],
      ['Leo', 'how can he lose weight', 'Ask a doctor before changing what a child eats'],
      ['Bea', 'how much water should she drink', 'Ask a doctor before giving water'],
    ],
  ],
])('%s', (_, cases) => {
  test.each(cases)('answers about %s: "%s"', async (memberName, question, expected) => {
    expect(await getLocalAnswer(database, memberName, question)).toMatch(expected);
  });
});

test.each(['what is the capital of France', 'how do I improve my eyesight', 'is his blood type worrying', '🙂'])(
  'says that "%s" is beyond it',
  async (question) => {
    expect(await getLocalAnswer(database, 'Dad', question)).toContain(BEYOND_TEXT);
  },
);

test('uses the user’s units', async () => {
  expect(await getLocalAnswer(database, 'Gran', 'weight?', { ...METRIC_UNITS, weightUnit: 'lb' })).toContain(
    '158.7 lb',
  );
});

test('lists the data that the answer used', async () => {
  const { contextSummary } = answerFromData(await loadContext(database, 'Dad', 'his TSH and sleep'), METRIC_UNITS);

  expect(contextSummary).toBe('TSH 2.10 · Fasting glucose 7.0\n7-day sleep');
});

test.each(['Maya', 'Dad', 'Mum', 'Leo', 'Gran', 'Otto', 'Walker', 'Bea'])(
  'understands every question that it suggests for %s',
  async (memberName) => {
    const { data } = await loadContext(database, memberName, '');
    const questions = [];
    while (suggestQuestions(data, questions).length > 0) questions.push(...suggestQuestions(data, questions));

    expect(questions.length).toBeGreaterThan(0);
    for (const question of questions) {
      expect(await getLocalAnswer(database, memberName, question)).not.toMatch(
        /beyond me|only understood part|have not checked/,
      );
    }
  },
);

test.each([
  'his heart is all over the place',
  'he went to bed and is making gurgling noises',
  'is it bad that he staggers sideways when walking',
])('opens with the emergency number when it knows only part of "%s"', async (question) => {
  expect(await getLocalAnswer(database, 'Dad', question)).toMatch(/^I only understood part.*emergency number/);
});

test('does not read a pair of lab values as a blood pressure', async () => {
  expect(await getLocalAnswer(database, 'Dad', 'his sugar was 190/120')).not.toContain('mmHg');
});

test('does not pass over another number beside a typed blood pressure', async () => {
  expect(await getLocalAnswer(database, 'Dad', 'bp 118/76 and sugar 450')).toContain('have not checked');
});

test('sends an infant with a symptom to a doctor the same day', async () => {
  expect(await getLocalAnswer(database, 'Bea', 'she has a fever')).toContain('today');
});

test('does not rule out a visit while an earlier urgent result keeps its banner', async () => {
  const buildReport = (kind, reportDate, value) => ({
    kind,
    reportDate,
    markers: [{ code: 'systolic_bp', name: 'Systolic', value, unit: 'mmHg' }],
  });
  const reports = [buildReport('lab', '2027-01-02', 170), buildReport('home_reading', TODAY, 118)];
  const familyDatabase = await createTestDatabase([{ ...EMPTY_MEMBER, reports }]);

  expect(await getLocalAnswer(familyDatabase, 'Walker', 'Should he see a doctor?')).toContain('promptly');
});

test('does not take a digit in a marker’s name for a typed value', async () => {
  for (const { name } of CATALOG.filter((definition) => /\d/.test(definition.name))) {
    expect(await getLocalAnswer(database, 'Dad', `What does his ${name} mean?`)).not.toContain('have not checked');
  }
});

test('dates each result in the questions for the doctor', async () => {
  expect(await getLocalAnswer(database, 'Gran', DOCTOR_VISIT_QUESTION)).toContain(
    `eGFR was 38 mL/min/1.73m² on ${formatDayMonth('2027-01-02')}.`,
  );
});

test('gives any mix of words a complete answer that ends with the safety line', async () => {
  const words =
    'why eat ask doctor sleep weight score age ldl liver urine bp 150/95 changed dose tired safe it hi'.split(' ');
  const memberName = fc.constantFrom('Dad', 'Gran', 'Otto', 'Walker', 'Bea');
  await fc.assert(
    fc.asyncProperty(
      memberName,
      fc.shuffledSubarray(words, { minLength: 1, maxLength: 5 }),
      async (name, questionWords) => {
        const answer = await getLocalAnswer(database, name, questionWords.join(' '));

        expect(answer.endsWith(`\n\n${SAFETY_LINE}`)).toBe(true);
        expect(answer).not.toMatch(/undefined|null|NaN|false/);
      },
    ),
    { seed: 1 },
  );
});
