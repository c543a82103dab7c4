import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/theme/colors';
import { radius, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    // The outer row keeps the badge at its content's width inside a column.
    <Row style={styles.frame}>
      <Row gap={spacing.xs} style={[styles.badge, { backgroundColor: colors.tones[tone].tint }]}>
        {icon && <Icon name={icon} color={tone} size={14} />}
        <Text variant="badge" color={tone}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1 },
  badge: { flexShrink: 1, paddingHorizontal: 9, paddingVertical: spacing.xs, borderRadius: radius.button },
});
