import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/metrics';

import { Field, type FieldProps } from './Field';
import { useFieldStyles } from './fieldStyles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export type TextFieldProps = FieldProps &
  TextInputProps & {
    icon?: IconName;
    suffix?: string;
    /** Marks the field as invalid when its message is shown elsewhere. */
    isInvalid?: boolean;
    containerStyle?: StyleProp<ViewStyle>;
  };

export function TextField({
  label,
  isLabelHidden,
  error,
  isInvalid = Boolean(error),
  hint,
  icon,
  suffix,
  accessibilityLabel = label,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} isLabelHidden={isLabelHidden} error={error} hint={hint} style={containerStyle}>
      <View style={[fieldStyles.box, isFocused && fieldStyles.focused, isInvalid && fieldStyles.invalid]}>
        {icon && <Icon name={icon} color="secondary" size={18} />}
        <TextInput
          {...props}
          aria-label={accessibilityLabel}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, style]}
        />
        {suffix ? (
          <Text variant="subhead" color="secondary">
            {suffix}
          </Text>
        ) : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1 },
  multiline: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
