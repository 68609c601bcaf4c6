import { DEFAULT_COMPLETION } from '../../src/domain/changes/completions';
import { planRoutine } from '../../src/domain/changes/routines';
import { shiftDays } from '../../src/domain/localDate';
import { ROUTINES } from '../../src/domain/routines';
import type { AppStore } from '../../src/store/createAppStore';
import {
  buildEntry,
  buildTask,
  buildTaskInput,
  listEntries,
  REEF,
  SATURDAY,
  TODAY,
  TWO_TANKS,
} from '../support/builders';
import { PhoneStorage, type FaultKind } from '../support/PhoneStorage';
import {
  createStorage,
  getSnapshot,
  listLeftoverKeys,
  loadStore,
  reloadSnapshot,
} from '../support/stores';

type Write = (store: AppStore) => Promise<unknown>;

interface WriteCase {
  write: Write;
  /** A write that runs first, without a fault. */
  prepare?: Write;
  isFirstLaunch?: boolean;
}

const FAULT_KINDS: FaultKind[] = ['crash', 'reject', 'rejectAfterEffect'];
const TANK_INPUT = { name: 'New', description: '', coverId: 'night' } as const;

/** Both tanks have entries in each of three chunks, so cascading writes replace several chunks. */
const RECORDS = {
  ...TWO_TANKS,
  tasks: [buildTask(), buildTask({ id: 'reef-task', ...REEF })],
  entries: Array.from({ length: 299 }, (_, index) =>
    buildEntry(
      shiftDays(TODAY, index - 299),
      index % 2 === 0 ? {} : { ...REEF, taskId: 'reef-task' },
    ),
  ),
  settings: {},
};

const completeBoth: Write = ({ actions }) =>
  actions.completeTasks(['task', 'reef-task'], DEFAULT_COMPLETION);

const WRITE_CASES: Record<string, WriteCase> = {
  'first launch': {
    isFirstLaunch: true,
    write: ({ actions }) => actions.createTank(TANK_INPUT, ['Glass']),
  },
  'create tank': { write: ({ actions }) => actions.createTank(TANK_INPUT, ['Glass']) },
  'edit tank': { write: ({ actions }) => actions.updateTank('tank', TANK_INPUT) },
  'duplicate tank': { write: ({ actions }) => actions.duplicateTank('tank', TANK_INPUT) },
  'pause tank': { write: ({ actions }) => actions.setTankPaused('tank', true) },
  'delete tank': { write: ({ actions }) => actions.deleteTank('tank') },
  'add routine': {
    write: ({ actions }) =>
      actions.addPlannedTasks('tank', planRoutine(ROUTINES[0]!, SATURDAY, TODAY)),
  },
  'create area': { write: ({ actions }) => actions.createArea('tank', 'Water') },
  'rename area': { write: ({ actions }) => actions.renameArea('area', 'Water') },
  'delete area': { write: ({ actions }) => actions.deleteArea('area') },
  'create task': { write: ({ actions }) => actions.createTask('area', buildTaskInput()) },
  'edit task': {
    write: ({ actions }) => actions.updateTask('task', buildTaskInput({ action: 'Edited' })),
  },
  'pause task': { write: ({ actions }) => actions.setTaskPaused('task', true) },
  'delete task': { write: ({ actions }) => actions.deleteTask('task') },
  complete: { write: ({ actions }) => actions.completeTasks(['task'], DEFAULT_COMPLETION) },
  'bulk complete': { write: completeBoth },
  skip: { write: ({ actions }) => actions.skipTasks(['task', 'reef-task']) },
  postpone: { write: ({ actions }) => actions.postponeTasks(['task', 'reef-task'], '2027-02-01') },
  undo: {
    prepare: completeBoth,
    write: (store) => store.actions.acceptUndoOffer(store.getState().undoOffer!),
  },
  'undo completion': {
    prepare: completeBoth,
    write: (store) => store.actions.undoCompletion(listEntries(store.getState())[0]!.id),
  },
  'log work': {
    write: ({ actions }) => actions.logWork('area', { action: 'Wipe', dateTime: null, note: '' }),
  },
  'edit entry': {
    write: ({ actions }) =>
      actions.updateEntry('entry-2026-06-01', {
        dateTime: { date: TODAY, minuteOfDay: 0 },
        note: 'Edited',
      }),
  },
  'delete entry': { write: ({ actions }) => actions.deleteEntry('entry-2027-01-10') },
  settings: { write: ({ actions }) => actions.updateSettings({ weekStart: 0 }) },
};

/** Returns a loaded store whose record ids are the same in every run. */
async function setUpStore({ prepare, isFirstLaunch }: WriteCase) {
  const storage = isFirstLaunch ? new PhoneStorage() : await createStorage(RECORDS);
  let idCount = 0;
  const store = await loadStore(storage, { createId: () => `id-${(idCount += 1)}` });
  await prepare?.(store);
  return { storage, store };
}

async function runWithoutFault(writeCase: WriteCase) {
  const { storage, store } = await setUpStore(writeCase);
  const before = getSnapshot(store);
  const firstStep = storage.stepCount;
  await writeCase.write(store);
  return { before, after: getSnapshot(store), stepCount: storage.stepCount - firstStep };
}

/** Runs the write once for each of its storage steps, with a fault at that step. */
async function* interruptAtEachStep(writeCase: WriteCase, kind: FaultKind) {
  const { before, after, stepCount } = await runWithoutFault(writeCase);
  expect(after).not.toEqual(before);
  for (let stepOffset = 0; stepOffset < stepCount; stepOffset += 1) {
    const { storage, store } = await setUpStore(writeCase);
    storage.injectFault(kind, stepOffset);
    const [result] = await Promise.allSettled([writeCase.write(store)]);
    yield { storage, store, before, after, didResolve: result.status === 'fulfilled' };
  }
}

describe.each(Object.entries(WRITE_CASES))('%s', (_name, writeCase) => {
  describe.each(FAULT_KINDS)('with a %s at each step', (kind) => {
    test('restarts into the state before or after, and after if the write resolved', async () => {
      for await (const { storage, before, after, didResolve } of interruptAtEachStep(
        writeCase,
        kind,
      )) {
        expect(didResolve ? [after] : [before, after]).toContainEqual(
          await reloadSnapshot(storage),
        );
      }
    });

    test('changes memory only if the write resolved', async () => {
      for await (const { store, before, after, didResolve } of interruptAtEachStep(
        writeCase,
        kind,
      )) {
        expect(getSnapshot(store)).toEqual(didResolve ? after : before);
      }
    });

    test('the next successful write stores what the store shows and removes leftover keys', async () => {
      for await (const interrupted of interruptAtEachStep(writeCase, kind)) {
        const storage = kind === 'crash' ? interrupted.storage.restart() : interrupted.storage;
        const store = kind === 'crash' ? await loadStore(storage) : interrupted.store;

        await store.actions.updateSettings({ upcomingDays: 30 });

        expect(await reloadSnapshot(storage)).toEqual(getSnapshot(store));
        expect(listLeftoverKeys(storage)).toEqual([]);
      }
    });
  });
});

test('the writes have the number of interruption points that docs/storage.md states', async () => {
  const runs = await Promise.all(Object.values(WRITE_CASES).map(runWithoutFault));

  expect([runs.length, runs.reduce((sum, run) => sum + run.stepCount, 0)]).toEqual([24, 141]);
});

test('a manifest whose content shrinks to inline size on iOS survives a crash at its write', async () => {
  const entries = Array.from({ length: 4000 }, (_, index) =>
    buildEntry(TODAY, { id: `entry-${index}` }),
  );
  const storage = await createStorage({ entries });
  const { actions } = await loadStore(storage);
  // The delete writes no chunk, so the crash follows the first step of the manifest write.
  storage.injectFault('crash', 1);

  await Promise.allSettled([actions.deleteTank('tank')]);

  expect((await reloadSnapshot(storage)).loadStatus).toBe('ready');
});
