import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import {
  buildArea,
  buildEntry,
  buildTank,
  buildTask,
  getTimestamp,
  NO_RECORDS,
  TODAY,
} from '../support/builders';
import {
  CHECK_BUTTON,
  ENTRY_ROW,
  OPEN_AREA,
  OPEN_TANK,
  SAVE_FAILURE,
  TASK_ROW,
} from '../support/controlNames';
import {
  advanceTime,
  expectNoText,
  expectText,
  fillField,
  getControl,
  listHeadings,
  pressControls,
  renderApp,
} from '../support/renderApp';

const RECORDS = {
  tasks: [buildTask({ lastCompletedAt: getTimestamp('2027-01-10') })],
  entries: [
    buildEntry('2027-01-10', {
      resultingDueDate: TODAY,
      scheduleKey: 'daily,2026-01-01,,,,dueDate',
    }),
  ],
};

describe.each([
  { name: 'Tank Form', path: ['Tanks', 'New tank'], field: 'Name', button: 'Save' },
  {
    name: 'Duplicate tank',
    path: [...OPEN_TANK, 'More', 'Duplicate tank'],
    field: 'Name',
    button: 'Save',
  },
  { name: 'Area Form', path: [...OPEN_TANK, 'Add area'], field: 'Name', button: 'Save' },
  { name: 'Task Form', path: [...OPEN_AREA, 'Add task'], field: 'Action', button: 'Save' },
  { name: 'Complete Task', path: [CHECK_BUTTON], field: 'Note', button: 'Confirm' },
  { name: 'Log work', path: [...OPEN_AREA, 'Log work'], field: 'Action', button: 'Save' },
  { name: 'Entry Detail', path: ['History', ENTRY_ROW], field: 'Note', button: 'Save' },
])('$name', ({ path, field, button }) => {
  async function openFilledForm() {
    const app = await renderApp(RECORDS);
    await pressControls(...path);
    await fillField(field, 'Typed text');
    return app;
  }

  test('keeps its contents after a failed write, and the retry writes once', async () => {
    const { repository } = await openFilledForm();
    repository.failNextWrite();

    await pressControls(button);
    expectText(SAVE_FAILURE);
    expect(screen.getByLabelText(field)).toHaveDisplayValue('Typed text');

    await pressControls(button);
    expect(repository.commitCount).toBe(1);
    expect(screen.queryByLabelText(field)).toBeNull();
  });

  test('asks before discarding a change', async () => {
    await openFilledForm();

    await pressControls('Cancel', 'Keep editing');
    expect(screen.getByLabelText(field)).toHaveDisplayValue('Typed text');

    await pressControls('Cancel', 'Discard');
    expect(screen.queryByLabelText(field)).toBeNull();
  });
});

test.each([
  ['delete tank', [...OPEN_TANK, 'More', 'Delete tank'], 'Delete tank', 'Delete tank'],
  ['delete area', [...OPEN_AREA, 'More', 'Delete area'], 'Delete area', 'Delete area'],
  ['delete task', [TASK_ROW, 'More', 'Delete task'], 'Delete task', 'Delete task'],
  ['delete entry', ['History', ENTRY_ROW, 'Delete entry'], 'Delete entry', 'Delete entry'],
  [
    'undo completion',
    ['History', ENTRY_ROW, 'Undo completion'],
    'Undo completion',
    'Undo completion',
  ],
  [
    'routine',
    [...OPEN_TANK, 'More', 'Add a starter routine', /^Quarantine/],
    'Add 5 tasks',
    'Add 5 tasks',
  ],
  ['bulk completion', ['Select tasks', 'Select all Due today', 'Complete'], 'Confirm', 'Confirm'],
  ['task pause', [TASK_ROW], 'Pause', 'Retry'],
  ['tank pause', [...OPEN_TANK, 'More'], 'Pause tank', 'Retry'],
  ['skip', [TASK_ROW], 'Skip', 'Retry'],
  ['bulk skip', ['Select tasks', 'Select all Due today'], 'Skip', 'Retry'],
  ['postponement', [TASK_ROW, 'Postpone'], /^In 3 days/, 'Retry'],
  ['undo', [TASK_ROW, 'Skip'], 'Undo', 'Retry'],
  ['setting', ['Settings'], 'Sunday', 'Retry'],
])(
  'a failed %s shows the message and changes nothing, and the retry writes once',
  async (_name, path, button, retryButton) => {
    const { repository } = await renderApp(RECORDS);
    await pressControls(...path);
    const { collections, commitCount } = repository;
    repository.failNextWrite();

    await pressControls(button);
    expectText(SAVE_FAILURE);
    expect(repository.collections).toBe(collections);

    await pressControls(retryButton);
    expectNoText(SAVE_FAILURE);
    expect(repository.commitCount).toBe(commitCount + 1);
  },
);

async function pressTwice(name: string) {
  const control = getControl(name);
  fireEvent.press(control);
  fireEvent.press(control);
  await advanceTime();
}

test('two quick presses of Save write once and navigate once', async () => {
  const { repository } = await renderApp(NO_RECORDS);
  await pressControls('Create Tank');
  await fillField('Name', 'Nano');

  await pressTwice('Save');
  await pressControls('Back');

  expect(repository.collections.tanks).toHaveLength(1);
  expect(listHeadings()[0]).toBe('Today');
});

test('two quick presses of Confirm write once and navigate once', async () => {
  const { repository } = await renderApp({ tasks: [buildTask()] });
  await pressControls(TASK_ROW, 'Mark complete');

  await pressTwice('Confirm');

  expect(repository.collections.completions).toHaveLength(1);
  expect(getControl('Mark complete')).toBeOnTheScreen();
});

test('an unchanged form closes without asking', async () => {
  await renderApp(NO_RECORDS);

  await pressControls('Create Tank', 'Cancel');

  expectText('No tanks yet');
});

test('overlong text is kept, counted and blocks Save', async () => {
  const { repository } = await renderApp(NO_RECORDS);
  await pressControls('Create Tank');

  await fillField('Name', '🐠'.repeat(61));
  await pressControls('Save');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('🐠'.repeat(61));
  expectText('61 of 60');
  expectText('Use 60 characters or fewer');
  expect(repository.commitCount).toBe(0);
});

test('an inline error is announced', async () => {
  await renderApp(NO_RECORDS);

  await pressControls('Create Tank', 'Save');

  expect(screen.getByRole('alert', { name: 'Enter a name' })).toHaveProp('aria-live', 'polite');
  const spokenMessages = jest
    .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
    .mock.calls.map(([message]) => message);
  expect(spokenMessages.includes('Enter a name')).toBe(Platform.OS === 'ios');
});

function buildMany<T>(count: number, build: (id: string) => T) {
  return Array.from({ length: count }, (_, index) => build(`record-${index}`));
}

test.each([
  [
    '200 tanks',
    {
      tanks: [buildTank(), ...buildMany(199, (id) => buildTank({ id, name: id, isPaused: true }))],
    },
    ['Tanks', 'New tank'],
    'Name',
  ],
  [
    '50 areas',
    { areas: buildMany(50, (id) => buildArea({ id, name: id })) },
    [...OPEN_TANK, 'Add area'],
    'Name',
  ],
  [
    '5,000 tasks',
    { tasks: buildMany(5000, (id) => buildTask({ id, status: 'paused' })) },
    [...OPEN_AREA, 'Add task'],
    'Action',
  ],
])('the limit of %s is named in the form', async (limit, records, path, field) => {
  await renderApp(records);
  await pressControls(...path);

  await fillField(field, 'One more');
  await pressControls('Save');

  expectText(new RegExp(`up to ${limit}`));
});
