import type { ReactElement } from 'react';

import { MIN_TARGET_SIZE, radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = Action & { accessibilityLabel?: string };

export function Chip({ label, onPress, icon, accessibilityLabel = label }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={accessibilityLabel} onPress={onPress} style={styles.target}>
      <Row gap={spacing.xs} justify="center" style={styles.chip}>
        {icon && <Icon name={icon} color="accent" size={16} />}
        <Text variant="captionStrong" color="accent">
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.tones.accent.tint,
  },
}));
