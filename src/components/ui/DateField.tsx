import type { ReactElement } from 'react';

import { parseLocalDate, toLocalDate } from '@/domain/dates';
import type { LocalDate } from '@/domain/records';
import { formatLongDate } from '@/format/dates';

import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

type DateFieldProps = FieldProps & {
  value: LocalDate | null;
  onChange: (date: LocalDate) => unknown;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  /** The date on which the picker opens while `value` is empty. Defaults to today. */
  initialDate?: LocalDate;
  placeholder?: string;
};

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  initialDate = toLocalDate(new Date()),
  placeholder = 'Choose a date',
  ...field
}: DateFieldProps): ReactElement {
  return (
    <PickerField
      {...field}
      mode="date"
      text={value ? formatLongDate(value) : placeholder}
      isPlaceholder={!value}
      value={parseLocalDate(value || initialDate)}
      minimumDate={minimumDate ? parseLocalDate(minimumDate) : undefined}
      maximumDate={maximumDate ? parseLocalDate(maximumDate) : undefined}
      onChange={(date) => onChange(toLocalDate(date))}
    />
  );
}
