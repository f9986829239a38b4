import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render, screen} from '@testing-library/react-native';
import {AndroidDateTimePicker} from '../../src/services/native/AndroidDateTimePicker';
import {createPickerProps, INITIAL_DATE, SELECTED_DATE} from './pickerProps';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn(async () => true)},
}));

const openMock = DateTimePickerAndroid.open as jest.Mock;

function getDialogOptions() {
  return openMock.mock.calls[0][0];
}

function selectDate(date: Date) {
  getDialogOptions().onValueChange({nativeEvent: {timestamp: date.getTime(), utcOffset: 60}}, date);
}

beforeEach(() => {
  jest.clearAllMocks();
});

test("opens the dialog with the app's zone, clock format and labels", () => {
  render(<AndroidDateTimePicker {...createPickerProps({mode: 'time'})} />);
  expect(getDialogOptions()).toMatchObject({
    mode: 'time',
    value: INITIAL_DATE,
    timeZoneName: 'Europe/Lisbon',
    is24Hour: true,
    positiveButton: {label: 'Done'},
    negativeButton: {label: 'Cancel'},
  });
});

test('confirms through the latest callback without reopening', () => {
  render(<AndroidDateTimePicker {...createPickerProps()} />);
  const props = createPickerProps();
  screen.rerender(<AndroidDateTimePicker {...props} />);
  selectDate(SELECTED_DATE);
  expect(openMock).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
});

test('limits the result to maximumDate', () => {
  const props = createPickerProps({mode: 'time', maximumDate: INITIAL_DATE});
  render(<AndroidDateTimePicker {...props} />);
  selectDate(SELECTED_DATE);
  expect(props.onConfirm).toHaveBeenCalledWith(INITIAL_DATE);
});

test.each(['onDismiss', 'onError'])('cancels on %s', callbackName => {
  const props = createPickerProps();
  render(<AndroidDateTimePicker {...props} />);
  getDialogOptions()[callbackName]();
  expect(props.onCancel).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});

test('closes the dialog on unmount without calling back', () => {
  const props = createPickerProps();
  render(<AndroidDateTimePicker {...props} />).unmount();
  getDialogOptions().onDismiss();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  expect(props.onCancel).not.toHaveBeenCalled();
});
