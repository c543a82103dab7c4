import { CATALOG } from '@/domain/catalog/catalog';
import { findTopic } from './topic';

test('recognizes every catalog marker by its display name', () => {
  const missedNames = CATALOG.filter(
    ({ code, name }) => code !== 'bmi' && !findTopic([`What does his ${name} mean?`], []).codes.includes(code),
  );

  expect(missedNames.map(({ name }) => name)).toEqual([]);
});

test.each([
  [['How is his LDL?', 'Why is it high?'], ['ldl']],
  [['How is his LDL?', 'why?', 'Will this improve?'], ['ldl']],
  [['How is his LDL?', 'What changed since the last report?'], []],
  [['How is his LDL?', 'Is it raining?'], []],
])('carries the subject of %j over as %j', (questions, expectedCodes) => {
  expect(findTopic(questions, []).codes).toEqual(expectedCodes);
});
