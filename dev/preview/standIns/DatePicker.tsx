import { format, isValid, parse } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { Modal, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { DatePickerProps } from '@/platform/DatePicker';
import { useTheme } from '@/theme/useTheme';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function PreviewDatePicker(props: DatePickerProps): ReactNode {
  const { colors, isDark } = useTheme();
  const inputFormat = INPUT_FORMATS[props.mode];
  const [text, setText] = useState(format(props.value, inputFormat));
  const min = props.minimumDate && format(props.minimumDate, inputFormat);
  const max = props.maximumDate && format(props.maximumDate, inputFormat);
  const date = parse(text, inputFormat, props.value);
  const isSelectable = isValid(date) && text >= (min ?? text) && text <= (max ?? text);

  return (
    <Modal transparent aria-label={props.label} onRequestClose={props.onCancel}>
      <View style={{ flex: 1, justifyContent: 'center', padding: 24, backgroundColor: colors.scrim }}>
        <Card>
          <Text variant="cardTitle">{props.label}</Text>
          <input
            aria-label="Picker value"
            type={props.mode}
            min={min}
            max={max}
            value={text}
            onChange={(event) => setText(event.target.value)}
            style={{ fontSize: 18, padding: 12, colorScheme: isDark ? 'dark' : 'light' }}
          />
          <Button label="Done" isDisabled={!isSelectable} onPress={() => props.onConfirm(date)} />
          <Button label="Cancel" variant="neutral" onPress={props.onCancel} />
        </Card>
      </View>
    </Modal>
  );
}
