import { findMemberPairs } from './duplicateMembers';

function buildProfile(name: string, fields = {}) {
  return { name, birthDate: '2016-04-09', sex: 'm', isOwn: false, ...fields };
}

test('asks about relatives of one birth date and sex whose names differ', () => {
  expect(findMemberPairs([buildProfile('Leo')], [buildProfile('Leonard')])).toMatchObject([{ isCertain: false }]);
});

test('pairs twins by name', () => {
  const pairs = findMemberPairs([buildProfile('Leo'), buildProfile('Max')], [buildProfile('Max'), buildProfile('Leo')]);

  expect(pairs.map(({ incoming, existing }) => [incoming.name, existing.name])).toEqual([
    ['Leo', 'Leo'],
    ['Max', 'Max'],
  ]);
});

test('does not pair relatives who share only a birth date', () => {
  expect(findMemberPairs([buildProfile('Leo')], [buildProfile('Mia', { sex: 'f' })])).toEqual([]);
});
