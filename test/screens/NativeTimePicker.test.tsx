import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeTimePicker } from '../../src/platform/NativeTimePicker';

// The library needs its native module on import, so this checks only the props that it is given.
jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

function renderPicker() {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(<NativeTimePicker minuteOfDay={1145} uses24HourClock {...handlers} />);
  return { ...handlers, pickerProps: jest.mocked(DateTimePicker).mock.lastCall![0] };
}

test('the picker shows the time in UTC', () => {
  expect(renderPicker().pickerProps).toMatchObject({
    mode: 'time',
    timeZoneName: 'UTC',
    is24Hour: true,
    value: new Date('2000-01-01T19:05Z'),
  });
});

test('a picked time is reported in minutes, and closes the picker on Android only', () => {
  const { pickerProps, onChange, onClose } = renderPicker();

  pickerProps.onValueChange?.(
    { nativeEvent: { timestamp: 0, utcOffset: 0 } },
    new Date('2000-01-01T06:30Z'),
  );

  expect(onChange).toHaveBeenCalledWith(390);
  expect(onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
