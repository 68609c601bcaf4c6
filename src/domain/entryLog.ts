import { applyChanges, type Changes } from './changeSet';
import { compareStrings, groupBy } from './collections';
import { DAYS_PER_WEEK, shiftDays, type LocalDate } from './localDate';
import type { CompletionEntry } from './records';
import { MS_PER_DAY, toTimestamp } from './timeZone';

export interface EntryBucket {
  /** The number of whole seven-day periods from the Unix epoch to `completedAt`. */
  index: number;
  entries: readonly CompletionEntry[];
}

/**
 * The history in memory: immutable buckets of seven days, with buckets and entries newest first.
 * A change copies only the buckets that it touches, so its cost does not grow with the history.
 */
export type EntryLog = readonly EntryBucket[];

function getBucketIndex(timestamp: number): number {
  return Math.floor(timestamp / (DAYS_PER_WEEK * MS_PER_DAY));
}

function compareNewestFirst(left: CompletionEntry, right: CompletionEntry): number {
  return (
    right.completedAt - left.completedAt ||
    right.createdAt - left.createdAt ||
    compareStrings(left.tankNameSnapshot, right.tankNameSnapshot) ||
    compareStrings(left.actionSnapshot, right.actionSnapshot) ||
    compareStrings(left.id, right.id)
  );
}

export function applyEntryChanges(
  log: EntryLog,
  changes: Changes<CompletionEntry> | undefined,
): EntryLog {
  if (!changes) return log;
  const savedByIndex = groupBy(changes.save, (entry) => getBucketIndex(entry.completedAt));
  const removedByIndex = groupBy(changes.remove, (entry) => getBucketIndex(entry.completedAt));
  const buckets = [...log];
  for (const index of new Set([...savedByIndex.keys(), ...removedByIndex.keys()])) {
    const foundPosition = buckets.findIndex((bucket) => bucket.index <= index);
    const position = foundPosition === -1 ? buckets.length : foundPosition;
    const existing = buckets[position]?.index === index ? buckets[position] : undefined;
    const entries = [
      ...applyChanges(existing?.entries ?? [], {
        save: savedByIndex.get(index) ?? [],
        remove: removedByIndex.get(index) ?? [],
      }),
    ].sort(compareNewestFirst);
    buckets.splice(position, existing ? 1 : 0, ...(entries.length > 0 ? [{ index, entries }] : []));
  }
  return buckets;
}

export type EntryPredicate = (entry: CompletionEntry) => boolean;

/** Returns the entries that satisfy `predicate`, newest first. */
export function filterEntries(log: EntryLog, predicate: EntryPredicate): CompletionEntry[] {
  const matches: CompletionEntry[] = [];
  for (const { entries } of log) {
    entries.forEach((entry) => {
      if (predicate(entry)) matches.push(entry);
    });
  }
  return matches;
}

/** Returns the newest entry that satisfies `predicate`. */
export function findEntry(log: EntryLog, predicate: EntryPredicate): CompletionEntry | undefined {
  for (const { entries } of log) {
    const match = entries.find(predicate);
    if (match) return match;
  }
  return undefined;
}

export function listTaskEntries(log: EntryLog, taskId: string): CompletionEntry[] {
  return filterEntries(log, (entry) => entry.taskId === taskId);
}

interface DateRangeQuery {
  firstDate: LocalDate;
  lastDate: LocalDate;
  timeZone: string;
  /** Null includes every tank. */
  tankId: string | null;
}

/** Returns the entries completed from `firstDate` through `lastDate`, newest first. */
export function listEntriesInRange(log: EntryLog, query: DateRangeQuery): CompletionEntry[] {
  const { firstDate, lastDate, timeZone, tankId } = query;
  const start = toTimestamp({ date: firstDate, minuteOfDay: 0 }, timeZone);
  const end = toTimestamp({ date: shiftDays(lastDate, 1), minuteOfDay: 0 }, timeZone);
  const firstIndex = getBucketIndex(start);
  const lastIndex = getBucketIndex(end);
  return filterEntries(
    log.filter(({ index }) => index >= firstIndex && index <= lastIndex),
    (entry) =>
      entry.completedAt >= start &&
      entry.completedAt < end &&
      (tankId === null || entry.tankId === tankId),
  );
}
