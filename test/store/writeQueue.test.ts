import { DEFAULT_COMPLETION } from '../../src/domain/changes/completions';
import { shiftDays } from '../../src/domain/localDate';
import { ChunkedRepository } from '../../src/storage/ChunkedRepository';
import { buildEntry, buildTask, createId, listEntries, TODAY } from '../support/builders';
import {
  createStorage,
  createStore,
  FIXED_CLOCK,
  getSnapshot,
  loadStore,
  reloadSnapshot,
} from '../support/stores';

const TWO_TASKS = { tasks: [buildTask(), buildTask({ id: 'other' })] };

test('two different writes in flight both persist', async () => {
  const storage = await createStorage(TWO_TASKS);
  const { actions } = await loadStore(storage);

  await Promise.all([
    actions.completeTasks(['task'], DEFAULT_COMPLETION),
    actions.setTaskPaused('other', true),
  ]);

  expect((await reloadSnapshot(storage)).tasks).toMatchObject([
    { nextDueDate: '2027-01-12' },
    { status: 'paused' },
  ]);
});

test('a write is computed from the result of the one before it', async () => {
  const { actions } = await loadStore(await createStorage({}));

  const results = await Promise.allSettled([
    actions.createArea('tank', 'Sump'),
    actions.createArea('tank', 'sump'),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
});

test('an undo that is queued behind another write does nothing', async () => {
  const store = await loadStore(await createStorage(TWO_TASKS));
  await store.actions.completeTasks(['task'], DEFAULT_COMPLETION);
  const offer = store.getState().undoOffer!;

  await Promise.all([
    store.actions.setTaskPaused('task', true),
    store.actions.acceptUndoOffer(offer),
  ]);

  expect(getSnapshot(store)).toMatchObject({
    tasks: [{ status: 'paused', nextDueDate: '2027-01-12' }, {}],
    entries: [{}],
  });
});

test('a write uses the zone that the phone reports at that moment', async () => {
  let timeZone = 'America/New_York';
  const clock = {
    ...FIXED_CLOCK,
    getNow: () => Date.parse('2027-01-12T01:25Z'),
    getTimeZone: () => timeZone,
  };
  const store = await loadStore(await createStorage(TWO_TASKS), { clock });

  timeZone = 'Asia/Tokyo';
  await store.actions.skipTasks(['task']);

  expect(store.getState()).toMatchObject({
    today: '2027-01-12',
    tasks: [{ nextDueDate: '2027-01-13' }, { nextDueDate: TODAY }],
  });
});

describe('while the history loads', () => {
  const ENTRY_COUNT = 2050;

  async function startLoading() {
    const entries = Array.from({ length: ENTRY_COUNT }, (_, index) =>
      buildEntry(shiftDays(TODAY, index - ENTRY_COUNT)),
    );
    const storage = await createStorage({ ...TWO_TASKS, entries });
    const store = createStore(new ChunkedRepository(storage, createId));
    return { storage, store, loading: store.actions.loadData() };
  }

  test('a completion does not wait for it', async () => {
    const { store, loading } = await startLoading();

    await store.actions.completeTasks(['task'], DEFAULT_COMPLETION);

    expect(store.getState().isHistoryLoaded).toBe(false);
    await loading;
  });

  test('a completion is neither lost nor duplicated', async () => {
    const { storage, store, loading } = await startLoading();

    await Promise.all([store.actions.completeTasks(['task'], DEFAULT_COMPLETION), loading]);

    expect(listEntries(store.getState())).toHaveLength(ENTRY_COUNT + 1);
    expect(await reloadSnapshot(storage)).toEqual(getSnapshot(store));
  });

  test('a cascading delete waits for all of it', async () => {
    const { storage, store, loading } = await startLoading();

    await Promise.all([store.actions.deleteTank('tank'), loading]);

    expect(storage.listKeys('')).toEqual(['manifest']);
  });
});
