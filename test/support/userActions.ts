import * as fc from 'fast-check';

import { planRoutine } from '../../src/domain/changes/routines';
import { shiftDays } from '../../src/domain/localDate';
import { ROUTINES } from '../../src/domain/routines';
import type { AppStore } from '../../src/store/createAppStore';
import { scheduleInputArbitrary } from './arbitraries';
import { listEntries, TODAY } from './builders';

const parametersArbitrary = fc.record({
  /** Selects the records that the action applies to. */
  index: fc.nat(500),
  text: fc.string({ unit: 'grapheme', maxLength: 8 }),
  flag: fc.boolean(),
  schedule: scheduleInputArbitrary,
});

type Parameters = typeof parametersArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Returns one function for each user action. Those that lack a record to act on reject. */
function bindActions(store: AppStore, { index, text, flag, schedule }: Parameters) {
  const { actions } = store;
  const state = store.getState();
  const pickId = (records: readonly { id: string }[]) =>
    records[index % records.length]?.id ?? 'none';
  const [tankId, areaId, taskId, entryId] = [
    state.tanks,
    state.areas,
    state.tasks,
    listEntries(state),
  ].map(pickId) as [string, string, string, string];
  const taskIds = flag ? state.tasks.map(({ id }) => id) : [taskId];
  const tankInput = { name: text, description: text, coverId: 'reef' } as const;
  const taskInput = { ...schedule, action: text, instructions: text };
  const entryInput = {
    note: text,
    dateTime: flag ? null : { date: shiftDays(TODAY, -index), minuteOfDay: index },
  };
  return {
    createTank: () => actions.createTank(tankInput, ['Glass', 'Filter']),
    updateTank: () => actions.updateTank(tankId, tankInput),
    duplicateTank: () => actions.duplicateTank(tankId, tankInput),
    setTankPaused: () => actions.setTankPaused(tankId, flag),
    deleteTank: () => actions.deleteTank(tankId),
    addPlannedTasks: () =>
      actions.addPlannedTasks(
        tankId,
        planRoutine(ROUTINES[index % ROUTINES.length]!, index % 7, TODAY),
      ),
    createArea: () => actions.createArea(tankId, text),
    renameArea: () => actions.renameArea(areaId, text),
    deleteArea: () => actions.deleteArea(areaId),
    createTask: () => actions.createTask(areaId, taskInput),
    updateTask: () => actions.updateTask(taskId, taskInput),
    setTaskPaused: () => actions.setTaskPaused(taskId, flag),
    deleteTask: () => actions.deleteTask(taskId),
    completeTasks: () =>
      actions.completeTasks(taskIds, { ...entryInput, countsForToday: index % 2 === 0 }),
    skipTasks: () => actions.skipTasks(taskIds),
    postponeTasks: () => actions.postponeTasks(taskIds, shiftDays(TODAY, index)),
    acceptUndoOffer: async () => actions.acceptUndoOffer(state.undoOffer!),
    logWork: () => actions.logWork(areaId, { ...entryInput, action: text }),
    updateEntry: () => actions.updateEntry(entryId, entryInput),
    deleteEntry: () => actions.deleteEntry(entryId),
    undoCompletion: () => actions.undoCompletion(listEntries(state)[0]?.id ?? 'none'),
    updateSettings: () => actions.updateSettings({ weekStart: flag ? 0 : 1 }),
  };
}

type ActionName = keyof ReturnType<typeof bindActions>;

function createActionArbitrary(...names: ActionName[]) {
  return fc.record({ name: fc.constantFrom(...names), parameters: parametersArbitrary });
}

export const undoableActionArbitrary = createActionArbitrary(
  'completeTasks',
  'skipTasks',
  'postponeTasks',
);

export const actionArbitrary = fc.oneof(
  undoableActionArbitrary,
  createActionArbitrary(
    'createTank',
    'updateTank',
    'duplicateTank',
    'setTankPaused',
    'addPlannedTasks',
    'createArea',
    'renameArea',
    'updateSettings',
  ),
  createActionArbitrary(
    'createTask',
    'updateTask',
    'setTaskPaused',
    'deleteTank',
    'deleteArea',
    'deleteTask',
  ),
  createActionArbitrary(
    'acceptUndoOffer',
    'logWork',
    'updateEntry',
    'deleteEntry',
    'undoCompletion',
  ),
);

/** Returns whether the action resolved. */
export async function runAction(
  store: AppStore,
  action: { name: ActionName; parameters: Parameters },
) {
  const [result] = await Promise.allSettled([bindActions(store, action.parameters)[action.name]()]);
  return result.status === 'fulfilled';
}
