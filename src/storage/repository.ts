import type { ChangeSet } from '../domain/changeSet';
import type { CompletionEntry, Plan, Settings } from '../domain/records';

export interface StartupRecords extends Plan {
  /** Empty until a setting is changed. */
  settings: readonly Settings[];
}

export interface EntryBatch {
  entries: readonly CompletionEntry[];
  unreadableChunkCount: number;
  isLast: boolean;
}

/** Persistent storage of the collections. Callers run one operation at a time. */
export interface Repository {
  /** Loads every collection except `completions`. Rejects with `LoadError`. */
  loadCollections(): Promise<StartupRecords>;
  /** Loads the next batch of `completions`, most recently added first. */
  loadEntryBatch(): Promise<EntryBatch>;
  /**
   * Saves and removes records of all collections atomically. Rejects unless `loadCollections`
   * resolved and every record in a `remove` list has been loaded.
   */
  commitChangeSet(changeSet: ChangeSet): Promise<void>;
}

export type LoadFailure = 'manifest' | 'newerFormat' | keyof StartupRecords;

export class LoadError extends Error {
  constructor(
    readonly failure: LoadFailure,
    cause?: unknown,
  ) {
    super(`Stored data failed to load with failure ${failure}`, { cause });
  }
}
