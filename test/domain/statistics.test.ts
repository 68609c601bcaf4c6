import { buildCalendarMonth } from '../../src/domain/calendar';
import type { CompletionEntry, WeekStart } from '../../src/domain/records';
import {
  computeDaysLate,
  computeTankActivity,
  computeTypicalGap,
} from '../../src/domain/statistics';
import {
  buildData,
  buildEntry,
  buildLog,
  buildTank,
  buildTask,
  buildWeeklySchedule,
  PROCESS_TIME_ZONE,
  REEF,
  SATURDAY,
  TODAY,
  TWO_TANKS,
  type Records,
} from '../support/builders';

const timeZone = PROCESS_TIME_ZONE;

function buildEntries(...dates: string[]) {
  return dates.map((date) => buildEntry(date));
}

test.each([
  ['2027-01-08', -2],
  ['2027-01-10', 0],
  ['2027-01-11', 1],
])('an entry on %s that was due on 01-10 is %i days late', (date, expected) => {
  expect(computeDaysLate(buildEntry(date, { dueDate: '2027-01-10' }), timeZone)).toBe(expected);
});

test.each([
  ['is the median', ['2027-01-11', '2027-01-04', '2026-12-28', '2026-10-01'], 7],
  [
    'of an even sample is the rounded mean of the middle two',
    ['2027-01-11', '2027-01-08', '2027-01-02'],
    5,
  ],
  [
    'ignores a second entry on one date',
    ['2027-01-11', '2027-01-11', '2027-01-09', '2027-01-07'],
    2,
  ],
  ['needs three dates', ['2027-01-11', '2027-01-04'], null],
])('the typical gap %s', (_name, dates, expected) => {
  expect(computeTypicalGap(buildEntries(...dates), timeZone)).toBe(expected);
});

describe('computeTankActivity', () => {
  const computeActivity = (entries: CompletionEntry[], weekStart: WeekStart = 1) =>
    computeTankActivity(buildLog(entries), { tankId: 'tank', today: TODAY, timeZone, weekStart });

  test.each<[WeekStart, string, number[]]>([
    [1, '2026-10-26', [2, 1]],
    [0, '2026-10-25', [1, 2]],
  ])('weeks follow weekStart %i', (weekStart, firstDate, lastTwoCounts) => {
    const { weeks } = computeActivity(buildEntries('2027-01-09', '2027-01-10', TODAY), weekStart);

    expect(weeks[0]!.startDate).toBe(firstDate);
    expect(weeks.slice(10).map((week) => week.entryCount)).toEqual(lastTwoCounts);
  });

  test('leaves out older entries and other tanks', () => {
    expect(
      computeActivity([...buildEntries('2026-10-25', '2026-10-26'), buildEntry(TODAY, REEF)])
        .entryCount,
    ).toBe(1);
  });

  test('a week with a daylight saving change ends at local midnight', () => {
    const instants = ['2027-03-08T00:00-05:00', '2027-03-14T23:59-04:00', '2027-03-15T00:00-04:00'];
    const log = buildLog(
      instants.map((instant) =>
        buildEntry(TODAY, { id: instant, completedAt: Date.parse(instant) }),
      ),
    );

    const { weeks } = computeTankActivity(log, {
      tankId: 'tank',
      today: '2027-03-15',
      timeZone: 'America/New_York',
      weekStart: 1,
    });

    expect(weeks.slice(9).map((week) => week.entryCount)).toEqual([0, 2, 1]);
  });

  test('the share on time counts early work and deleted tasks, and leaves out unplanned work', () => {
    const activity = computeActivity([
      ...buildEntries('2027-01-01', '2027-01-02'),
      buildEntry('2027-01-03', { taskId: null }),
      buildEntry('2027-01-04', { dueDate: '2027-01-06' }),
      buildEntry('2027-01-05', { dueDate: '2027-01-04' }),
      buildEntry('2027-01-06', { taskId: null, dueDate: null }),
    ]);

    expect(activity).toMatchObject({ entryCount: 6, onTimePercent: 80 });
  });

  test('fewer than five entries with a due date give no share', () => {
    expect(
      computeActivity([buildEntry(TODAY, { dueDate: '2027-01-01' })]).onTimePercent,
    ).toBeNull();
  });
});

describe('buildCalendarMonth', () => {
  const saturdayTask = buildTask({ ...buildWeeklySchedule(SATURDAY), nextDueDate: '2027-01-02' });
  const listDays = (records: Records, month = TODAY, tankId: string | null = null) => {
    const data = buildData(records);
    const days = buildCalendarMonth(data, data.completions, {
      month,
      today: TODAY,
      timeZone,
      tankId,
    });
    return [...days].map(([date, day]) => [
      date,
      day.entries.length,
      day.occurrences.map(({ dueDate }) => dueDate),
    ]);
  };

  test('an overdue task is on today, and its later occurrences on their dates', () => {
    expect(listDays({ tasks: [saturdayTask] })).toEqual([
      [TODAY, 0, ['2027-01-02']],
      ['2027-01-16', 0, ['2027-01-16']],
      ['2027-01-23', 0, ['2027-01-23']],
      ['2027-01-30', 0, ['2027-01-30']],
    ]);
  });

  test('a past month has only the work done in it, including work with no task', () => {
    const entries = [buildEntry('2026-12-31', { taskId: null }), buildEntry('2027-01-01')];

    expect(listDays({ tasks: [saturdayTask], entries }, '2026-12-01')).toEqual([
      ['2026-12-31', 1, []],
    ]);
  });

  test('a paused tank keeps its history and has no occurrences', () => {
    const records = {
      tanks: [buildTank({ isPaused: true })],
      tasks: [saturdayTask],
      entries: buildEntries('2027-01-01'),
    };

    expect(listDays(records)).toEqual([['2027-01-01', 1, []]]);
  });

  test('the tank filter applies to entries and occurrences', () => {
    expect(
      listDays(
        { ...TWO_TANKS, tasks: [saturdayTask], entries: buildEntries('2027-01-01') },
        TODAY,
        'reef',
      ),
    ).toEqual([]);
  });
});
