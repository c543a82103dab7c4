import { z } from 'zod';

import { parseInteger } from '@/domain/numberParsing';
import type { LocalDate } from '@/domain/records';
import { READING_FIELD_NAMES, READING_FIELDS, type ReadingField, type ReadingValues } from './reading';

export type ReadingTexts = Record<ReadingField, string>;

/** A null `date` is today, so that a form left open past midnight follows the clock. */
export type ReadingFormValues = ReadingTexts & { date: LocalDate | null };

export const EMPTY_READING_FORM: ReadingFormValues = { systolic: '', diastolic: '', pulse: '', date: null };

const SEPARATOR_PATTERN = /(?:[\s/\\／-]|over|mm ?hg|bpm)+/i;
// Another digit would put either of these outside the limits of a systolic pressure.
const COMPLETE_SYSTOLIC_PATTERN = /^([12]\d\d|[5-9]\d)(?=\d*$)/;

function createFieldSchema(field: ReadingField): z.ZodType<number | null, string> {
  const { label, min, max } = READING_FIELDS[field];
  return z.string().transform((text, context) => {
    const parsed = parseInteger(text);
    if (parsed.status === 'blank') return null;
    if (parsed.status === 'valid' && parsed.value >= min && parsed.value <= max) return parsed.value;
    context.addIssue(`${label} must be a whole number from ${min} to ${max}.`);
    return z.NEVER;
  });
}

export function createReadingSchema(
  birthDate: LocalDate,
  today: LocalDate,
): z.ZodType<ReadingValues, ReadingFormValues> {
  return z
    .object({
      systolic: createFieldSchema('systolic').pipe(z.number('Enter the systolic pressure, the top number.')),
      diastolic: createFieldSchema('diastolic').pipe(z.number('Enter the diastolic pressure, the bottom number.')),
      pulse: createFieldSchema('pulse'),
      date: z.iso
        .date()
        .nullable()
        .transform((date) => date ?? today)
        .refine((date) => date <= today, 'A reading can’t be in the future.')
        .refine((date) => date >= birthDate, 'A reading can’t be from before the birth date.'),
    })
    .refine(({ systolic, diastolic }) => systolic > diastolic, {
      path: ['diastolic'],
      error: 'Diastolic must be lower than systolic. Check the order of the two numbers.',
    });
}

export function convertToFormValues({ systolic, diastolic, pulse, date }: ReadingValues): ReadingFormValues {
  return { systolic: String(systolic), diastolic: String(diastolic), pulse: String(pulse ?? ''), date };
}

/**
 * Applies `text`, typed or pasted into `field`, and returns the field that takes the next keystroke.
 * "148/92" fills two fields. A number pad has no slash, so a complete systolic pressure also moves on.
 */
export function applyReadingInput(
  previousTexts: ReadingTexts,
  field: ReadingField,
  text: string,
): { texts: ReadingTexts; focusedField: ReadingField } {
  const fields = READING_FIELD_NAMES.slice(READING_FIELD_NAMES.indexOf(field));
  const isFirstEntry =
    field === 'systolic' && previousTexts.diastolic === '' && text.length > previousTexts.systolic.length;
  const allParts = (isFirstEntry ? text.replace(COMPLETE_SYSTOLIC_PATTERN, '$1/') : text).split(SEPARATOR_PATTERN);
  // A leading separator is the slash that was typed after the focus had moved on.
  const parts = allParts.length > 1 && allParts[0] === '' ? allParts.slice(1) : allParts;
  const texts = { ...previousTexts, [field]: text };
  if (parts.filter(Boolean).length > fields.length) return { texts, focusedField: field };

  fields.forEach((name, index) => {
    texts[name] = parts[index] || (name === field ? '' : previousTexts[name]);
  });
  return { texts, focusedField: fields[parts.length - 1] ?? 'pulse' };
}
