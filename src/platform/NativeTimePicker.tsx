import DateTimePicker from '@react-native-community/datetimepicker';
import { useMemo, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { MS_PER_MINUTE } from '../domain/timeZone';
import type { TimePickerProps } from '../services';

/** An inline wheel on iOS and a dialog on Android. It works in UTC, so no zone rule shifts the time. */
export function NativeTimePicker(props: TimePickerProps): ReactElement {
  const { minuteOfDay, uses24HourClock, onChange, onClose } = props;
  const value = useMemo(
    () => new Date(Date.UTC(2000, 0, 1) + minuteOfDay * MS_PER_MINUTE),
    [minuteOfDay],
  );
  // On Android a new handler reopens the dialog, so the handlers keep their identity.
  const handleValueChange = useLatestCallback((_event: unknown, date: Date): void => {
    if (Platform.OS === 'android') onClose();
    onChange(date.getUTCHours() * 60 + date.getUTCMinutes());
  });
  const handleDismiss = useLatestCallback(onClose);
  return (
    <DateTimePicker
      mode="time"
      display={Platform.OS === 'ios' ? 'spinner' : 'default'}
      timeZoneName="UTC"
      is24Hour={uses24HourClock}
      value={value}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
