import { format, parse } from 'date-fns';
import type { ReactElement } from 'react';

import { formatTime } from '@/format/dates';

import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

const TIME_PATTERN = 'HH:mm';

type TimeFieldProps = FieldProps & {
  /** A local time of day, formatted `HH:mm`. */
  value: string;
  onChange: (time: string) => unknown;
};

export function TimeField({ value, onChange, ...field }: TimeFieldProps): ReactElement {
  const instant = parse(value, TIME_PATTERN, new Date());
  return (
    <PickerField
      {...field}
      mode="time"
      text={formatTime(instant)}
      value={instant}
      onChange={(time) => onChange(format(time, TIME_PATTERN))}
    />
  );
}
