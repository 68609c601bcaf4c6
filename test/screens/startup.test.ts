import { screen } from '@testing-library/react-native';

import { buildEntry, buildTask, NO_RECORDS, TODAY } from '../support/builders';
import { CHECK_BUTTON, TASK_ROW } from '../support/controlNames';
import {
  advanceTime,
  expectNoText,
  expectText,
  fillField,
  getControl,
  pressControls,
  renderApp,
} from '../support/renderApp';

test('a slow read shows the empty shell, with adding disabled, until the data arrives', async () => {
  await renderApp(
    { tasks: [buildTask()] },
    { prepare: (repository) => (repository.readDelay = 5000) },
  );
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  expect(getControl('New tank')).toBeDisabled();
  expectNoText('No tanks yet');

  await advanceTime(5000);

  expect(getControl(TASK_ROW)).toBeOnTheScreen();
});

test.each([
  ['manifest', "Couldn't read your saved data"],
  ['tanks', "Couldn't read your tanks"],
  ['areas', "Couldn't read your areas"],
  ['tasks', "Couldn't read your tasks"],
  ['newerFormat', 'Update Tankwell'],
] as const)('the load failure %s says which, and never "No tanks yet"', async (failure, title) => {
  await renderApp(NO_RECORDS, { prepare: (repository) => repository.failNextLoad(failure) });

  expectText(title);
  expectNoText('No tanks yet');
});

test('Try again after a failed read opens the data', async () => {
  await renderApp(
    { tasks: [buildTask()] },
    { prepare: (repository) => repository.failNextLoad('tasks') },
  );

  await pressControls('Try again');

  expect(getControl(TASK_ROW)).toBeOnTheScreen();
});

test('History says when some entries could not be read, and lists the others', async () => {
  await renderApp(
    { entries: [buildEntry(TODAY)] },
    { prepare: (repository) => (repository.unreadableChunkCount = 1) },
  );

  await pressControls('History');

  expectText(/^Some entries couldn't be read/);
  expectText('Cleaning');
});

test('an error in start-up code shows the recovery screen, and Try again starts the app', async () => {
  jest.mocked(console.error).mockImplementationOnce(() => undefined);
  let isBroken = true;
  const getTimeZone = () => {
    if (isBroken) throw new Error('Injected failure in getTimeZone');
    return 'UTC';
  };
  await renderApp(NO_RECORDS, {
    services: { clock: { getNow: Date.now, getTimeZone, uses24HourClock: () => false } },
  });
  expectText('Something went wrong');
  // React logs the error that the boundary caught.
  jest.mocked(console.error).mockClear();

  isBroken = false;
  await pressControls('Try again');

  expectText('No tanks yet');
});

test('a completion is in History after a restart', async () => {
  const { restartApp } = await renderApp({ tasks: [buildTask()] });
  await pressControls(CHECK_BUTTON);
  await fillField('Note', '<b>Rinsed</b> $1');
  await pressControls('Confirm');

  await restartApp();
  await pressControls('History');

  expectText('<b>Rinsed</b> $1');
});
