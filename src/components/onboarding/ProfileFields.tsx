import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { DateField } from '@/components/ui/DateField';
import { FormTextField } from '@/components/ui/FormTextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { MIN_BIRTH_DATE } from '@/domain/family/profileForm';
import type { Member } from '@/domain/records';
import { useToday } from '@/hooks/useToday';

// Most birth years are a shorter scroll from here than from today.
const INITIAL_PICKER_DATE = '1985-01-01';

const SEX_OPTIONS = [
  { value: 'f', label: 'Female' },
  { value: 'm', label: 'Male' },
] as const;

/** The name, birth date and sex fields of the surrounding FormProvider's form. */
export function ProfileFields(): ReactElement {
  const { control } = useFormContext<Pick<Member, 'name' | 'birthDate' | 'sex'>>();
  const birthDate = useController({ control, name: 'birthDate' });
  const sex = useController({ control, name: 'sex' });
  const today = useToday();

  return (
    <>
      <FormTextField control={control} name="name" label="Name" autoCapitalize="words" autoCorrect={false} />
      <DateField
        label="Birth date"
        value={birthDate.field.value}
        onChange={birthDate.field.onChange}
        error={birthDate.fieldState.error?.message}
        initialDate={INITIAL_PICKER_DATE}
        minimumDate={MIN_BIRTH_DATE}
        maximumDate={today}
      />
      <SegmentedControl
        label="Sex"
        isLabelVisible
        options={SEX_OPTIONS}
        value={sex.field.value}
        onChange={sex.field.onChange}
        error={sex.fieldState.error?.message}
        hint="Some lab ranges depend on it."
      />
    </>
  );
}
