import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import {
  getStartOfMonth,
  listMonthWeeks,
  listWeekdays,
  shiftMonths,
  type LocalDate,
} from '../../domain/localDate';
import { useAppState, useToday } from '../../hooks/appContext';
import { formatLongDate, formatMonth, getWeekdayName } from '../../strings/dates';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { maxFontScale, radius, size, spacing } from '../../theme/tokens';
import { Text } from '../Text';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface Props {
  /** Any date in the displayed month. */
  month: LocalDate;
  onMonthChange: (firstDate: LocalDate) => void;
  selectedDate: LocalDate | null;
  onSelect: (date: LocalDate) => void;
  minimumDate?: LocalDate;
  /** Returns text that screen readers speak after the date. */
  describeDay?: (date: LocalDate) => string;
  renderMarks?: (date: LocalDate, isSelected: boolean) => ReactNode;
}

export function MonthGrid(props: Props): ReactElement {
  const { month, onMonthChange, selectedDate, onSelect, minimumDate, describeDay, renderMarks } =
    props;
  const styles = useStyles();
  const today = useToday();
  const weekStart = useAppState((state) => state.settings.weekStart);
  const firstDate = getStartOfMonth(month);

  const renderDay = (date: LocalDate): ReactElement => {
    const isSelected = date === selectedDate;
    const isToday = date === today;
    const label = [formatLongDate(date, today), isToday && 'today', describeDay?.(date)];
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={isSelected}
        aria-label={label.filter(Boolean).join(', ')}
        disabled={minimumDate !== undefined && date < minimumDate}
        onPress={() => onSelect(date)}
        style={[styles.cell, styles.day, isToday && styles.today, isSelected && styles.selected]}
      >
        <Text
          variant={isToday || isSelected ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onAccent' : 'text'}
          tone={isToday && !isSelected ? 'dueToday' : undefined}
          maxFontSizeMultiplier={maxFontScale.control}
        >
          {Number(date.slice(-2))}
        </Text>
        {renderMarks?.(date, isSelected)}
      </Touchable>
    );
  };

  return (
    <View>
      <View style={styles.header}>
        <View aria-live="polite" style={styles.monthName}>
          <Text role="heading" variant="heading">
            {formatMonth(firstDate)}
          </Text>
        </View>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          isDisabled={minimumDate !== undefined && firstDate <= minimumDate}
          onPress={() => onMonthChange(shiftMonths(firstDate, -1))}
        />
        <IconButton
          icon="chevron-right"
          label="Next month"
          onPress={() => onMonthChange(shiftMonths(firstDate, 1))}
        />
      </View>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {listWeekdays(weekStart).map((weekday) => (
          <View key={weekday} style={styles.cell}>
            <Text variant="meta" color="textTertiary" maxFontSizeMultiplier={maxFontScale.control}>
              {getWeekdayName(weekday).charAt(0)}
            </Text>
          </View>
        ))}
      </View>
      {listMonthWeeks(firstDate, weekStart).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, index) =>
            date ? renderDay(date) : <View key={index} style={styles.cell} />,
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center' },
  monthName: { flex: 1, paddingLeft: spacing.smd },
  week: { flexDirection: 'row' },
  weekdays: { paddingVertical: spacing.xs },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  day: { minHeight: size.touchTarget + spacing.xs, borderRadius: radius.md },
  today: { backgroundColor: colors.tones.dueToday.background },
  selected: { backgroundColor: colors.accent },
}));
