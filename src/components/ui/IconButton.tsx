import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';

import type { TextColor } from '@/theme/colors';
import { MIN_TARGET_SIZE, radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type IconButtonVariant = 'neutral' | 'tinted' | 'primary' | 'plain';

type IconButtonProps = Required<Action> &
  Pick<PressableProps, 'onLongPress' | 'onPressOut'> & {
    variant?: IconButtonVariant;
    color?: TextColor;
    iconSize?: number;
    isDisabled?: boolean;
  };

const ICON_COLORS: Record<IconButtonVariant, TextColor> = {
  neutral: 'text',
  tinted: 'accent',
  primary: 'onAccent',
  plain: 'secondary',
};

export function IconButton({
  icon,
  variant = 'neutral',
  color = ICON_COLORS[variant],
  iconSize = 22,
  isDisabled,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...props} disabled={isDisabled} style={[styles.button, styles[variant], isDisabled && styles.disabled]}>
      <Icon name={icon} color={color} size={iconSize} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  neutral: { backgroundColor: colors.track },
  tinted: { backgroundColor: colors.tones.accent.tint },
  primary: { backgroundColor: colors.accent },
  plain: {},
  disabled: { opacity: 0.35 },
}));
