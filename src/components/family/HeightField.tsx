import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import type { MemberFormValues } from '@/domain/family/memberForm';
import { useBodyUnits } from '@/hooks/useBodyUnits';

const INPUTS_BY_UNIT = {
  cm: [{ name: 'centimeters', label: 'Height in centimetres', suffix: 'cm' }],
  ftin: [
    { name: 'feet', label: 'Height, feet', suffix: 'ft' },
    { name: 'inches', label: 'Height, inches', suffix: 'in' },
  ],
} as const;

export function HeightField(): ReactElement {
  const { heightUnit } = useBodyUnits();
  const {
    field: { value: texts, onChange, onBlur },
    fieldState: { error },
  } = useController<MemberFormValues, 'heightCm'>({ name: 'heightCm' });
  return (
    <Field label="Height (optional)" hint="Used with weight for an adult’s BMI." error={error?.message}>
      <Row>
        {INPUTS_BY_UNIT[heightUnit].map(({ name, label, suffix }) => (
          <TextField
            key={name}
            label={label}
            isLabelHidden
            suffix={suffix}
            keyboardType={name === 'feet' ? 'number-pad' : 'decimal-pad'}
            value={texts[name]}
            onChangeText={(text) => onChange({ ...texts, [name]: text })}
            onBlur={onBlur}
            containerStyle={styles.input}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ input: { flex: 1 } });
