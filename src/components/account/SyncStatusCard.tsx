import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Divider';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/format/numbers';
import { useRuntime } from '@/hooks/useRuntime';
import { useIsOnline } from '@/stores/connectivity';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { useSyncSummary } from './useSyncSummary';

export function SyncStatusCard(): ReactElement {
  const { sync } = useRuntime();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { icon, tone, title, message, lastSyncText, changeCount, downloadFraction } = useSyncSummary();
  return (
    <Card>
      <Row gap={spacing.md}>
        <IconTile icon={icon} tone={tone} size={48} />
        <Column gap={2} isFlexible>
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
          {message ? (
            <Text variant="caption" color="secondary">
              {message}
            </Text>
          ) : null}
        </Column>
      </Row>
      {downloadFraction !== null && <ProgressBar label="Download" fraction={downloadFraction} color={colors.accent} />}
      <Divider />
      <DetailRow label="Last synced" value={lastSyncText} />
      <DetailRow label="Changes waiting" value={changeCount === 0 ? 'None' : formatNumber(changeCount)} />
      <Button
        label="Sync now"
        icon="sync"
        variant="secondary"
        size="small"
        isDisabled={!isOnline}
        onPress={() => sync.getState().requestSync()}
      />
    </Card>
  );
}
