import { applyChanges, type ChangeSet } from '../../src/domain/changeSet';
import type { RecordTypes } from '../../src/domain/records';
import { LoadError, type LoadFailure, type Repository } from '../../src/storage/repository';

type Collections = { [Name in keyof RecordTypes]: readonly RecordTypes[Name][] };

/** Keeps the collections in memory. It can fail the next read or write, and delay reads. */
export class FakeRepository implements Repository {
  collections: Collections = { tanks: [], areas: [], tasks: [], completions: [], settings: [] };
  commitCount = 0;
  /** In milliseconds. */
  readDelay = 0;
  entryBatchSize = 200;
  unreadableChunkCount = 0;
  private isLoaded = false;
  private unreadEntries: RecordTypes['completions'][] = [];
  private nextLoadFailure: LoadFailure | null = null;
  private shouldFailNextWrite = false;

  constructor(initialChangeSet: ChangeSet = {}) {
    this.applyChangeSet(initialChangeSet);
  }

  failNextWrite() {
    this.shouldFailNextWrite = true;
  }

  failNextLoad(failure: LoadFailure) {
    this.nextLoadFailure = failure;
  }

  async loadCollections() {
    await this.delayRead();
    const failure = this.nextLoadFailure;
    this.nextLoadFailure = null;
    this.isLoaded = failure === null;
    if (failure) throw new LoadError(failure);
    const { completions, ...startupRecords } = this.collections;
    this.unreadEntries = [...completions];
    return startupRecords;
  }

  async loadEntryBatch() {
    await this.delayRead();
    const entries = this.unreadEntries.splice(-this.entryBatchSize);
    return {
      entries,
      unreadableChunkCount: this.unreadableChunkCount,
      isLast: this.unreadEntries.length === 0,
    };
  }

  async commitChangeSet(changeSet: ChangeSet) {
    if (!this.isLoaded) throw new Error('loadCollections has not resolved');
    const unreadIds = new Set(this.unreadEntries.map(({ id }) => id));
    if (changeSet.completions?.remove.some(({ id }) => unreadIds.has(id))) {
      throw new RangeError('A record in remove is not loaded');
    }
    if (this.shouldFailNextWrite) {
      this.shouldFailNextWrite = false;
      throw new Error('Write rejected by failNextWrite');
    }
    this.applyChangeSet(changeSet);
    this.commitCount += 1;
  }

  private applyChangeSet(changeSet: ChangeSet) {
    const { tanks, areas, tasks, completions, settings } = this.collections;
    this.collections = {
      tanks: applyChanges(tanks, changeSet.tanks),
      areas: applyChanges(areas, changeSet.areas),
      tasks: applyChanges(tasks, changeSet.tasks),
      completions: applyChanges(completions, changeSet.completions),
      settings: applyChanges(settings, changeSet.settings),
    };
  }

  private async delayRead() {
    if (this.readDelay > 0) await new Promise((resolve) => setTimeout(resolve, this.readDelay));
  }
}
