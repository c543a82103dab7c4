import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { Column } from './Column';
import { Text } from './Text';

export function LoadingState({ label }: { label?: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Column gap={spacing.md} align="center" style={styles.container}>
      <ActivityIndicator accessible role="progressbar" aria-label={label ?? 'Loading'} color={colors.accent} />
      {label ? (
        <Text variant="subhead" color="secondary" align="center">
          {label}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, justifyContent: 'center', padding: spacing.xxl } });
