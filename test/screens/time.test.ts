import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildEntry, buildTask, getTimestamp, TODAY } from '../support/builders';
import { CHECK_BUTTON, OPEN_AREA, TASK_ROW } from '../support/controlNames';
import {
  advanceTime,
  expectText,
  getControl,
  listHeadings,
  pickTime,
  pressControls,
  renderApp,
} from '../support/renderApp';

const NEW_YORK_EVENING = Date.parse('2027-01-11T20:25-05:00');

async function returnToForeground() {
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.filter(([type]) => type === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener('active')));
}

async function renderInNewYork(records: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(records, { now: NEW_YORK_EVENING });
  app.phone.timeZone = 'America/New_York';
  await returnToForeground();
  return app;
}

test('Today uses the new date after it stays open over midnight', async () => {
  await renderApp({ tasks: [buildTask()] }, { now: getTimestamp(TODAY, '23:59') });

  await advanceTime(120_000);

  expect(listHeadings()).toEqual(['Today', 'Overdue']);
  expectText('Jan 11, 1 day late');
});

test('a detail screen uses the new date after a return to the foreground', async () => {
  await renderApp({ tasks: [buildTask()] });
  await pressControls(TASK_ROW);

  jest.setSystemTime(getTimestamp('2027-01-13'));
  await returnToForeground();

  expectText('Overdue');
});

test('today follows the zone that the phone reports, and no stored date is rewritten', async () => {
  const { phone, repository } = await renderInNewYork({ tasks: [buildTask()] });
  expectText('Monday, January 11');

  phone.timeZone = 'Asia/Tokyo';
  await returnToForeground();

  expectText('Tuesday, January 12');
  expect(repository.commitCount).toBe(0);
});

test('a task created and completed at 20:25 in New York belongs to that local date', async () => {
  const { repository } = await renderInNewYork({});

  await pressControls(
    ...OPEN_AREA,
    'Add task',
    'Cleaning',
    'Save',
    'Mark complete',
    'Confirm',
    'See all',
  );

  expect(repository.collections.tasks).toMatchObject([
    { startDate: TODAY, nextDueDate: '2027-01-12' },
  ]);
  expectText('Jan 11');
  expectText('8:25 PM');
});

test("times follow the phone's 24-hour setting", async () => {
  const { phone } = await renderApp({
    entries: [buildEntry('2027-01-10', { completedAt: getTimestamp('2027-01-10', '19:05') })],
  });

  phone.uses24HourClock = true;
  await returnToForeground();
  await pressControls('History');

  expectText('19:05');
});

test('Complete Task left at its default records the moment of Confirm', async () => {
  const { repository } = await renderApp({ tasks: [buildTask()] });
  await pressControls(CHECK_BUTTON);
  const confirmTime = getTimestamp(TODAY, '10:30');

  jest.setSystemTime(confirmTime);
  await pressControls('Confirm');

  expect(repository.collections.completions).toMatchObject([{ completedAt: confirmTime }]);
});

test('a picked date and time are recorded', async () => {
  const { repository } = await renderApp({ tasks: [buildTask()] });

  await pressControls(CHECK_BUTTON, 'Date, Today', 'Sunday, January 10');
  await pickTime('18:30');
  await pressControls('Confirm');

  expect(repository.collections.completions).toMatchObject([
    { completedAt: getTimestamp('2027-01-10', '18:30') },
  ]);
});

test('at 10:00, today at 10:05 blocks Confirm with a message', async () => {
  const { repository } = await renderApp({ tasks: [buildTask()] });

  await pressControls(CHECK_BUTTON);
  await pickTime('10:05');
  await pressControls('Confirm');

  expectText("The date and time can't be in the future");
  expect(getControl('Confirm')).toBeOnTheScreen();
  expect(repository.commitCount).toBe(0);
});
