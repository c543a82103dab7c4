import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { splitWords } from '@/domain/catalog/tokens';
import type { ReviewRow, RowFields } from '@/domain/review/row';
import { getRowName } from '@/domain/review/rowCode';
import { parseRow } from '@/domain/review/rowParsing';
import { formatUnit } from '@/format/markers';

function describeReference({ kind, low, high, expectedText }: RowFields): string {
  if (kind === 'text') return expectedText ? `Expected: ${expectedText}` : 'Text result';
  if (low && high) return `${low} – ${high}`;
  if (high) return `Under ${high}`;
  return low ? `Over ${low}` : 'No range given';
}

/** The summary of a row. It opens the row's editor. */
export const ResultRow = memo(function ResultRow({
  row,
  onEdit,
}: {
  row: ReviewRow;
  onEdit(row: ReviewRow): void;
}): ReactElement {
  const { fields } = row;
  const { markers, errors } = parseRow(row);
  const isPair = markers.length > 1;
  const name = isPair ? 'Blood pressure' : getRowName(row);
  const unit = formatUnit(markers[0]?.unit ?? fields.unit);
  const nameWords = splitWords(name);
  const isRenamed = splitWords(fields.name).some((word) => !nameWords.includes(word));
  const [error] = Object.values(errors);
  const notes = [
    describeReference(fields),
    isPair && '2 results',
    markers[0]?.code === 'glucose_random' && 'not marked fasting',
  ];
  const detail = error ?? notes.filter(Boolean).join(' · ');

  return (
    <Touchable label={`Edit ${name}, ${`${fields.value} ${unit}`.trim()}, ${detail}`} onPress={() => onEdit(row)}>
      <Row style={styles.row}>
        <Row rowGap={0} isWrapping justify="flex-end" style={styles.content}>
          <Column gap={0} style={styles.names}>
            <Text variant="bodyStrong">{name}</Text>
            {isRenamed && (
              <Text variant="caption" color="secondary">
                “{fields.name}”
              </Text>
            )}
            <Text variant="caption" color={error ? 'severe' : 'secondary'}>
              {detail}
            </Text>
          </Column>
          <Row style={styles.measurement}>
            <Text variant="bodyStrong" align="right">
              {fields.value}
            </Text>
            {(fields.kind === 'number' || unit !== '') && (
              <Text variant="caption" color="secondary" style={styles.unit}>
                {unit}
              </Text>
            )}
          </Row>
        </Row>
        <Icon name={error ? 'alert-circle' : 'create-outline'} color={error ? 'severe' : 'secondary'} />
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 62, paddingVertical: 10 },
  content: { flex: 1 },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
  measurement: { maxWidth: '100%' },
  unit: { minWidth: 48 },
});
