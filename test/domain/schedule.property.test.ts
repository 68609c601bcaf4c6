import * as fc from 'fast-check';

import { applyChangeSet } from '../../src/domain/appData';
import { buildCalendarMonth } from '../../src/domain/calendar';
import { completeTasks, DEFAULT_COMPLETION } from '../../src/domain/changes/completions';
import { shiftMonths } from '../../src/domain/localDate';
import {
  computeInitialDueDate,
  computeNextDueDate,
  type Schedule,
} from '../../src/domain/schedule';
import { dateArbitrary, PROPERTY_SEED, scheduleArbitrary } from '../support/arbitraries';
import { buildContext, buildData, buildTask, PROCESS_TIME_ZONE } from '../support/builders';

const MS_PER_DAY = 86_400_000;
const OPTIONS = { seed: PROPERTY_SEED, numRuns: 300 };

/** The reference uses UTC getters and none of the app's date code. */
function isOccurrence(schedule: Schedule, date: Date) {
  const start = new Date(schedule.startDate);
  const dayCount = (date.getTime() - start.getTime()) / MS_PER_DAY;
  const intervalN = schedule.intervalN ?? 1;
  if (dayCount < 0) return false;
  if (schedule.scheduleType === 'weekly') return schedule.weekdays.includes(date.getUTCDay());
  if (schedule.intervalUnit === 'week') return dayCount % (7 * intervalN) === 0;
  if (schedule.intervalUnit !== 'month') return dayCount % intervalN === 0;
  const monthCount =
    12 * (date.getUTCFullYear() - start.getUTCFullYear()) +
    date.getUTCMonth() -
    start.getUTCMonth();
  const monthLength = new Date(
    Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1, 0),
  ).getUTCDate();
  return (
    monthCount % intervalN === 0 && date.getUTCDate() === Math.min(start.getUTCDate(), monthLength)
  );
}

function scanForOccurrence(schedule: Schedule, isAllowed: (date: string) => boolean) {
  for (let time = Date.parse(schedule.startDate); ; time += MS_PER_DAY) {
    const date = new Date(time).toISOString().slice(0, 10);
    if (isAllowed(date) && isOccurrence(schedule, new Date(time))) return date;
  }
}

const repeatingSchedule = scheduleArbitrary.filter(({ scheduleType }) => scheduleType !== 'once');

test('computeInitialDueDate agrees with a day-by-day scan', () => {
  fc.assert(
    fc.property(repeatingSchedule, (schedule) => {
      expect(computeInitialDueDate(schedule)).toBe(scanForOccurrence(schedule, () => true));
    }),
    OPTIONS,
  );
});

test('computeNextDueDate agrees with a day-by-day scan', () => {
  fc.assert(
    fc.property(repeatingSchedule, dateArbitrary, dateArbitrary, (schedule, dueDate, today) => {
      const expected = scanForOccurrence(schedule, (date) => date > dueDate && date >= today);

      expect(computeNextDueDate(schedule, dueDate, today)).toBe(expected);
    }),
    OPTIONS,
  );
});

test("the calendar's projected dates equal those reached by completing on time", () => {
  fc.assert(
    fc.property(scheduleArbitrary, (schedule) => {
      const today = schedule.startDate;
      let data = buildData({
        tasks: [buildTask({ ...schedule, nextDueDate: computeInitialDueDate(schedule) })],
      });
      const query = { today, timeZone: PROCESS_TIME_ZONE, tankId: null };
      const projectedDates = [0, 1, 2, 3].flatMap((monthCount) => [
        ...buildCalendarMonth(data, [], { ...query, month: shiftMonths(today, monthCount) }).keys(),
      ]);

      const endMonth = shiftMonths(today, 4).slice(0, 7);
      const reachedDates = [];
      for (
        let date = data.tasks[0]!.nextDueDate;
        date && date < endMonth;
        date = data.tasks[0]!.nextDueDate
      ) {
        reachedDates.push(date);
        data = applyChangeSet(
          data,
          completeTasks(data, buildContext(date), ['task'], DEFAULT_COMPLETION),
        );
      }

      expect(projectedDates).toEqual(reachedDates);
    }),
    OPTIONS,
  );
});
