import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { useServices } from '@/platform/ServicesContext';

import { Field, type FieldProps } from './Field';
import { useFieldStyles } from './fieldStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { showFailureToast } from './toast';
import { Touchable } from './Touchable';

type PickerFieldProps = FieldProps & {
  mode: 'date' | 'time';
  text: string;
  isPlaceholder?: boolean;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** May return a promise, whose rejection is shown to the user. */
  onChange: (value: Date) => unknown;
};

// The iOS spinner displays the nearest allowed date but does not report it as a change.
function clampDate(date: Date, minimumDate?: Date, maximumDate?: Date): Date {
  if (minimumDate && date < minimumDate) return minimumDate;
  return maximumDate && date > maximumDate ? maximumDate : date;
}

/** A field that opens the platform's date or time picker. */
export function PickerField({
  mode,
  text,
  isPlaceholder,
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...field
}: PickerFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const fieldStyles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmValue(pickedValue: Date): void {
    setIsOpen(false);
    Promise.resolve(onChange(pickedValue)).catch(showFailureToast);
  }

  return (
    <Field {...field}>
      <Touchable
        label={`${field.label}, ${text}`}
        onPress={openPicker}
        style={[fieldStyles.box, isOpen && fieldStyles.focused, Boolean(field.error) && fieldStyles.invalid]}
      >
        <Text color={isPlaceholder ? 'secondary' : 'text'} style={styles.text}>
          {text}
        </Text>
        <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} color="secondary" />
      </Touchable>
      {isOpen && (
        <DatePicker
          mode={mode}
          label={field.label}
          value={clampDate(value, minimumDate, maximumDate)}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ text: { flexGrow: 1 } });
