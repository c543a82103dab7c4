import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { ReadingValues } from '@/domain/bloodPressure/reading';
import { createReadingSchema, type ReadingFormValues } from '@/domain/bloodPressure/readingForm';
import type { Member } from '@/domain/records';
import { useToday } from '@/hooks/useToday';

export type ReadingForm = UseFormReturn<ReadingFormValues, unknown, ReadingValues>;

export function useReadingForm(member: Member, defaultValues: ReadingFormValues): ReadingForm {
  const today = useToday();
  return useForm({ resolver: zodResolver(createReadingSchema(member.birthDate, today)), defaultValues });
}
