import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { getTextColor, type TextColor } from '@/theme/colors';
import { getMaxFontScale, type TextVariant, textVariants } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for numbers that change or align. */
  isTabular?: boolean;
};

export function Text({ variant = 'body', color = 'text', align, isTabular, style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...props}
      style={[
        textVariants[variant],
        { color: getTextColor(colors, color), textAlign: align, flexShrink: 1 },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
