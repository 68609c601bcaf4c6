import { screen } from '@testing-library/react-native';

import { buildEntry, buildTask, NO_RECORDS, TODAY, TWO_TANKS } from '../support/builders';
import { OPEN_AREA, OPEN_TANK } from '../support/controlNames';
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

const WITH_WORK = {
  ...TWO_TANKS,
  tasks: [buildTask({ nextDueDate: '2027-01-05' })],
  entries: [buildEntry('2027-01-03'), buildEntry('2027-01-04')],
};

describe('Tanks', () => {
  test('lists each tank with its area count and overdue count', async () => {
    await renderApp(WITH_WORK);

    await pressControls('Tanks');

    expect(listControlNames(/overdue$/)).toEqual([
      'Living room, 1 area, 1 overdue',
      'Reef, 1 area, Nothing overdue',
    ]);
  });

  test('a paused tank moves to the Paused section, and resuming brings its overdue task back', async () => {
    await renderApp(WITH_WORK);

    await pressControls(...OPEN_TANK, 'More', 'Pause tank', 'Back');
    expect(listHeadings()).toEqual(['Tanks', 'Paused']);
    expect(listControlNames(/ area, /)).toEqual([
      'Reef, 1 area, Nothing overdue',
      'Living room, 1 area, Paused',
    ]);

    await pressControls(/^Living room, /, 'Resume tank', 'Back', 'Today');
    expectText('Jan 5, 6 days late');
  });
});

describe('Tank Form', () => {
  test('an unchecked area is not created', async () => {
    await renderApp(NO_RECORDS);
    await pressControls('Create Tank', 'Lighting', 'Plants');

    await fillField('Name', 'Nano');
    await pressControls('Save');

    expect(listControlNames(/No tasks$/).map((name) => name.split(',')[0])).toEqual([
      'Glass',
      'Filter',
      'Decorations',
      'Equipment',
    ]);
  });

  test('editing changes the name and the cover, and returns to Tank Detail', async () => {
    const { repository } = await renderApp();
    await pressControls(...OPEN_TANK, 'Edit tank', 'Night cover');

    await fillField('Name', 'Hallway');
    await pressControls('Save');

    expect(repository.collections.tanks).toMatchObject([{ name: 'Hallway', coverId: 'night' }]);
    expect(listHeadings()[0]).toBe('Hallway');
  });

  test('a duplicate opens under its new name with nothing overdue', async () => {
    await renderApp(WITH_WORK);

    await pressControls(...OPEN_TANK, 'More', 'Duplicate tank', 'Save');

    expect(listHeadings()[0]).toBe('Living room copy');
    expect(getControl('Glass, 1 task, Today')).toBeOnTheScreen();
  });
});

describe('Tank Detail', () => {
  test('the delete dialog states the counts and mentions pausing', async () => {
    await renderApp(WITH_WORK);

    await pressControls(...OPEN_TANK, 'More', 'Delete tank');

    expectText(/1 area, 1 task and 2 history entries.*pause the tank/);
  });

  test('the delete dialog waits for the whole history before it counts', async () => {
    await renderApp(WITH_WORK, {
      prepare: (repository) => Object.assign(repository, { entryBatchSize: 1, readDelay: 5000 }),
    });
    await advanceTime(5000);

    await pressControls(...OPEN_TANK, 'More', 'Delete tank');
    expect(getControl('Delete tank')).toBeDisabled();

    await advanceTime(10_000);
    expectText(/2 history entries/);
  });

  test('View history opens History filtered to the tank', async () => {
    await renderApp(WITH_WORK);

    await pressControls('Tanks', /^Reef, /, 'View history');

    expect(getControl('Tank, Reef')).toBeSelected();
    expectText('No matches');
  });

  test('the chart has a text alternative and the share on time', async () => {
    await renderApp({
      entries: ['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-07']
        .map((date) => buildEntry(date))
        .concat(buildEntry(TODAY, { dueDate: '2027-01-08' })),
    });

    await pressControls(...OPEN_TANK);

    expect(screen.getByRole('img', { name: /oldest first: (0, ){10}4, 1$/ })).toBeOnTheScreen();
    expectText('80% on time');
  });

  test('with too little data the chart says so instead of a share', async () => {
    await renderApp(WITH_WORK);

    await pressControls(...OPEN_TANK);

    expectText(/^Too few/);
    expectNoText(/%/);
  });
});

describe('areas', () => {
  test("Area Form offers another tank's custom name", async () => {
    await renderApp(TWO_TANKS);

    await pressControls(...OPEN_TANK, 'Add area', 'Sump', 'Save');

    expect(getControl('Sump, No tasks')).toBeOnTheScreen();
  });

  test('renaming returns to Area Detail with the new name', async () => {
    await renderApp();
    await pressControls(...OPEN_AREA, 'Rename area');

    await fillField('Name', 'Front pane');
    await pressControls('Save');

    expect(listHeadings()).toEqual(['Front pane', 'Tasks']);
  });

  test('deleting states the counts and then leaves Area Detail', async () => {
    await renderApp(WITH_WORK);

    await pressControls(...OPEN_AREA, 'More', 'Delete area');
    expectText(/1 task and 2 history entries/);

    await pressControls('Delete area');
    expectText(/^No areas yet/);
  });
});

describe('starter routines', () => {
  const OPEN_ROUTINE = [...OPEN_TANK, 'Add a starter routine', /^Freshwater community/];

  test('saves in one commit and returns to Tank Detail, where the offer moves to the menu', async () => {
    const { repository } = await renderApp();

    await pressControls(...OPEN_ROUTINE, 'Add 12 tasks');

    expect([repository.commitCount, repository.collections.tasks.length]).toEqual([1, 12]);
    expect(listHeadings()[0]).toBe('Living room');
    expect(queryControls('Add a starter routine')).toEqual([]);
  });

  test('an unchecked task and its area are left out', async () => {
    const { repository } = await renderApp();

    await pressControls(...OPEN_ROUTINE, /^Gravel Vacuum/, 'Add 11 tasks');

    expect(repository.collections.areas.map(({ name }) => name)).not.toContain('Substrate');
  });

  test('the maintenance day moves the weekly tasks', async () => {
    await renderApp();

    await pressControls(...OPEN_ROUTINE, 'Wednesday');

    expect(getControl('Water Change, Water, Starts Wed, Jan 13, Every Wed')).toBeChecked();
  });

  test('a routine that the tank already has offers nothing to add', async () => {
    await renderApp();

    await pressControls(
      ...OPEN_ROUTINE,
      'Add 12 tasks',
      'More',
      'Add a starter routine',
      /^Freshwater community/,
    );

    expect(getControl('Nothing to add')).toBeDisabled();
  });
});
