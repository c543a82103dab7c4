import { renderHook } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useSheetKeyboard } from './useSheetKeyboard';

const SHEET_HEIGHT = 600;
const KEYBOARD_HEIGHT = 300;
const FIELD_HEIGHT = 48;

function computeScrollOffset(fieldTop: number) {
  jest.mocked(useKeyboardState).mockImplementation((select) => select({ isVisible: true, height: KEYBOARD_HEIGHT }));
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, fieldTop, 200, FIELD_HEIGHT),
  });
  const { scrollRef, contentRef, revealFocusedField } = renderHook(() => useSheetKeyboard(SHEET_HEIGHT)).result.current;
  const scrollTo = jest.fn();
  scrollRef.current = { scrollTo };
  contentRef.current = {};
  revealFocusedField();
  return scrollTo.mock.lastCall[0].y;
}

test('scrolls a covered field into the space above the keyboard', () => {
  const visibleTop = 500 - computeScrollOffset(500);

  expect(visibleTop).toBeGreaterThan(0);
  expect(visibleTop + FIELD_HEIGHT).toBeLessThan(SHEET_HEIGHT - KEYBOARD_HEIGHT);
});

test('stays at the top for a field that is already visible', () => {
  expect(computeScrollOffset(80)).toBe(0);
});
