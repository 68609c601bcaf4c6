import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '../domain/localDate';
import { memoize } from '../domain/memoize';
import { formatCount } from './phrases';

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
const NEARBY_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

const getDateFormatter = memoize((pattern: string) =>
  memoize((date: LocalDate): string => format(parseISO(date), pattern)),
);

/** Appends the year to `pattern` when `date` is outside the year of `today`. */
function formatInYear(date: LocalDate, today: LocalDate, pattern: string): string {
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return getDateFormatter(isSameYear ? pattern : `${pattern}, yyyy`)(date);
}

export function getWeekdayName(weekday: number): string {
  return WEEKDAY_NAMES[weekday] ?? '';
}

export function getShortWeekdayName(weekday: number): string {
  return getWeekdayName(weekday).slice(0, 3);
}

/** "January 2027" */
export const formatMonth = getDateFormatter('MMMM yyyy');

/** "Jan 12" */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  return formatInYear(date, today, 'MMM d');
}

/** "Tue, Jan 12" */
export function formatMediumDate(date: LocalDate, today: LocalDate): string {
  return formatInYear(date, today, 'EEE, MMM d');
}

/** "Tuesday, January 12" */
export function formatLongDate(date: LocalDate, today: LocalDate): string {
  return formatInYear(date, today, 'EEEE, MMMM d');
}

function findNearbyDayName(date: LocalDate, today: LocalDate): string | undefined {
  return NEARBY_DAY_NAMES[countDaysBetween(today, date)];
}

/** "Today" or "Tuesday" */
export function formatDayName(date: LocalDate, today: LocalDate): string {
  return findNearbyDayName(date, today) ?? getDateFormatter('EEEE')(date);
}

/** "Today" or "Tue, Jan 12" */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  return findNearbyDayName(date, today) ?? formatMediumDate(date, today);
}

/** "today" or "Tue, Jan 12", for use inside a sentence. */
export function formatInlineDate(date: LocalDate, today: LocalDate): string {
  return findNearbyDayName(date, today)?.toLowerCase() ?? formatMediumDate(date, today);
}

/** "2 days late", "On time" or "1 day early" */
export function formatDaysLate(daysLate: number): string {
  if (daysLate === 0) return 'On time';
  return `${formatCount(Math.abs(daysLate), 'day')} ${daysLate > 0 ? 'late' : 'early'}`;
}

/** "Jan 12, 4 days late", "Today", "Mon, Jan 18" within a week, or "Feb 1" */
export function formatDueDate(dueDate: LocalDate, today: LocalDate): string {
  const daysAhead = countDaysBetween(today, dueDate);
  if (daysAhead < 0) return `${formatShortDate(dueDate, today)}, ${formatDaysLate(-daysAhead)}`;
  return (daysAhead <= DAYS_PER_WEEK ? formatRelativeDate : formatShortDate)(dueDate, today);
}

/** "In 4 days" from the day after tomorrow on, and otherwise the same as `formatDueDate`. */
export function formatDaysUntilDue(dueDate: LocalDate, today: LocalDate): string {
  const daysAhead = countDaysBetween(today, dueDate);
  return daysAhead > 1 ? `In ${formatCount(daysAhead, 'day')}` : formatDueDate(dueDate, today);
}

/** "Today", "Yesterday" or "18 days ago" */
export function formatDaysAgo(date: LocalDate, today: LocalDate): string {
  const daysAgo = Math.max(0, countDaysBetween(date, today));
  return NEARBY_DAY_NAMES[-daysAgo] ?? `${formatCount(daysAgo, 'day')} ago`;
}

/** "7:05 PM" or "19:05" */
export function formatTime(minuteOfDay: number, uses24HourClock: boolean): string {
  const hour = Math.floor(minuteOfDay / 60);
  const minutes = String(minuteOfDay % 60).padStart(2, '0');
  if (uses24HourClock) return `${String(hour).padStart(2, '0')}:${minutes}`;
  return `${hour % 12 || 12}:${minutes} ${hour < 12 ? 'AM' : 'PM'}`;
}
