import {
  buildEntry,
  buildTask,
  buildWeeklySchedule,
  REEF,
  SATURDAY,
  TODAY,
  TWO_TANKS,
} from '../support/builders';
import { CHECK_BUTTON } from '../support/controlNames';
import {
  expectText,
  getControl,
  listControlNames,
  pressControls,
  renderApp,
} from '../support/renderApp';

const RECORDS = {
  ...TWO_TANKS,
  tasks: [
    buildTask({ ...buildWeeklySchedule(SATURDAY), nextDueDate: '2027-01-16' }),
    buildTask({
      id: 'late',
      ...REEF,
      action: 'Siphon',
      scheduleType: 'once',
      nextDueDate: '2027-01-02',
    }),
    buildTask({ id: 'due', ...REEF, action: 'Refill', scheduleType: 'once' }),
  ],
  entries: [buildEntry('2027-01-09', { note: 'Front pane' }), buildEntry(TODAY)],
};

test('each day speaks its counts', async () => {
  await renderApp(RECORDS);

  await pressControls('Calendar');

  expect(listControlNames(/January (9|10|11|23),/)).toEqual([
    'Saturday, January 9, 1 done',
    'Sunday, January 10, no work',
    'Monday, January 11, today, 1 done, 1 overdue, 1 due',
    'Saturday, January 23, 1 due',
  ]);
});

test('the current day lists what is overdue, due and done', async () => {
  await renderApp(RECORDS);

  await pressControls('Calendar');

  expect(listControlNames(/^\w+, \w+ in /).map((name) => name.split(',')[0])).toEqual([
    'Siphon',
    'Refill',
    'Cleaning',
  ]);
});

test('a past day lists the work done', async () => {
  await renderApp(RECORDS);

  await pressControls('Calendar', /January 9,/);

  expectText('Front pane');
});

test("only a task's next occurrence can be completed", async () => {
  await renderApp(RECORDS);

  await pressControls('Calendar', /January 23,/);
  expectText('In 12 days');
  expect(listControlNames(/^Complete /)).toEqual([]);

  await pressControls(/January 16,/, CHECK_BUTTON, 'Confirm', /January 23,/);
  expect(listControlNames(/^Complete /)).toEqual([CHECK_BUTTON]);
});

test("follows Today's tank filter", async () => {
  await renderApp(RECORDS);

  await pressControls('Living room', 'Calendar');

  expect(getControl('Monday, January 11, today, 1 done')).toBeChecked();
});
