import type { WriteContext } from '../appData';
import { updateRecords, type ChangeSet } from '../changeSet';
import { getLaterDate, shiftDays, type LocalDate } from '../localDate';
import type { Plan, Task } from '../records';
import { computeFollowingDueDate } from '../schedule';
import { listOpenTasksById, type OpenTask } from '../taskStatus';

export function canSkip(task: Task): boolean {
  return task.scheduleType !== 'once';
}

/** Returns the first date after both `today` and the due date of `task`. */
export function getEarliestPostponeDate(task: OpenTask, today: LocalDate): LocalDate {
  return shiftDays(getLaterDate(task.nextDueDate, today), 1);
}

/** Moves each repeating task among `taskIds` past both its due date and today. */
export function skipTasks(
  plan: Plan,
  { now, today }: WriteContext,
  taskIds: readonly string[],
): ChangeSet {
  const tasks = listOpenTasksById(plan, taskIds).filter(canSkip);
  return {
    tasks: updateRecords<Task>(tasks, (task) => ({
      nextDueDate: computeFollowingDueDate(task, getLaterDate(task.nextDueDate ?? today, today)),
      updatedAt: now,
    })),
  };
}

/** Moves the next occurrence of each task that can move to `date`. `startDate` does not change. */
export function postponeTasks(
  plan: Plan,
  { now, today }: WriteContext,
  taskIds: readonly string[],
  date: LocalDate,
): ChangeSet {
  const tasks = listOpenTasksById(plan, taskIds).filter(
    (task) => date >= getEarliestPostponeDate(task, today),
  );
  return { tasks: updateRecords(tasks, () => ({ nextDueDate: date, updatedAt: now })) };
}
