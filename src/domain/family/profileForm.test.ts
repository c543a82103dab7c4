import { createProfileSchema } from './profileForm';

const schema = createProfileSchema('2027-01-09');
const profile = { name: 'Maya', birthDate: '1988-05-14', sex: 'f' };

test('normalises the whitespace in a name', () => {
  expect(schema.parse({ ...profile, name: '  Maya \n Rao ' }).name).toBe('Maya Rao');
});

test('accepts a birth date of today', () => {
  expect(schema.safeParse({ ...profile, birthDate: '2027-01-09' }).success).toBe(true);
});

test.each([
  [{ name: '   ' }, 'Enter a name.'],
  [{ name: 'a'.repeat(61) }, 'Use up to 60 characters.'],
  [{ birthDate: '' }, 'Choose a birth date.'],
  [{ birthDate: '2027-01-10' }, 'A birth date can’t be in the future.'],
  [{ birthDate: '0088-05-14' }, 'Check the year of birth.'],
  [{ sex: undefined }, 'Choose female or male.'],
])('rejects %j', (fields, expectedMessage) => {
  expect(schema.safeParse({ ...profile, ...fields }).error.issues).toMatchObject([{ message: expectedMessage }]);
});
