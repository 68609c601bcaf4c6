import { listEntriesInRange, type EntryLog } from './entryLog';
import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getStartOfWeek,
  shiftDays,
  type LocalDate,
} from './localDate';
import type { CompletionEntry, WeekStart } from './records';
import { toLocalDate } from './timeZone';

export const ACTIVITY_WEEK_COUNT = 12;
const MIN_ON_TIME_SAMPLE_SIZE = 5;
const MIN_GAP_SAMPLE_SIZE = 2;

/** Returns the days from the due date to the completion: negative if early, null if unplanned. */
export function computeDaysLate(entry: CompletionEntry, timeZone: string): number | null {
  if (entry.dueDate === null) return null;
  return countDaysBetween(entry.dueDate, toLocalDate(entry.completedAt, timeZone));
}

/**
 * Returns the median number of days between the dates of `entries` (newest first), rounded.
 * Returns null for fewer than three distinct dates.
 */
export function computeTypicalGap(
  entries: readonly CompletionEntry[],
  timeZone: string,
): number | null {
  const dates = [...new Set(entries.map((entry) => toLocalDate(entry.completedAt, timeZone)))];
  const gaps = dates
    .slice(1)
    .map((date, index) => countDaysBetween(date, dates[index] ?? date))
    .sort((left, right) => left - right);
  if (gaps.length < MIN_GAP_SAMPLE_SIZE) return null;
  const middle = (gaps.length - 1) / 2;
  return Math.round(((gaps[Math.floor(middle)] ?? 0) + (gaps[Math.ceil(middle)] ?? 0)) / 2);
}

export interface TankActivity {
  /** Oldest first. The last week contains `today`. */
  weeks: { startDate: LocalDate; entryCount: number }[];
  entryCount: number;
  /** Of the entries with a due date, those done by it. Null for fewer than five such entries. */
  onTimePercent: number | null;
}

export function computeTankActivity(
  log: EntryLog,
  options: { tankId: string; today: LocalDate; timeZone: string; weekStart: WeekStart },
): TankActivity {
  const { tankId, today, timeZone, weekStart } = options;
  const currentWeek = getStartOfWeek(today, weekStart);
  const weeklyEntries = Array.from({ length: ACTIVITY_WEEK_COUNT }, (_, index) => {
    const firstDate = shiftDays(currentWeek, (index + 1 - ACTIVITY_WEEK_COUNT) * DAYS_PER_WEEK);
    const lastDate = shiftDays(firstDate, DAYS_PER_WEEK - 1);
    return {
      firstDate,
      entries: listEntriesInRange(log, { firstDate, lastDate, timeZone, tankId }),
    };
  });
  const entries = weeklyEntries.flatMap((week) => week.entries);
  const delays = entries.flatMap((entry) => computeDaysLate(entry, timeZone) ?? []);
  const onTimeCount = delays.filter((daysLate) => daysLate <= 0).length;
  return {
    weeks: weeklyEntries.map((week) => ({
      startDate: week.firstDate,
      entryCount: week.entries.length,
    })),
    entryCount: entries.length,
    onTimePercent:
      delays.length < MIN_ON_TIME_SAMPLE_SIZE
        ? null
        : Math.round((100 * onTimeCount) / delays.length),
  };
}
