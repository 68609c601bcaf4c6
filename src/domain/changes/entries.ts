import type { AppData, WriteContext } from '../appData';
import { removeRecords, updateRecords, type ChangeSet } from '../changeSet';
import { compareStrings } from '../collections';
import { applyEntryChanges, findEntry, listTaskEntries, type EntryLog } from '../entryLog';
import { findRecord, type CompletionEntry, type Task } from '../records';
import { getScheduleKey } from '../schedule';
import { normalizeOptionalText } from '../text';
import { toTimestamp } from '../timeZone';
import { assertValid, RuleError, validateEntry, type EntryInput } from '../validation';
import { getDueDateFields } from './tasks';

function getEntry(log: EntryLog, entryId: string): CompletionEntry {
  const entry = findEntry(log, ({ id }) => id === entryId);
  if (!entry) throw new RangeError(`No entry has id ${entryId}`);
  return entry;
}

function findLastCompletedAt(log: EntryLog, task: Task): number | null {
  return findEntry(log, (entry) => entry.taskId === task.id)?.completedAt ?? null;
}

/** Adds to `completions` the change that keeps `lastCompletedAt` of the entry's task current. */
function includeTaskChange(
  data: AppData,
  entry: CompletionEntry,
  completions: NonNullable<ChangeSet['completions']>,
  taskFields: Partial<Task> | null = null,
): ChangeSet {
  const task = findRecord(data.tasks, entry.taskId);
  if (!task) return { completions };
  const log = applyEntryChanges(data.completions, completions);
  const lastCompletedAt = findLastCompletedAt(log, task);
  if (lastCompletedAt === task.lastCompletedAt && !taskFields) return { completions };
  return { completions, tasks: updateRecords([task], () => ({ ...taskFields, lastCompletedAt })) };
}

/** Changes the note and the time. The schedule stays as it is. */
export function updateEntry(
  data: AppData,
  context: WriteContext,
  entryId: string,
  input: EntryInput,
): ChangeSet {
  assertValid(validateEntry(input, context));
  const entry = getEntry(data.completions, entryId);
  const completions = updateRecords([entry], () => ({
    note: normalizeOptionalText(input.note),
    completedAt: input.dateTime ? toTimestamp(input.dateTime, context.timeZone) : entry.completedAt,
  }));
  return includeTaskChange(data, entry, completions);
}

export function deleteEntry(data: AppData, _context: WriteContext, entryId: string): ChangeSet {
  const entry = getEntry(data.completions, entryId);
  return includeTaskChange(data, entry, removeRecords([entry]));
}

/**
 * Returns the task of `entry` if the entry was the last to advance it, and its schedule and due
 * date are still what that completion left.
 */
export function findUndoableTask(
  data: Pick<AppData, 'tasks' | 'completions'>,
  entry: CompletionEntry,
): Task | undefined {
  const task = findRecord(data.tasks, entry.taskId);
  if (task?.nextDueDate !== entry.resultingDueDate) return undefined;
  if (getScheduleKey(task) !== entry.scheduleKey) return undefined;
  const isSuperseded = listTaskEntries(data.completions, task.id).some(
    (other) =>
      (other.createdAt - entry.createdAt ||
        compareStrings(other.dueDate ?? '', entry.dueDate ?? '')) > 0,
  );
  return isSuperseded ? undefined : task;
}

/** Removes the entry and restores the due date that it counted for. */
export function undoCompletion(data: AppData, { now }: WriteContext, entryId: string): ChangeSet {
  const entry = getEntry(data.completions, entryId);
  const task = findUndoableTask(data, entry);
  if (!task) throw new RuleError("The task has changed since, so this can't be undone");
  const taskFields = getDueDateFields(task, entry.dueDate, now);
  return includeTaskChange(data, entry, removeRecords([entry]), taskFields);
}
