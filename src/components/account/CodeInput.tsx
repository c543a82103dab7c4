import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { useFieldStyles } from '@/components/ui/fieldStyles';
import { createThemedStyles } from '@/theme/useTheme';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

/** Six boxes drawn under one real input, so that typing, pasting and autofill all work as usual. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden>
        <Row gap={6}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.box,
                index === code.length && fieldStyles.focused,
                isInvalid && fieldStyles.invalid,
              ]}
            >
              <Text variant="value">{code[index]}</Text>
            </View>
          ))}
        </Row>
      </View>
      <TextInput
        aria-label="6-digit code"
        autoComplete="one-time-code"
        keyboardType="number-pad"
        autoFocus
        caretHidden
        style={styles.input}
        value={code}
        // No maxLength: it would cut a pasted "123 456" before the space is removed.
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: { flex: 1, minHeight: 56, justifyContent: 'center', paddingHorizontal: 0 },
  // iOS sends no touches to a view with an opacity below 0.01.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: colors.field },
}));
