import type { StoreApi } from 'zustand/vanilla';

import {
  applyChangeSet,
  reconcileEntries,
  type AppData,
  type WriteContext,
} from '../domain/appData';
import { insertRecords, isEmptyChangeSet, type ChangeSet } from '../domain/changeSet';
import { applyEntryChanges, type EntryLog } from '../domain/entryLog';
import { DEFAULT_SETTINGS } from '../domain/records';
import { LoadError } from '../storage/repository';
import { readClockState } from './clockState';
import type { AppState, StoreServices, UndoOffer } from './state';

export interface WriteOptions {
  /** Loads the whole history first. */
  needsHistory?: boolean;
  createUndoOffer?: (changeSet: ChangeSet) => UndoOffer;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs loads and writes one at a time, and updates the store only after storage has. */
export class Persistence {
  /** The change set of the latest successful write, which is the only one that can be inverted. */
  latestChangeSet: ChangeSet | null = null;
  private queueTail: Promise<unknown> = Promise.resolve();
  /** Ahead of the store while history loads, so that screens do not render for every batch. */
  private completions: EntryLog = [];

  constructor(
    private readonly store: StoreApi<AppState>,
    private readonly services: StoreServices,
  ) {}

  /** Resolves when the history has loaded or the load has failed. Loads only once. */
  async loadData(): Promise<void> {
    await this.enqueueJob(async () => {
      await this.loadCollections();
      if (this.store.getState().loadStatus !== 'ready') return;
      // Today renders first. A new entry joins the newest chunk, so that loads before any write.
      await yieldToEventLoop();
      await this.loadEntryBatch();
    });
    while (this.store.getState().loadStatus === 'ready' && !this.store.getState().isHistoryLoaded) {
      await yieldToEventLoop();
      // Each batch is its own job, so writes run between batches.
      await this.enqueueJob(() => this.loadEntryBatch());
    }
  }

  /** Commits the change set that `createChangeSet` computes from the previous write's result. */
  commitChange(
    createChangeSet: (data: AppData, context: WriteContext) => ChangeSet,
    { needsHistory = false, createUndoOffer }: WriteOptions = {},
  ): Promise<ChangeSet> {
    const { store, services } = this;
    return this.enqueueJob(async () => {
      const { loadStatus } = store.getState();
      if (loadStatus !== 'ready') throw new Error(`Cannot write while loadStatus is ${loadStatus}`);
      while (needsHistory && !store.getState().isHistoryLoaded) {
        await this.loadEntryBatch();
        await yieldToEventLoop();
      }

      const now = services.clock.getNow();
      const clockState = readClockState(services.clock, now);
      const data = { ...store.getState(), completions: this.completions };
      const changeSet = createChangeSet(data, { ...clockState, now, createId: services.createId });
      if (!isEmptyChangeSet(changeSet)) await services.repository.commitChangeSet(changeSet);

      const newData = applyChangeSet(data, changeSet);
      this.completions = newData.completions;
      this.latestChangeSet = changeSet;
      const undoOffer = createUndoOffer?.(changeSet) ?? null;
      store.setState({ ...newData, ...clockState, undoOffer, writeFailure: null });
      return changeSet;
    });
  }

  private enqueueJob<T>(job: () => Promise<T>): Promise<T> {
    const result = this.queueTail.then(job);
    this.queueTail = result.catch(() => undefined);
    return result;
  }

  private async loadCollections(): Promise<void> {
    if (this.store.getState().loadStatus === 'ready') return;
    this.store.setState({ loadStatus: 'loading', loadFailure: null });
    try {
      const { settings, ...plan } = await this.services.repository.loadCollections();
      this.store.setState({
        ...plan,
        settings: settings[0] ?? DEFAULT_SETTINGS,
        loadStatus: 'ready',
      });
    } catch (error) {
      const loadFailure = error instanceof LoadError ? error.failure : 'manifest';
      this.store.setState({ loadStatus: 'failed', loadFailure });
    }
  }

  private async loadEntryBatch(): Promise<void> {
    const state = this.store.getState();
    if (state.isHistoryLoaded) return;
    const batch = await this.services.repository.loadEntryBatch();
    const isFirstBatch = this.completions.length === 0;
    const entries = reconcileEntries(batch.entries, state);
    this.completions = applyEntryChanges(this.completions, insertRecords(entries));
    if (batch.unreadableChunkCount > 0) this.store.setState({ hasUnreadableEntries: true });
    if (isFirstBatch || batch.isLast) {
      this.store.setState({ completions: this.completions, isHistoryLoaded: batch.isLast });
    }
  }
}
