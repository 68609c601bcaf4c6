import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  buildEntry,
  buildTank,
  buildTask,
  buildWeeklySchedule,
  REEF,
  SATURDAY,
  TODAY,
  TWO_TANKS,
} from '../support/builders';
import { CHECK_BUTTON, OPEN_TANK, SAVE_FAILURE, TASK_ROW } from '../support/controlNames';
import {
  advanceTime,
  expectNoText,
  expectText,
  fillField,
  getControl,
  listControlNames,
  listHeadings,
  pressControls,
  queryControls,
  renderApp,
  runRowAction,
} from '../support/renderApp';

const ONE_TASK = { tasks: [buildTask()] };
const TWO_TASKS = {
  ...TWO_TANKS,
  tasks: [buildTask(), buildTask({ id: 'sump', ...REEF, action: 'Siphon' })],
};
const SELECT_ALL = ['Select tasks', 'Select all Due today'];

describe('sections', () => {
  test('"Nothing due" names what is next, above Upcoming', async () => {
    await renderApp({ tasks: [buildTask({ nextDueDate: '2027-01-12' })] });

    expect(listHeadings()).toEqual(['Today', 'Nothing due', 'Upcoming']);
    expectText(/^Next due tomorrow: Cleaning/);
    expect(queryControls('Add task')).toEqual([]);
  });

  test('"Nothing due" offers Add task when no task exists', async () => {
    await renderApp();

    await pressControls('Add task');

    expect(listHeadings()[0]).toBe('New task');
  });

  test('a tank chip filters the list', async () => {
    await renderApp(TWO_TASKS);

    await pressControls('Reef');

    expect(listControlNames(/^Complete /)).toEqual(['Complete Siphon, Sump in Reef']);
  });

  test('the filter resets when its tank is deleted', async () => {
    await renderApp(TWO_TASKS);

    await pressControls('Living room', ...OPEN_TANK, 'More', 'Delete tank', 'Delete tank', 'Today');

    expect(getControl('All tanks')).toBeSelected();
    expectText('Siphon');
  });

  test('a paused tank has no chip and no rows', async () => {
    await renderApp({ ...TWO_TASKS, tanks: [buildTank({ isPaused: true }), TWO_TANKS.tanks[1]!] });

    expect(listControlNames(/Living room/)).toEqual([]);
  });

  test("the header counts progress, and Done today lists today's entries once it is expanded", async () => {
    await renderApp({
      tasks: [buildTask(), buildTask({ id: 'fed', status: 'paused' })],
      entries: [buildEntry(TODAY, { taskId: 'fed', actionSnapshot: 'Feed' })],
    });
    expectText('1 of 2 done');
    expectNoText('Feed');

    await pressControls('Show Done today');

    expectText('Feed');
  });
});

describe('row actions', () => {
  test('Complete records the task now, with no note, and says when it is next due', async () => {
    const { repository } = await renderApp(ONE_TASK);

    await runRowAction(TASK_ROW, 'Complete');

    expect(repository.collections.completions).toMatchObject([{ note: null, dueDate: TODAY }]);
    expectText('Completed Cleaning. Next due tomorrow.');
  });

  test('a failed Complete leaves the row and shows the message', async () => {
    const { repository } = await renderApp(ONE_TASK);
    repository.failNextWrite();

    await runRowAction(TASK_ROW, 'Complete');

    expectText(SAVE_FAILURE);
    expect(listHeadings()).toContain('Due today');
  });

  test('Skip moves the task and writes no history', async () => {
    const { repository } = await renderApp(ONE_TASK);

    await runRowAction(TASK_ROW, 'Skip');

    expectText('Skipped Cleaning. Next due tomorrow.');
    expect(repository.collections.completions).toEqual([]);
  });

  test('a one-time task has no Skip', async () => {
    await renderApp({ tasks: [buildTask({ scheduleType: 'once' })] });

    expect(getControl(TASK_ROW).props.accessibilityActions).toMatchObject([
      { name: 'Complete' },
      { name: 'Postpone' },
    ]);
  });

  test('Postpone offers only dates after the due date', async () => {
    await renderApp({
      tasks: [buildTask({ ...buildWeeklySchedule(SATURDAY), nextDueDate: '2027-01-16' })],
    });

    await runRowAction(TASK_ROW, 'Postpone');
    expect(getControl(/^In 3 days/)).toBeDisabled();
    expect(getControl(/^Next week/)).toBeEnabled();

    await pressControls('Pick a date');
    expect(getControl('Saturday, January 16')).toBeDisabled();
  });

  test('Postpone moves the task to a picked date', async () => {
    await renderApp(ONE_TASK);

    await runRowAction(TASK_ROW, 'Postpone');
    await pressControls('Pick a date', 'Next month', 'Monday, February 1');

    expectText('Postponed Cleaning. Next due Mon, Feb 1.');
  });
});

describe('completion feedback', () => {
  async function startCompletion() {
    const app = await renderApp(ONE_TASK);
    fireEvent(getControl(TASK_ROW), 'accessibilityAction', {
      nativeEvent: { actionName: 'Complete' },
    });
    await advanceTime(50);
    return app;
  }

  test('the row stays for its animation, with a success haptic', async () => {
    const { services } = await startCompletion();
    expect(listHeadings()).toContain('Due today');
    expect(services.playHaptic).toHaveBeenCalledWith('success');

    await advanceTime();

    expect(listHeadings()).not.toContain('Due today');
  });

  test('under Reduce Motion the row leaves at once, with no haptic', async () => {
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true);

    const { services } = await startCompletion();

    expect(listHeadings()).not.toContain('Due today');
    expect(services.playHaptic).not.toHaveBeenCalled();
  });
});

describe('selection', () => {
  test('a long press selects the row', async () => {
    await renderApp(TWO_TASKS);

    fireEvent(getControl(TASK_ROW), 'longPress');
    await advanceTime();

    expect(screen.getByRole('checkbox', { name: TASK_ROW })).toBeChecked();
    expectText('1 selected');
  });

  test('Complete writes one entry per task, with one note, in one commit', async () => {
    const { repository } = await renderApp(TWO_TASKS);

    await pressControls(...SELECT_ALL, 'Complete');
    await fillField('Note', 'All done');
    await pressControls('Confirm');

    expect(repository.collections.completions).toMatchObject([
      { taskId: 'task', note: 'All done' },
      { taskId: 'sump', note: 'All done' },
    ]);
    expect(repository.commitCount).toBe(1);
  });

  test('a bulk action ends selection mode', async () => {
    await renderApp(TWO_TASKS);

    await pressControls(...SELECT_ALL, 'Skip');

    expect(listHeadings()[0]).toBe('Today');
  });

  test('Select all stays within the tank filter', async () => {
    await renderApp(TWO_TASKS);

    await pressControls('Reef', ...SELECT_ALL, 'All tanks');

    expectText('1 selected');
  });

  test('a selected task that the filter hides is left alone', async () => {
    await renderApp(TWO_TASKS);

    await pressControls(...SELECT_ALL, 'Reef', 'Skip');

    expectText(/^Skipped Siphon/);
  });

  test('the snackbar counts the tasks that could not be skipped', async () => {
    await renderApp({ tasks: [buildTask(), buildTask({ id: 'once', scheduleType: 'once' })] });

    await pressControls(...SELECT_ALL, 'Skip');

    expectText("Skipped Cleaning. Next due tomorrow. 1 task couldn't be skipped.");
  });

  test('the snackbar counts the tasks that could not be postponed', async () => {
    await renderApp({
      tasks: [buildTask(), buildTask({ id: 'later', nextDueDate: '2027-01-20' })],
    });

    await pressControls(...SELECT_ALL, 'Select all Upcoming', 'Postpone', /^In 3 days/);

    expectText("Postponed Cleaning. Next due Thu, Jan 14. 1 task couldn't be postponed.");
  });
});

describe('undo', () => {
  test.each([
    ['completion', ['Complete', 'Confirm']],
    ['skip', ['Skip']],
    ['postponement', ['Postpone', /^Next week/]],
  ])('restores the records exactly after a bulk %s', async (_name, path) => {
    const { repository } = await renderApp(TWO_TASKS);
    const before = repository.collections;

    await pressControls(...SELECT_ALL, ...path, 'Undo');

    expect(repository.commitCount).toBe(2);
    expect(repository.collections).toEqual(before);
  });

  test('is offered for 6 seconds', async () => {
    await renderApp(ONE_TASK);
    await pressControls(CHECK_BUTTON, 'Confirm');

    await advanceTime(5200);
    expect(queryControls('Undo')).toHaveLength(1);

    await advanceTime(200);
    expect(queryControls('Undo')).toHaveLength(0);
  });

  test('is withdrawn by a later write', async () => {
    await renderApp(ONE_TASK);

    await pressControls(TASK_ROW, 'Skip', 'Pause');

    expect(queryControls('Undo')).toHaveLength(0);
  });
});
