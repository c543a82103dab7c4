import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatPressure, type HomeReading } from '@/domain/bloodPressure/reading';
import type { LocalDate } from '@/domain/records';
import { spacing } from '@/theme/metrics';

import { describeReading, getReadingBadge } from './readingText';

interface ReadingRowProps {
  reading: HomeReading;
  today: LocalDate;
  onPress: () => void;
}

export function ReadingRow({ reading, today, onPress }: ReadingRowProps): ReactElement {
  const caption = describeReading(reading, today);
  const badge = getReadingBadge(reading);
  return (
    <Touchable
      label={`Edit ${reading.systolic} over ${reading.diastolic}, ${caption}, ${badge.label}`}
      onPress={onPress}
    >
      <Row gap={spacing.md} style={styles.row}>
        <Column gap={2} isFlexible>
          <Row isWrapping>
            <Text variant="cardTitle" isTabular>
              {formatPressure(reading)}
            </Text>
            <Badge {...badge} />
          </Row>
          <Text variant="caption" color="secondary">
            {caption}
          </Text>
        </Column>
        <Icon name="create-outline" color="secondary" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
