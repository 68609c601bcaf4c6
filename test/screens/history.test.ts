import { screen } from '@testing-library/react-native';

import { buildEntry, buildTask, getTimestamp, REEF, TODAY, TWO_TANKS } from '../support/builders';
import { CHECK_BUTTON, ENTRY_ROW, OPEN_AREA, OPEN_TANK, TASK_ROW } from '../support/controlNames';
import {
  expectNoText,
  expectText,
  fillField,
  getControl,
  listControlNames,
  listHeadings,
  pickTime,
  pressControls,
  queryControls,
  renderApp,
} from '../support/renderApp';

const RECORDS = {
  ...TWO_TANKS,
  tasks: [buildTask({ lastCompletedAt: getTimestamp('2027-01-10') })],
  entries: [
    buildEntry('2026-12-31', {
      ...REEF,
      taskId: null,
      actionSnapshot: 'Carbon Change',
      areaNameSnapshot: 'Sump',
      tankNameSnapshot: 'Reef',
      note: 'Rinsed twice before it went into the Réactor',
    }),
    buildEntry('2027-01-10'),
  ],
};
const FILTER_TO_TASK = [
  'History',
  'Tank',
  'Living room',
  'Area',
  'Glass',
  'Task',
  'Cleaning, Daily',
];

function listActions() {
  return listControlNames(/ in .*\d:\d\d/).map((name) => name.split(',')[0]);
}

describe('list and filters', () => {
  test('entries are grouped by date, newest first, with the year when it is another', async () => {
    await renderApp(RECORDS);

    await pressControls('History');

    expect(listHeadings()).toEqual(['History', 'Yesterday', 'Thursday']);
    expectText('Dec 31, 2026');
  });

  test('each filter is enabled once the one before it is chosen', async () => {
    await renderApp(RECORDS);

    await pressControls('History');
    expect(getControl('Area')).toBeDisabled();

    await pressControls('Tank', 'Reef');
    expect(getControl('Area')).toBeEnabled();
    expect(getControl('Task')).toBeDisabled();
  });

  test('changing a filter clears the ones after it', async () => {
    await renderApp(RECORDS);

    await pressControls(...FILTER_TO_TASK, 'Tank, Living room', 'Reef');

    expect(listControlNames(/^(Tank|Area|Task)\b/)).toEqual(['Tank, Reef', 'Area', 'Task']);
  });

  test('a filter whose tank was deleted resets', async () => {
    await renderApp(RECORDS);

    await pressControls(
      ...FILTER_TO_TASK,
      ...OPEN_TANK,
      'More',
      'Delete tank',
      'Delete tank',
      'History',
    );

    expect(listControlNames(/^(Tank|Area|Task)\b/)).toEqual(['Tank', 'Area', 'Task']);
    expect(listActions()).toEqual(['Carbon Change']);
  });

  test('a completion made on another tab is listed on return', async () => {
    await renderApp(RECORDS);

    await pressControls('History', 'Today', CHECK_BUTTON, 'Confirm', 'History');

    expectText('3 entries');
  });
});

describe('search', () => {
  async function searchFor(query: string, path = ['History']) {
    await renderApp(RECORDS);
    await pressControls(...path, 'Search');
    await fillField('Search history', query);
  }

  test('shows the count and the matching part of the note', async () => {
    await searchFor('REEF reactor');

    expectText('1 match');
    expectText('…went into the Réactor');
  });

  test('with no match within the filters it is not the empty history', async () => {
    await searchFor('carbon', FILTER_TO_TASK);

    expectText('No matches');
    expectNoText('No completed work yet');
  });

  test('Clear resets the search and the filters', async () => {
    await searchFor('carbon', FILTER_TO_TASK);

    await pressControls('Clear');

    expect(screen.queryByLabelText('Search history')).toBeNull();
    expect(listActions()).toEqual(['Cleaning', 'Carbon Change']);
  });
});

describe('Entry Detail', () => {
  test('edits the note of an entry that has no task', async () => {
    await renderApp(RECORDS);
    await pressControls('History', /^Carbon Change/);

    await fillField('Note', 'New bag');
    await pressControls('Save');

    expectText('New bag');
  });

  test('deletes an entry that has no task, also with an unsaved note', async () => {
    await renderApp(RECORDS);
    await pressControls('History', /^Carbon Change/);

    await fillField('Note', 'Unsaved');
    await pressControls('Delete entry', 'Delete entry');

    expect(listActions()).toEqual(['Cleaning']);
  });

  test('a corrected date reorders History', async () => {
    await renderApp(RECORDS);

    await pressControls(
      'History',
      ENTRY_ROW,
      /^Date, /,
      'Previous month',
      'Tuesday, December 1, 2026',
      'Save',
    );

    expect(listActions()).toEqual(['Carbon Change', 'Cleaning']);
  });

  test('a time in the future is not saved', async () => {
    const { repository } = await renderApp(RECORDS);

    await pressControls('History', ENTRY_ROW, /^Date, /, 'Monday, January 11, today');
    await pickTime('23:00');
    await pressControls('Save');

    expectText("The date and time can't be in the future");
    expect(repository.commitCount).toBe(0);
  });

  test('Undo completion after a restart removes the entry and restores the due date', async () => {
    const { repository, restartApp } = await renderApp({
      tasks: [buildTask({ nextDueDate: '2027-01-05' })],
    });
    await pressControls(CHECK_BUTTON, 'Confirm');
    await restartApp();

    await pressControls('History', ENTRY_ROW, 'Undo completion', 'Undo completion');

    expectText('No completed work yet');
    expect(repository.collections.tasks).toMatchObject([{ nextDueDate: '2027-01-05' }]);
  });

  test('Undo completion is not offered once the task has moved on', async () => {
    await renderApp({ tasks: [buildTask()] });

    await pressControls(TASK_ROW, 'Mark complete', 'Confirm', 'Skip', 'Jan 11, On time');

    expect(listHeadings()[0]).toBe('History entry');
    expect(queryControls('Undo completion')).toEqual([]);
  });
});

test.each([
  ["History's add button", ['History', 'Log work', /^Area, /, 'Glass']],
  ['Area Detail', [...OPEN_AREA, 'Log work']],
])('Log work from %s records an entry with no task and moves no schedule', async (_name, path) => {
  const { repository } = await renderApp({ tasks: [buildTask()] });

  await pressControls(...path, 'Cleaning', 'Save');

  expect(repository.collections.completions).toMatchObject([
    { taskId: null, areaId: 'area', actionSnapshot: 'Cleaning' },
  ]);
  expect(repository.collections.tasks).toMatchObject([{ nextDueDate: TODAY }]);
});
