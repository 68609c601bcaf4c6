import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import { memoize } from './memoize';

/** A calendar date as `YYYY-MM-DD`. String comparison orders these chronologically. */
export type LocalDate = string;

export const DAYS_PER_WEEK = 7;
const EPOCH_WEEKDAY = 4;

function createEpochDate(): Date {
  return new Date(1970, 0, 1);
}

function serializeDate(date: Date): LocalDate {
  return formatISO(date, { representation: 'date' });
}

/** Returns the number of days from 1970-01-01 to `date`. */
export const toEpochDay = memoize((date: LocalDate): number =>
  differenceInCalendarDays(parseISO(date), createEpochDate()),
);

export const fromEpochDay = memoize((epochDay: number): LocalDate =>
  serializeDate(addDays(createEpochDate(), epochDay)),
);

export function shiftDays(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Keeps the day of the month, clamped to the last day of the resulting month. */
export function shiftMonths(date: LocalDate, monthCount: number): LocalDate {
  return serializeDate(addMonths(parseISO(date), monthCount));
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return toEpochDay(to) - toEpochDay(from);
}

/** Counts month boundaries and ignores the day of the month. */
export function countMonthsBetween(from: LocalDate, to: LocalDate): number {
  return differenceInCalendarMonths(parseISO(to), parseISO(from));
}

export function getLaterDate(left: LocalDate, right: LocalDate): LocalDate {
  return left > right ? left : right;
}

function wrapWeekday(value: number): number {
  return ((value % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return wrapWeekday(toEpochDay(date) + EPOCH_WEEKDAY);
}

/** Returns the days from `date` to the next `weekday`, which is 0 when `date` is that weekday. */
export function countDaysUntilWeekday(date: LocalDate, weekday: number): number {
  return wrapWeekday(weekday - getWeekday(date));
}

/** Returns the seven weekdays in display order. */
export function listWeekdays(weekStart: number): number[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => wrapWeekday(weekStart + index));
}

export function getStartOfWeek(date: LocalDate, weekStart: number): LocalDate {
  return shiftDays(date, -wrapWeekday(getWeekday(date) - weekStart));
}

export function getStartOfMonth(date: LocalDate): LocalDate {
  return `${date.slice(0, 8)}01`;
}

export function getEndOfMonth(date: LocalDate): LocalDate {
  return shiftDays(shiftMonths(getStartOfMonth(date), 1), -1);
}

/** Returns the rows of the month grid that contains `date`, with null outside the month. */
export function listMonthWeeks(date: LocalDate, weekStart: number): (LocalDate | null)[][] {
  const firstDate = getStartOfMonth(date);
  const lastDate = getEndOfMonth(date);
  const gridStart = getStartOfWeek(firstDate, weekStart);
  const weekCount = Math.floor(countDaysBetween(gridStart, lastDate) / DAYS_PER_WEEK) + 1;
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
      const cellDate = shiftDays(gridStart, weekIndex * DAYS_PER_WEEK + dayIndex);
      return cellDate >= firstDate && cellDate <= lastDate ? cellDate : null;
    }),
  );
}
