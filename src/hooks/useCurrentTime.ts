import { useAppContext, useAppState } from './appContext';

/** Returns a function that reads the present moment, for validating a chosen time. */
export function useCurrentTime(): () => { now: number; timeZone: string } {
  const { clock } = useAppContext().services;
  const timeZone = useAppState((state) => state.timeZone);
  return () => ({ now: clock.getNow(), timeZone });
}
