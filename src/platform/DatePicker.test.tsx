import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { pressControl } from '@test/controls';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const TODAY = new Date(2027, 0, 9);
const BIRTH_DATE = new Date(1958, 1, 1);
const onConfirm = jest.fn();
const onCancel = jest.fn();

function BirthDatePicker() {
  return (
    <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
      <DatePicker
        mode="date"
        label="Birth date"
        value={new Date(TODAY)}
        maximumDate={TODAY}
        {...{ onConfirm, onCancel }}
      />
    </SafeAreaInsetsContext>
  );
}

const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
  render(<BirthDatePicker />);
});

test('passes dates at noon, so that a different UTC offset cannot change the day', () => {
  const options = Platform.OS === 'android' ? getDialogOptions() : screen.getByLabelText('Birth date').props;

  expect([options.value.getHours(), options.maximumDate.getHours()]).toEqual([12, 12]);
});

if (Platform.OS === 'android') {
  test('confirms the date that the dialog reports', () => {
    getDialogOptions().onValueChange({}, BIRTH_DATE);

    expect(onConfirm).toHaveBeenCalledWith(BIRTH_DATE);
  });

  test('allows a date before 1970 when only a maximum is given', () => {
    expect(getDialogOptions().minimumDate.getFullYear()).toBe(1900);
  });

  test('does not reopen the dialog when its parent renders', () => {
    screen.rerender(<BirthDatePicker />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog when it unmounts', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
} else {
  test('confirms the selected date on Done', async () => {
    fireEvent(screen.getByLabelText('Birth date'), 'valueChange', {}, BIRTH_DATE);

    await pressControl('Done');

    expect(onConfirm).toHaveBeenCalledWith(BIRTH_DATE);
  });

  test('discards the selected date on Cancel', async () => {
    fireEvent(screen.getByLabelText('Birth date'), 'valueChange', {}, BIRTH_DATE);

    await pressControl('Cancel');

    expect(onCancel).toHaveBeenCalled();
    expect(onConfirm).not.toHaveBeenCalled();
  });
}
