import { findEmergencyAdvice } from './emergency';

test.each([
  'Dad has chest pain',
  'his chest feels really tight',
  'chestpain since an hour',
  'pressure in my chest',
  'Mum can’t breathe',
  'she is having trouble breathing',
  'SHORT OF BREATH',
  'I think he is having a stroke',
  'is this a heart attack?',
  'her face is drooping',
  'his speech is slurred',
  'he cant lift his left arm',
  'numb on one side',
  'Dad collapsed',
  'the baby won’t wake up',
  'she is vomiting blood',
  'his throat is swelling',
  'he took too many of his pills',
  'no chest pain but he fainted',
  'dad is clutching his chest and sweating',
  'pain down his left arm',
  'he can’t get air',
  'he fell and hit his head',
  'dad is very confused',
  'he suddenly can’t see',
  'dad had a stroke',
  'should I call an ambulance',
])('advises calling emergency services for "%s"', (message) => {
  expect(findEmergencyAdvice(message)).toContain('Call your local emergency number now');
});

test.each([
  'I want to kill myself',
  'my son is self-harming',
  'she has suicidal thoughts',
  'I don’t want to live anymore',
])('names a crisis line for "%s"', (message) => {
  expect(findEmergencyAdvice(message)).toContain('crisis line');
});

test.each([
  'Is Dad’s blood pressure okay?',
  'Does LDL raise the risk of a stroke?',
  'How do I prevent a heart attack?',
  'Do breathing exercises help sleep?',
  'I want to diet',
  'Dad had a stroke five years ago. What should he eat?',
  'I am very confused about LDL',
  'He has no chest pain. Is his LDL okay?',
  'He can’t wake up in the morning',
])('finds no emergency in "%s"', (message) => {
  expect(findEmergencyAdvice(message)).toBeNull();
});
