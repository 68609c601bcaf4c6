import type { StoreApi } from 'zustand/vanilla';

import type { AppData, WriteContext } from '../domain/appData';
import { invertChangeSet, type ChangeSet } from '../domain/changeSet';
import { createArea, deleteArea, renameArea } from '../domain/changes/areas';
import { completeTasks, logWork } from '../domain/changes/completions';
import { deleteEntry, undoCompletion, updateEntry } from '../domain/changes/entries';
import { postponeTasks, skipTasks } from '../domain/changes/rescheduling';
import { addPlannedTasks } from '../domain/changes/routines';
import { updateSettings } from '../domain/changes/settings';
import {
  createTank,
  deleteTank,
  duplicateTank,
  setTankPaused,
  updateTank,
} from '../domain/changes/tanks';
import { createTask, deleteTask, setTaskPaused, updateTask } from '../domain/changes/tasks';
import { readClockState } from './clockState';
import { Persistence, type WriteOptions } from './Persistence';
import type { AppState, StoreServices, UndoOffer, WriteFailure } from './state';

type Change<Args extends unknown[]> = (
  data: AppData,
  context: WriteContext,
  ...args: Args
) => ChangeSet;

/** Resolves with what was committed, and rejects when nothing was. */
type Action<Args extends unknown[]> = (...args: Args) => Promise<ChangeSet>;

const NEEDS_HISTORY: WriteOptions = { needsHistory: true };

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- `Actions` is derived from the result.
export function createActions(store: StoreApi<AppState>, services: StoreServices) {
  const persistence = new Persistence(store, services);

  function bindChange<Args extends unknown[]>(
    change: Change<Args>,
    options?: WriteOptions,
  ): Action<Args> {
    return (...args) =>
      persistence.commitChange((data, context) => change(data, context, ...args), options);
  }

  function bindUndoableChange<Args extends [taskIds: readonly string[], ...unknown[]]>(
    change: Change<Args>,
    kind: UndoOffer['kind'],
  ): Action<Args> {
    return (...args) => {
      const createUndoOffer = (changeSet: ChangeSet): UndoOffer => ({
        kind,
        changeSet,
        unchangedCount: args[0].length - (changeSet.tasks?.save.length ?? 0),
      });
      return bindChange(change, { createUndoOffer })(...args);
    };
  }

  return {
    loadData: (): Promise<void> => persistence.loadData(),
    refreshClock: (): void => store.setState(readClockState(services.clock)),

    createTank: bindChange(createTank),
    updateTank: bindChange(updateTank),
    duplicateTank: bindChange(duplicateTank),
    setTankPaused: bindChange(setTankPaused),
    deleteTank: bindChange(deleteTank, NEEDS_HISTORY),
    addPlannedTasks: bindChange(addPlannedTasks),

    createArea: bindChange(createArea),
    renameArea: bindChange(renameArea),
    deleteArea: bindChange(deleteArea, NEEDS_HISTORY),

    createTask: bindChange(createTask),
    updateTask: bindChange(updateTask),
    setTaskPaused: bindChange(setTaskPaused),
    deleteTask: bindChange(deleteTask, NEEDS_HISTORY),
    completeTasks: bindUndoableChange(completeTasks, 'complete'),
    skipTasks: bindUndoableChange(skipTasks, 'skip'),
    postponeTasks: bindUndoableChange(postponeTasks, 'postpone'),

    logWork: bindChange(logWork),
    updateEntry: bindChange(updateEntry, NEEDS_HISTORY),
    deleteEntry: bindChange(deleteEntry, NEEDS_HISTORY),
    undoCompletion: bindChange(undoCompletion, NEEDS_HISTORY),

    updateSettings: bindChange(updateSettings),

    /** Reverts `offer`, unless a write ahead of this one in the queue has withdrawn it. */
    acceptUndoOffer: (offer: UndoOffer): Promise<ChangeSet> =>
      persistence.commitChange(() =>
        persistence.latestChangeSet === offer.changeSet ? invertChangeSet(offer.changeSet) : {},
      ),
    dismissNotices: (): void => store.setState({ undoOffer: null, writeFailure: null }),
    setWriteFailure: (writeFailure: WriteFailure): void => store.setState({ writeFailure }),
  };
}

export type Actions = ReturnType<typeof createActions>;
