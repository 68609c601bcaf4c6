import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildEntry,
  buildIntervalSchedule,
  buildTank,
  buildTask,
  getTimestamp,
  REEF,
  TODAY,
  TWO_TANKS,
} from '../support/builders';
import { CHECK_BUTTON, OPEN_AREA, OPEN_TASK, TASK_ROW } from '../support/controlNames';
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
} from '../support/renderApp';

const NEW_TASK = [...OPEN_AREA, 'Add task'];

describe('Task Form', () => {
  test('previews a weekly schedule in words with its next three dates', async () => {
    await renderApp();

    await pressControls(...NEW_TASK, 'Weekly', 'Thursday', 'Monday');

    expectText('Every Monday and Thursday');
    expectText('Next due Jan 11, Jan 14 and Jan 18');
  });

  test('a weekly task without a weekday is not saved', async () => {
    const { repository } = await renderApp();

    await pressControls(...NEW_TASK, 'Cleaning', 'Weekly', 'Save');

    expectText('Pick at least one weekday');
    expect(repository.commitCount).toBe(0);
  });

  test('an invalid interval gets a message that names the range', async () => {
    await renderApp();
    await pressControls(...NEW_TASK, 'Cleaning', 'Every…');

    await fillField('Every', '1,5');
    await pressControls('Save');

    expectText('Enter a whole number from 1 to 365');
  });

  test('an interval can count from the completion, which the preview and Task Detail say', async () => {
    await renderApp();

    await pressControls(...NEW_TASK, 'Cleaning', 'Every…', 'Months', 'From when I finish');
    expectText('Every 2 months from when you finish');

    await pressControls('Save');
    expectText('from when you finish');
  });

  test('the add button asks for the tank and the area', async () => {
    const { repository } = await renderApp(TWO_TANKS);

    await pressControls('New task', 'Cleaning', 'Save');
    expectText('Pick a tank and an area');

    await pressControls(/^Tank, /, 'Reef', 'Sump', 'Save');
    expect(repository.collections.tasks).toMatchObject([REEF]);
  });

  test("offers the user's own actions", async () => {
    await renderApp({ tasks: [buildTask({ action: 'Top-Off', isPresetAction: false })] });

    await pressControls(...NEW_TASK, 'Top-Off');

    expect(screen.getByLabelText('Action')).toHaveDisplayValue('Top-Off');
  });

  test('editing returns to Task Detail with the change', async () => {
    await renderApp({ tasks: [buildTask()] });

    await pressControls(TASK_ROW, 'Edit task', 'Glass Check', 'Save');

    expect(listHeadings()).toEqual(['Glass Check', 'Recent work']);
  });

  test('a duplicate starts filled and can go to another tank', async () => {
    const task = buildTask({
      ...buildIntervalSchedule(3, 'week', '2027-01-04'),
      nextDueDate: '2027-01-04',
      instructions: 'Gently',
    });
    const { repository } = await renderApp({ ...TWO_TANKS, tasks: [task] });

    await pressControls(TASK_ROW, 'More', 'Duplicate task', /^Tank, /, 'Reef', 'Sump', 'Save');

    expect(repository.collections.tasks).toMatchObject([
      task,
      { ...REEF, action: 'Cleaning', instructions: 'Gently', intervalN: 3, nextDueDate: TODAY },
    ]);
  });
});

describe('Task Detail', () => {
  const HISTORY = {
    tasks: [buildTask({ lastCompletedAt: getTimestamp('2026-12-24') })],
    entries: [
      buildEntry('2026-12-24', { dueDate: '2026-12-22' }),
      buildEntry('2026-12-17', { dueDate: '2026-12-18' }),
      ...['2026-12-10', '2026-12-03', '2026-11-26', '2026-11-19'].map((date) => buildEntry(date)),
    ],
  };

  test('marks the last 5 completions as late, early or on time', async () => {
    await renderApp(HISTORY);

    await pressControls(TASK_ROW);

    expect(listControlNames(/2026, /)).toEqual([
      'Dec 24, 2026, 2 days late',
      'Dec 17, 2026, 1 day early',
      'Dec 10, 2026, On time',
      'Dec 3, 2026, On time',
      'Nov 26, 2026, On time',
    ]);
  });

  test('shows when, how often and how far apart the task was done', async () => {
    await renderApp(HISTORY);

    await pressControls(TASK_ROW);

    ['18 days ago', 'Done 6 times', 'Typically 7 days apart'].forEach(expectText);
  });

  test('Area Detail shows when the task was last done', async () => {
    await renderApp(HISTORY);

    await pressControls(...OPEN_AREA);

    expectText('Last done 18 days ago');
  });

  test('See all opens History filtered to the task', async () => {
    await renderApp(HISTORY);

    await pressControls(TASK_ROW, 'See all');

    expect(getControl('Task, Cleaning')).toBeSelected();
  });

  test.each([
    ['Paused', { tasks: [buildTask({ status: 'paused' })] }],
    ['Done', { tasks: [buildTask({ scheduleType: 'once', status: 'done', nextDueDate: null })] }],
    ['Tank paused', { tasks: [buildTask()], tanks: [buildTank({ isPaused: true })] }],
  ])('a task with the status %s has no Mark complete', async (status, records) => {
    await renderApp(records);

    await pressControls(...OPEN_TASK);

    expectText(status);
    expect(queryControls('Mark complete')).toEqual([]);
  });

  test('the delete dialog says how many entries stay', async () => {
    await renderApp(HISTORY);

    await pressControls(TASK_ROW, 'More', 'Delete task');

    expectText(/Its 6 history entries will stay in History/);
  });
});

describe('Complete Task', () => {
  const LATE_TASK = buildTask({ nextDueDate: '2027-01-09' });

  test('shows the date that it counts for and the next one', async () => {
    await renderApp({ tasks: [buildTask()] });

    await pressControls(CHECK_BUTTON);

    expectText('Counts for Mon, Jan 11');
    expectText('Next due Tue, Jan 12');
    expectNoText('Also count for today');
  });

  test('shows the instructions and the previous note', async () => {
    await renderApp({
      tasks: [buildTask({ instructions: 'Use the magnet' })],
      entries: [buildEntry('2027-01-09', { note: 'Blade is dull' }), buildEntry('2027-01-10')],
    });

    await pressControls(CHECK_BUTTON);

    ['Use the magnet', 'Previous note, Jan 9', 'Blade is dull'].forEach(expectText);
  });

  test('says that a late task will be due again today, and leaves it so by default', async () => {
    const { repository } = await renderApp({ tasks: [LATE_TASK] });

    await pressControls(CHECK_BUTTON);
    expectText(/this task will be due again today/);

    await pressControls('Confirm');
    expect(repository.collections.tasks).toMatchObject([{ nextDueDate: TODAY }]);
  });

  test('"Also count for today" moves many tasks past today with one entry each', async () => {
    const { repository } = await renderApp({ tasks: [LATE_TASK, { ...LATE_TASK, id: 'other' }] });
    await pressControls('Select tasks', 'Select all Overdue', 'Complete');

    fireEvent(screen.getByRole('switch', { name: 'Also count for today' }), 'valueChange', true);
    await advanceTime();
    await pressControls('Confirm');

    expect(repository.collections.tasks).toMatchObject([
      { nextDueDate: '2027-01-12' },
      { nextDueDate: '2027-01-12' },
    ]);
    expect(repository.collections.completions).toHaveLength(2);
  });
});
