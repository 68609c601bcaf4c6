import { createArea, deleteArea, renameArea } from '../../src/domain/changes/areas';
import {
  createTank,
  deleteTank,
  duplicateTank,
  setTankPaused,
  updateTank,
} from '../../src/domain/changes/tanks';
import { suggestActions, suggestAreaNames, suggestCover } from '../../src/domain/suggestions';
import {
  applyChange,
  buildArea,
  buildData,
  buildEntry,
  buildIntervalSchedule,
  buildTank,
  buildTask,
  buildWeeklySchedule,
  listEntries,
  NO_RECORDS,
  REEF,
  SATURDAY,
  TODAY,
  TWO_TANKS,
} from '../support/builders';

const INPUT = { name: 'Copy', description: '', coverId: 'night' } as const;
const TWO_TANKS_WITH_WORK = buildData({
  ...TWO_TANKS,
  tasks: [buildTask(), buildTask({ id: 'reef-task', ...REEF })],
  entries: [buildEntry('2027-01-09'), buildEntry('2027-01-10', { ...REEF, taskId: 'reef-task' })],
});

function buildMany<T>(count: number, build: (fields: { id: string }) => T) {
  return Array.from({ length: count }, (_, index) => build({ id: `record-${index}` }));
}

describe('tanks', () => {
  test('text is trimmed and NFC-normalized, and an empty description is null', () => {
    const data = applyChange(
      buildData(NO_RECORDS),
      createTank,
      { ...INPUT, name: ' Cafe\u0301 ', description: ' ' },
      [],
    );

    expect(data.tanks).toMatchObject([{ name: 'Caf\u00e9', description: null }]);
  });

  test('renaming leaves the snapshots of past entries', () => {
    const data = applyChange(
      buildData({ entries: [buildEntry(TODAY)] }),
      updateTank,
      'tank',
      INPUT,
    );

    expect(listEntries(data)).toMatchObject([{ tankNameSnapshot: 'Living room' }]);
  });

  test('deleting removes its areas, tasks and entries, and nothing else', () => {
    const data = applyChange(TWO_TANKS_WITH_WORK, deleteTank, 'tank');

    expect(
      [...data.areas, ...data.tasks, ...listEntries(data)].map((record) => record.tankId),
    ).toEqual(['reef', 'reef', 'reef']);
  });

  test("pausing and resuming keeps each task's status and due date", () => {
    const before = buildData({
      tasks: [buildTask({ nextDueDate: '2027-01-01' }), buildTask({ id: 'b', status: 'paused' })],
    });

    const after = applyChange(
      applyChange(before, setTankPaused, 'tank', true),
      setTankPaused,
      'tank',
      false,
    );

    expect(after.tasks).toEqual(before.tasks);
  });

  test('the 201st tank is refused with the limit', () => {
    const data = buildData({ tanks: buildMany(200, buildTank) });

    expect(() => applyChange(data, createTank, INPUT, [])).toThrow('You can have up to 200 tanks');
  });

  test('a new tank takes the least used cover', () => {
    expect(suggestCover(TWO_TANKS.tanks)).toBe('stones');
  });
});

describe('duplicateTank', () => {
  const duplicateTasks = (...tasks: ReturnType<typeof buildTask>[]) =>
    applyChange(buildData({ tasks }), duplicateTank, 'tank', INPUT).tasks.slice(tasks.length);

  test('copies areas and tasks into the new tank, with no history', () => {
    const source = buildData({
      tasks: [buildTask({ lastCompletedAt: 5 })],
      entries: [buildEntry(TODAY)],
    });

    const data = applyChange(source, duplicateTank, 'tank', INPUT);

    expect(data.areas[1]).toMatchObject({ name: 'Glass', tankId: data.tanks[1]!.id });
    expect(data.tasks[1]).toMatchObject({
      tankId: data.tanks[1]!.id,
      areaId: data.areas[1]!.id,
      lastCompletedAt: null,
    });
    expect(listEntries(data)).toHaveLength(1);
  });

  test('leaves out done tasks and keeps paused ones paused', () => {
    const copies = duplicateTasks(
      buildTask({ status: 'done', nextDueDate: null }),
      buildTask({ id: 'b', status: 'paused' }),
    );

    expect(copies).toMatchObject([{ status: 'paused' }]);
  });

  test.each([
    ['weekly', buildWeeklySchedule(SATURDAY), '2027-01-16'],
    ['one-time', { scheduleType: 'once' as const }, TODAY],
    [
      'from-completion',
      { ...buildIntervalSchedule(1, 'month', '2027-01-02'), repeatFrom: 'completion' as const },
      TODAY,
    ],
  ])('the copy of an overdue %s task is not overdue', (_name, schedule, nextDueDate) => {
    expect(duplicateTasks(buildTask({ ...schedule, nextDueDate: '2027-01-02' }))).toMatchObject([
      { nextDueDate },
    ]);
  });

  test('is refused past 5,000 tasks', () => {
    expect(() => duplicateTasks(...buildMany(2501, buildTask))).toThrow(
      'You can have up to 5,000 tasks',
    );
  });
});

describe('areas', () => {
  test('a typed name that equals a suggestion is that preset', () => {
    expect(applyChange(buildData(), createArea, 'tank', ' plants ').areas[1]).toMatchObject({
      name: 'Plants',
      isPreset: true,
      sortOrder: 1,
    });
  });

  test('an area can be renamed to another casing of its own name', () => {
    const data = applyChange(buildData(TWO_TANKS), renameArea, REEF.areaId, 'SUMP');

    expect(data.areas[1]!.name).toBe('SUMP');
  });

  test('another tank can use the same name', () => {
    expect(applyChange(buildData(TWO_TANKS), createArea, 'tank', 'Sump').areas).toHaveLength(3);
  });

  test('deleting removes its tasks and entries, and keeps the tank', () => {
    const data = applyChange(TWO_TANKS_WITH_WORK, deleteArea, 'area');

    expect([...data.tasks, ...listEntries(data)].map((record) => record.areaId)).toEqual([
      REEF.areaId,
      REEF.areaId,
    ]);
    expect(data.tanks).toHaveLength(2);
  });

  test('the 51st area of a tank is refused with the limit', () => {
    const data = buildData({ areas: buildMany(50, buildArea) });

    expect(() => applyChange(data, createArea, 'tank', 'Sump')).toThrow(
      'A tank can have up to 50 areas',
    );
  });
});

describe('suggestions', () => {
  test('custom actions follow the six presets, most used first', () => {
    const tasks = ['Feed', 'Top-Off', 'top-off'].map((action) =>
      buildTask({ action, isPresetAction: false }),
    );

    expect(suggestActions([buildTask(), ...tasks]).slice(5)).toEqual([
      'Plant Trimming',
      'Top-Off',
      'Feed',
    ]);
  });

  test('area names leave out those that the tank has', () => {
    expect(suggestAreaNames(TWO_TANKS.areas, [buildArea()])).toEqual([
      'Filter',
      'Lighting',
      'Decorations',
      'Plants',
      'Equipment',
      'Sump',
    ]);
  });
});
