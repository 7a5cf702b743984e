import NativeDateTimePicker, {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { convertToInstant, convertToLocalDateTime, type LocalDateTime } from '@/domain/date-time';

import type { DateTimePicker, InlinePickerProps, PickerRequest } from './date-time-picker';
import { getDeviceLocale } from './locale.adapter';

/** The native pickers edit instants. UTC has no clock changes, so every wall-clock time exists. */
const PICKER_TIME_ZONE = 'UTC';

/** The component form would reopen the dialog whenever the identity of a callback changes. */
export function openAndroidDialog({ mode, value }: PickerRequest): Promise<LocalDateTime | null> {
  const { uses24HourClock, firstWeekday } = getDeviceLocale();
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value: convertToInstant(value, PICKER_TIME_ZONE),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: uses24HourClock,
      firstDayOfWeek: firstWeekday as AndroidNativeProps['firstDayOfWeek'],
      onValueChange: (_event, instant) =>
        resolve(convertToLocalDateTime(instant, PICKER_TIME_ZONE)),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

export function IosPicker({
  mode,
  value,
  colorScheme,
  accentColor,
  onChange,
}: InlinePickerProps): ReactNode {
  return (
    <NativeDateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={convertToInstant(value, PICKER_TIME_ZONE)}
      timeZoneName={PICKER_TIME_ZONE}
      themeVariant={colorScheme}
      accentColor={accentColor}
      style={styles.picker}
      onValueChange={(_event, instant) =>
        onChange(convertToLocalDateTime(instant, PICKER_TIME_ZONE))
      }
    />
  );
}

export const deviceDateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', openDialog: openAndroidDialog }
    : { presentation: 'inline', InlinePicker: IosPicker };

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
