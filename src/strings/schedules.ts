import { DAYS_PER_WEEK, listWeekdays } from '../domain/localDate';
import type { Schedule } from '../domain/schedule';
import { getShortWeekdayName, getWeekdayName } from './dates';
import { formatCount, formatList } from './phrases';

const SINGLE_INTERVAL_NAMES = { day: 'Daily', week: 'Weekly', month: 'Monthly' };

function formatCadence(
  schedule: Schedule,
  weekStart: number,
  formatWeekdays: (weekdays: number[]) => string,
): string {
  const { scheduleType, weekdays, intervalN, intervalUnit } = schedule;
  if (scheduleType === 'once') return 'One-time';
  if (intervalN !== null && intervalUnit !== null) {
    if (intervalN === 1) return SINGLE_INTERVAL_NAMES[intervalUnit];
    return `Every ${formatCount(intervalN, intervalUnit)}`;
  }
  if (scheduleType === 'daily' || weekdays.length === DAYS_PER_WEEK) return 'Daily';
  return `Every ${formatWeekdays(listWeekdays(weekStart).filter((day) => weekdays.includes(day)))}`;
}

/** "Every Mon, Thu" or "Monthly from finish" */
export function formatShortSchedule(schedule: Schedule, weekStart: number): string {
  const cadence = formatCadence(schedule, weekStart, (days) =>
    days.map(getShortWeekdayName).join(', '),
  );
  return schedule.repeatFrom === 'completion' ? `${cadence} from finish` : cadence;
}

/** "Every Monday and Thursday" or "Monthly" */
export function formatSchedule(schedule: Schedule, weekStart: number): string {
  return formatCadence(schedule, weekStart, (days) => formatList(days.map(getWeekdayName)));
}

/** Says what an interval counts from. Other schedules have no basis. */
export function formatRepeatBasis({ scheduleType, repeatFrom }: Schedule): string | undefined {
  if (scheduleType !== 'interval') return undefined;
  return repeatFrom === 'completion' ? 'from when you finish' : 'from the due date';
}
