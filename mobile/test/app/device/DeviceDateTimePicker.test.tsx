import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { DeviceDateTimePicker } from '@/services/device/DeviceDateTimePicker';
import { i18n } from '@/translations/i18n';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

// Still 13 January in UTC.
const VALUE_MS = Date.parse('2027-01-14T01:30:00+08:00');
const PICKED_DATE = new Date('2027-01-15T08:00:00+08:00');

function renderPicker(os: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', os);
  const onChange = jest.fn();
  render(
    <I18nextProvider i18n={i18n}>
      <PaperProvider settings={{ icon: () => null }}>
        <DeviceDateTimePicker valueMs={VALUE_MS} onChange={onChange} />
      </PaperProvider>
    </I18nextProvider>,
  );
  return onChange;
}

test('iOS picks inline, in Hong Kong time', () => {
  const onChange = renderPicker('ios');
  const [props] = jest.mocked(DateTimePicker).mock.lastCall!;

  props.onValueChange!({} as never, PICKED_DATE);

  expect(props).toMatchObject({ mode: 'datetime', timeZoneName: 'Asia/Hong_Kong' });
  expect(onChange).toHaveBeenCalledWith(PICKED_DATE.getTime());
});

test.each([
  ['date', 'Date, 14 Jan 2027'],
  ['time', 'Time, 01:30'],
])('Android picks the %s in a dialog, in Hong Kong time', async (mode, name) => {
  const onChange = renderPicker('android');

  fireEvent.press(await screen.findByRole('button', { name }));
  const [options] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;
  options.onValueChange!({} as never, PICKED_DATE);

  expect(options).toMatchObject({ mode, timeZoneName: 'Asia/Hong_Kong' });
  expect(onChange).toHaveBeenCalledWith(PICKED_DATE.getTime());
});
