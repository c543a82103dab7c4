import { z } from 'zod';

import { type LocalDate, memberSchema } from '@/domain/records';

export const MIN_BIRTH_DATE = '1900-01-01';

const { name: storedName, sex: storedSex } = memberSchema.shape;

type ProfileSchema = z.ZodObject<{ name: z.ZodString; birthDate: z.ZodISODate; sex: typeof storedSex }>;

/** The fields that every member needs, with the messages that forms show for them. */
export function createProfileSchema(today: LocalDate): ProfileSchema {
  return z.object({
    name: z
      .string()
      .overwrite((name) => name.trim().replace(/\s+/g, ' '))
      .min(1, { error: 'Enter a name.', abort: true })
      .refine((name) => storedName.safeParse(name).success, `Use up to ${storedName.maxLength} characters.`),
    birthDate: z.iso
      .date({ error: 'Choose a birth date.', abort: true })
      .refine((date) => date <= today, 'A birth date can’t be in the future.')
      .refine((date) => date >= MIN_BIRTH_DATE, 'Check the year of birth.'),
    sex: z.enum(storedSex.options, 'Choose female or male.'),
  });
}
