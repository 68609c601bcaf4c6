/**
 * Converts between timestamps and local dates in a named IANA time zone.
 *
 * `Date`'s local getters are never applied to a timestamp: Hermes caches the zone at start-up and
 * React Native does not reset that cache when the phone's zone changes. Offsets come from numeric
 * `Intl` fields because Hermes does not reliably support the `longOffset` zone name.
 */
import { fromEpochDay, toEpochDay, type LocalDate } from './localDate';
import { memoize } from './memoize';

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;

export interface LocalDateTime {
  date: LocalDate;
  /** Wall-clock minutes after 00:00, from 0 to 1439. */
  minuteOfDay: number;
}

const getOffsetResolver = memoize((timeZone: string): ((timestamp: number) => number) => {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  const computeOffset = memoize((epochMinute: number): number => {
    const timestamp = epochMinute * MS_PER_MINUTE;
    const fields = formatter.format(timestamp).split(/\D+/).map(Number);
    const [month = NaN, day, year = NaN, hour = NaN, minute] = fields;
    // Hermes on Android formats the hour after midnight as 24, also with `h23`.
    return Date.UTC(year, month - 1, day, hour % 24, minute) - timestamp;
  });
  const minutesPerDay = MS_PER_DAY / MS_PER_MINUTE;
  // `Intl` is slow, so it runs once per UTC day except on a day with an offset transition.
  return (timestamp) => {
    const firstMinute = Math.floor(timestamp / MS_PER_DAY) * minutesPerDay;
    const offset = computeOffset(firstMinute);
    if (offset === computeOffset(firstMinute + minutesPerDay)) return offset;
    return computeOffset(Math.floor(timestamp / MS_PER_MINUTE));
  };
});

export function toLocalDateTime(timestamp: number, timeZone: string): LocalDateTime {
  const wallTime = timestamp + getOffsetResolver(timeZone)(timestamp);
  const epochDay = Math.floor(wallTime / MS_PER_DAY);
  return {
    date: fromEpochDay(epochDay),
    minuteOfDay: Math.floor((wallTime - epochDay * MS_PER_DAY) / MS_PER_MINUTE),
  };
}

export function toLocalDate(timestamp: number, timeZone: string): LocalDate {
  return toLocalDateTime(timestamp, timeZone).date;
}

/** A repeated time resolves to its first instance, and a skipped time moves forward by the gap. */
export function toTimestamp({ date, minuteOfDay }: LocalDateTime, timeZone: string): number {
  const getOffset = getOffsetResolver(timeZone);
  const wallTime = toEpochDay(date) * MS_PER_DAY + minuteOfDay * MS_PER_MINUTE;
  const offsetBefore = getOffset(wallTime - MS_PER_DAY);
  const offsetAfter = getOffset(wallTime + MS_PER_DAY);
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => getOffset(wallTime - offset) === offset,
  );
  return wallTime - (validOffset ?? offsetBefore);
}
