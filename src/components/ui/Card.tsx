import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

export interface CardProps {
  children: ReactNode;
  borderColor?: string;
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, borderColor, isPadded = true, style }: CardProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.card, isPadded && styles.padded, { borderColor: borderColor ?? colors.border }, style]}>
      <LinearGradient colors={[colors.cardTop, colors.cardBottom]} style={[StyleSheet.absoluteFill, styles.gradient]} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderRadius: radius.card, borderWidth: 1, backgroundColor: colors.card, boxShadow: colors.cardShadow },
  padded: { padding: spacing.lg, gap: spacing.md },
  gradient: { borderRadius: radius.card - 1, pointerEvents: 'none' },
}));
