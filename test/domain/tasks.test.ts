import { postponeTasks, skipTasks } from '../../src/domain/changes/rescheduling';
import { completeTasks, DEFAULT_COMPLETION } from '../../src/domain/changes/completions';
import { createTask, deleteTask, setTaskPaused, updateTask } from '../../src/domain/changes/tasks';
import type { Task } from '../../src/domain/records';
import { toTaskInput } from '../../src/domain/taskInput';
import type { TaskInput } from '../../src/domain/validation';
import {
  applyChange,
  buildData,
  buildEntry,
  buildIntervalSchedule,
  buildTask,
  buildTaskInput,
  buildWeeklySchedule,
  listEntries,
  SATURDAY,
  TODAY,
} from '../support/builders';

const DONE: Partial<Task> = { scheduleType: 'once', status: 'done', nextDueDate: null };

function buildTaskData(fields: Partial<Task>) {
  return buildData({ tasks: [buildTask(fields)] });
}

describe('createTask', () => {
  test('a typed action that equals a suggestion is that preset', () => {
    const data = applyChange(
      buildData(),
      createTask,
      'area',
      buildTaskInput({ action: 'glass  check ' }),
    );

    expect(data.tasks).toMatchObject([
      { action: 'Glass Check', isPresetAction: true, tankId: 'tank' },
    ]);
  });

  test('the 5,001st task is refused with the limit', () => {
    const data = buildData({ tasks: Array(5000).fill(buildTask()) });

    expect(() => applyChange(data, createTask, 'area', buildTaskInput())).toThrow(
      'You can have up to 5,000 tasks',
    );
  });
});

describe('updateTask', () => {
  const editTask = (fields: Partial<Task>, changes: Partial<TaskInput>) =>
    applyChange(buildTaskData(fields), updateTask, 'task', {
      ...toTaskInput(buildTask(fields)),
      ...changes,
    }).tasks[0];

  test('an overdue task stays overdue when only its instructions change', () => {
    expect(editTask({ nextDueDate: '2027-01-03' }, { instructions: 'New' })).toMatchObject({
      nextDueDate: '2027-01-03',
      instructions: 'New',
    });
  });

  test('the order in which weekdays were picked is not a schedule change', () => {
    expect(
      editTask({ ...buildWeeklySchedule(1, 4), nextDueDate: '2027-01-04' }, { weekdays: [4, 1] }),
    ).toMatchObject({ nextDueDate: '2027-01-04' });
  });

  test('a changed schedule counts from its start date to today or later', () => {
    const task = editTask(
      {},
      { scheduleType: 'interval', intervalText: '4', intervalUnit: 'day', startDate: '2027-01-01' },
    );

    expect(task).toMatchObject({ nextDueDate: '2027-01-13' });
  });

  test('a one-time task keeps a past start date', () => {
    expect(editTask({}, { scheduleType: 'once', startDate: '2027-01-02' })).toMatchObject({
      nextDueDate: '2027-01-02',
    });
  });

  test('a paused task stays paused', () => {
    expect(editTask({ status: 'paused' }, { startDate: '2027-02-01' })).toMatchObject({
      status: 'paused',
      nextDueDate: '2027-02-01',
    });
  });

  test('a done task stays done when its schedule is unchanged', () => {
    expect(editTask(DONE, { action: 'Renamed' })).toMatchObject({
      status: 'done',
      nextDueDate: null,
    });
  });

  test('a done task becomes active when its schedule changes', () => {
    expect(editTask(DONE, { startDate: '2027-02-01' })).toMatchObject({
      status: 'active',
      nextDueDate: '2027-02-01',
    });
  });
});

test('resuming a task skips no occurrence', () => {
  const data = applyChange(
    buildTaskData({ status: 'paused', nextDueDate: '2027-01-02' }),
    setTaskPaused,
    'task',
    false,
  );

  expect(data.tasks).toMatchObject([{ status: 'active', nextDueDate: '2027-01-02' }]);
});

test('deleting a task keeps its entries with a null taskId', () => {
  const data = applyChange(
    buildData({ tasks: [buildTask()], entries: [buildEntry(TODAY)] }),
    deleteTask,
    'task',
  );

  expect(listEntries(data)).toEqual([buildEntry(TODAY, { taskId: null })]);
});

describe('skipTasks', () => {
  const fromCompletion = {
    ...buildIntervalSchedule(10, 'day', '2027-01-01'),
    repeatFrom: 'completion' as const,
  };

  test.each([
    ['an overdue daily task moves past today', { nextDueDate: '2027-01-05' }, '2027-01-12'],
    [
      'an upcoming task moves past its due date',
      { ...buildWeeklySchedule(SATURDAY), nextDueDate: '2027-01-16' },
      '2027-01-23',
    ],
    [
      'an overdue from-completion task counts from today',
      { ...fromCompletion, nextDueDate: '2027-01-03' },
      '2027-01-21',
    ],
    [
      'an upcoming from-completion task counts from its due date',
      { ...fromCompletion, nextDueDate: '2027-01-15' },
      '2027-01-25',
    ],
    ['a one-time task stays', { scheduleType: 'once' as const }, TODAY],
    ['a paused task stays', { status: 'paused' as const }, TODAY],
  ])('%s', (_name, fields, nextDueDate) => {
    expect(applyChange(buildTaskData(fields), skipTasks, ['task']).tasks).toMatchObject([
      { nextDueDate },
    ]);
  });

  test('writes no history', () => {
    expect(applyChange(buildTaskData({}), skipTasks, ['task']).completions).toEqual([]);
  });
});

describe('postponeTasks', () => {
  test.each([
    ['to Monday', '2027-01-18', '2027-01-23'],
    ['past two Saturdays', '2027-02-01', '2027-02-06'],
  ])(
    'a Saturday task postponed %s and completed is next due on the Saturday after',
    (_name, date, nextDueDate) => {
      const data = buildTaskData({ ...buildWeeklySchedule(SATURDAY), nextDueDate: '2027-01-16' });

      const postponed = applyChange(data, postponeTasks, ['task'], date);

      expect(
        applyChange(postponed, completeTasks, ['task'], DEFAULT_COMPLETION).tasks,
      ).toMatchObject([{ nextDueDate }]);
    },
  );

  test.each([
    ['today', '2027-01-05', TODAY],
    ['the due date', '2027-01-16', '2027-01-16'],
    ['a date before the due date', '2027-01-16', '2027-01-14'],
  ])('a task does not move to %s', (_name, nextDueDate, date) => {
    const data = buildTaskData({ nextDueDate });

    expect(applyChange(data, postponeTasks, ['task'], date).tasks).toEqual(data.tasks);
  });
});
