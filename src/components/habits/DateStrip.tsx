import { isSameYear } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { countDaysBetween, parseLocalDate, shiftDate, toLocalDate } from '@/domain/dates';
import type { LocalDate } from '@/domain/records';
import {
  formatDayMonth,
  formatRelativeDate,
  formatShortDate,
  formatShortDayMonth,
  formatWeekday,
} from '@/format/dates';
import { useServices } from '@/platform/ServicesContext';
import { MIN_TARGET_SIZE } from '@/theme/metrics';

interface DateStripProps {
  date: LocalDate;
  minimumDate: LocalDate;
  today: LocalDate;
  onChange: (date: LocalDate) => unknown;
}

function formatStripDate(date: LocalDate, today: LocalDate): string {
  const relativeDate = formatRelativeDate(date, today);
  if (date === today) return `${relativeDate}, ${formatDayMonth(date)}`;
  // A past date shares the strip with the "Go to today" button, so its month is abbreviated.
  const dayName = countDaysBetween(date, today) === 1 ? relativeDate : formatWeekday(date);
  const formatDate = isSameYear(parseLocalDate(date), parseLocalDate(today)) ? formatShortDayMonth : formatShortDate;
  return `${dayName}, ${formatDate(date).replaceAll(' ', '\u00a0')}`;
}

export function DateStrip({ date, minimumDate, today, onChange }: DateStripProps): ReactElement {
  const { DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = formatStripDate(date, today);
  const buttonProps = { variant: 'plain', color: 'accent', iconSize: 20 } as const;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmDate(pickedDate: Date): void {
    setIsPickerOpen(false);
    onChange(toLocalDate(pickedDate));
  }

  return (
    <Card isPadded={false}>
      <Row gap={0}>
        <IconButton
          {...buttonProps}
          label="Previous day"
          icon="chevron-back"
          isDisabled={date <= minimumDate}
          onPress={() => onChange(shiftDate(date, -1))}
        />
        <Touchable label={`Date, ${dateText}`} onPress={openPicker} style={styles.date}>
          <Row gap={6} justify="center">
            <Text variant="subheadStrong" align="center">
              {dateText}
            </Text>
            <Icon name="calendar-outline" color="secondary" size={15} />
          </Row>
        </Touchable>
        {date < today && (
          <IconButton
            {...buttonProps}
            label="Go to today"
            icon="play-skip-forward-outline"
            onPress={() => onChange(today)}
          />
        )}
        <IconButton
          {...buttonProps}
          label="Next day"
          icon="chevron-forward"
          isDisabled={date >= today}
          onPress={() => onChange(shiftDate(date, 1))}
        />
      </Row>
      {isPickerOpen && (
        <DatePicker
          mode="date"
          label="Date"
          value={parseLocalDate(date)}
          minimumDate={parseLocalDate(minimumDate)}
          maximumDate={parseLocalDate(today)}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ date: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' } });
