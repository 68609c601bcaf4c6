import { ChunkedRepository } from '../../src/storage/ChunkedRepository';
import type { KeyValueStorage } from '../../src/storage/keyValueStorage';
import type { Repository } from '../../src/storage/repository';
import { createAppStore, type AppStore } from '../../src/store/createAppStore';
import type { StoreServices } from '../../src/store/state';
import {
  buildInsertion,
  createId,
  getTimestamp,
  listEntries,
  PROCESS_TIME_ZONE,
  TODAY,
  type Records,
} from './builders';
import { PhoneStorage } from './PhoneStorage';

export const FIXED_CLOCK = {
  getNow: () => getTimestamp(TODAY),
  getTimeZone: () => PROCESS_TIME_ZONE,
  uses24HourClock: () => false,
};

export function createStore(repository: Repository, services: Partial<StoreServices> = {}) {
  return createAppStore({ repository, clock: FIXED_CLOCK, createId, ...services });
}

/** Returns a store over the real repository, with its whole history loaded. */
export async function loadStore(storage: KeyValueStorage, services: Partial<StoreServices> = {}) {
  const store = createStore(new ChunkedRepository(storage, createId), services);
  await store.actions.loadData();
  return store;
}

export async function createStorage(records: Records) {
  const storage = new PhoneStorage();
  const repository = new ChunkedRepository(storage, createId);
  await repository.loadCollections();
  await repository.commitChangeSet(buildInsertion(records));
  return storage.restart();
}

/** Returns everything that the store shows of the stored data, in a form for comparison. */
export function getSnapshot(store: AppStore) {
  const state = store.getState();
  const { loadStatus, hasUnreadableEntries, tanks, areas, tasks, settings } = state;
  return {
    loadStatus,
    hasUnreadableEntries,
    tanks,
    areas,
    tasks,
    settings,
    entries: listEntries(state),
  };
}

/** Returns the snapshot that a new process loads from `storage`. */
export async function reloadSnapshot(storage: PhoneStorage) {
  return getSnapshot(await loadStore(storage.restart()));
}

/** Returns the stored keys that the manifest does not list. */
export function listLeftoverKeys(storage: PhoneStorage) {
  const { chunkKeys } = JSON.parse(storage.values.get('manifest') ?? '');
  const listedKeys = new Set(['manifest', ...Object.values(chunkKeys).flat()]);
  return [...storage.values.keys()].filter((key) => !listedKeys.has(key));
}
