import type { ReactElement } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/theme/metrics';

export interface ScreenInsets {
  /** The height of what overlaps the end of the content: the home indicator or the tab bar. */
  bottomInset: number;
  /** The height of the footer that rises with the keyboard. */
  footerHeight?: number;
}

/** What a screen's frame passes to its scrolling body. */
export type ScreenScrollProps = ScreenInsets & Pick<ScrollViewProps, 'onScroll'>;

// Keeps the error line under a focused field visible.
const FOCUSED_FIELD_MARGIN = 56;

/** The padded body of a screen. It scrolls a focused field clear of the keyboard. */
export function ScreenScrollView({
  bottomInset,
  footerHeight = 0,
  contentContainerStyle,
  ...props
}: ScreenInsets & ScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      {...props}
      bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.xl }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
