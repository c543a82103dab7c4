import { buildPerson } from '@test/coach';

import { resolveSubject } from './subject';

const maya = buildPerson('Maya Patel', 'self', 'f');
const raj = buildPerson('Raj Patel', 'parent', 'm');
const may = buildPerson('May', 'parent', 'f');
const zoe = buildPerson('Zoë', 'partner', 'f');
const leo = buildPerson('Leo', 'child', 'm');
const will = buildPerson('Will', 'child', 'm');
const FAMILY = [maya, raj, may, zoe, leo, will];

test.each([
  ["Is Dad's blood pressure okay?", raj],
  ['Is Dad’s blood pressure okay?', raj],
  ['is dads bp ok', raj],
  ['How is my elderly father?', raj],
  ['How is Raj Patel doing?', raj],
  ['How can I help Mum sleep?', may],
  ['HOW IS MOM', may],
  ['ammas sugar', may],
  ['is mumma ok', may],
  ['how is appa', raj],
  ['hows my old man', raj],
  ['is the missus ok', zoe],
  ['my other half’s iron', zoe],
  ['What should my wife eat?', zoe],
  ['is zoe ok', zoe],
  ['Does my son Leo drink enough?', leo],
  ['leos steps', leo],
  ['How is Will doing?', will],
  ['is will sleeping enough', will],
  ['Will has a high ALT', will],
  ["Will's iron?", will],
  ['Will Dad be okay?', raj],
  ['What should May eat?', may],
  ['Dr Patel said that Leo needs iron', leo],
])('resolves "%s"', (question, expected) => {
  expect(resolveSubject(question, FAMILY, maya)).toEqual({ status: 'resolved', memberId: expected.id });
});

test.each([
  'Will this improve?',
  'Will walking help?',
  'How long will it take?',
  'How will exercise help?',
  'May I ask about LDL?',
  'It may be the diet',
  'What changed since May?',
  'Was the 4 May report better?',
  'What should I ask the doctor?',
  'How can I help him?',
  'My doctor said she wants a retest',
  'How much sleep does a child need?',
  'I feel he is sleeping less',
  'I am worried about his LDL',
  'I have a question about LDL',
  'I am not happy with this result',
  'What’s in today’s report?',
  'Could it be Gilbert’s syndrome?',
  'What was my doctor’s advice for him?',
])('keeps the selected member for "%s"', (question) => {
  expect(resolveSubject(question, FAMILY, raj)).toEqual({ status: 'resolved', memberId: raj.id });
});

test.each([
  'How can I lower my cholesterol?',
  'Am I drinking enough?',
  'What should I eat?',
  'I have high cholesterol',
  'I’m always tired',
  'how many steps did I do',
  'is rice bad for me',
])('resolves "%s" to the user in another member’s conversation', (question) => {
  expect(resolveSubject(question, FAMILY, raj)).toEqual({ status: 'resolved', memberId: maya.id });
});

test.each([
  ['Is my son sleeping enough?', [leo, will]],
  ['How are my parents?', [raj, may]],
  ['Compare Dad and Leo', [raj, leo]],
  ["Is my LDL better than Dad's?", [maya, raj]],
  ['How is Patel?', [maya, raj]],
  ['How is her iron?', [may, zoe]],
  ['How is my daughter?', []],
  ['Is my 8 year old’s iron low?', [leo, will]],
  ['how is my youngest', [leo, will]],
  ['Is my neighbour’s LDL high?', []],
  ['How is Priya’s sugar?', []],
  ['how is nani', []],
  ['is my stepdad ok', [raj]],
])('asks who is meant by "%s"', (question, candidates) => {
  expect(resolveSubject(question, FAMILY, raj)).toEqual({
    status: 'unclear',
    candidateIds: candidates.map(({ id }) => id),
  });
});

test('asks before taking the only other woman for "my sister"', () => {
  const rita = buildPerson('Rita', 'other', 'f');

  expect(resolveSubject('How is my sister?', [maya, rita], maya)).toEqual({
    status: 'unclear',
    candidateIds: [rita.id],
  });
});

test('prefers a member named Dad to another father', () => {
  const dad = buildPerson('Dad', 'parent', 'm');

  expect(resolveSubject('How is Dad?', [maya, raj, dad], maya)).toEqual({ status: 'resolved', memberId: dad.id });
});

test.each([
  ['Me', 'Tell me about his LDL'],
  ['Don', 'Don’t his results look better?'],
  ['Grace Low', 'His iron is low and his white cells are high'],
])('does not find a user named %s in "%s"', (name, question) => {
  expect(resolveSubject(question, [buildPerson(name, 'self', 'f'), raj], raj)).toEqual({
    status: 'resolved',
    memberId: raj.id,
  });
});

test('asks who "she" is in a woman’s own conversation', () => {
  expect(resolveSubject('Is her iron okay?', FAMILY, maya)).toEqual({
    status: 'unclear',
    candidateIds: [may.id, zoe.id],
  });
});
