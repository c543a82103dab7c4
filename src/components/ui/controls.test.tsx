import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { pressControl } from '@test/controls';

import { Button } from './Button';
import { requestConfirmation } from './confirmation';
import { ConfirmationHost } from './ConfirmationHost';
import { Stepper } from './Stepper';

afterEach(() => jest.restoreAllMocks());

describe('Button', () => {
  test('ignores a second press that arrives before it renders as busy', async () => {
    const onPress = jest.fn(async () => {});
    render(<Button label="Save" onPress={onPress} />);
    const button = screen.getByRole('button');

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('is busy while its promise is pending', async () => {
    render(<Button label="Save" onPress={() => new Promise(() => {})} />);

    await pressControl('Save');

    expect(screen.getByRole('button')).toBeBusy();
  });

  test('can be pressed again after a rejection', async () => {
    const onPress = jest.fn().mockRejectedValue(new Error('write failed'));
    render(<Button label="Save" onPress={onPress} />);

    await pressControl('Save');
    await pressControl('Save');

    expect(onPress).toHaveBeenCalledTimes(2);
  });
});

describe('Stepper', () => {
  function Counter() {
    const [text, setText] = useState('10');
    return (
      <Stepper
        label="Steps"
        text={text}
        onChangeText={setText}
        onStep={(direction) => setText(String(Number(text) + direction))}
      />
    );
  }

  function runIntervals(intervalCount: number) {
    for (let index = 0; index < intervalCount; index += 1) act(() => jest.runOnlyPendingTimers());
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('steps once on a tap', async () => {
    render(<Counter />);

    await pressControl('Decrease Steps');

    expect(screen.getByLabelText('Steps')).toHaveDisplayValue('9');
  });

  test('repeats only while a button is held', async () => {
    render(<Counter />);
    const button = await screen.findByRole('button', { name: 'Increase Steps' });

    fireEvent(button, 'longPress');
    runIntervals(3);
    fireEvent(button, 'pressOut');
    runIntervals(3);

    expect(screen.getByLabelText('Steps')).toHaveDisplayValue('13');
  });
});

describe('requestConfirmation', () => {
  function openDialog() {
    let answer;
    act(() => {
      answer = requestConfirmation({ title: 'Delete?', message: 'This is final.', confirmLabel: 'Delete' });
    });
    return answer;
  }

  test.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves after %s to %s', async (label, expected) => {
    render(<ConfirmationHost />);
    const answer = openDialog();

    await pressControl(label);

    expect(await answer).toBe(expected);
  });

  test('cancels on Android’s back button', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    render(<ConfirmationHost />);
    const answer = openDialog();

    await act(async () => addListener.mock.lastCall[1]());

    expect(await answer).toBe(false);
  });

  test('cancels a request that a newer one replaces', async () => {
    render(<ConfirmationHost />);
    const firstAnswer = openDialog();

    openDialog();

    expect(await firstAnswer).toBe(false);
  });
});
