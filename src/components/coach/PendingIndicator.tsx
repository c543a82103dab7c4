import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/stores/connectivity';
import { useTheme } from '@/theme/useTheme';

export function PendingIndicator({ label, offlineLabel }: { label: string; offlineLabel: string }): ReactElement {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  return (
    <Row>
      {isOnline ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon name="cloud-offline-outline" color="secondary" />
      )}
      <Text variant="subhead" color="secondary" aria-live="polite">
        {isOnline ? label : offlineLabel}
      </Text>
    </Row>
  );
}
