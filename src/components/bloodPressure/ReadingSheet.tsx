import type { ReactElement } from 'react';

import { DiscussedRow } from '@/components/report/DiscussedRow';
import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/confirmation';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';
import { formatPressure, type HomeReading, type ReadingValues } from '@/domain/bloodPressure/reading';
import { convertToFormValues } from '@/domain/bloodPressure/readingForm';
import { isUrgent } from '@/domain/lab/attention';
import type { Member } from '@/domain/records';
import { formatLongDate } from '@/format/dates';
import { useRuntime } from '@/hooks/useRuntime';
import { deleteRecords } from '@/storage/records/changes';
import { updateHomeReading } from '@/storage/repositories/homeReadings';

import { ReadingFields } from './ReadingFields';
import { useReadingForm } from './useReadingForm';

interface ReadingSheetProps {
  member: Member;
  reading: HomeReading;
  onClose: () => void;
}

export function ReadingSheet({ member, reading, onClose }: ReadingSheetProps): ReactElement {
  const { database } = useRuntime();
  const form = useReadingForm(member, convertToFormValues(reading));

  async function saveChanges(values: ReadingValues): Promise<void> {
    await database.write((transaction) => updateHomeReading(transaction, reading, values));
    showToast('Changes saved');
    onClose();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this reading?',
      message: `${formatPressure(reading)} on ${formatLongDate(reading.date)} will be deleted. This can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await database.write((transaction) => deleteRecords(transaction, 'report', [reading.report.id]));
    showToast('Reading deleted');
    onClose();
  }

  return (
    <Sheet title="Edit reading" subtitle={member.name} isDirty={form.formState.isDirty} onClose={onClose}>
      <ReadingFields form={form} member={member} />
      {reading.markers.some(isUrgent) && <DiscussedRow report={reading.report} />}
      <Button label="Save changes" onPress={form.handleSubmit(saveChanges)} />
      <Button label="Delete reading" icon="trash-outline" variant="destructive" onPress={confirmDeletion} />
    </Sheet>
  );
}
