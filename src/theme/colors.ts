import type { MemberColor } from '@/domain/records';

export type ColorScheme = 'light' | 'dark';
export type Tone = 'neutral' | 'accent' | 'normal' | 'mild' | 'moderate' | 'severe';
export type TextColor = 'text' | 'secondary' | 'onAccent' | 'onInverse' | Tone;

/** A text colour and the tinted background on which it reaches a contrast of 4.5:1. */
interface ToneColors {
  text: string;
  tint: string;
}

export const accentNames = ['green', 'blue', 'teal', 'purple', 'pink', 'orange'] as const;
export type AccentName = (typeof accentNames)[number];

const accents: Record<AccentName, Record<ColorScheme, ToneColors & { onAccent: string }>> = {
  green: {
    light: { text: '#23793A', tint: '#E8F5E9', onAccent: '#FFFFFF' },
    dark: { text: '#6FD07F', tint: '#1A3520', onAccent: '#0D2412' },
  },
  blue: {
    light: { text: '#1663C0', tint: '#E4F0FD', onAccent: '#FFFFFF' },
    dark: { text: '#7DB9FF', tint: '#172C47', onAccent: '#0A1E38' },
  },
  teal: {
    light: { text: '#00746B', tint: '#DFF4F1', onAccent: '#FFFFFF' },
    dark: { text: '#55D2C3', tint: '#133431', onAccent: '#052522' },
  },
  purple: {
    light: { text: '#7540C4', tint: '#F1EAFC', onAccent: '#FFFFFF' },
    dark: { text: '#C3A4FF', tint: '#2E2247', onAccent: '#20103D' },
  },
  pink: {
    light: { text: '#B82467', tint: '#FCE8F1', onAccent: '#FFFFFF' },
    dark: { text: '#FF97C4', tint: '#421C2E', onAccent: '#380A1F' },
  },
  orange: {
    light: { text: '#A84D00', tint: '#FFEFDE', onAccent: '#FFFFFF' },
    dark: { text: '#FFB067', tint: '#3F2912', onAccent: '#331900' },
  },
};

const lightPalette = {
  background: '#F7F8FA',
  /** Sheets and dialogs. */
  surface: '#FFFFFF',
  /** The flat equivalent of the card gradient. */
  card: '#FDFDFE',
  cardTop: '#FFFFFF',
  cardBottom: '#F9F9FC',
  field: '#FFFFFF',
  fieldBorder: '#D3D7DF',
  /** The selected segment of a segmented control. */
  raised: '#FFFFFF',
  text: '#1A1A2E',
  secondary: '#5F6675',
  border: '#E5E7EB',
  track: '#ECEEF2',
  inverse: '#1A1A2E',
  onInverse: '#FFFFFF',
  tabBar: '#F1F2F5',
  switchTrack: '#C4C9D3',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.48)',
  cardShadow: '0 3px 12px rgba(26, 26, 46, 0.06)',
  floatingShadow: '0 6px 20px rgba(26, 26, 46, 0.16)',
  tones: {
    neutral: { text: '#5F6675', tint: '#ECEEF2' },
    normal: { text: '#23793A', tint: '#E8F5E9' },
    mild: { text: '#836000', tint: '#FFF6D6' },
    moderate: { text: '#AD4A00', tint: '#FFEDDD' },
    severe: { text: '#BE1E2D', tint: '#FEE7E7' },
  },
};

const darkPalette: typeof lightPalette = {
  background: '#151517',
  surface: '#1F1F22',
  card: '#29292C',
  cardTop: '#2D2D31',
  cardBottom: '#242427',
  field: '#1C1C1F',
  fieldBorder: '#4A4A52',
  raised: '#5A5A62',
  text: '#F2F2F7',
  secondary: '#A6A6AF',
  border: '#38383D',
  track: '#3A3A40',
  inverse: '#F2F2F7',
  onInverse: '#151517',
  tabBar: '#2B2B2F',
  switchTrack: '#5A5A62',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.64)',
  cardShadow: '0 3px 12px rgba(0, 0, 0, 0.24)',
  floatingShadow: '0 6px 20px rgba(0, 0, 0, 0.48)',
  tones: {
    neutral: { text: '#A6A6AF', tint: '#3A3A40' },
    normal: { text: '#6FD07F', tint: '#1A3520' },
    mild: { text: '#F2CB52', tint: '#3A3112' },
    moderate: { text: '#FFA561', tint: '#402711' },
    severe: { text: '#FF8D88', tint: '#431C1D' },
  },
};

export type Colors = Omit<typeof lightPalette, 'tones'> & {
  accent: string;
  onAccent: string;
  tones: Record<Tone, ToneColors>;
};

export function createColors(scheme: ColorScheme, accentName: AccentName): Colors {
  const palette = scheme === 'dark' ? darkPalette : lightPalette;
  const { text, tint, onAccent } = accents[accentName][scheme];
  return { ...palette, accent: text, onAccent, tones: { ...palette.tones, accent: { text, tint } } };
}

export function getTextColor(colors: Colors, color: TextColor): string {
  switch (color) {
    case 'text':
    case 'secondary':
    case 'onAccent':
    case 'onInverse':
      return colors[color];
    default:
      return colors.tones[color].text;
  }
}

/** Fills for charts and icons. They ignore the scheme and the accent, and lack the contrast that text needs. */
export const dataColors = {
  normal: '#4CAF50',
  mild: '#F2C230',
  moderate: '#F58A2E',
  severe: '#E5484D',
  ungraded: '#8B91A0',
  sleep: '#6E6BF2',
  water: '#2196F3',
  steps: '#12A594',
  weight: '#B05BD6',
  streak: '#F2762E',
};

export const memberColors: Record<MemberColor, string> = {
  green: '#4CAF50',
  blue: '#3B8BEB',
  pink: '#D9559B',
  orange: '#F59E2B',
  purple: '#9566E8',
  teal: '#12A594',
  red: '#E5605A',
  yellow: '#D9B516',
};

/** The colours of the app icon. */
export const brandColors = { background: '#23793A', foreground: '#FFFFFF' };

/** Appends an alpha channel to a `#RRGGBB` colour. */
export function withOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}
