import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { AndroidDateTimePicker } from '../../src/adapters/AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const selectedDate = new Date('2027-01-11T10:20');
const selectedTime = new Date('2027-01-11T22:45');
const props = {
  title: 'Reading time',
  initialValue: new Date('2027-01-12T10:20'),
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

function getOpenDialog() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

function selectValue(value: Date): void {
  const event = { nativeEvent: { timestamp: value.getTime(), utcOffset: 60 } };
  act(() => getOpenDialog()?.onValueChange?.(event, value));
}

beforeEach(() => {
  jest.clearAllMocks();
});

it('opens a 24-hour time dialog in time mode', () => {
  render(<AndroidDateTimePicker {...props} mode="time" />);

  expect(getOpenDialog()).toMatchObject({ mode: 'time', is24Hour: true });
});

it('opens the date dialog first in datetime mode', () => {
  render(<AndroidDateTimePicker {...props} mode="datetime" />);

  expect(getOpenDialog()?.mode).toBe('date');
});

it('opens the time dialog on the selected date', () => {
  render(<AndroidDateTimePicker {...props} mode="datetime" />);

  selectValue(selectedDate);

  expect(getOpenDialog()).toMatchObject({ mode: 'time', value: selectedDate });
});

it('confirms once, after both dialogs', () => {
  render(<AndroidDateTimePicker {...props} mode="datetime" />);

  selectValue(selectedDate);
  selectValue(selectedTime);

  expect(props.onConfirm.mock.calls).toEqual([[selectedTime]]);
});

it('cancels when the time dialog is dismissed', () => {
  render(<AndroidDateTimePicker {...props} mode="datetime" />);
  selectValue(selectedDate);

  getOpenDialog()?.onDismiss?.();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

it('cancels when the dialog fails to open', () => {
  render(<AndroidDateTimePicker {...props} mode="time" />);

  getOpenDialog()?.onError?.(new Error('E_NO_ACTIVITY'));

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

it('does not reopen the dialog when its props change', () => {
  render(<AndroidDateTimePicker {...props} mode="time" />);

  screen.rerender(
    <AndroidDateTimePicker
      {...props}
      mode="time"
      initialValue={selectedDate}
      onConfirm={jest.fn()}
    />,
  );

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('calls the latest onConfirm', () => {
  const latestOnConfirm = jest.fn();
  render(<AndroidDateTimePicker {...props} mode="time" />);
  screen.rerender(
    <AndroidDateTimePicker
      {...props}
      mode="time"
      onConfirm={latestOnConfirm}
    />,
  );

  selectValue(selectedTime);

  expect(latestOnConfirm).toHaveBeenCalledWith(selectedTime);
});

it('closes the dialog on unmount', () => {
  render(<AndroidDateTimePicker {...props} mode="time" />);

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
