import { useEffect } from 'react';
import { AppState } from 'react-native';

import { MS_PER_MINUTE } from '../domain/timeZone';
import { useAppContext } from './appContext';

/** Rereads the date and zone on return to the foreground and at each minute, so also at midnight. */
export function useClockRefresh(): void {
  const { store, services } = useAppContext();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const refreshClock = (): void => {
      store.actions.refreshClock();
      clearTimeout(timer);
      timer = setTimeout(refreshClock, MS_PER_MINUTE - (services.clock.getNow() % MS_PER_MINUTE));
    };
    refreshClock();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') refreshClock();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [store, services]);
}
