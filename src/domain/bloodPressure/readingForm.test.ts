import * as fc from 'fast-check';

import { applyReadingInput, createReadingSchema } from './readingForm';

const EMPTY_TEXTS = { systolic: '', diastolic: '', pulse: '' };
const schema = createReadingSchema('1958-12-28', '2027-01-09');

function parseForm(fields) {
  return schema.safeParse({ systolic: '148', diastolic: '92', pulse: '', date: null, ...fields });
}

function typeCharacters(characters) {
  let state = { texts: EMPTY_TEXTS, focusedField: 'systolic' };
  for (const character of characters) {
    state = applyReadingInput(state.texts, state.focusedField, state.texts[state.focusedField] + character);
  }
  return state.texts;
}

describe('applyReadingInput', () => {
  test.each(['148/92', '148 / 92', '148 92', '148-92', '148 over 92', '148/92 mmHg', '14892', ' 148/92 '])(
    'splits pasted %j into both pressures',
    (text) => {
      expect(applyReadingInput(EMPTY_TEXTS, 'systolic', text).texts).toEqual({
        systolic: '148',
        diastolic: '92',
        pulse: '',
      });
    },
  );

  test('splits any reading typed key by key, with or without the slash', () => {
    const arbitraries = [
      fc.integer({ min: 50, max: 299 }),
      fc.constantFrom('', '/', ' / '),
      fc.integer({ min: 25, max: 200 }),
    ];
    const property = fc.property(...arbitraries, (systolic, separator, diastolic) => {
      expect(typeCharacters(`${systolic}${separator}${diastolic}`)).toEqual({
        systolic: String(systolic),
        diastolic: String(diastolic),
        pulse: '',
      });
    });
    fc.assert(property, { seed: 1 });
  });

  test('takes a third number as the pulse', () => {
    expect(typeCharacters('148/92/70').pulse).toBe('70');
  });

  test('keeps the focus and the other fields while the systolic pressure is corrected', () => {
    expect(applyReadingInput({ systolic: '14', diastolic: '92', pulse: '70' }, 'systolic', '142')).toEqual({
      texts: { systolic: '142', diastolic: '92', pulse: '70' },
      focusedField: 'systolic',
    });
  });

  test('leaves text with more numbers than fields for validation to refuse', () => {
    expect(applyReadingInput(EMPTY_TEXTS, 'pulse', '148/92').texts.pulse).toBe('148/92');
  });
});

describe('createReadingSchema', () => {
  test('reads a blank pulse as null', () => {
    expect(parseForm({ pulse: '' }).data.pulse).toBeNull();
  });

  test('dates a reading without a date today', () => {
    expect(parseForm({}).data).toEqual({ systolic: 148, diastolic: 92, pulse: null, date: '2027-01-09' });
  });

  test.each([
    [{ systolic: ' ' }, 'Enter the systolic pressure, the top number.'],
    [{ systolic: '14,8' }, 'Systolic must be a whole number from 50 to 300.'],
    [{ diastolic: '9' }, 'Diastolic must be a whole number from 25 to 200.'],
    [{ pulse: 'fast' }, 'Pulse must be a whole number from 25 to 250.'],
    [
      { systolic: '92', diastolic: '148' },
      'Diastolic must be lower than systolic. Check the order of the two numbers.',
    ],
    [{ date: '2027-01-10' }, 'A reading can’t be in the future.'],
    [{ date: '1958-12-27' }, 'A reading can’t be from before the birth date.'],
  ])('refuses %j', (fields, expectedMessage) => {
    expect(parseForm(fields).error.issues.map(({ message }) => message)).toEqual([expectedMessage]);
  });
});
