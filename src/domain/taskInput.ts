import { getLaterDate, type LocalDate } from './localDate';
import type { Task } from './records';
import type { TaskInput } from './validation';

const DEFAULT_INTERVAL = { intervalText: '2', intervalUnit: 'week' } as const;

export function createBlankTaskInput(today: LocalDate): TaskInput {
  return {
    action: '',
    instructions: '',
    scheduleType: 'daily',
    startDate: today,
    weekdays: [],
    ...DEFAULT_INTERVAL,
    repeatFrom: 'dueDate',
  };
}

export function toTaskInput(task: Task): TaskInput {
  const { action, scheduleType, startDate, weekdays, repeatFrom } = task;
  return {
    action,
    instructions: task.instructions ?? '',
    scheduleType,
    startDate,
    weekdays,
    intervalText: task.intervalN?.toString() ?? DEFAULT_INTERVAL.intervalText,
    intervalUnit: task.intervalUnit ?? DEFAULT_INTERVAL.intervalUnit,
    repeatFrom,
  };
}

/** The copy starts when the original is next due, and never before `today`. */
export function toDuplicateTaskInput(task: Task, today: LocalDate): TaskInput {
  return { ...toTaskInput(task), startDate: getLaterDate(task.nextDueDate ?? today, today) };
}
