import { getCalendars } from 'expo-localization';

import type { Clock } from '../store/state';

/** `getCalendars` asks the operating system on every call. It returns null only in a browser. */
export const phoneClock: Clock = {
  getNow: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  uses24HourClock: () => getCalendars()[0].uses24hourClock === true,
};
