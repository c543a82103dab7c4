import { findMentions } from './mentions';

test.each([
  ['Is Dad’s blood pressure okay?', ['systolic_bp', 'diastolic_bp']],
  ['what does SGPT mean', ['alt']],
  ['Is my LDL cholesterol high?', ['ldl']],
  ['Should Mum take vitamin D?', ['vitamin_d']],
  ['What is haemoglobin A1c?', ['hba1c']],
  ['我的尿酸高吗', ['uric_acid']],
])('finds the markers in %j', (question, codes) => {
  expect(findMentions(question)).toEqual({ codes, panels: [] });
});

test.each([
  ['How are her kidneys?', 'kidney'],
  ['Is my cholesterol okay?', 'lipids'],
])('finds the panel in %j', (question, panel) => {
  expect(findMentions(question).panels).toEqual([panel]);
});

test('ignores aliases that are ordinary words or units', () => {
  expect(findMentions('Gran got 5 mg on Mon, is salt ok?')).toEqual({ codes: [], panels: [] });
});
