import { DEFAULT_COMPLETION } from '../../src/domain/changes/completions';
import { buildEntry, buildTask, getTimestamp, REEF, TODAY, TWO_TANKS } from '../support/builders';
import {
  createStorage,
  getSnapshot,
  listLeftoverKeys,
  loadStore,
  reloadSnapshot,
} from '../support/stores';

/** Returns entries one hour apart, oldest first. Each 10th run of 100 has the longest notes. */
function buildEntries(count: number) {
  const lastTimestamp = getTimestamp(TODAY);
  return Array.from({ length: count }, (_, index) =>
    buildEntry(TODAY, {
      id: `entry-${index}`,
      completedAt: lastTimestamp - (count - index) * 3_600_000,
      note: index % 1000 < 100 ? '🐠'.repeat(1000) : null,
      ...(index % 2 === 0 ? {} : { ...REEF, taskId: null }),
    }),
  );
}

describe('100,000 entries', () => {
  const entries = buildEntries(100_000);
  const storagePromise = createStorage({ ...TWO_TANKS, tasks: [buildTask()], entries });

  test('reload whole', async () => {
    const snapshot = await reloadSnapshot(await storagePromise);

    // Compared as JSON, because Jest's deep comparison takes too long at this size.
    expect(JSON.stringify(snapshot.entries.reverse()) === JSON.stringify(entries)).toBe(true);
  });

  test('are stored with no value above 1 MB', async () => {
    const sizes = [...(await storagePromise).values.values()].map((value) =>
      Buffer.byteLength(value),
    );

    expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  });

  test('take a completion that writes only one tasks chunk, one history chunk and the manifest', async () => {
    const storage = (await storagePromise).restart();
    const store = await loadStore(storage);
    const oldValues = new Map(storage.values);

    await store.actions.completeTasks(['task'], DEFAULT_COMPLETION);

    const changedKeys = storage
      .listKeys('')
      .filter((key) => storage.values.get(key) !== oldValues.get(key));
    expect(changedKeys.map((key) => key.split(':')[0]).sort()).toEqual([
      'completions',
      'manifest',
      'tasks',
    ]);
  });
});

describe('a full device', () => {
  async function failLargeDelete() {
    const storage = await createStorage({
      ...TWO_TANKS,
      tasks: [buildTask()],
      entries: buildEntries(600).slice(100),
    });
    const store = await loadStore(storage);
    const before = getSnapshot(store);
    storage.limitFreeSpace(40_000);
    await expect(store.actions.deleteTank('tank')).rejects.toThrow('full');
    return { storage, before };
  }

  test('rejects the write and keeps the data', async () => {
    const { storage, before } = await failLargeDelete();

    expect(await reloadSnapshot(storage)).toEqual(before);
  });

  test('gets back the space that the rejected write took', async () => {
    expect(listLeftoverKeys((await failLargeDelete()).storage)).toEqual([]);
  });
});
