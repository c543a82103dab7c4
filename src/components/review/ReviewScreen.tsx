import { router } from 'expo-router';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import type { FlatList } from 'react-native';

import { DiscardReportButton } from '@/components/scan/DiscardReportButton';
import { PageErrorBanners } from '@/components/scan/PageErrorBanners';
import { useDraftActions } from '@/components/scan/useDraftActions';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { StackListScreen } from '@/components/ui/StackListScreen';
import { selectReportDate, validateReportDate } from '@/domain/review/reportDate';
import { upsertRow, type ReviewRow } from '@/domain/review/row';
import { listIncludedRows } from '@/domain/review/rowStatus';
import { getRowName } from '@/domain/review/rowCode';
import { countResults, isRowValid } from '@/domain/review/rowParsing';
import { formatLongDate } from '@/format/dates';
import { formatCount } from '@/format/text';
import { useToday } from '@/hooks/useToday';
import type { ReportCapture } from '@/storage/queries/reportCapture';

import { ReportDateField } from './ReportDateField';
import { buildReviewItems, type ReviewItem } from './reviewItems';
import { ReviewListItem } from './ReviewListItem';
import { createNewSelection, RowSheet, type RowSelection } from './RowSheet';
import { UndoBar } from './UndoBar';
import { useReviewDraft } from './useReviewDraft';
import { useSaveReport } from './useSaveReport';

/** Reviews extracted rows, takes typed ones, and edits a saved report. */
export function ReviewScreen({ capture }: { capture: ReportCapture }): ReactElement {
  const { reportId, member, pages, draft, savedReport } = capture;
  // Fixed at mount, because confirming a new report makes it a saved one before this screen closes.
  const [isEdit] = useState(savedReport !== null);
  const [values, changeValues] = useReviewDraft(capture);
  const [selection, setSelection] = useState<RowSelection | null>(null);
  const [deletedRow, setDeletedRow] = useState<ReviewRow | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const listRef = useRef<FlatList<ReviewItem>>(null);
  const saveReport = useSaveReport(capture, values, isEdit);
  const { changePages } = useDraftActions();
  const today = useToday();

  const { rows } = values;
  const dateSelection = selectReportDate(
    values.reportDate ?? savedReport?.reportDate ?? null,
    draft?.dateCandidates ?? [],
    today,
  );
  const { date } = dateSelection;
  const dateError = validateReportDate(date, member, today);
  const resultCount = countResults(rows);
  const confirmLabel = resultCount > 0 ? `Confirm ${formatCount(resultCount, 'result')}` : 'Confirm';
  const changePagesAction = { label: 'Change pages', onPress: () => changePages(capture) };

  const editRow = useCallback((row: ReviewRow) => setSelection({ row, isNew: false }), []);

  function addRow(): void {
    setSelection(createNewSelection(rows));
  }

  function changeRow(row: ReviewRow): void {
    setDeletedRow(row.isDeleted ? row : null);
    changeValues({ rows: upsertRow(rows, row) });
  }

  async function submitReport(): Promise<void> {
    const invalidRow = listIncludedRows(rows).find((row) => !isRowValid(row));
    if (invalidRow) return editRow(invalidRow);
    setIsSubmitted(true);
    // The date field and the rows with a warning, either of which can stop the save, are at the top.
    listRef.current?.scrollToOffset({ offset: 0 });
    if (date !== null && dateError === null) await saveReport(date);
  }

  return (
    <>
      <StackListScreen
        ref={listRef}
        title={isEdit ? 'Edit results' : 'Review results'}
        subtitle={date ? `${member.name} · ${formatLongDate(date)}` : member.name}
        actions={
          pages.some(({ isImage }) => isImage) && (
            <IconButton
              label="View pages"
              icon="document-text-outline"
              onPress={() => router.navigate(`/report/${reportId}/pages`)}
            />
          )
        }
        header={
          <>
            <PageErrorBanners pages={pages} actions={[changePagesAction]} />
            <ReportDateField
              {...dateSelection}
              today={today}
              error={date !== null || isSubmitted ? dateError : null}
              onChange={(chosenDate) =>
                changeValues({ reportDate: chosenDate === savedReport?.reportDate ? null : chosenDate })
              }
            />
          </>
        }
        data={buildReviewItems(rows)}
        // On Android, clipping takes the focus from a text field.
        removeClippedSubviews={false}
        renderItem={({ item }) => (
          <ReviewListItem item={item} reportId={reportId} onAdd={addRow} onEdit={editRow} onChange={changeRow} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="create-outline"
            title="Type in the results"
            message="Add each test as it appears on the report. Labkin suggests names and units."
            action={{ label: 'Add a result', icon: 'add', onPress: addRow }}
          />
        }
        ListFooterComponent={
          isEdit || (rows.length === 0 && pages.length === 0) ? null : (
            <Column>
              <Button
                {...changePagesAction}
                label="Change pages or person"
                icon="images-outline"
                variant="neutral"
                size="small"
              />
              <DiscardReportButton reportId={reportId} />
            </Column>
          )
        }
        footer={
          <>
            {deletedRow && (
              <UndoBar
                message={`${getRowName(deletedRow)} deleted`}
                onUndo={() => changeRow({ ...deletedRow, isDeleted: false })}
              />
            )}
            <Button
              label={isEdit ? 'Save changes' : confirmLabel}
              isDisabled={resultCount === 0}
              onPress={submitReport}
            />
          </>
        }
      />
      {selection && (
        <RowSheet
          reportId={reportId}
          member={member}
          reportDate={date ?? today}
          rows={rows}
          selection={selection}
          onSelect={setSelection}
          onChange={changeRow}
          onRevert={(revertedRows) => changeValues({ rows: revertedRows })}
        />
      )}
    </>
  );
}
