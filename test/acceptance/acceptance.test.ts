import {
  buildArea,
  buildEntry,
  buildIntervalSchedule,
  buildTask,
  buildWeeklySchedule,
  getTimestamp,
  NO_RECORDS,
  REEF,
  SATURDAY,
  TODAY,
  TWO_TANKS,
} from '../support/builders';
import { CHECK_BUTTON, OPEN_TANK, OPEN_TASK } from '../support/controlNames';
import {
  expectNoText,
  expectText,
  fillField,
  getControl,
  listControlNames,
  listHeadings,
  pressControls,
  renderApp,
} from '../support/renderApp';

test('1. a fresh install shows "No tanks yet" with Create Tank', async () => {
  await renderApp(NO_RECORDS);

  expectText('No tanks yet');
  expect(getControl('Create Tank')).toBeOnTheScreen();
});

test('2. a new tank with all suggested areas lists the 6 areas', async () => {
  await renderApp(NO_RECORDS);

  await pressControls('Create Tank');
  await fillField('Name', 'Living room 120L');
  await pressControls('Save');

  expect(listHeadings()).toContain('Living room 120L');
  expect(listControlNames(/, No tasks$/)).toEqual(
    ['Glass', 'Filter', 'Lighting', 'Decorations', 'Plants', 'Equipment'].map(
      (name) => `${name}, No tasks`,
    ),
  );
});

test('3. a custom area "filter" beside Filter is refused as a duplicate', async () => {
  const { repository } = await renderApp({ areas: [buildArea({ name: 'Filter' })] });

  await pressControls(...OPEN_TANK, 'Add area');
  await fillField('Name', 'filter');
  await pressControls('Save');

  expectText('This tank already has an area named Filter');
  expect(repository.collections.areas).toHaveLength(1);
});

test('4. a daily task starting today appears under Due today', async () => {
  await renderApp();

  await pressControls(...OPEN_TANK, /^Glass, /, 'Add task', 'Glass Check', 'Daily', 'Save');
  await pressControls('Back', 'Back', 'Back', 'Today');

  expect(listHeadings()).toEqual(['Today', 'Due today']);
  expect(getControl('Glass Check, Glass in Living room, Today, Daily')).toBeOnTheScreen();
});

test('5. a Saturday task three weeks late is overdue, then moves to the next Saturday', async () => {
  const task = buildTask({ ...buildWeeklySchedule(SATURDAY), nextDueDate: '2026-12-26' });
  const { repository } = await renderApp({ tasks: [task] });
  expect(listHeadings()).toEqual(['Today', 'Overdue']);

  await pressControls(CHECK_BUTTON, 'Confirm');

  expect(getControl('Cleaning, Glass in Living room, Sat, Jan 16, Every Sat')).toBeOnTheScreen();
  expect(repository.collections.tasks).toMatchObject([{ nextDueDate: '2027-01-16' }]);
  expect(repository.collections.completions).toMatchObject([{ dueDate: '2026-12-26' }]);
});

test('6. a completed one-time task is done, leaves Today and is in History with its note', async () => {
  const { repository } = await renderApp({
    tasks: [buildTask({ scheduleType: 'once', startDate: TODAY })],
  });

  await pressControls(CHECK_BUTTON);
  await fillField('Note', 'Rinsed sponge');
  await pressControls('Confirm');

  expect(repository.collections.tasks).toMatchObject([{ status: 'done', nextDueDate: null }]);
  expect(listControlNames(/^Cleaning, /)).toEqual([]);
  await pressControls('History');
  expectText('Rinsed sponge');
});

test('7. a monthly task from Jan 31 is next due on Feb 28', async () => {
  const task = buildTask({
    ...buildIntervalSchedule(1, 'month', '2027-01-31'),
    nextDueDate: '2027-01-31',
  });
  const { repository } = await renderApp({ tasks: [task] }, { now: getTimestamp('2027-01-31') });

  await pressControls(/^Cleaning, /, 'Mark complete', 'Confirm');

  expectText('Sun, Feb 28');
  expect(repository.collections.tasks).toMatchObject([{ nextDueDate: '2027-02-28' }]);
});

test("8. filtering by tank and area shows only that area's entries and tasks", async () => {
  const trimming = {
    taskId: 'trim',
    areaId: 'plants',
    actionSnapshot: 'Plant Trimming',
    areaNameSnapshot: 'Plants',
  };
  await renderApp({
    tanks: TWO_TANKS.tanks,
    areas: [
      buildArea(),
      buildArea({ id: 'plants', name: 'Plants' }),
      buildArea({ id: REEF.areaId, tankId: REEF.tankId, name: 'Plants' }),
    ],
    tasks: [
      buildTask(),
      buildTask({ id: 'trim', areaId: 'plants', action: 'Plant Trimming' }),
      buildTask({ id: 'prune', ...REEF, action: 'Pruning' }),
    ],
    entries: [
      buildEntry('2027-01-08'),
      buildEntry('2027-01-09', trimming),
      buildEntry('2027-01-10', { ...trimming, ...REEF, taskId: 'prune', tankNameSnapshot: 'Reef' }),
    ],
  });

  await pressControls('History', 'Tank', 'Living room', 'Area', 'Plants');

  expect(listControlNames(/ in .*AM$/)).toEqual([
    'Plant Trimming, Plants in Living room, 10:00 AM',
  ]);
  await pressControls('Task');
  expect(listControlNames(/, Daily$/)).toEqual(['Plant Trimming, Daily']);
});

test('9. the 3 entries of a deleted task stay in History with their labels', async () => {
  const entries = ['2027-01-08', '2027-01-09', '2027-01-10'].map((date) => buildEntry(date));
  const { repository } = await renderApp({ tasks: [buildTask()], entries });

  await pressControls(/^Cleaning, /, 'More', 'Delete task', 'Delete task', 'History');

  expect(repository.collections.tasks).toEqual([]);
  expect(listControlNames(/^Cleaning, /)).toEqual(
    Array(3).fill('Cleaning, Glass in Living room, 10:00 AM'),
  );
});

test('10. deleting a tank removes its tasks from Today and its entries from History', async () => {
  await renderApp({ ...TWO_TANKS, tasks: [buildTask()], entries: [buildEntry('2027-01-10')] });

  await pressControls(...OPEN_TANK, 'More', 'Delete tank', 'Delete tank', 'Today');

  expectNoText('Cleaning');
  await pressControls('History');
  expectText('No completed work yet');
});

test('11. a completion time tomorrow blocks Confirm with a message', async () => {
  const { repository } = await renderApp({ tasks: [buildTask()] });

  await pressControls(CHECK_BUTTON, 'Date, Today', 'Tuesday, January 12', 'Confirm');

  expectText("The date and time can't be in the future");
  expect(repository.commitCount).toBe(0);
});

test('12. a resumed task with a past due date is overdue', async () => {
  await renderApp({ tasks: [buildTask({ status: 'paused', nextDueDate: '2027-01-05' })] });

  await pressControls(...OPEN_TASK, 'Resume');

  expectText('Overdue');
  expectText('Tue, Jan 5');
});
