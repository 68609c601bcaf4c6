import * as taskRowModule from '../../src/components/rows/TaskRow';
import * as rowModule from '../../src/components/rows/Row';
import { buildEntry, buildTask } from '../support/builders';
import { CHECK_BUTTON, TASK_ROW } from '../support/controlNames';
import { fillField, pressControls, renderApp, runRowAction } from '../support/renderApp';

// The spies call through, so they only count renders.
const taskRowSpy = jest.spyOn(taskRowModule, 'TaskRow');
const rowSpy = jest.spyOn(rowModule, 'Row');

const RECORDS = {
  tasks: ['Brushing', 'Cleaning', 'Dusting', 'Wiping'].map((action) =>
    buildTask({ id: action, action }),
  ),
  entries: [buildEntry('2027-01-10')],
};

test('completing a task renders only the row of that task', async () => {
  await renderApp(RECORDS);
  taskRowSpy.mockClear();

  await runRowAction(TASK_ROW, 'Complete');

  expect(new Set(taskRowSpy.mock.calls.map(([{ task }]) => task.id))).toEqual(
    new Set(['Cleaning']),
  );
});

test('typing a note renders no row of Today or History', async () => {
  await renderApp(RECORDS);
  await pressControls('History', 'Today', CHECK_BUTTON);
  expect(rowSpy).toHaveBeenCalled();
  rowSpy.mockClear();

  await fillField('Note', 'Rinsed');

  expect(rowSpy).not.toHaveBeenCalled();
});
