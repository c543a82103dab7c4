import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '@/theme/metrics';

import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

export interface LargeTitleProps {
  title: string;
  overline?: string;
  actions?: ReactNode;
}

export function LargeTitle({ title, overline, actions }: LargeTitleProps): ReactElement {
  return (
    <Column gap={0} style={styles.header}>
      {overline ? (
        <Text variant="overline" color="secondary" style={styles.overline}>
          {overline}
        </Text>
      ) : null}
      <Row style={styles.row}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        {actions}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm },
  overline: { marginBottom: -2 },
  row: { minHeight: MIN_TARGET_SIZE },
  title: { flex: 1 },
});
