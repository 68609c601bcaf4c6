import { findUndoableTask } from '../../src/domain/changes/entries';
import fixture from '../fixtures/format-version-1.json';
import { PhoneStorage } from '../support/PhoneStorage';
import { getSnapshot, loadStore, reloadSnapshot } from '../support/stores';

function createFixtureStorage() {
  return new PhoneStorage(
    new Map(Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)])),
  );
}

function listFixtureRecords(name: keyof typeof fixture.manifest.chunkKeys) {
  return fixture.manifest.chunkKeys[name].flatMap(
    (key) => fixture[key as keyof typeof fixture] as object[],
  );
}

test('formatVersion 1 opens whole', async () => {
  expect(await reloadSnapshot(createFixtureStorage())).toStrictEqual({
    loadStatus: 'ready',
    hasUnreadableEntries: false,
    tanks: listFixtureRecords('tanks'),
    areas: listFixtureRecords('areas'),
    tasks: listFixtureRecords('tasks'),
    settings: listFixtureRecords('settings')[0],
    entries: listFixtureRecords('completions').reverse(),
  });
});

test('the scheduleKey of formatVersion 1 still identifies undoable entries', async () => {
  const store = await loadStore(createFixtureStorage());

  const actions = getSnapshot(store).entries.map(
    (entry) => findUndoableTask(store.getState(), entry)?.action,
  );

  expect(actions).toEqual(['Water Change', 'Cleaning', undefined, undefined]);
});
