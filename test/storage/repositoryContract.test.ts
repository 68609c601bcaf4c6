import { insertRecords, removeRecords, updateRecords } from '../../src/domain/changeSet';
import { ChunkedRepository } from '../../src/storage/ChunkedRepository';
import type { Repository } from '../../src/storage/repository';
import {
  buildArea,
  buildEntry,
  buildInsertion,
  buildTank,
  buildTask,
  createId,
  TODAY,
} from '../support/builders';
import { FakeRepository } from '../support/FakeRepository';
import { PhoneStorage } from '../support/PhoneStorage';

const ENTRIES = Array.from({ length: 950 }, (_, index) =>
  buildEntry(TODAY, { id: `entry-${index}` }),
);

async function loadEverything(repository: Repository) {
  const records = await repository.loadCollections();
  const completions = [];
  for (let isLast = false; !isLast;) {
    const batch = await repository.loadEntryBatch();
    completions.unshift(...batch.entries);
    isLast = batch.isLast;
  }
  return { ...records, completions };
}

function setUpFake() {
  const repository = new FakeRepository();
  return {
    repository,
    reopenRepository: () => repository,
    failNextWrite: () => repository.failNextWrite(),
  };
}

function setUpChunked() {
  const storage = new PhoneStorage();
  return {
    repository: new ChunkedRepository(storage, createId),
    reopenRepository: () => new ChunkedRepository(storage.restart(), createId),
    failNextWrite: () => storage.injectFault('reject'),
  };
}

describe.each([
  ['FakeRepository', setUpFake],
  ['ChunkedRepository', setUpChunked],
])('%s', (_name, setUpSubject) => {
  async function setUpWithRecords(records: Parameters<typeof buildInsertion>[0]) {
    const subject = setUpSubject();
    await loadEverything(subject.repository);
    await subject.repository.commitChangeSet(buildInsertion(records));
    return subject;
  }

  test('a fresh install has empty collections', async () => {
    expect(await loadEverything(setUpSubject().repository)).toEqual({
      tanks: [],
      areas: [],
      tasks: [],
      settings: [],
      completions: [],
    });
  });

  test('saved records of every collection load again in order', async () => {
    const { reopenRepository } = await setUpWithRecords({
      tasks: [buildTask()],
      entries: ENTRIES,
      settings: { weekStart: 0 },
    });

    expect(await loadEverything(reopenRepository())).toEqual({
      tanks: [buildTank()],
      areas: [buildArea()],
      tasks: [buildTask()],
      settings: [expect.objectContaining({ weekStart: 0 })],
      completions: ENTRIES,
    });
  });

  test('an edit keeps the index of the record', async () => {
    const { repository, reopenRepository } = await setUpWithRecords({ entries: ENTRIES });

    await repository.commitChangeSet({
      completions: updateRecords([ENTRIES[150]!], () => ({ note: 'Edited' })),
    });

    const { completions } = await loadEverything(reopenRepository());
    expect(completions).toEqual(ENTRIES.with(150, { ...ENTRIES[150]!, note: 'Edited' }));
  });

  test('removed records do not load again', async () => {
    const { repository, reopenRepository } = await setUpWithRecords({ entries: ENTRIES });

    await repository.commitChangeSet({
      areas: removeRecords([buildArea()]),
      completions: removeRecords(ENTRIES.slice(1)),
    });

    expect(await loadEverything(reopenRepository())).toMatchObject({
      areas: [],
      completions: [ENTRIES[0]],
    });
  });

  test('the first batch holds the most recently added entry', async () => {
    const repository = (await setUpWithRecords({ entries: ENTRIES })).reopenRepository();
    await repository.loadCollections();

    const batch = await repository.loadEntryBatch();

    expect(batch.entries.at(-1)).toEqual(ENTRIES.at(-1));
    expect(batch.isLast).toBe(false);
  });

  test('a rejected commit changes nothing', async () => {
    const { repository, reopenRepository, failNextWrite } = await setUpWithRecords({});
    failNextWrite();

    await expect(
      repository.commitChangeSet({ tasks: insertRecords([buildTask()]) }),
    ).rejects.toThrow();

    expect((await loadEverything(reopenRepository())).tasks).toEqual([]);
  });

  test('a commit before a load is refused', async () => {
    await expect(setUpSubject().repository.commitChangeSet(buildInsertion({}))).rejects.toThrow(
      'has not resolved',
    );
  });

  test('removing an entry that has not loaded is refused', async () => {
    const repository = (await setUpWithRecords({ entries: ENTRIES })).reopenRepository();
    await repository.loadCollections();

    await expect(
      repository.commitChangeSet({ completions: removeRecords([ENTRIES[0]!]) }),
    ).rejects.toThrow('not loaded');
  });
});
