import type { ReactElement } from 'react';

import { MIN_TARGET_SIZE, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import type { ChoiceProps } from './choice';
import { Field } from './Field';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function ChoiceChips<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Field {...field}>
      <Row role="radiogroup" aria-label={field.label} isWrapping>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.chip, isSelected && styles.selected]}
            >
              <Text variant="subheadStrong" color={isSelected ? 'onInverse' : 'text'} align="center">
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: MIN_TARGET_SIZE / 2,
    backgroundColor: colors.track,
  },
  selected: { backgroundColor: colors.inverse },
}));
