import { applyChangeSet, type AppData } from '../../src/domain/appData';
import {
  completeTasks,
  DEFAULT_COMPLETION,
  logWork,
  type CompletionInput,
} from '../../src/domain/changes/completions';
import {
  deleteEntry,
  findUndoableTask,
  undoCompletion,
  updateEntry,
} from '../../src/domain/changes/entries';
import { postponeTasks, skipTasks } from '../../src/domain/changes/rescheduling';
import { setTaskPaused, updateTask } from '../../src/domain/changes/tasks';
import type { Task } from '../../src/domain/records';
import {
  applyChange,
  buildContext,
  buildData,
  buildEntry,
  buildIntervalSchedule,
  buildTank,
  buildTask,
  buildTaskInput,
  getTimestamp,
  listEntries,
  TODAY,
} from '../support/builders';

function completeTask(fields: Partial<Task> = {}, input: Partial<CompletionInput> = {}) {
  return applyChange(buildData({ tasks: [buildTask(fields)] }), completeTasks, ['task'], {
    ...DEFAULT_COMPLETION,
    ...input,
  });
}

describe('completeTasks', () => {
  test('writes an entry with snapshots, the due date and the present moment', () => {
    expect(
      listEntries(completeTask({ nextDueDate: '2027-01-09' }, { note: ' Rinsed ' })),
    ).toMatchObject([
      {
        taskId: 'task',
        actionSnapshot: 'Cleaning',
        areaNameSnapshot: 'Glass',
        tankNameSnapshot: 'Living room',
        dueDate: '2027-01-09',
        completedAt: getTimestamp(TODAY),
        note: 'Rinsed',
      },
    ]);
  });

  test('a daily task completed in Auckland as daylight saving starts is next due the day after', () => {
    const data = buildData({
      tasks: [buildTask({ startDate: '2022-09-24', nextDueDate: '2022-09-24' })],
    });
    const context = {
      ...buildContext('2022-09-24'),
      timeZone: 'Pacific/Auckland',
      now: Date.parse('2022-09-24T20:00+12:00'),
    };

    expect(completeTasks(data, context, ['task'], DEFAULT_COMPLETION).tasks?.save).toMatchObject([
      { nextDueDate: '2022-09-25' },
    ]);
  });

  test('a backdated completion does not lower lastCompletedAt', () => {
    const lastCompletedAt = getTimestamp('2027-01-10');

    const data = completeTask(
      { lastCompletedAt },
      { dateTime: { date: '2027-01-02', minuteOfDay: 600 } },
    );

    expect(data.tasks).toMatchObject([{ lastCompletedAt }]);
  });

  test('a future time is refused', () => {
    expect(() => completeTask({}, { dateTime: { date: TODAY, minuteOfDay: 605 } })).toThrow(
      'future',
    );
  });

  test.each([
    ['a paused task', { tasks: [buildTask({ status: 'paused' })] }],
    ['a done task', { tasks: [buildTask({ status: 'done', nextDueDate: null })] }],
    ['a task in a paused tank', { tasks: [buildTask()], tanks: [buildTank({ isPaused: true })] }],
  ])('%s is not completed', (_name, records) => {
    expect(applyChange(buildData(records), completeTasks, ['task'], DEFAULT_COMPLETION)).toEqual(
      buildData(records),
    );
  });

  test('a monthly from-completion task done 27 days late is due a month after the completion', () => {
    const data = completeTask({
      ...buildIntervalSchedule(1, 'month', '2026-12-15'),
      repeatFrom: 'completion',
      nextDueDate: '2026-12-15',
    });

    expect(data.tasks).toMatchObject([{ nextDueDate: '2027-02-11' }]);
  });

  test.each([
    ['off leaves the task due today', { countsForToday: false }, TODAY],
    ['on moves the task past today', { countsForToday: true }, '2027-01-12'],
    [
      'is ignored for a completion dated yesterday',
      { countsForToday: true, dateTime: { date: '2027-01-10', minuteOfDay: 0 } },
      TODAY,
    ],
  ])('countsForToday %s, with one entry', (_name, input, nextDueDate) => {
    const data = completeTask({ nextDueDate: '2027-01-09' }, input);

    expect(data.tasks).toMatchObject([{ nextDueDate }]);
    expect(listEntries(data)).toMatchObject([{ dueDate: '2027-01-09' }]);
  });

  test('countsForToday does not affect an early completion', () => {
    expect(
      completeTask({ nextDueDate: '2027-01-14' }, { countsForToday: true }).tasks,
    ).toMatchObject([{ nextDueDate: '2027-01-15' }]);
  });
});

test('logWork writes an entry with no task and moves no schedule', () => {
  const before = buildData({ tasks: [buildTask()] });

  const after = applyChange(before, logWork, 'area', {
    action: 'cleaning',
    dateTime: null,
    note: '',
  });

  expect(listEntries(after)).toMatchObject([
    { taskId: null, dueDate: null, actionSnapshot: 'Cleaning' },
  ]);
  expect(after.tasks).toEqual(before.tasks);
});

describe('editing entries', () => {
  const task = buildTask({ lastCompletedAt: getTimestamp('2027-01-10') });
  const data = buildData({
    tasks: [task],
    entries: [buildEntry('2026-12-01'), buildEntry('2027-01-10')],
  });
  const earlierTime = { dateTime: { date: '2026-11-01', minuteOfDay: 600 }, note: '' };

  test('deleting the latest entry updates lastCompletedAt and leaves the schedule', () => {
    expect(applyChange(data, deleteEntry, 'entry-2027-01-10').tasks).toEqual([
      { ...task, lastCompletedAt: getTimestamp('2026-12-01') },
    ]);
  });

  test('correcting the time reorders the history', () => {
    const entries = listEntries(applyChange(data, updateEntry, 'entry-2027-01-10', earlierTime));

    expect(entries.map(({ id }) => id)).toEqual(['entry-2026-12-01', 'entry-2027-01-10']);
  });

  test('correcting the time updates lastCompletedAt and leaves the schedule', () => {
    expect(applyChange(data, updateEntry, 'entry-2027-01-10', earlierTime).tasks).toEqual([
      { ...task, lastCompletedAt: getTimestamp('2026-12-01') },
    ]);
  });

  test('editing the note keeps the time', () => {
    const entries = listEntries(
      applyChange(data, updateEntry, 'entry-2026-12-01', { dateTime: null, note: 'New' }),
    );

    expect(entries[1]).toEqual(buildEntry('2026-12-01', { note: 'New' }));
  });
});

describe('undoCompletion', () => {
  const undoLatest = (data: AppData) => applyChange(data, undoCompletion, listEntries(data)[0]!.id);
  const completeAgain = (data: AppData) =>
    applyChangeSet(
      data,
      completeTasks(data, buildContext(TODAY, '11:00'), ['task'], DEFAULT_COMPLETION),
    );

  test('removes the entry and restores the due date', () => {
    const data = undoLatest(completeTask({ nextDueDate: '2027-01-03' }));

    expect(data).toMatchObject({
      completions: [],
      tasks: [{ nextDueDate: '2027-01-03', lastCompletedAt: null }],
    });
  });

  test('a done task becomes active', () => {
    expect(undoLatest(completeTask({ scheduleType: 'once' })).tasks).toMatchObject([
      { status: 'active', nextDueDate: TODAY },
    ]);
  });

  test('a paused task stays paused', () => {
    expect(
      undoLatest(applyChange(completeTask(), setTaskPaused, 'task', true)).tasks,
    ).toMatchObject([{ status: 'paused', nextDueDate: TODAY }]);
  });

  test('two completions can be undone one after the other', () => {
    expect(undoLatest(undoLatest(completeAgain(completeTask()))).tasks).toMatchObject([
      { nextDueDate: TODAY },
    ]);
  });

  test('an earlier entry is not undoable even when a later one left the same due date', () => {
    const data = completeAgain(
      completeTask({ ...buildIntervalSchedule(3, 'day', TODAY), repeatFrom: 'completion' }),
    );

    expect(listEntries(data).map((entry) => findUndoableTask(data, entry)?.id)).toEqual([
      'task',
      undefined,
    ]);
  });

  test.each([
    ['a skip', (data: AppData) => applyChange(data, skipTasks, ['task'])],
    ['a postponement', (data: AppData) => applyChange(data, postponeTasks, ['task'], '2027-02-01')],
    [
      'a schedule edit that keeps the due date',
      (data: AppData) =>
        applyChange(
          data,
          updateTask,
          'task',
          buildTaskInput({ scheduleType: 'weekly', weekdays: [2] }),
        ),
    ],
  ])('is refused after %s', (_name, changeTask) => {
    expect(() => undoLatest(changeTask(completeTask()))).toThrow("can't be undone");
  });
});
