import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { listUnits } from '@/domain/catalog/catalog';
import { findConversion } from '@/domain/catalog/conversion';
import { updateFields, type ReviewRow } from '@/domain/review/row';
import { applyDefinition, getRowCode, overrideRowCode } from '@/domain/review/rowCode';
import { parseRow } from '@/domain/review/rowParsing';

import { CatalogMatch } from './CatalogMatch';
import { CatalogSearch } from './CatalogSearch';
import { CatalogSuggestions } from './CatalogSuggestions';
import { ChipRow } from './ChipRow';
import { GradePreview, type GradingContext } from './GradePreview';
import { MeasurementFields } from './MeasurementFields';

const KIND_OPTIONS = [
  { value: 'number', label: 'Number' },
  { value: 'text', label: 'Text' },
] as const;

const UNKNOWN_UNIT_HINT = 'Check the unit on the report. Without one of these, Labkin can’t spot an urgent level.';

export interface RowFormProps extends GradingContext {
  initialRow: ReviewRow;
  isNew: boolean;
  /** Called on each change, valid or not. */
  onChange(row: ReviewRow): void;
  onDone(): void;
  onAddAnother(): void;
}

/** The content of the row sheet. It keeps its own copy of the row, because props reach a portal a render late. */
export function RowForm({
  initialRow,
  isNew,
  onChange,
  onDone,
  onAddAnother,
  ...gradingContext
}: RowFormProps): ReactElement {
  const [row, setRow] = useState(initialRow);
  const { markers, errors } = parseRow(row);
  const isValid = markers.length > 0;
  const [areErrorsVisible, setAreErrorsVisible] = useState(!isNew && !isValid);
  const [isNaming, setIsNaming] = useState(false);
  const [isSearching, setIsSearching] = useState(false);

  const { fields } = row;
  const code = getRowCode(row);
  const visibleErrors = areErrorsVisible ? errors : {};
  const needsUnit = fields.kind === 'number' && findConversion(code, fields.unit) === null;
  const offeredUnits = needsUnit ? listUnits(code).filter((unit) => unit !== '' && unit !== fields.unit) : [];

  function changeRow(changedRow: ReviewRow, isNameTyped = false): void {
    setIsNaming(isNameTyped);
    setRow(changedRow);
    onChange(changedRow);
  }

  function submitRow(onValid: () => void): void {
    if (isValid) onValid();
    else setAreErrorsVisible(true);
  }

  function deleteRow(): void {
    onChange({ ...row, isDeleted: true });
    onDone();
  }

  function selectCode(selectedCode: string | null): void {
    setIsSearching(false);
    changeRow(overrideRowCode(row, selectedCode));
  }

  if (isSearching) return <CatalogSearch onSelect={selectCode} onCancel={() => setIsSearching(false)} />;
  return (
    <>
      <TextField
        label="Name"
        placeholder="As on the report, such as HbA1c"
        autoCorrect={false}
        value={fields.name}
        error={visibleErrors.name}
        onChangeText={(name) => changeRow(updateFields(row, { name }), true)}
      />
      {isNaming && (
        <CatalogSuggestions
          query={fields.name}
          onSelect={(definition) => changeRow(applyDefinition(row, definition))}
        />
      )}
      <MeasurementFields row={row} errors={visibleErrors} onChange={changeRow}>
        {offeredUnits.length > 0 && (
          <ChipRow>
            {offeredUnits.map((unit) => (
              <Chip key={unit} label={unit} onPress={() => changeRow(updateFields(row, { unit }))} />
            ))}
          </ChipRow>
        )}
        {offeredUnits.length > 0 && isValid && <FieldMessage hint={UNKNOWN_UNIT_HINT} />}
      </MeasurementFields>
      <SegmentedControl
        label="Kind of result"
        options={KIND_OPTIONS}
        value={fields.kind}
        onChange={(kind) => changeRow(updateFields(row, { kind }))}
      />
      {fields.kind === 'number' && <GradePreview markers={markers} {...gradingContext} />}
      {fields.name.trim() !== '' && markers.length < 2 && !(isNew && isNaming) && (
        <CatalogMatch code={code} onSelect={selectCode} onSearch={() => setIsSearching(true)} />
      )}
      <Row isWrapping>
        {isNew ? (
          <Button
            label="Add another"
            variant="secondary"
            onPress={() => submitRow(onAddAnother)}
            style={styles.button}
          />
        ) : (
          <Button
            label="Delete"
            accessibilityLabel="Delete this result"
            variant="destructive"
            onPress={deleteRow}
            style={styles.button}
          />
        )}
        <Button label="Done" onPress={() => submitRow(onDone)} style={styles.button} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } });
