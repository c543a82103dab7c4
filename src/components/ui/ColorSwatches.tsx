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
  return (
    <Field {...field}>
      <Row role="radiogroup" aria-label={field.label} gap={0} isWrapping>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.target, { width: `${Math.floor(100 / options.length)}%` }]}
            >
              <View style={[styles.ring, isSelected && { borderColor: option.color }]}>
                <View style={[styles.swatch, { backgroundColor: option.color }]}>
                  {isSelected && <Icon name="checkmark" color="onInverse" />}
                </View>
              </View>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.pill },
  swatch: { width: 34, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
