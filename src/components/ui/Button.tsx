import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { getTextColor, type TextColor } from '@/theme/colors';
import { MIN_TARGET_SIZE, radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { type PressHandler, usePressHandler } from './usePressHandler';

type ButtonVariant = 'primary' | 'secondary' | 'neutral' | 'destructive' | 'text';

export interface Action {
  label: string;
  onPress: PressHandler;
  icon?: IconName;
}

type ButtonProps = Action & {
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers where the visible text needs its surroundings. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

const LABEL_COLORS: Record<ButtonVariant, TextColor> = {
  primary: 'onAccent',
  secondary: 'accent',
  neutral: 'text',
  destructive: 'severe',
  text: 'accent',
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { handlePress, isPending } = usePressHandler(onPress);
  const isBusy = isLoading || isPending;
  const isCompact = size === 'small' || variant === 'text';
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      label={accessibilityLabel}
      onPress={handlePress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[size], styles[variant], isDisabled && styles.disabled, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={getTextColor(colors, color)} />}
      {!isBusy && icon && <Icon name={icon} color={color} size={isCompact ? 18 : 20} />}
      <Text variant={isCompact ? 'subheadStrong' : 'bodyStrong'} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  regular: { minHeight: 52 },
  small: { minHeight: MIN_TARGET_SIZE },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.tones.accent.tint },
  neutral: { backgroundColor: colors.track },
  destructive: { backgroundColor: colors.tones.severe.tint },
  text: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, paddingHorizontal: 0, gap: spacing.xs },
  disabled: { opacity: 0.45 },
}));
