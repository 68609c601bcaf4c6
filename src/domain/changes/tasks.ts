import type { AppData, WriteContext } from '../appData';
import { insertRecords, removeRecords, updateRecords, type ChangeSet } from '../changeSet';
import { listTaskEntries } from '../entryLog';
import type { LocalDate } from '../localDate';
import { getRecord, PRESET_ACTIONS, type Area, type Plan, type Task } from '../records';
import {
  computeFirstOccurrence,
  computeInitialDueDate,
  getScheduleKey,
  type Schedule,
} from '../schedule';
import { normalizeOptionalText, resolveName } from '../text';
import {
  assertValid,
  assertWithinLimit,
  parseSchedule,
  validateTask,
  type TaskInput,
} from '../validation';

type EditableFields = Schedule & Pick<Task, 'action' | 'isPresetAction' | 'instructions'>;

function parseTask(input: TaskInput): EditableFields {
  assertValid(validateTask(input));
  const { name, isPreset } = resolveName(input.action, PRESET_ACTIONS);
  return {
    action: name,
    isPresetAction: isPreset,
    instructions: normalizeOptionalText(input.instructions),
    ...parseSchedule(input),
  };
}

/** Returns the due date that saving `schedule` gives to `task`, or to a new task if undefined. */
export function computeSavedDueDate(
  task: Task | undefined,
  schedule: Schedule,
  today: LocalDate,
): LocalDate | null {
  if (!task) return computeInitialDueDate(schedule);
  if (getScheduleKey(task) === getScheduleKey(schedule)) return task.nextDueDate;
  return computeFirstOccurrence(schedule, today);
}

/** Returns the fields that set the due date. A paused task stays paused. */
export function getDueDateFields(
  task: Task,
  nextDueDate: LocalDate | null,
  now: number,
): Pick<Task, 'nextDueDate' | 'status' | 'updatedAt'> {
  const unfinishedStatus = task.status === 'paused' ? 'paused' : 'active';
  return { nextDueDate, status: nextDueDate === null ? 'done' : unfinishedStatus, updatedAt: now };
}

export function buildTask({ createId, now }: WriteContext, area: Area, input: TaskInput): Task {
  const fields = parseTask(input);
  return {
    id: createId(),
    areaId: area.id,
    tankId: area.tankId,
    ...fields,
    nextDueDate: computeInitialDueDate(fields),
    status: 'active',
    lastCompletedAt: null,
    createdAt: now,
    updatedAt: now,
  };
}

export function createTask(
  plan: Plan,
  context: WriteContext,
  areaId: string,
  input: TaskInput,
): ChangeSet {
  assertWithinLimit('tasks', plan.tasks.length + 1);
  return { tasks: insertRecords([buildTask(context, getRecord(plan.areas, areaId), input)]) };
}

export function updateTask(
  plan: Plan,
  { now, today }: WriteContext,
  taskId: string,
  input: TaskInput,
): ChangeSet {
  const fields = parseTask(input);
  return {
    tasks: updateRecords([getRecord(plan.tasks, taskId)], (task) => ({
      ...fields,
      ...getDueDateFields(task, computeSavedDueDate(task, fields, today), now),
    })),
  };
}

export function setTaskPaused(
  plan: Plan,
  { now }: WriteContext,
  taskId: string,
  isPaused: boolean,
): ChangeSet {
  const task = getRecord(plan.tasks, taskId);
  if (task.status === 'done') return {};
  const status: Task['status'] = isPaused ? 'paused' : 'active';
  return { tasks: updateRecords([task], () => ({ status, updatedAt: now })) };
}

/** The task's entries stay, with a null `taskId`. */
export function deleteTask(data: AppData, _context: WriteContext, taskId: string): ChangeSet {
  return {
    tasks: removeRecords([getRecord(data.tasks, taskId)]),
    completions: updateRecords(listTaskEntries(data.completions, taskId), () => ({ taskId: null })),
  };
}
