import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type RefObject, useRef } from 'react';
import { TextInput, type View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { type SharedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

// Covers the sheet's handle and the message line under a field.
const FIELD_MARGIN = 72;

interface SheetKeyboard {
  keyboardHeight: number;
  animatedIndex: SharedValue<number>;
  scrollRef: RefObject<BottomSheetScrollViewMethods | null>;
  contentRef: RefObject<View | null>;
  revealFocusedField(): void;
}

/**
 * Keeps the focused field of a sheet above the keyboard once the sheet has grown to `maxHeight`.
 * KeyboardAwareScrollView cannot do this: it would scroll by the distance that the growing sheet also moves.
 */
export function useSheetKeyboard(maxHeight: number): SheetKeyboard {
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const animatedIndex = useSharedValue(-1);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedField(): void {
    if (keyboardHeight === 0 || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      scrollRef.current?.scrollTo({ y: Math.max(0, top + height + FIELD_MARGIN - (maxHeight - keyboardHeight)) });
    });
  }

  // The sheet resets its scroll offset until it has finished growing.
  useAnimatedReaction(
    () => animatedIndex.value === 0,
    (isSettled, wasSettled) => {
      if (isSettled && !wasSettled) scheduleOnRN(revealFocusedField);
    },
  );

  return { keyboardHeight, animatedIndex, scrollRef, contentRef, revealFocusedField };
}
