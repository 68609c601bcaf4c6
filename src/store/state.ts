import type { AppData } from '../domain/appData';
import type { ChangeSet } from '../domain/changeSet';
import type { LocalDate } from '../domain/localDate';
import type { LoadFailure, Repository } from '../storage/repository';

export interface Clock {
  getNow: () => number;
  /** Returns the IANA name of the phone's current time zone. */
  getTimeZone: () => string;
  uses24HourClock: () => boolean;
}

export interface StoreServices {
  repository: Repository;
  clock: Clock;
  createId: () => string;
}

export interface ClockState {
  today: LocalDate;
  timeZone: string;
  uses24HourClock: boolean;
}

/** The result of the latest write, if that was a completion, a skip or a postponement. */
export interface UndoOffer {
  kind: 'complete' | 'skip' | 'postpone';
  changeSet: ChangeSet;
  /** The number of requested tasks that the write could not apply to. */
  unchangedCount: number;
}

/** A failed write that no form or dialog displays. */
export interface WriteFailure {
  message: string;
  retryWrite: () => void;
}

export interface AppState extends AppData, ClockState {
  loadStatus: 'loading' | 'ready' | 'failed';
  loadFailure: LoadFailure | null;
  /** False while `completions` holds only the most recently added entries. */
  isHistoryLoaded: boolean;
  hasUnreadableEntries: boolean;
  undoOffer: UndoOffer | null;
  writeFailure: WriteFailure | null;
}
