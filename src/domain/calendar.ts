import { listOpenTasks, type AgendaItem } from './agenda';
import { compareStrings } from './collections';
import { listEntriesInRange, type EntryLog } from './entryLog';
import { getEndOfMonth, getLaterDate, getStartOfMonth, type LocalDate } from './localDate';
import type { CompletionEntry, Plan } from './records';
import { projectDueDates } from './schedule';
import { toLocalDate } from './timeZone';

export interface Occurrence extends AgendaItem {
  /** Equals `task.nextDueDate` for the one occurrence that can be completed. */
  dueDate: LocalDate;
}

export interface CalendarDay {
  entries: CompletionEntry[];
  /** Overdue occurrences are listed on the current day, before the ones due on it. */
  occurrences: Occurrence[];
}

interface CalendarQuery {
  /** Any date in the month. */
  month: LocalDate;
  today: LocalDate;
  timeZone: string;
  tankId: string | null;
}

/** Returns the work done and planned on each date of the month that has any. */
export function buildCalendarMonth(
  plan: Plan,
  log: EntryLog,
  { month, today, timeZone, tankId }: CalendarQuery,
): Map<LocalDate, CalendarDay> {
  const firstDate = getStartOfMonth(month);
  const lastDate = getEndOfMonth(month);
  const days = new Map<LocalDate, CalendarDay>();
  const getDay = (date: LocalDate): CalendarDay => {
    const day = days.get(date) ?? { entries: [], occurrences: [] };
    days.set(date, day);
    return day;
  };

  for (const entry of listEntriesInRange(log, { firstDate, lastDate, timeZone, tankId })) {
    getDay(toLocalDate(entry.completedAt, timeZone)).entries.push(entry);
  }
  for (const { task, area, tank } of listOpenTasks(plan, tankId)) {
    for (const dueDate of projectDueDates(task, task.nextDueDate, today)) {
      const date = getLaterDate(dueDate, today);
      if (date > lastDate) break;
      if (date >= firstDate) getDay(date).occurrences.push({ task, area, tank, dueDate });
    }
  }
  days.get(today)?.occurrences.sort((left, right) => compareStrings(left.dueDate, right.dueDate));
  return days;
}
