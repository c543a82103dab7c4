import { accentNames, createColors, withOpacity } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

function computeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(pair: string[]) {
  const luminances = pair.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowContrastPairs(pairs: string[][]) {
  return pairs.filter((pair) => !(computeContrastRatio(pair) >= MIN_CONTRAST_RATIO));
}

test('the contrast formula gives 21:1 for black on white', () => {
  expect(computeContrastRatio(['#000000', '#FFFFFF'])).toBeCloseTo(21);
});

describe.each(['light', 'dark'] as const)('%s scheme', (scheme) => {
  describe.each(accentNames)('%s accent', (accentName) => {
    const colors = createColors(scheme, accentName);
    const tones = Object.values(colors.tones);

    test('every text colour has enough contrast on every surface', () => {
      const textColors = [colors.text, colors.secondary, ...tones.map(({ text }) => text)];
      const surfaces = [
        colors.background,
        colors.surface,
        colors.cardTop,
        colors.cardBottom,
        colors.field,
        colors.tabBar,
      ];

      expect(findLowContrastPairs(textColors.flatMap((text) => surfaces.map((surface) => [text, surface])))).toEqual(
        [],
      );
    });

    test('every tint has enough contrast with its own, primary and secondary text', () => {
      const pairs = tones.flatMap(({ text, tint }) =>
        [text, colors.text, colors.secondary].map((color) => [color, tint]),
      );

      expect(findLowContrastPairs(pairs)).toEqual([]);
    });

    test('text on solid fills has enough contrast', () => {
      const pairs = [
        [colors.onAccent, colors.accent],
        [colors.onInverse, colors.inverse],
        [colors.text, colors.raised],
        ...tones.map(({ text }) => [colors.onInverse, text]),
      ];

      expect(findLowContrastPairs(pairs)).toEqual([]);
    });
  });
});

test('withOpacity pads the alpha channel to two digits', () => {
  expect(withOpacity('#112233', 0.02)).toBe('#11223305');
});
