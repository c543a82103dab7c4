import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { setHours } from 'date-fns';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Modal, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { parseLocalDate } from '@/domain/dates';
import { MIN_BIRTH_DATE } from '@/domain/family/profileForm';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

/** The picker is shown for as long as it is mounted. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm(date: Date): void;
  onCancel(): void;
}

function AndroidDatePicker({ mode, value, minimumDate, maximumDate, onConfirm, onCancel }: DatePickerProps): null {
  // The component API reopens the dialog and resets the selection whenever the parent renders.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      // With only a maximumDate, the dialog moves every selection before 1970 to 1 January 1970.
      minimumDate: minimumDate ?? parseLocalDate(MIN_BIRTH_DATE),
      maximumDate,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosDatePicker({ label, value, onConfirm, onCancel, ...pickerProps }: DatePickerProps): ReactNode {
  const styles = useStyles();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View onAccessibilityEscape={onCancel} style={styles.backdrop}>
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>
          <Row justify="space-between">
            <Button label="Cancel" variant="text" size="small" onPress={onCancel} />
            <Text variant="cardTitle" role="heading" align="center" style={styles.title}>
              {label}
            </Text>
            <Button label="Done" variant="text" size="small" onPress={() => onConfirm(selectedDate)} />
          </Row>
          <DateTimePicker
            {...pickerProps}
            aria-label={label}
            display="spinner"
            themeVariant={isDark ? 'dark' : 'light'}
            style={styles.picker}
            value={selectedDate}
            onValueChange={(_event, date) => setSelectedDate(date)}
          />
        </View>
      </View>
    </Modal>
  );
}

const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

// Before 1970 Hermes and the system can differ on the UTC offset, which would move a midnight to another date.
function moveToNoon(date: Date): Date {
  return setHours(date, 12);
}

export function DatePicker(props: DatePickerProps): ReactNode {
  const { mode, value, minimumDate, maximumDate } = props;
  if (mode === 'time') return <NativeDatePicker {...props} />;
  return (
    <NativeDatePicker
      {...props}
      value={moveToNoon(value)}
      minimumDate={minimumDate && moveToNoon(minimumDate)}
      maximumDate={maximumDate && moveToNoon(maximumDate)}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    padding: spacing.lg,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface,
  },
  title: { flex: 1 },
  picker: { alignSelf: 'center' },
}));
