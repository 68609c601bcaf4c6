import { addPlannedTasks, planRoutine } from '../../src/domain/changes/routines';
import { getRecord } from '../../src/domain/records';
import { ROUTINES } from '../../src/domain/routines';
import { findFirstError, validateArea, validateTask } from '../../src/domain/validation';
import {
  applyChange,
  buildArea,
  buildData,
  buildTask,
  SATURDAY,
  TODAY,
  type Records,
} from '../support/builders';

const COMMUNITY = getRecord(ROUTINES, 'community');

function addCommunityRoutine(records: Records = {}, maintenanceDay = SATURDAY) {
  return applyChange(
    buildData(records),
    addPlannedTasks,
    'tank',
    planRoutine(COMMUNITY, maintenanceDay, TODAY),
  );
}

function listDueDates(data: ReturnType<typeof buildData>, scheduleType: string) {
  return data.tasks
    .filter((task) => task.scheduleType === scheduleType)
    .map((task) => task.nextDueDate);
}

describe.each(ROUTINES)('$name', (routine) => {
  const plannedTasks = planRoutine(routine, SATURDAY, TODAY);

  test('passes the validation of the forms', () => {
    const errors = plannedTasks.map(({ areaName, input }) =>
      findFirstError({ ...validateArea(areaName, []), ...validateTask(input) }),
    );

    expect(errors).toEqual(routine.tasks.map(() => undefined));
  });

  test('adds nothing the second time', () => {
    const once = applyChange(buildData(), addPlannedTasks, 'tank', plannedTasks);

    expect(once.tasks).toHaveLength(routine.tasks.length);
    expect(applyChange(once, addPlannedTasks, 'tank', plannedTasks)).toEqual(once);
  });

  test('states no dose or target value', () => {
    expect(routine.tasks.map((task) => task.instructions).join()).not.toMatch(/\d/);
  });
});

test('daily tasks start today', () => {
  expect(listDueDates(addCommunityRoutine(), 'daily')).toEqual([TODAY, TODAY]);
});

test('weekly tasks start on the chosen maintenance day', () => {
  expect(listDueDates(addCommunityRoutine({}, 3), 'weekly')).toEqual(Array(5).fill('2027-01-13'));
});

test('longer intervals are spread over later maintenance days', () => {
  expect(listDueDates(addCommunityRoutine(), 'interval').sort()).toEqual([
    '2027-01-23',
    '2027-01-23',
    '2027-01-30',
    '2027-02-06',
    '2027-02-13',
  ]);
});

test('an existing area is reused whatever its case', () => {
  const data = addCommunityRoutine({ areas: [buildArea({ name: 'WATER' })] });

  expect(data.tasks.filter((task) => task.areaId === 'area').map((task) => task.action)).toEqual([
    'Water Test',
    'Water Change',
  ]);
});

test('a task that the tank already has is left out', () => {
  expect(addCommunityRoutine({ tasks: [buildTask()] }).tasks).toHaveLength(COMMUNITY.tasks.length);
});

test('the area limit applies', () => {
  expect(() => addCommunityRoutine({ areas: Array(49).fill(buildArea()) })).toThrow(
    'up to 50 areas',
  );
});

test('the task limit applies', () => {
  expect(() => addCommunityRoutine({ tasks: Array(4995).fill(buildTask()) })).toThrow(
    'up to 5,000 tasks',
  );
});
