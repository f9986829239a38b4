import SystemDateTimePicker from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {NavigationContainer} from '@react-navigation/native';
import {OverlayProvider} from '../../src/components/Overlay';
import {IosDateTimePicker} from '../../src/services/native/IosDateTimePicker';
import type {DateTimePickerProps} from '../../src/services/types';
import {ThemeProvider} from '../../src/theme/ThemeProvider';
import {createPickerProps, SELECTED_DATE} from './pickerProps';

jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('react-i18next', () => ({
  useTranslation: () => ({t: (key: string) => key, i18n: {language: 'pl'}}),
}));

function renderPicker(overrides: Partial<DateTimePickerProps> = {}) {
  const props = createPickerProps(overrides);
  render(
    <ThemeProvider appearance="dark">
      <NavigationContainer>
        <OverlayProvider>
          <IosDateTimePicker {...props} />
        </OverlayProvider>
      </NavigationContainer>
    </ThemeProvider>,
  );
  return props;
}

function getWheels() {
  return screen.UNSAFE_getByType(SystemDateTimePicker);
}

function selectDate(date: Date) {
  fireEvent(getWheels(), 'valueChange', {nativeEvent: {timestamp: date.getTime()}}, date);
}

test("shows the title and the wheels in the app's zone, language and theme", () => {
  renderPicker();
  expect(screen.getByText('First day')).toBeTruthy();
  expect(getWheels().props).toMatchObject({
    timeZoneName: 'Europe/Lisbon',
    locale: 'pl',
    themeVariant: 'dark',
  });
});

test.each([
  [true, 'en_GB'],
  [false, 'en_US'],
])('maps uses24HourClock %s to the locale %s', (uses24HourClock, expected) => {
  renderPicker({mode: 'time', uses24HourClock});
  expect(getWheels().props.locale).toBe(expected);
});

test('reports the selection only when it is confirmed', () => {
  const {onConfirm} = renderPicker();
  selectDate(SELECTED_DATE);
  expect(onConfirm).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText('Done'));
  expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
});

test('discards the selection on cancel', () => {
  const {onConfirm, onCancel} = renderPicker();
  selectDate(SELECTED_DATE);
  fireEvent.press(screen.getByText('Cancel'));
  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('confirms minimumDate if the initial value is earlier', () => {
  const {onConfirm} = renderPicker({minimumDate: SELECTED_DATE});
  fireEvent.press(screen.getByText('Done'));
  expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
});
