import type { ReactElement, ReactNode } from 'react';
import { Platform, useWindowDimensions, type KeyboardTypeOptions } from 'react-native';

import { Column } from '@/components/ui/Column';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import { updateFields, type ReviewRow } from '@/domain/review/row';
import type { RowErrors } from '@/domain/review/rowParsing';
import { spacing } from '@/theme/metrics';

type FieldName = Exclude<keyof RowErrors, 'name'>;

// A decimal pad lacks the minus sign on iOS, and the <, > and / of a value on both platforms.
// Android's visible-password keyboard has them, with a row of digits.
const VALUE_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';
const BOUND_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

const FIELDS: Record<FieldName, { label: string; keyboardType: KeyboardTypeOptions; compactLength: number }> = {
  value: { label: 'Value', keyboardType: VALUE_KEYBOARD, compactLength: 4 },
  unit: { label: 'Unit', keyboardType: 'default', compactLength: 7 },
  low: { label: 'Low', keyboardType: BOUND_KEYBOARD, compactLength: 4 },
  high: { label: 'High', keyboardType: BOUND_KEYBOARD, compactLength: 4 },
  expectedText: { label: 'Expected', keyboardType: 'default', compactLength: 0 },
};

const NUMBER_FIELD_NAMES: FieldName[] = ['value', 'unit', 'low', 'high'];
const MIN_COMPACT_WINDOW_WIDTH = 375;
const COMPACT_UNIT_FLEX = 1.4;

interface MeasurementFieldsProps {
  row: ReviewRow;
  errors: RowErrors;
  /** For a screen that shows several rows: names the row in each field's label, and uses one line where that fits. */
  rowName?: string;
  onChange(row: ReviewRow): void;
  /** Shown under the line that has the unit. */
  children?: ReactNode;
}

function arrangeFields({ fields }: ReviewRow, isCompact: boolean): FieldName[][] {
  if (fields.kind === 'text') return [['value', 'expectedText']];
  return isCompact ? [NUMBER_FIELD_NAMES] : [NUMBER_FIELD_NAMES.slice(0, 2), NUMBER_FIELD_NAMES.slice(2)];
}

/** The value, unit and range of a numeric row, or the text and expected text of a text row. */
export function MeasurementFields({ row, errors, rowName, onChange, children }: MeasurementFieldsProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  // The initial text decides, so that the fields do not move while the user types.
  const isTextShort = NUMBER_FIELD_NAMES.every((name) => row.initialFields[name].length <= FIELDS[name].compactLength);
  const isCompact = rowName !== undefined && isTextShort && width / fontScale >= MIN_COMPACT_WINDOW_WIDTH;

  return (
    <Column gap={spacing.md}>
      {arrangeFields(row, isCompact).map((names) => (
        <Column key={names[0]} gap={6}>
          <Row align="flex-end">
            {names.map((name) => (
              <TextField
                key={name}
                label={FIELDS[name].label}
                accessibilityLabel={rowName && `${FIELDS[name].label} of ${rowName}`}
                variant={name === 'value' ? 'bodyStrong' : 'body'}
                value={row.fields[name]}
                isInvalid={name in errors}
                keyboardType={row.fields.kind === 'text' ? 'default' : FIELDS[name].keyboardType}
                autoCapitalize="none"
                autoCorrect={false}
                onChangeText={(text) => onChange(updateFields(row, { [name]: text }))}
                containerStyle={{ flex: isCompact && name === 'unit' ? COMPACT_UNIT_FLEX : 1 }}
              />
            ))}
          </Row>
          {[...new Set(names.flatMap((name) => errors[name] ?? []))].map((error) => (
            <FieldMessage key={error} error={error} />
          ))}
          {names.includes('unit') && children}
        </Column>
      ))}
    </Column>
  );
}
