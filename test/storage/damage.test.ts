import { DEFAULT_COMPLETION } from '../../src/domain/changes/completions';
import { shiftDays } from '../../src/domain/localDate';
import { buildEntry, buildTask, REEF, TODAY, TWO_TANKS } from '../support/builders';
import type { PhoneStorage } from '../support/PhoneStorage';
import { createStorage, getSnapshot, loadStore, reloadSnapshot } from '../support/stores';

const RECORDS = {
  ...TWO_TANKS,
  tasks: [buildTask()],
  entries: Array.from({ length: 250 }, (_, index) =>
    buildEntry(shiftDays(TODAY, index - 250), index % 2 === 0 ? {} : { ...REEF, taskId: null }),
  ),
  settings: {},
};

const DAMAGE: Record<string, (storage: PhoneStorage, key: string) => unknown> = {
  missing: (storage, key) => storage.values.delete(key),
  truncated: (storage, key) => storage.values.set(key, '[{"id":'),
  malformed: (storage, key) => storage.values.set(key, '[{"id":1}]'),
  'failing to read': (storage, key) => storage.failNextRead(key),
};

describe.each(Object.entries(DAMAGE))('when %s', (_name, damageKey) => {
  describe.each(['manifest', 'tanks', 'areas', 'tasks', 'settings'])('%s', (prefix) => {
    async function loadDamagedStore() {
      const storage = await createStorage(RECORDS);
      damageKey(storage, storage.listKeys(prefix)[0]!);
      return { storage, store: await loadStore(storage) };
    }

    test('is a load error that names it, also on a second try', async () => {
      const { store } = await loadDamagedStore();

      await store.actions.loadData();

      expect(store.getState()).toMatchObject({ loadStatus: 'failed', loadFailure: prefix });
    });

    test('prevents every write', async () => {
      const { storage, store } = await loadDamagedStore();
      const values = new Map(storage.values);

      await expect(store.actions.updateSettings({ weekStart: 0 })).rejects.toThrow();

      expect(storage.values).toEqual(values);
    });
  });

  describe.each([0, 2])('history chunk %i', (chunkIndex) => {
    async function loadDamagedStore() {
      const storage = await createStorage(RECORDS);
      const key = storage.listKeys('completions')[chunkIndex]!;
      damageKey(storage, key);
      return { storage, key, store: await loadStore(storage) };
    }

    test('leaves the other entries loaded and is reported', async () => {
      const snapshot = getSnapshot((await loadDamagedStore()).store);

      expect(snapshot).toMatchObject({ loadStatus: 'ready', hasUnreadableEntries: true });
      expect(snapshot.entries).toHaveLength(chunkIndex === 0 ? 150 : 200);
    });

    test('stays listed and untouched by later writes', async () => {
      const { storage, key, store } = await loadDamagedStore();
      const value = storage.values.get(key);

      await store.actions.completeTasks(['task'], DEFAULT_COMPLETION);
      await store.actions.deleteTank('tank');

      expect(storage.values.get(key)).toBe(value);
      expect(storage.values.get('manifest')).toContain(key);
    });
  });
});

test('a chunk that becomes readable loses the entries of a deleted tank and the id of a deleted task', async () => {
  const storage = await createStorage(RECORDS);
  storage.failNextRead(storage.listKeys('completions')[0]!);
  const { actions } = await loadStore(storage);
  await actions.deleteTank('reef');
  await actions.deleteTask('task');

  const { entries } = await reloadSnapshot(storage);

  expect(entries).toEqual(
    Array(125).fill(expect.objectContaining({ tankId: 'tank', taskId: null })),
  );
});

test('a newer formatVersion is a load error and causes no write', async () => {
  const storage = await createStorage(RECORDS);
  storage.values.set('manifest', '{"formatVersion":2}');

  const store = await loadStore(storage);
  await expect(store.actions.deleteTank('tank')).rejects.toThrow();

  expect(store.getState().loadFailure).toBe('newerFormat');
  expect(storage.stepCount).toBe(0);
});

test('keys that other code stored are never removed', async () => {
  const storage = await createStorage(RECORDS);
  storage.values.set('other-library', 'value');

  await (await loadStore(storage)).actions.deleteTank('tank');

  expect(storage.values.get('other-library')).toBe('value');
});
