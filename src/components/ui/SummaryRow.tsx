import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';

import { Badge } from './Badge';
import { Column } from './Column';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { PressHandler } from './usePressHandler';

interface SummaryRowProps {
  label: string;
  value: string;
  badge?: ComponentProps<typeof Badge> | null;
  onPress: PressHandler;
}

/** A ListGroup row that shows one labelled value and opens its details. */
export function SummaryRow({ label, value, badge, onPress }: SummaryRowProps): ReactElement {
  return (
    <Touchable label={[label, value, badge?.label].filter(Boolean).join(', ')} onPress={onPress}>
      <Row style={styles.row}>
        <Row justify="space-between" isWrapping style={styles.content}>
          <Column gap={2} style={styles.text}>
            <Text variant="overline" color="secondary">
              {label}
            </Text>
            <Text variant="cardTitle">{value}</Text>
          </Column>
          {badge && <Badge {...badge} />}
        </Row>
        <Icon name="chevron-forward" color="secondary" size={18} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  content: { flex: 1 },
  text: { flexShrink: 1 },
});
