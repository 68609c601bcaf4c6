import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { LocalDate } from '../domain/localDate';
import type { Plan } from '../domain/records';
import type { AppServices } from '../services';
import type { Actions } from '../store/actions';
import type { AppStore } from '../store/createAppStore';
import type { AppState } from '../store/state';

interface AppContextValue {
  services: AppServices;
  store: AppStore;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('useAppContext was called outside AppContext');
  return value;
}

export function useActions(): Actions {
  return useAppContext().store.actions;
}

export function useAppState<T>(selector: (state: AppState) => T): T {
  return useStore(useAppContext().store, selector);
}

export function useToday(): LocalDate {
  return useAppState((state) => state.today);
}

export function usePlan(): Plan {
  return useAppState(useShallow(({ tanks, areas, tasks }) => ({ tanks, areas, tasks })));
}
