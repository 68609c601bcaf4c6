import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { toLocalDateTime } from '../../domain/timeZone';
import { MAX_LENGTH, validateEntry, type EntryInput } from '../../domain/validation';
import { useAppContext, useAppState } from '../../hooks/appContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatTime } from '../../strings/dates';
import { DateField } from './DateField';
import { FieldError } from './FieldError';
import { FieldRow } from './FieldRow';
import { TextAreaSection } from './TextAreaSection';

interface Props {
  values: EntryInput;
  onChange: (changes: Partial<EntryInput>) => void;
  /** The time shown until the user picks one. Without it, that is the present moment. */
  defaultTimestamp?: number;
}

/** The date, time and note of a history entry. */
export function EntryFields({ values, onChange, defaultTimestamp }: Props): ReactElement {
  const { TimePicker } = useAppContext().services;
  const uses24HourClock = useAppState((state) => state.uses24HourClock);
  const currentTime = useCurrentTime()();
  const [isPickingTime, setIsPickingTime] = useState(false);
  const { date, minuteOfDay } =
    values.dateTime ?? toLocalDateTime(defaultTimestamp ?? currentTime.now, currentTime.timeZone);

  const toggleTimePicker = (): void => {
    Keyboard.dismiss();
    setIsPickingTime(!isPickingTime);
  };

  return (
    <>
      <View>
        <DateField
          label="Date"
          date={date}
          onChange={(pickedDate) => onChange({ dateTime: { date: pickedDate, minuteOfDay } })}
        />
        <FieldRow
          icon="clock-outline"
          label="Time"
          value={formatTime(minuteOfDay, uses24HourClock)}
          onPress={toggleTimePicker}
        />
        {isPickingTime && (
          <TimePicker
            minuteOfDay={minuteOfDay}
            uses24HourClock={uses24HourClock}
            onChange={(pickedMinute) => onChange({ dateTime: { date, minuteOfDay: pickedMinute } })}
            onClose={() => setIsPickingTime(false)}
          />
        )}
        <FieldError message={validateEntry(values, currentTime).dateTime} />
      </View>
      <TextAreaSection
        label="Note"
        placeholder="e.g. Rinsed the sponge"
        maxCodePoints={MAX_LENGTH.note}
        value={values.note}
        onChangeText={(note) => onChange({ note })}
      />
    </>
  );
}
