import { applyChanges, type ChangeSet } from './changeSet';
import { applyEntryChanges, type EntryLog } from './entryLog';
import type { LocalDate } from './localDate';
import { indexById, type CompletionEntry, type Plan, type Settings } from './records';

/** Every record that the app holds. */
export interface AppData extends Plan {
  settings: Settings;
  completions: EntryLog;
}

/** The values from outside the domain that a change depends on. */
export interface WriteContext {
  now: number;
  today: LocalDate;
  timeZone: string;
  createId: () => string;
}

export function applyChangeSet(data: AppData, changeSet: ChangeSet): AppData {
  return {
    tanks: applyChanges(data.tanks, changeSet.tanks),
    areas: applyChanges(data.areas, changeSet.areas),
    tasks: applyChanges(data.tasks, changeSet.tasks),
    settings: changeSet.settings?.save[0] ?? data.settings,
    completions: applyEntryChanges(data.completions, changeSet.completions),
  };
}

/**
 * Applies the deletes that `entries` missed while their chunk was unreadable: entries of deleted
 * tanks and areas are dropped, and the `taskId` of a deleted task becomes null.
 */
export function reconcileEntries(
  entries: readonly CompletionEntry[],
  plan: Plan,
): CompletionEntry[] {
  const tanks = indexById(plan.tanks);
  const areas = indexById(plan.areas);
  const tasks = indexById(plan.tasks);
  return entries
    .filter(({ tankId, areaId }) => tanks.has(tankId) && (areaId === null || areas.has(areaId)))
    .map((entry) =>
      entry.taskId === null || tasks.has(entry.taskId) ? entry : { ...entry, taskId: null },
    );
}
