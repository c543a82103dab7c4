import type { ReactElement } from 'react';

import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ActionTileProps = Required<Action> & { isPrimary?: boolean };

/** An icon above a label. Tiles in one row share its width equally. */
export function ActionTile({ label, icon, onPress, isPrimary }: ActionTileProps): ReactElement {
  const styles = useStyles();
  const color = isPrimary ? 'onAccent' : 'accent';
  return (
    <Touchable label={label} onPress={onPress} style={[styles.tile, isPrimary && styles.primary]}>
      <Icon name={icon} color={color} size={22} />
      <Text variant="captionStrong" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    backgroundColor: colors.tones.accent.tint,
  },
  primary: { backgroundColor: colors.accent },
}));
