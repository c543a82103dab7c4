import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TARGET_SIZE, radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import type { ChoiceProps } from './choice';
import { Field } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

type SegmentedControlProps<Value> = ChoiceProps<Value> & { isLabelVisible?: boolean };

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  isLabelVisible,
  ...field
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  // Until one is chosen, the segments are drawn as separate buttons.
  const hasSelection = options.some((option) => option.value === value);
  // The segments are equally wide until a label outgrows its share; then the row wraps.
  const minWidth = `${Math.floor(99 / options.length)}%` as const;
  return (
    <Field {...field} isLabelHidden={!isLabelVisible}>
      <View
        role="radiogroup"
        aria-label={field.label}
        style={[styles.track, hasSelection ? styles.filled : styles.emptyTrack]}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.target, { minWidth }]}
            >
              <View style={[styles.segment, !hasSelection && styles.filled, isSelected && styles.selected]}>
                <Text
                  variant="subheadStrong"
                  color={isSelected ? 'text' : 'secondary'}
                  align="center"
                  maxFontSizeMultiplier={1.5}
                >
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.field + TRACK_PADDING },
  emptyTrack: { marginHorizontal: -TRACK_PADDING },
  filled: { backgroundColor: colors.track },
  target: { flexGrow: 1, maxWidth: '100%', minHeight: MIN_TARGET_SIZE, padding: TRACK_PADDING },
  segment: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radius.field },
  selected: { backgroundColor: colors.raised, boxShadow: colors.cardShadow },
}));
