import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { MonthGrid } from '../../components/controls/MonthGrid';
import { Card, CardMessage, CardSlice } from '../../components/layout/Card';
import { DayStrip } from '../../components/layout/DayStrip';
import { BackBar, Screen, ScreenHeader, useScrollEndPadding } from '../../components/layout/Screen';
import { EntryRow } from '../../components/rows/EntryRow';
import { TaskRow } from '../../components/rows/TaskRow';
import { buildCalendarMonth, type CalendarDay } from '../../domain/calendar';
import { getStartOfMonth, type LocalDate } from '../../domain/localDate';
import { findRecord } from '../../domain/records';
import { useAppState, usePlan, useToday } from '../../hooks/appContext';
import type { ScreenProps } from '../../navigation/routes';
import { formatDaysUntilDue } from '../../strings/dates';
import { LOADING_HISTORY } from '../../strings/phrases';
import { spacing } from '../../theme/tokens';
import { DayMarks } from './DayMarks';

const EMPTY_DAY: CalendarDay = { entries: [], occurrences: [] };

/** Returns, for example, "2 done, 1 overdue, 3 due". */
function describeDay({ entries, occurrences }: CalendarDay, today: LocalDate): string {
  const overdueCount = occurrences.filter(({ dueDate }) => dueDate < today).length;
  const counts = {
    done: entries.length,
    overdue: overdueCount,
    due: occurrences.length - overdueCount,
  };
  const parts = Object.entries(counts).filter(([, count]) => count > 0);
  return parts.map(([label, count]) => `${count} ${label}`).join(', ') || 'no work';
}

export function CalendarScreen({ route }: ScreenProps<'Calendar'>): ReactElement {
  const endPadding = useScrollEndPadding();
  const plan = usePlan();
  const today = useToday();
  const completions = useAppState((state) => state.completions);
  const timeZone = useAppState((state) => state.timeZone);
  const isHistoryLoaded = useAppState((state) => state.isHistoryLoaded);
  const { tankId } = route.params;
  const [selectedDate, setSelectedDate] = useState(today);
  const month = getStartOfMonth(selectedDate);
  const days = useMemo(
    () => buildCalendarMonth(plan, completions, { month, today, timeZone, tankId }),
    [plan, completions, month, today, timeZone, tankId],
  );
  const getDay = (date: LocalDate): CalendarDay => days.get(date) ?? EMPTY_DAY;
  const items = [...getDay(selectedDate).occurrences, ...getDay(selectedDate).entries];
  const pastDayMessage = isHistoryLoaded ? 'No work was recorded on this day.' : LOADING_HISTORY;

  const header = (
    <>
      <ScreenHeader title="Calendar" subtitle={findRecord(plan.tanks, tankId)?.name} />
      <Card style={styles.grid}>
        <MonthGrid
          month={month}
          onMonthChange={(firstDate) =>
            setSelectedDate(firstDate === getStartOfMonth(today) ? today : firstDate)
          }
          selectedDate={selectedDate}
          onSelect={setSelectedDate}
          describeDay={(date) => describeDay(getDay(date), today)}
          renderMarks={(date, isSelected) => (
            <DayMarks
              doneCount={getDay(date).entries.length}
              plannedCount={getDay(date).occurrences.length}
              isSelected={isSelected}
            />
          )}
        />
      </Card>
      <DayStrip date={selectedDate} />
    </>
  );

  return (
    <Screen>
      <BackBar />
      <FlatList
        data={items}
        keyExtractor={(item) => ('task' in item ? `${item.task.id} ${item.dueDate}` : item.id)}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <CardMessage>{selectedDate < today ? pastDayMessage : 'Nothing due'}</CardMessage>
        }
        contentContainerStyle={endPadding}
        renderItem={({ item, index }) => {
          const isLast = index === items.length - 1;
          if (!('task' in item)) return <EntryRow entry={item} isLast={isLast} />;
          return (
            <CardSlice isLast={isLast} dividerAfter="check">
              <TaskRow {...item} formatDate={formatDaysUntilDue} />
            </CardSlice>
          );
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
