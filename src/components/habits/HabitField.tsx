import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { formatHabitValue } from '@/domain/habits/bodyUnits';
import { HABIT_LABELS, type Habit, type HabitValues } from '@/domain/habits/habit';
import { stepHabitText, WATER_PRESETS, type LogTexts } from '@/domain/habits/logForm';
import { addToQuantityText, parseQuantity, type QuantityField } from '@/domain/habits/quantityField';
import { useBodyUnits } from '@/hooks/useBodyUnits';
import { dataColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { HABIT_ICONS } from './habitIcons';

interface HabitFieldProps {
  habit: Habit;
  control: Control<LogTexts, unknown, HabitValues>;
  quantity: QuantityField;
  goal: number | null;
  ageYears: number;
  /** Whether the initial value was copied from another date. */
  isPrefilled: boolean;
}

export function HabitField({ habit, control, quantity, goal, ageYears, isPrefilled }: HabitFieldProps): ReactElement {
  const { colors } = useTheme();
  const units = useBodyUnits();
  const {
    field: { value: text, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: habit });
  // A preset replaces a copied total, and adds to any other.
  const [isCopiedValue, setIsCopiedValue] = useState(isPrefilled && quantity.initialValue !== null);
  const label = HABIT_LABELS[habit];
  const parsed = parseQuantity(text, quantity);
  const value = parsed.isValid ? (parsed.value ?? 0) : 0;

  function changeText(newText: string): void {
    setIsCopiedValue(false);
    onChange(newText);
  }

  function renderPreset(amount: number): ReactElement {
    const amountText = `${amount} ${quantity.unit.symbol}`;
    return (
      <Chip
        key={amount}
        label={isCopiedValue ? amountText : `+${amountText}`}
        accessibilityLabel={`${isCopiedValue ? 'Set to' : 'Add'} ${amountText}`}
        onPress={() => changeText(addToQuantityText(isCopiedValue ? '' : text, amount, quantity))}
      />
    );
  }

  return (
    <Card style={styles.card} borderColor={error && colors.tones.severe.text}>
      <Row rowGap={0} justify="space-between" isWrapping>
        <Row gap={6}>
          <Icon name={HABIT_ICONS[habit]} fill={dataColors[habit]} size={18} />
          <Text variant="bodyStrong">{label}</Text>
        </Row>
        <Text variant="caption" color="secondary">
          {goal === null ? 'Optional' : `Goal ${formatHabitValue(habit, goal, units)}`}
        </Text>
      </Row>
      <Stepper
        label={label}
        text={text}
        unit={quantity.unit.symbol}
        error={error?.message}
        keyboardType={quantity.unit.fractionDigits.input === 0 ? 'number-pad' : 'decimal-pad'}
        onChangeText={changeText}
        onBlur={onBlur}
        onStep={(direction) => changeText(stepHabitText(habit, text, direction, quantity, ageYears))}
      />
      {habit !== 'sleep' && goal !== null && (
        <ProgressBar label={`${label} goal`} fraction={value / goal} color={dataColors[habit]} />
      )}
      {habit === 'water' && ageYears >= 1 && (
        <Row justify="center" isWrapping style={styles.presets}>
          {WATER_PRESETS[units.volumeUnit].map(renderPreset)}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: spacing.md },
  presets: { marginBottom: -6 },
});
