import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { formatCount } from '@/format/text';
import type { ReportPage } from '@/storage/repositories/reportPages';
import { useTheme } from '@/theme/useTheme';

export type ExtractionStage = 'offline' | 'queued' | 'reading' | 'retrying';

/** A stage without an icon shows a spinner. */
const STAGES: Record<ExtractionStage, { title: string; subtitle: string; icon?: IconName }> = {
  offline: {
    title: 'Waiting for a connection',
    subtitle: 'Reading starts by itself when you’re back online.',
    icon: 'cloud-offline',
  },
  queued: { title: 'Waiting for its turn', subtitle: 'Another report is being read first.', icon: 'time' },
  reading: { title: 'Sending and reading', subtitle: 'A photo takes longer than a PDF.' },
  retrying: { title: 'Trying again', subtitle: 'Labkin’s server was busy or couldn’t be reached.' },
};

export function ExtractionSteps({ stage, pages }: { stage: ExtractionStage; pages: ReportPage[] }): ReactElement {
  const { colors } = useTheme();
  const { icon, ...text } = STAGES[stage];
  // The page count of a PDF is unknown until the server has opened it.
  const noun = pages.every(({ isImage }) => isImage) ? 'page' : 'file';
  return (
    <ListGroup>
      <ListRow
        title={`${formatCount(pages.length, noun)} kept on this phone`}
        leading={<IconTile icon="checkmark" tone="normal" />}
      />
      <ListRow
        {...text}
        leading={
          icon ? (
            <IconTile icon={icon} tone="mild" />
          ) : (
            <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />
          )
        }
      />
      <ListRow
        title="You check the results"
        subtitle="Nothing is saved until you confirm."
        leading={<IconTile icon="eye-outline" tone="neutral" />}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ spinner: { width: 34 } });
