import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { describeWarnings } from '@/domain/review/messages';
import { updateFields, type ReviewRow } from '@/domain/review/row';
import { isMeasurementEdited, isUnparsedLine, isUnverified } from '@/domain/review/rowStatus';
import { getRowName } from '@/domain/review/rowCode';
import { parseRow } from '@/domain/review/rowParsing';
import { dataColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { ChipRow } from './ChipRow';
import { LineCrop } from './LineCrop';
import { MeasurementFields } from './MeasurementFields';

interface WarningCardProps {
  reportId: string;
  row: ReviewRow;
  onChange(row: ReviewRow): void;
  onEdit(row: ReviewRow): void;
}

/** A row that may be misread, with its line of the page and its fields. */
export function WarningCard({ reportId, row, onChange, onEdit }: WarningCardProps): ReactElement {
  const name = getRowName(row);
  const { markers, errors } = parseRow(row);
  const isValid = markers.length > 0;
  const isResolved = isValid && !isUnverified(row);
  const suggestedValue = row.extraction?.suggestedValue;

  return (
    <Card borderColor={isResolved ? undefined : dataColors.mild} style={styles.card}>
      <Row gap={0} style={styles.header}>
        <Text role="heading" variant="cardTitle" style={styles.name}>
          {name}
        </Text>
        <IconButton
          label={`Edit ${name}`}
          icon="create-outline"
          variant="plain"
          iconSize={20}
          onPress={() => onEdit(row)}
        />
        <IconButton
          label={`Delete ${name}`}
          icon="trash-outline"
          variant="plain"
          iconSize={20}
          onPress={() => onChange({ ...row, isDeleted: true })}
        />
      </Row>
      <LineCrop reportId={reportId} row={row} />
      <Row gap={6}>
        <Icon name="help-circle" color={isResolved ? 'secondary' : 'mild'} size={16} />
        <Text variant="caption" color={isResolved ? 'secondary' : 'mild'}>
          {describeWarnings(row.extraction?.warnings ?? [])}
        </Text>
      </Row>
      <MeasurementFields row={row} errors={isUnparsedLine(row) ? {} : errors} rowName={name} onChange={onChange} />
      {(isValid || Boolean(suggestedValue)) && (
        <ChipRow>
          {isResolved && (
            <>
              <Icon name="checkmark-circle" color="normal" size={18} />
              <Text variant="subheadStrong" color="normal">
                {isMeasurementEdited(row) ? 'Corrected' : 'Checked'}
              </Text>
            </>
          )}
          {!isResolved && suggestedValue ? (
            <Chip
              label={`Use ${suggestedValue}`}
              accessibilityLabel={`Use ${suggestedValue} for ${name}`}
              icon="swap-horizontal"
              onPress={() => onChange(updateFields(row, { value: suggestedValue }))}
            />
          ) : null}
          {!isResolved && isValid && (
            <Chip
              label="Matches the page"
              accessibilityLabel={`${name} matches the page`}
              icon="checkmark"
              onPress={() => onChange({ ...row, isVerified: true })}
            />
          )}
        </ChipRow>
      )}
    </Card>
  );
}

// The negative margins offset the height that 44-point targets add.
const styles = StyleSheet.create({
  card: { gap: 10, marginBottom: spacing.md },
  header: { marginTop: -spacing.md, marginBottom: -spacing.sm, marginRight: -spacing.md },
  name: { flex: 1, paddingVertical: spacing.sm },
});
