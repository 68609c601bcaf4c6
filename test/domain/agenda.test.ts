import {
  buildAgenda,
  computeProgress,
  countOverdueTasks,
  type Agenda,
} from '../../src/domain/agenda';
import { summarizeAreas } from '../../src/domain/summaries';
import {
  buildArea,
  buildData,
  buildEntry,
  buildTank,
  buildTask,
  REEF,
  TODAY,
  TWO_TANKS,
  type Records,
} from '../support/builders';

function buildTodayAgenda(records: Records, tankId: string | null = null) {
  return buildAgenda(buildData(records), { today: TODAY, upcomingDays: 14, tankId });
}

function listIds(items: Agenda['overdue']) {
  return items.map(({ task }) => task.id);
}

test('each task is in the one section of its due date, oldest first', () => {
  const dates = ['2027-01-26', '2027-01-25', '2027-01-12', TODAY, '2027-01-10', '2026-12-01'];

  const agenda = buildTodayAgenda({
    tasks: dates.map((date) => buildTask({ id: date, nextDueDate: date })),
  });

  expect(Object.values(agenda).map(listIds)).toEqual([
    ['2026-12-01', '2027-01-10'],
    [TODAY],
    ['2027-01-12', '2027-01-25'],
    ['2027-01-26'],
  ]);
});

test('ties sort by tank, area order and action', () => {
  const agenda = buildTodayAgenda({
    tanks: TWO_TANKS.tanks,
    areas: [...TWO_TANKS.areas, buildArea({ id: 'second', name: 'Filter', sortOrder: 1 })],
    tasks: [
      buildTask({ id: '4', ...REEF, action: 'A' }),
      buildTask({ id: '3', areaId: 'second', action: 'A' }),
      buildTask({ id: '2', action: 'Z' }),
      buildTask({ id: '1', action: 'b' }),
    ],
  });

  expect(listIds(agenda.dueToday)).toEqual(['1', '2', '3', '4']);
});

test('the tank filter keeps only that tank', () => {
  const agenda = buildTodayAgenda(
    { ...TWO_TANKS, tasks: [buildTask(), buildTask({ id: 'sump', ...REEF })] },
    'reef',
  );

  expect(listIds(agenda.dueToday)).toEqual(['sump']);
});

describe.each([
  ['a paused task', { tasks: [buildTask({ status: 'paused', nextDueDate: '2027-01-01' })] }],
  ['a done task', { tasks: [buildTask({ status: 'done', nextDueDate: null })] }],
  [
    'a task in a paused tank',
    { tanks: [buildTank({ isPaused: true })], tasks: [buildTask({ nextDueDate: '2027-01-01' })] },
  ],
])('%s', (_name, records) => {
  const data = buildData(records);

  test('is not in the agenda', () => {
    expect(Object.values(buildTodayAgenda(records)).flat()).toEqual([]);
  });

  test('is not counted as overdue', () => {
    expect(countOverdueTasks(data, TODAY).size).toBe(0);
  });

  test('gives its area no due date', () => {
    expect(summarizeAreas(data, data.tanks[0]!)).toMatchObject([
      { taskCount: 1, nextDueDate: null },
    ]);
  });
});

test.each([
  ['a task done today', [{ taskId: 'other' }], { doneCount: 1, totalCount: 2 }],
  [
    'a task done twice today once',
    [{ taskId: 'other' }, { taskId: 'other' }],
    { doneCount: 1, totalCount: 2 },
  ],
  ['a task that is due again as not done', [{ taskId: 'task' }], { doneCount: 0, totalCount: 1 }],
  ['no unplanned work', [{ taskId: null }], { doneCount: 0, totalCount: 1 }],
])('progress counts %s', (_name, entryFields, expected) => {
  const entries = entryFields.map((fields) => buildEntry(TODAY, fields));

  expect(computeProgress(buildTodayAgenda({ tasks: [buildTask()] }), entries)).toEqual(expected);
});
