import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import type { ReadingValues } from '@/domain/bloodPressure/reading';
import { EMPTY_READING_FORM } from '@/domain/bloodPressure/readingForm';
import type { Member } from '@/domain/records';
import { useRuntime } from '@/hooks/useRuntime';
import { createHomeReading } from '@/storage/repositories/homeReadings';

import { ReadingFields } from './ReadingFields';
import { useReadingForm } from './useReadingForm';

export function NewReadingCard({ member }: { member: Member }): ReactElement {
  const { database } = useRuntime();
  const form = useReadingForm(member, EMPTY_READING_FORM);
  useDiscardGuard(form.formState.isDirty);

  async function saveReading(values: ReadingValues): Promise<void> {
    await database.write((transaction) => createHomeReading(transaction, member.id, values));
    form.reset();
    Keyboard.dismiss();
    showToast('Reading saved');
  }

  return (
    <Card>
      <Text role="heading" variant="overline" color="secondary">
        New reading
      </Text>
      <ReadingFields form={form} member={member} />
      <Button label="Save reading" onPress={form.handleSubmit(saveReading)} />
    </Card>
  );
}
