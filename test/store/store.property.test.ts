import * as fc from 'fast-check';

import { applyChangeSet } from '../../src/domain/appData';
import { shiftDays } from '../../src/domain/localDate';
import { ChunkedRepository } from '../../src/storage/ChunkedRepository';
import type { AppStore } from '../../src/store/createAppStore';
import { PROPERTY_SEED } from '../support/arbitraries';
import {
  buildEntry,
  buildTask,
  createId,
  getTimestamp,
  listEntries,
  REEF,
  TODAY,
  TWO_TANKS,
} from '../support/builders';
import type { PhoneStorage } from '../support/PhoneStorage';
import {
  createStorage,
  createStore,
  getSnapshot,
  loadStore,
  reloadSnapshot,
} from '../support/stores';
import { actionArbitrary, runAction, undoableActionArbitrary } from '../support/userActions';

const OPTIONS = { seed: PROPERTY_SEED, numRuns: 80 };

/** The last chunk is nearly full, so that completions spill into a new one. */
const RECORDS = {
  ...TWO_TANKS,
  tasks: [
    buildTask({ lastCompletedAt: getTimestamp('2027-01-10') }),
    buildTask({ id: 'other', ...REEF }),
  ],
  entries: Array.from({ length: 198 }, (_, index) => buildEntry(shiftDays(TODAY, index - 198))),
};

const stepArbitrary = fc.record({
  action: actionArbitrary,
  fault: fc.option(
    fc.record({
      kind: fc.constantFrom('crash', 'reject', 'rejectAfterEffect'),
      stepOffset: fc.nat(5),
    }),
    { freq: 2 },
  ),
  restartsAfter: fc.nat(3).map((value) => value === 0),
});

async function launchApp(storage: PhoneStorage) {
  const repository = new ChunkedRepository(storage, createId);
  const commitSpy = jest.spyOn(repository, 'commitChangeSet');
  const store = createStore(repository);
  await store.actions.loadData();
  return { storage, store, commitSpy };
}

/** Reads the stored chunks directly, because loading hides the dangling ids of entries. */
function listDanglingIds(storage: PhoneStorage) {
  const keys = Object.values<string[]>(
    JSON.parse(storage.values.get('manifest')!).chunkKeys,
  ).flat();
  const records = keys.flatMap((key) => JSON.parse(storage.values.get(key)!));
  const ids = new Set(records.map((record) => record.id));
  return records
    .flatMap(({ tankId, areaId, taskId }) => [tankId, areaId, taskId])
    .filter((id) => id && !ids.has(id));
}

async function runActions(store: AppStore, actions: Parameters<typeof runAction>[1][]) {
  for (const action of actions) await runAction(store, action);
}

test('after any actions, faults and restarts, storage holds what the store showed or a rejected write whole', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 8, maxLength: 25 }), async (steps) => {
      let app = await launchApp(await createStorage(RECORDS));
      let allowedSnapshots = [getSnapshot(app.store)];
      for (const { action, fault, restartsAfter } of steps) {
        app.commitSpy.mockClear();
        if (fault) app.storage.injectFault(fault.kind, fault.stepOffset);
        const didResolve = await runAction(app.store, action);
        app.storage.clearFault();

        const changeSet = app.commitSpy.mock.lastCall?.[0];
        if (changeSet && didResolve) allowedSnapshots = [getSnapshot(app.store)];
        if (changeSet && !didResolve) {
          const { completions, ...result } = applyChangeSet(app.store.getState(), changeSet);
          allowedSnapshots.push({
            ...getSnapshot(app.store),
            ...result,
            entries: listEntries({ completions }),
          });
        }
        expect(allowedSnapshots).toContainEqual(await reloadSnapshot(app.storage));
        expect(listDanglingIds(app.storage)).toEqual([]);

        if (restartsAfter || fault?.kind === 'crash') {
          app = await launchApp(app.storage.restart());
          allowedSnapshots = [getSnapshot(app.store)];
        }
      }
    }),
    OPTIONS,
  );
});

test('any completion, skip or postponement followed by its undo restores the stored state', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(actionArbitrary, { maxLength: 8 }),
      undoableActionArbitrary,
      async (earlierActions, action) => {
        const storage = await createStorage(RECORDS);
        const store = await loadStore(storage);
        await runActions(store, earlierActions);
        const before = await reloadSnapshot(storage);

        fc.pre(await runAction(store, action));
        await store.actions.acceptUndoOffer(store.getState().undoOffer!);

        expect(await reloadSnapshot(storage)).toEqual(before);
      },
    ),
    OPTIONS,
  );
});

test("after any actions, lastCompletedAt is the latest completedAt among the task's entries", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(actionArbitrary, { minLength: 5, maxLength: 20 }),
      async (actions) => {
        const store = await loadStore(await createStorage(RECORDS));

        await runActions(store, actions);

        const { tasks, entries } = getSnapshot(store);
        const expected = tasks.map(
          (task) => entries.find((entry) => entry.taskId === task.id)?.completedAt ?? null,
        );
        expect(tasks.map((task) => task.lastCompletedAt)).toEqual(expected);
      },
    ),
    OPTIONS,
  );
});
