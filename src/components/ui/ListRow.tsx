import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';

import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { PressHandler } from './usePressHandler';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  badge?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: PressHandler;
  isDestructive?: boolean;
  hasChevron?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  value,
  badge,
  icon,
  leading,
  trailing,
  onPress,
  isDestructive = false,
  hasChevron = onPress !== undefined && !isDestructive,
  accessibilityLabel = [title, subtitle, value].filter(Boolean).join(', '),
}: ListRowProps): ReactElement {
  const content = (
    <Row gap={spacing.md} style={styles.row}>
      {icon && <IconTile icon={icon} tone={isDestructive ? 'severe' : 'accent'} />}
      {leading}
      <Row rowGap={spacing.xs} isWrapping style={styles.content}>
        <Column gap={2} style={styles.titles}>
          <Text variant="bodyStrong" color={isDestructive ? 'severe' : 'text'}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="secondary">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {value ? (
          <Text variant="subhead" color="secondary">
            {value}
          </Text>
        ) : null}
        {badge}
      </Row>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" color="secondary" size={18} />}
    </Row>
  );

  if (!onPress) return content;
  return (
    <Touchable label={accessibilityLabel} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: spacing.md },
  content: { flex: 1 },
  titles: { flexGrow: 1, flexShrink: 1 },
});
