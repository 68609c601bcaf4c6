import { formatDaysAgo, formatDueDate, formatTime } from '../../src/strings/dates';
import { formatCount } from '../../src/strings/phrases';
import { formatSchedule, formatShortSchedule } from '../../src/strings/schedules';
import {
  buildIntervalSchedule,
  buildSchedule,
  buildWeeklySchedule,
  TODAY,
} from '../support/builders';

test.each([
  ['2026-12-26', 'Dec 26, 2026, 16 days late'],
  ['2027-01-10', 'Jan 10, 1 day late'],
  [TODAY, 'Today'],
  ['2027-01-12', 'Tomorrow'],
  ['2027-01-18', 'Mon, Jan 18'],
  ['2027-02-01', 'Feb 1'],
  ['2028-02-01', 'Feb 1, 2028'],
])('the due date %s reads %s', (dueDate, expected) => {
  expect(formatDueDate(dueDate, TODAY)).toBe(expected);
});

test.each([
  [TODAY, 'Today'],
  ['2027-01-10', 'Yesterday'],
  ['2026-12-24', '18 days ago'],
])('the past date %s reads %s', (date, expected) => {
  expect(formatDaysAgo(date, TODAY)).toBe(expected);
});

test.each([
  [5, '12:05 AM', '00:05'],
  [720, '12:00 PM', '12:00'],
  [1145, '7:05 PM', '19:05'],
])('minute %i reads %s or %s', (minuteOfDay, twelveHourTime, twentyFourHourTime) => {
  expect([formatTime(minuteOfDay, false), formatTime(minuteOfDay, true)]).toEqual([
    twelveHourTime,
    twentyFourHourTime,
  ]);
});

test.each([
  [0, '0 tasks'],
  [1, '1 task'],
  [1200, '1,200 tasks'],
])('the count %i reads %s', (count, expected) => {
  expect(formatCount(count, 'task')).toBe(expected);
});

test.each([
  [1, 'Every Wednesday and Sunday'],
  [0, 'Every Sunday and Wednesday'],
])('weekdays are listed in the order of weekStart %i', (weekStart, expected) => {
  expect(formatSchedule(buildWeeklySchedule(0, 3), weekStart)).toBe(expected);
});

test.each([
  ['One-time', buildSchedule({ scheduleType: 'once' })],
  ['Daily', buildWeeklySchedule(0, 1, 2, 3, 4, 5, 6)],
  ['Every Mon, Thu', buildWeeklySchedule(1, 4)],
  ['Every 2 weeks', buildIntervalSchedule(2, 'week', TODAY)],
  [
    'Monthly from finish',
    { ...buildIntervalSchedule(1, 'month', TODAY), repeatFrom: 'completion' as const },
  ],
])('the short label %s', (expected, schedule) => {
  expect(formatShortSchedule(schedule, 1)).toBe(expected);
});
