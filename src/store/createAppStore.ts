import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS } from '../domain/records';
import { createActions, type Actions } from './actions';
import { readClockState } from './clockState';
import type { AppState, StoreServices } from './state';

export type AppStore = StoreApi<AppState> & { actions: Actions };

export function createAppStore(services: StoreServices): AppStore {
  const store = createStore<AppState>(() => ({
    tanks: [],
    areas: [],
    tasks: [],
    completions: [],
    settings: DEFAULT_SETTINGS,
    ...readClockState(services.clock),
    loadStatus: 'loading',
    loadFailure: null,
    isHistoryLoaded: false,
    hasUnreadableEntries: false,
    undoOffer: null,
    writeFailure: null,
  }));
  return { ...store, actions: createActions(store, services) };
}
