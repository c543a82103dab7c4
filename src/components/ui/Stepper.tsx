import { selectionAsync } from 'expo-haptics';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '@/theme/metrics';

import { Column } from './Column';
import { FieldMessage } from './FieldMessage';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

const REPEAT_INTERVAL_MS = 110;
const PLACEHOLDER = '—';

type Direction = 1 | -1;

type StepperProps = Pick<TextInputProps, 'keyboardType' | 'onBlur'> & {
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  onStep: (direction: Direction) => void;
  unit?: string;
  error?: string | null;
};

/** A number that can be typed, stepped by a tap, or stepped repeatedly by holding a button. */
export function Stepper({ label, text, onStep, unit, error, ...inputProps }: StepperProps): ReactElement {
  const [heldDirection, setHeldDirection] = useState<Direction | null>(null);

  function applyStep(direction: Direction): void {
    void selectionAsync();
    onStep(direction);
  }

  const repeatStep = useEffectEvent(applyStep);
  useEffect(() => {
    if (heldDirection === null) return undefined;
    const interval = setInterval(() => repeatStep(heldDirection), REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [heldDirection]);

  function renderButton(direction: Direction): ReactElement {
    return (
      <IconButton
        label={`${direction === 1 ? 'Increase' : 'Decrease'} ${label}`}
        icon={direction === 1 ? 'add' : 'remove'}
        onPress={() => applyStep(direction)}
        onLongPress={() => setHeldDirection(direction)}
        onPressOut={() => setHeldDirection(null)}
      />
    );
  }

  return (
    <Column gap={spacing.xs}>
      <Row>
        {renderButton(-1)}
        <Row gap={0} justify="center" style={styles.value}>
          <View style={styles.inputFrame}>
            {/* An invisible copy of the text gives the input its width, so that the unit stays beside the digits. */}
            <Text aria-hidden variant="title" numberOfLines={1} style={styles.sizingText}>
              {text || PLACEHOLDER}
            </Text>
            <TextInput
              {...inputProps}
              aria-label={label}
              accessibilityHint={unit}
              variant="title"
              value={text}
              placeholder={PLACEHOLDER}
              selectTextOnFocus
              style={[StyleSheet.absoluteFill, styles.input]}
            />
          </View>
          {unit ? (
            <Text variant="subhead" color="secondary" style={styles.unit}>
              {unit}
            </Text>
          ) : null}
        </Row>
        {renderButton(1)}
      </Row>
      <FieldMessage error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
  inputFrame: { flexShrink: 1, minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  sizingText: { paddingHorizontal: spacing.xs, letterSpacing: 0, opacity: 0 },
  input: { width: '100%', textAlign: 'center' },
  unit: { flexShrink: 0, paddingTop: spacing.md },
});
