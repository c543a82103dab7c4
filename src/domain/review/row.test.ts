import { formatFieldNumber } from './row';

describe('in a locale with a decimal comma', () => {
  beforeAll(() => {
    const { NumberFormat } = Intl;
    jest.spyOn(Intl, 'NumberFormat').mockImplementation((_locale, options) => new NumberFormat('de-DE', options));
  });

  afterAll(() => jest.restoreAllMocks());

  test('formats a field with the comma', () => {
    expect(formatFieldNumber(5.4)).toBe('5,4');
  });

  test('formats a field with a point where the comma could be digit grouping', () => {
    expect(formatFieldNumber(1.025)).toBe('1.025');
  });
});
