import type { TextStyle } from 'react-native';

const REGULAR = 'Inter_400Regular';
const SEMIBOLD = 'Inter_600SemiBold';
const BOLD = 'Inter_700Bold';

export const textVariants = {
  hero: { fontFamily: BOLD, fontSize: 48, lineHeight: 56, letterSpacing: -1.2 },
  title: { fontFamily: BOLD, fontSize: 30, lineHeight: 36, letterSpacing: -0.7 },
  value: { fontFamily: BOLD, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: SEMIBOLD, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  cardTitle: { fontFamily: SEMIBOLD, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: REGULAR, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  bodyStrong: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  subhead: { fontFamily: REGULAR, fontSize: 14, lineHeight: 20 },
  subheadStrong: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 16 },
  overline: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 16, letterSpacing: 0.6, textTransform: 'uppercase' },
  micro: { fontFamily: SEMIBOLD, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** Body text scales to 200%. Display sizes scale less, as they do in both platforms' own text styles. */
export function getMaxFontScale(variant: TextVariant): number {
  return textVariants[variant].fontSize >= 22 ? 1.4 : 2;
}
