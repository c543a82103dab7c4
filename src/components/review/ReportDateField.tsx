import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { DateField } from '@/components/ui/DateField';
import type { LocalDate } from '@/domain/records';
import type { DateSelection } from '@/domain/review/reportDate';
import { formatLongDate } from '@/format/dates';

interface ReportDateFieldProps extends DateSelection {
  today: LocalDate;
  error: string | null;
  onChange(date: LocalDate): void;
}

export function ReportDateField({
  date,
  isPrinted,
  offeredDates,
  today,
  error,
  onChange,
}: ReportDateFieldProps): ReactElement {
  return (
    <>
      <DateField
        label="Report date"
        value={date}
        maximumDate={today}
        hint={isPrinted ? 'Read from the report.' : undefined}
        error={error}
        onChange={onChange}
      />
      {offeredDates.length > 0 && (
        <Banner
          tone="mild"
          icon="calendar"
          message={
            date === null
              ? 'The date on the report can be read in two ways. Which is right?'
              : 'The report shows a different date.'
          }
          actions={offeredDates.map((offeredDate) => ({
            label: `Use ${formatLongDate(offeredDate)}`,
            onPress: () => onChange(offeredDate),
          }))}
        />
      )}
    </>
  );
}
