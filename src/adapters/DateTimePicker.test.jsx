import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';

import { createI18n } from '../i18n/createI18n';
import { createTheme, ThemeContext } from '../theme/useTheme';
import DateTimePicker from './DateTimePicker';

const CHOSEN_DATE = new Date(2030, 0, 15, 17, 30);

function renderPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <ThemeContext value={createTheme({ isDark: false, direction: 'ltr' })}>
        <BottomSheetModalProvider>
          <DateTimePicker title="Due date" mode="datetime" value={Date.now()} {...handlers} />
        </BottomSheetModalProvider>
      </ThemeContext>
    </I18nextProvider>,
  );
  return handlers;
}

function getOpenDialog() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('Android asks for a time on the chosen date', async () => {
  renderPicker('android');

  await act(async () => getOpenDialog().onValueChange({}, CHOSEN_DATE));

  expect(getOpenDialog()).toMatchObject({ mode: 'time', value: CHOSEN_DATE });
});

test('Android reports the result of the time dialog', async () => {
  const { onChange } = renderPicker('android');

  await act(async () => getOpenDialog().onValueChange({}, new Date(2030, 0, 15)));
  await act(async () => getOpenDialog().onValueChange({}, CHOSEN_DATE));

  expect(onChange.mock.calls).toEqual([[CHOSEN_DATE.getTime()]]);
});

test('a cancelled Android dialog closes without a change', async () => {
  const { onChange, onClose } = renderPicker('android');

  await act(async () => getOpenDialog().onDismiss());

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onChange).not.toHaveBeenCalled();
});

test('iOS reports the chosen time on Done', async () => {
  const { onChange } = renderPicker('ios');
  const doneButton = await screen.findByRole('button', { name: 'Done' });

  act(() => NativeDateTimePicker.mock.lastCall[0].onValueChange({}, CHOSEN_DATE));
  fireEvent.press(doneButton);

  expect(onChange.mock.calls).toEqual([[CHOSEN_DATE.getTime()]]);
});
