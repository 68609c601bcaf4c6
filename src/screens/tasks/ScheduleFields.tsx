import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl, type Segment } from '../../components/controls/SegmentedControl';
import { WeekdayPicker } from '../../components/controls/WeekdayPicker';
import { DateField } from '../../components/forms/DateField';
import { FieldError } from '../../components/forms/FieldError';
import { TextField } from '../../components/forms/TextField';
import { Text } from '../../components/Text';
import { toggleItem } from '../../domain/collections';
import type { IntervalUnit, RepeatBasis, ScheduleType } from '../../domain/schedule';
import type { FieldErrors, ScheduleInput } from '../../domain/validation';
import { size, spacing } from '../../theme/tokens';

const TYPES: Segment<ScheduleType>[] = [
  { value: 'once', label: 'One-time' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'interval', label: 'Every…' },
];
const UNITS: Segment<IntervalUnit>[] = [
  { value: 'day', label: 'Days' },
  { value: 'week', label: 'Weeks' },
  { value: 'month', label: 'Months' },
];
const BASES: Segment<RepeatBasis>[] = [
  { value: 'dueDate', label: 'From the due date' },
  { value: 'completion', label: 'From when I finish' },
];

interface Props {
  values: ScheduleInput;
  errors: Partial<FieldErrors<'weekdays' | 'intervalText'>>;
  onChange: (changes: Partial<ScheduleInput>) => void;
}

export function ScheduleFields({ values, errors, onChange }: Props): ReactElement {
  return (
    <>
      <SegmentedControl
        label="Schedule"
        segments={TYPES}
        value={values.scheduleType}
        onChange={(scheduleType) => onChange({ scheduleType })}
      />
      {values.scheduleType === 'weekly' && (
        <View>
          <WeekdayPicker
            role="checkbox"
            selectedWeekdays={values.weekdays}
            onPress={(weekday) => onChange({ weekdays: toggleItem(values.weekdays, weekday) })}
          />
          <FieldError message={errors.weekdays} />
        </View>
      )}
      {values.scheduleType === 'interval' && (
        <>
          <View>
            <View style={styles.intervalRow}>
              <Text>Every</Text>
              <View style={styles.count}>
                <TextField
                  selectTextOnFocus
                  label="Every"
                  inputMode="numeric"
                  isInvalid={errors.intervalText !== undefined}
                  value={values.intervalText}
                  onChangeText={(intervalText) => onChange({ intervalText })}
                />
              </View>
              <View style={styles.units}>
                <SegmentedControl
                  label="Unit"
                  segments={UNITS}
                  value={values.intervalUnit}
                  onChange={(intervalUnit) => onChange({ intervalUnit })}
                />
              </View>
            </View>
            <FieldError message={errors.intervalText} />
          </View>
          <SegmentedControl
            label="Count"
            segments={BASES}
            value={values.repeatFrom}
            onChange={(repeatFrom) => onChange({ repeatFrom })}
          />
        </>
      )}
      <DateField
        label="Start date"
        date={values.startDate}
        onChange={(startDate) => onChange({ startDate })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  intervalRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  count: { width: size.touchTarget + spacing.xl },
  units: { flexGrow: 1, maxWidth: '100%' },
});
