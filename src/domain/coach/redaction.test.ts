import { buildPerson } from '@test/coach';
import * as fc from 'fast-check';

import { createRedactor } from './redaction';

const redactText = createRedactor([
  buildPerson('Maya Patel', 'self', 'f'),
  buildPerson('José O’Brien-Díaz', 'parent', 'm', '1958-04-02'),
  buildPerson('Will', 'child', 'm'),
  buildPerson('李明', 'other', 'm'),
]);

test.each([
  ['Is Maya Patel okay?', 'Is [user] okay?'],
  ["maya's LDL and JOSE’S iron", "[user]'s LDL and [parent]’S iron"],
  ['Mayas iron', '[user] iron'],
  ["Mr O'Brien and Mr Diaz", 'Mr [parent] and Mr [parent]'],
  ['Jose\u0301 is tired', '[parent] is tired'],
  ['Will this help Will?', 'Will this help [child]?'],
  ['Will slept badly', '[child] slept badly'],
  ['李明的血压', '[relative]的血压'],
  ['The Himalayan salt', 'The Himalayan salt'],
])('redacts "%s"', (text, expected) => {
  expect(redactText(text)).toBe(expected);
});

test.each([
  '1958-04-02',
  '02/04/1958',
  '4/2/58',
  '2.4.1958',
  '2nd of April 1958',
  'Apr 2, 1958',
  '02041958',
  '02Apr1958',
])('removes the birth date %s', (date) => {
  expect(redactText(`Born ${date}.`)).toBe('Born [birth date].');
});

test('applies the length limit after placeholders have lengthened the text', () => {
  expect(redactText('Maya '.repeat(400), 2000)).toHaveLength(2000);
});

test('removes any name between any punctuation', () => {
  const separator = fc.constantFrom(' ', ', ', '\n', '(', '"', '/', '-', '’s ', '?', '_', '2');
  fc.assert(
    fc.property(fc.stringMatching(/^Q[a-zéøж]{2,12}$/), separator, separator, (name, prefix, suffix) => {
      const redactName = createRedactor([buildPerson(name, 'child', 'f')]);

      expect(redactName(`about${prefix}${name.toLowerCase()}${suffix}now`)).toBe(`about${prefix}[child]${suffix}now`);
    }),
    { seed: 1 },
  );
});

test.each([
  ['Mark', 'compare mark with last year'],
  ['Ben', 'whats wrong w ben'],
  ['Grace', 'i think grace looks pale'],
  ['Will', 'what do I say to will'],
  ['Will', 'check will bp'],
  ['Søren', 'is soren ok'],
  ['Anne-Marie', 'annemarie is tired'],
  ['Raj Patel', 'send it to rajpatel@example.com'],
  ['Philip', 'Phillip’s iron'],
  ['李小明', '小明的血压'],
])('redacts the name %s in "%s"', (name, text) => {
  expect(createRedactor([buildPerson(name, 'child', 'm')])(text)).toContain('[child]');
});

test.each([
  ['Rose', 'his LDL rose a lot'],
  ['Ray', 'the x ray was clear'],
  ['Anna', 'what is an ANA test'],
])('keeps the ordinary word that resembles the name %s in "%s"', (name, text) => {
  expect(createRedactor([buildPerson(name, 'child', 'f')])(text)).toBe(text);
});
