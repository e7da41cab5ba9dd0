import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_DATE = new Date(2027, 2, 28, 14, 30);
const VALUE_CASES = [
  ['date', '2027-01-08', '2027-03-28'],
  ['time', '09:00', '14:30'],
];

function buildPicker(props = {}) {
  return (
    <DateTimePicker
      title="When"
      mode="date"
      value="2027-01-08"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
      {...props}
    />
  );
}

afterEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  test.each(VALUE_CASES)(
    'Done confirms a %s as text',
    (mode, value, expectedValue) => {
      const onConfirm = jest.fn();
      render(buildPicker({ mode, value, onConfirm }));
      const picker = screen.UNSAFE_getByType('NativePicker');

      fireEvent(picker, 'valueChange', {}, PICKED_DATE);
      fireEvent.press(screen.getByRole('button', { name: 'Done' }));

      expect(onConfirm).toHaveBeenCalledWith(expectedValue);
    },
  );
});

describe('on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  test.each(VALUE_CASES)(
    'the dialog confirms a %s as text',
    (mode, value, expectedValue) => {
      const onConfirm = jest.fn();
      render(buildPicker({ mode, value, onConfirm }));
      const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;

      onValueChange({}, PICKED_DATE);

      expect(onConfirm).toHaveBeenCalledWith(expectedValue);
    },
  );

  test('a render with new callbacks does not reopen the dialog', () => {
    render(buildPicker());

    screen.rerender(buildPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});
