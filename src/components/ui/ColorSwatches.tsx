import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, radius } from '@/theme/metrics';

import type { ChoiceProps } from './choice';
import { Field } from './Field';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

export function ColorSwatches<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: ChoiceProps<Value, { color: string }>): ReactElement {
  // The halves wrap as units, so a narrow screen gets two even rows.
  const middleIndex = Math.ceil(options.length / 2);
  const halves = [options.slice(0, middleIndex), options.slice(middleIndex)];

  function renderSwatch(option: (typeof options)[number]): ReactElement {
    const isSelected = option.value === value;
    return (
      <Touchable
        key={option.value}
        role="radio"
        label={option.label}
        aria-checked={isSelected}
        onPress={() => onChange(option.value)}
        style={[styles.target, isSelected && { borderColor: option.color }]}
      >
        <View style={[styles.swatch, { backgroundColor: option.color }]}>
          {isSelected && <Icon name="checkmark" color="onInverse" />}
        </View>
      </Touchable>
    );
  }

  return (
    <Field {...field}>
      <Row role="radiogroup" aria-label={field.label} gap={0} isWrapping style={styles.group}>
        {halves.map((half, index) => (
          <Row key={index} gap={0} justify="space-around" style={styles.half}>
            {half.map(renderSwatch)}
          </Row>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { marginHorizontal: -6 },
  half: { flexGrow: 1 },
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    padding: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.pill,
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
