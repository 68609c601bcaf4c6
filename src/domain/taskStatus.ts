import { shiftDays, type LocalDate } from './localDate';
import { getRecord, type Area, type Plan, type Tank, type Task } from './records';

export type TaskStatus = 'overdue' | 'dueToday' | 'upcoming' | 'later' | 'paused' | 'done';

/** An active task, which always has a due date. */
export type OpenTask = Task & { nextDueDate: LocalDate };

/** A task with the area and tank that contain it. */
export interface LocatedTask<T extends Task = Task> {
  task: T;
  area: Area;
  tank: Tank;
}

export function locateTask<T extends Task>(plan: Plan, task: T): LocatedTask<T> {
  return {
    task,
    area: getRecord(plan.areas, task.areaId),
    tank: getRecord(plan.tanks, task.tankId),
  };
}

/** Only an open task is listed in Today, counted as overdue, completed, skipped or postponed. */
export function isOpenTask(task: Task, tank: Tank): task is OpenTask {
  return task.status === 'active' && task.nextDueDate !== null && !tank.isPaused;
}

/** Returns the open tasks among `taskIds`, each once, in creation order. */
export function listOpenTasksById(plan: Plan, taskIds: readonly string[]): OpenTask[] {
  const ids = new Set(taskIds);
  return plan.tasks.filter(
    (task): task is OpenTask =>
      ids.has(task.id) && isOpenTask(task, getRecord(plan.tanks, task.tankId)),
  );
}

export function getDueStatus(
  dueDate: LocalDate,
  today: LocalDate,
  upcomingDays: number,
): 'overdue' | 'dueToday' | 'upcoming' | 'later' {
  if (dueDate < today) return 'overdue';
  if (dueDate === today) return 'dueToday';
  return dueDate <= shiftDays(today, upcomingDays) ? 'upcoming' : 'later';
}

export function getTaskStatus(
  task: Task,
  tank: Tank,
  today: LocalDate,
  upcomingDays: number,
): TaskStatus {
  if (isOpenTask(task, tank)) return getDueStatus(task.nextDueDate, today, upcomingDays);
  return task.status === 'done' ? 'done' : 'paused';
}
