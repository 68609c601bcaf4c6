import type { WriteContext } from '../appData';
import { insertRecords, type ChangeSet } from '../changeSet';
import type { LocalDate } from '../localDate';
import {
  getRecord,
  PRESET_ACTIONS,
  type Area,
  type CompletionEntry,
  type Plan,
  type Task,
} from '../records';
import { computeDueDateFromCompletion, computeNextDueDate, getScheduleKey } from '../schedule';
import { listOpenTasksById, type OpenTask } from '../taskStatus';
import { normalizeOptionalText, resolveName } from '../text';
import { toLocalDate, toTimestamp } from '../timeZone';
import {
  assertValid,
  validateEntry,
  validateWorkLog,
  type EntryInput,
  type WorkLogInput,
} from '../validation';
import { getDueDateFields } from './tasks';

export interface CompletionInput extends EntryInput {
  /** Also counts the completion for today, for each task that `canCountForToday`. */
  countsForToday: boolean;
}

export const DEFAULT_COMPLETION: CompletionInput = {
  dateTime: null,
  note: '',
  countsForToday: false,
};

interface CompletionDates {
  completionDate: LocalDate;
  today: LocalDate;
}

/** Returns true when a late completion dated today would leave `task` due today. */
export function canCountForToday(task: OpenTask, dates: CompletionDates): boolean {
  const { completionDate, today } = dates;
  return completionDate === today && computeResultingDueDate(task, dates, false) === today;
}

/** Returns the due date of `task` after a completion, which is null for a one-time task. */
export function computeResultingDueDate(
  task: OpenTask,
  dates: CompletionDates,
  countsForToday: boolean,
): LocalDate | null {
  const { completionDate, today } = dates;
  if (task.repeatFrom === 'completion') return computeDueDateFromCompletion(task, completionDate);
  const countedDate = countsForToday && canCountForToday(task, dates) ? today : task.nextDueDate;
  return computeNextDueDate(task, countedDate, today);
}

function getCompletedAt({ dateTime }: EntryInput, { now, timeZone }: WriteContext): number {
  return dateTime ? toTimestamp(dateTime, timeZone) : now;
}

/** Returns an entry that refers to no task. */
function buildEntry(
  plan: Plan,
  context: WriteContext,
  area: Area,
  action: string,
  input: EntryInput,
): CompletionEntry {
  return {
    id: context.createId(),
    taskId: null,
    tankId: area.tankId,
    areaId: area.id,
    actionSnapshot: action,
    areaNameSnapshot: area.name,
    tankNameSnapshot: getRecord(plan.tanks, area.tankId).name,
    completedAt: getCompletedAt(input, context),
    dueDate: null,
    resultingDueDate: null,
    scheduleKey: null,
    note: normalizeOptionalText(input.note),
    createdAt: context.now,
  };
}

/** Writes one entry for each open task among `taskIds` and advances its schedule. */
export function completeTasks(
  plan: Plan,
  context: WriteContext,
  taskIds: readonly string[],
  input: CompletionInput,
): ChangeSet {
  assertValid(validateEntry(input, context));
  const completedAt = getCompletedAt(input, context);
  const dates = {
    completionDate: toLocalDate(completedAt, context.timeZone),
    today: context.today,
  };
  const tasks = listOpenTasksById(plan, taskIds);
  const advancedTasks: Task[] = [];
  const entries: CompletionEntry[] = [];
  for (const task of tasks) {
    const resultingDueDate = computeResultingDueDate(task, dates, input.countsForToday);
    advancedTasks.push({
      ...task,
      ...getDueDateFields(task, resultingDueDate, context.now),
      lastCompletedAt: Math.max(task.lastCompletedAt ?? completedAt, completedAt),
    });
    entries.push({
      ...buildEntry(plan, context, getRecord(plan.areas, task.areaId), task.action, input),
      taskId: task.id,
      dueDate: task.nextDueDate,
      resultingDueDate,
      scheduleKey: getScheduleKey(task),
    });
  }
  return { tasks: { save: advancedTasks, remove: tasks }, completions: insertRecords(entries) };
}

/** Records unplanned work. No schedule moves. */
export function logWork(
  plan: Plan,
  context: WriteContext,
  areaId: string,
  input: WorkLogInput,
): ChangeSet {
  assertValid(validateWorkLog(input, context));
  const action = resolveName(input.action, PRESET_ACTIONS).name;
  const entry = buildEntry(plan, context, getRecord(plan.areas, areaId), action, input);
  return { completions: insertRecords([entry]) };
}
