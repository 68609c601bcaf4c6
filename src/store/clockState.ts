import { toLocalDate } from '../domain/timeZone';
import type { Clock, ClockState } from './state';

/** The only source of `today`. It asks the phone for its time zone on every call. */
export function readClockState(clock: Clock, now: number = clock.getNow()): ClockState {
  const timeZone = clock.getTimeZone();
  return { today: toLocalDate(now, timeZone), timeZone, uses24HourClock: clock.uses24HourClock() };
}
