import { matchesQuery, searchCatalog } from './search';

test.each([
  ['sgpt', 'alt'],
  ['glucose', 'glucose_random'],
  ['hemog', 'hemoglobin'],
  ['vit d', 'vitamin_d'],
  ['HARNSAURE', 'uric_acid'],
  ['肌酐', 'creatinine'],
])('ranks the best match for %j first', (query, expected) => {
  expect(searchCatalog(query)[0].code).toBe(expected);
});

test.each(['', '(', 'zzzz'])('suggests nothing for %j', (query) => {
  expect(searchCatalog(query)).toEqual([]);
});

test.each([
  ['sgpt', true],
  ['liver', true],
  ['', true],
  ['iron', false],
])('matches ALT against %j: %s', (query, expected) => {
  expect(matchesQuery({ code: 'alt', name: 'ALT' }, query)).toBe(expected);
});

test('matches an unknown marker by its printed name', () => {
  expect(matchesQuery({ code: 'custom:blood:zinc', name: 'Serum zinc' }, 'zin')).toBe(true);
});
