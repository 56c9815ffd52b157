import NativePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createNativeDateTimePicker } from '../../platform/dateTimePicker';

let mockDialog = null;

jest.mock('react-i18next', () => ({
  useTranslation: () => ({ t: key => key, i18n: { language: 'es' } }),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: {
    open: options => (mockDialog = { ...options }),
    dismiss: async () => (mockDialog = null),
  },
}));

const initialDate = new Date(2027, 4, 11);
const chosenDate = new Date(2027, 4, 20);

function renderPicker(platformName) {
  jest.replaceProperty(Platform, 'OS', platformName);
  const { Picker } = createNativeDateTimePicker();
  const events = [];
  const createElement = () => (
    <Picker
      mode="date"
      value={initialDate}
      theme="light"
      onChange={date => events.push(date)}
      onDismiss={() => events.push('dismissed')}
    />
  );
  render(createElement());
  return { events, renderAgain: () => screen.rerender(createElement()) };
}

afterEach(() => jest.restoreAllMocks());

test('the iOS picker reports the chosen date', () => {
  const { events } = renderPicker('ios');

  fireEvent(screen.UNSAFE_getByType(NativePicker), 'valueChange', {}, chosenDate);

  expect(events).toEqual([chosenDate]);
});

test("the iOS picker uses the app's language", () => {
  renderPicker('ios');

  expect(screen.UNSAFE_getByType(NativePicker).props.locale).toBe('es-US');
});

test('the Android dialog reports the chosen date', () => {
  const { events } = renderPicker('android');

  mockDialog.onValueChange({}, chosenDate);

  expect(events).toEqual([chosenDate]);
});

test('a cancelled Android dialog reports no date', () => {
  const { events } = renderPicker('android');

  mockDialog.onDismiss();

  expect(events).toEqual(['dismissed']);
});

test('the Android dialog keeps its selection when the screen renders again', () => {
  const { renderAgain } = renderPicker('android');
  mockDialog.value = chosenDate;

  renderAgain();

  expect(mockDialog.value).toBe(chosenDate);
});

test('the Android dialog closes with its screen', () => {
  renderPicker('android');

  screen.unmount();

  expect(mockDialog).toBeNull();
});
