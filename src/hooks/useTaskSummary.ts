import type { Tank, Task } from '../domain/records';
import { getTaskStatus, type TaskStatus } from '../domain/taskStatus';
import { toLocalDate } from '../domain/timeZone';
import { formatDaysAgo } from '../strings/dates';
import { useAppState, useToday } from './appContext';

interface TaskSummary {
  status: TaskStatus;
  /** For example "18 days ago". Null when the task has no entry. */
  lastDoneLabel: string | null;
}

export function useTaskSummary(task: Task, tank: Tank): TaskSummary {
  const today = useToday();
  const timeZone = useAppState((state) => state.timeZone);
  const upcomingDays = useAppState((state) => state.settings.upcomingDays);
  const { lastCompletedAt } = task;
  return {
    status: getTaskStatus(task, tank, today, upcomingDays),
    lastDoneLabel:
      lastCompletedAt === null
        ? null
        : formatDaysAgo(toLocalDate(lastCompletedAt, timeZone), today),
  };
}
