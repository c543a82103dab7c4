import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';

import { type Action, Button } from './Button';
import { Column } from './Column';
import { Intro, type IntroProps } from './Intro';

interface EmptyStateProps extends IntroProps {
  action?: Action;
  secondaryAction?: Action;
}

export function EmptyState({ action, secondaryAction, ...intro }: EmptyStateProps): ReactElement {
  return (
    <Column gap={spacing.xs} align="center" style={styles.container}>
      <Intro {...intro} />
      {(action ?? secondaryAction) && (
        <Column style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button {...secondaryAction} variant="secondary" />}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingTop: spacing.md, paddingBottom: spacing.xl },
  actions: { width: '100%', maxWidth: 332, paddingHorizontal: spacing.lg },
});
