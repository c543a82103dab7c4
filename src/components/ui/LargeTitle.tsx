import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';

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
    <Row style={styles.row}>
      <Column gap={2} isFlexible>
        {overline ? (
          <Text variant="overline" color="secondary">
            {overline}
          </Text>
        ) : null}
        <Text role="heading" variant="title">
          {title}
        </Text>
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 52, paddingTop: spacing.sm } });
