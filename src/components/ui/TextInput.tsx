import type { ReactElement, Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';

import { MIN_TARGET_SIZE } from '@/theme/metrics';
import { getMaxFontScale, type TextVariant, textVariants } from '@/theme/typography';
import { createThemedStyles, useTheme } from '@/theme/useTheme';

export type TextInputProps = NativeTextInputProps & { variant?: TextVariant; ref?: Ref<NativeTextInput> };

/** A themed text input without a label or an outline. */
export function TextInput({ variant = 'body', style, ...props }: TextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  // lineHeight is omitted because iOS draws a single-line input off-centre with it.
  const { fontFamily, fontSize } = textVariants[variant];
  return (
    <NativeTextInput
      // On iOS, a return key type also adds a Done button above number pads, which have no return key.
      returnKeyType={props.multiline ? undefined : 'done'}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.secondary}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...props}
      style={[styles.input, { fontFamily, fontSize }, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
