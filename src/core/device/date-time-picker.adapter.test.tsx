import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { deviceDateTimePicker, IosPicker, openAndroidDialog } from './date-time-picker.adapter';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{}],
  getCalendars: () => [{ uses24hourClock: false, firstWeekday: 2 }],
}));

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

/** This time does not exist in New York, where the clocks go forward that night. */
const VALUE = '2027-03-14T02:30';
const EXPECTED_VALUE_PROPS = { value: new Date('2027-03-14T02:30:00Z'), timeZoneName: 'UTC' };

it('uses a dialog on Android and an inline view on iOS', () => {
  expect(deviceDateTimePicker.presentation).toBe(
    Platform.select({ android: 'dialog', ios: 'inline' }),
  );
});

describe('openAndroidDialog', () => {
  const getDialogProps = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];

  it("opens at the wall-clock value in the device's formats", () => {
    void openAndroidDialog({ mode: 'time', value: VALUE });

    expect(getDialogProps()).toMatchObject({
      ...EXPECTED_VALUE_PROPS,
      mode: 'time',
      is24Hour: false,
      firstDayOfWeek: 1,
    });
  });

  it('resolves to the selected wall-clock time', async () => {
    const result = openAndroidDialog({ mode: 'time', value: VALUE });

    getDialogProps()?.onValueChange?.(CHANGE_EVENT, new Date('2027-03-14T23:45:00Z'));

    expect(await result).toBe('2027-03-14T23:45');
  });

  it('resolves to null when dismissed', async () => {
    const result = openAndroidDialog({ mode: 'date', value: VALUE });

    getDialogProps()?.onDismiss?.();

    expect(await result).toBeNull();
  });

  it('rejects when the dialog cannot open', async () => {
    const result = openAndroidDialog({ mode: 'date', value: VALUE });

    getDialogProps()?.onError?.(new Error('no activity'));

    await expect(result).rejects.toThrow('no activity');
  });
});

describe('IosPicker', () => {
  const onChange = jest.fn();
  const getPickerProps = () => jest.mocked(NativeDateTimePicker).mock.lastCall?.[0];

  beforeEach(() => {
    render(
      <IosPicker
        mode="date"
        value={VALUE}
        colorScheme="dark"
        accentColor="teal"
        onChange={onChange}
      />,
    );
  });

  it("shows the wall-clock value in the app's theme", () => {
    expect(getPickerProps()).toMatchObject({
      ...EXPECTED_VALUE_PROPS,
      display: 'inline',
      themeVariant: 'dark',
      accentColor: 'teal',
    });
  });

  it('reports the selected wall-clock time', () => {
    getPickerProps()?.onValueChange?.(CHANGE_EVENT, new Date('2027-03-14T02:45:00Z'));

    expect(onChange).toHaveBeenCalledWith('2027-03-14T02:45');
  });
});
