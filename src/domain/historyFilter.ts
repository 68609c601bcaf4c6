import { compareActions } from './agenda';
import { filterEntries, type EntryLog, type EntryPredicate } from './entryLog';
import {
  findRecord,
  type Area,
  type CompletionEntry,
  type Plan,
  type Tank,
  type Task,
} from './records';
import { getNameKey, isSameName } from './text';

export interface HistoryFilter {
  tankId: string | null;
  areaId: string | null;
  /** The `key` of a `TaskOption`. For an existing task this is its id. */
  taskKey: string | null;
}

export const EMPTY_FILTER: HistoryFilter = { tankId: null, areaId: null, taskKey: null };

export interface TaskOption {
  key: string;
  action: string;
  /** Null for an action that only entries without a task have. */
  task: Task | null;
}

/** A filter with its records looked up. A level whose record was deleted is undefined. */
export interface ResolvedFilter {
  tank: Tank | undefined;
  area: Area | undefined;
  taskOption: TaskOption | undefined;
  taskOptions: readonly TaskOption[];
}

export function isEntryInArea(entry: CompletionEntry, area: Area): boolean {
  if (entry.areaId !== null) return entry.areaId === area.id;
  return entry.tankId === area.tankId && isSameName(entry.areaNameSnapshot, area.name);
}

/** Returns the area's tasks, then each action that only its entries without a task have. */
function listTaskOptions(tasks: readonly Task[], log: EntryLog, area: Area): TaskOption[] {
  const options: TaskOption[] = tasks
    .filter((task) => task.areaId === area.id)
    .sort(compareActions)
    .map((task) => ({ key: task.id, action: task.action, task }));
  const listedKeys = new Set(options.map((option) => getNameKey(option.action)));
  const orphans = filterEntries(log, (entry) => !entry.taskId && isEntryInArea(entry, area));
  for (const { actionSnapshot } of orphans) {
    const nameKey = getNameKey(actionSnapshot);
    if (listedKeys.has(nameKey)) continue;
    listedKeys.add(nameKey);
    options.push({ key: `action:${nameKey}`, action: actionSnapshot, task: null });
  }
  return options;
}

export function resolveFilter(filter: HistoryFilter, plan: Plan, log: EntryLog): ResolvedFilter {
  const tank = findRecord(plan.tanks, filter.tankId);
  const area = tank && findRecord(plan.areas, filter.areaId);
  const taskOptions = area ? listTaskOptions(plan.tasks, log, area) : [];
  const taskOption = taskOptions.find((option) => option.key === filter.taskKey);
  return { tank, area, taskOption, taskOptions };
}

export function createFilterPredicate({ tank, area, taskOption }: ResolvedFilter): EntryPredicate {
  if (!tank) return () => true;
  if (!area) return (entry) => entry.tankId === tank.id;
  if (!taskOption) return (entry) => isEntryInArea(entry, area);
  return (entry) =>
    entry.taskId === null
      ? isEntryInArea(entry, area) && isSameName(entry.actionSnapshot, taskOption.action)
      : entry.taskId === taskOption.key;
}
