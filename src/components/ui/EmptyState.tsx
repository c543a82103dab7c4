import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { type Action, Button } from './Button';
import { Column } from './Column';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
}

export function EmptyState({ icon, title, message, tone, action, secondaryAction }: EmptyStateProps): ReactElement {
  return (
    <Column gap={spacing.lg} align="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={68} />
      <Column gap={6} style={styles.block}>
        <Text role="heading" variant="cardTitle" align="center">
          {title}
        </Text>
        <Text variant="subhead" color="secondary" align="center">
          {message}
        </Text>
      </Column>
      {(action ?? secondaryAction) && (
        <Column style={styles.block}>
          {action && <Button {...action} />}
          {secondaryAction && <Button {...secondaryAction} variant="secondary" />}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  block: { width: '100%', maxWidth: 300 },
});
