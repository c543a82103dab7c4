import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';

import { Row } from './Row';
import { Text } from './Text';

export function SectionHeader({ title, action }: { title: string; action?: ReactNode }): ReactElement {
  return (
    <Row justify="space-between" isWrapping style={action ? styles.withAction : styles.titleOnly}>
      <Text role="heading" variant="overline" color="secondary">
        {title}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  titleOnly: { paddingTop: spacing.sm },
  // Offsets the height that the action's 44-point target adds.
  withAction: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});
