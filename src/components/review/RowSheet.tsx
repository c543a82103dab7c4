import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { BLANK_FIELDS, createRow, upsertRow, type ReviewRow } from '@/domain/review/row';

import { LineCrop } from './LineCrop';
import { RowForm, type RowFormProps } from './RowForm';

/** The row that the sheet was opened with. */
export interface RowSelection {
  row: ReviewRow;
  isNew: boolean;
}

interface RowSheetProps extends Pick<RowFormProps, 'member' | 'reportDate' | 'onChange'> {
  reportId: string;
  rows: ReviewRow[];
  selection: RowSelection;
  onSelect(selection: RowSelection | null): void;
  onRevert(rows: ReviewRow[]): void;
}

export function createNewSelection(rows: ReviewRow[]): RowSelection {
  return { row: createRow(`added-${Date.now()}-${rows.length}`, BLANK_FIELDS), isNew: true };
}

/** Adds or edits one row. Changes reach the draft as they are typed, and closing without Done reverts them. */
export function RowSheet({ reportId, rows, selection, onSelect, onRevert, ...formProps }: RowSheetProps): ReactNode {
  // A mounted sheet closes when the page viewer opens. An unmounted one comes back with its edits.
  const isFocused = useIsFocused();
  if (!isFocused) return null;

  const { row, isNew } = selection;
  const currentRow = rows.find(({ id }) => id === row.id) ?? row;
  const isDirty = currentRow !== row;

  function closeSheet(): void {
    if (isDirty) onRevert(isNew ? rows.filter(({ id }) => id !== row.id) : upsertRow(rows, row));
    onSelect(null);
  }

  return (
    <Sheet
      title={isNew ? 'Add a result' : 'Edit result'}
      subtitle={formProps.member.name}
      isDirty={isDirty}
      onClose={closeSheet}
    >
      <LineCrop reportId={reportId} row={row} />
      <RowForm
        key={row.id}
        {...formProps}
        initialRow={currentRow}
        isNew={isNew}
        onDone={() => onSelect(null)}
        onAddAnother={() => onSelect(createNewSelection(rows))}
      />
    </Sheet>
  );
}
