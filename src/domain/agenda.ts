import { compareStrings, groupBy } from './collections';
import type { LocalDate } from './localDate';
import { indexById, type CompletionEntry, type Plan, type Task } from './records';
import { getDueStatus, isOpenTask, type LocatedTask, type OpenTask } from './taskStatus';
import { getNameKey } from './text';

export type AgendaItem = LocatedTask<OpenTask>;

export interface Agenda {
  overdue: readonly AgendaItem[];
  dueToday: readonly AgendaItem[];
  upcoming: readonly AgendaItem[];
  /** Open tasks that are due after the upcoming window. */
  later: readonly AgendaItem[];
}

export function compareActions(left: Task, right: Task): number {
  return compareStrings(getNameKey(left.action), getNameKey(right.action));
}

/** Returns the open tasks of `tankId`, or of all tanks, ordered by tank, area and action. */
export function listOpenTasks(plan: Plan, tankId: string | null): AgendaItem[] {
  const areasByTankId = groupBy(plan.areas, (area) => area.tankId);
  const tasksByAreaId = groupBy(plan.tasks, (task) => task.areaId);
  const items: AgendaItem[] = [];
  for (const tank of plan.tanks) {
    if (tankId !== null && tank.id !== tankId) continue;
    for (const area of areasByTankId.get(tank.id) ?? []) {
      for (const task of tasksByAreaId.get(area.id)?.sort(compareActions) ?? []) {
        if (isOpenTask(task, tank)) items.push({ task, area, tank });
      }
    }
  }
  return items;
}

/** Sorts the open tasks into Today's sections, each ordered by due date, tank, area and action. */
export function buildAgenda(
  plan: Plan,
  options: { today: LocalDate; upcomingDays: number; tankId: string | null },
): Agenda {
  const itemsByDate = groupBy(listOpenTasks(plan, options.tankId), ({ task }) => task.nextDueDate);
  const agenda: Record<keyof Agenda, AgendaItem[]> = {
    overdue: [],
    dueToday: [],
    upcoming: [],
    later: [],
  };
  for (const [date, items] of [...itemsByDate].sort(([a], [b]) => compareStrings(a, b))) {
    agenda[getDueStatus(date, options.today, options.upcomingDays)].push(...items);
  }
  return agenda;
}

export interface Progress {
  doneCount: number;
  totalCount: number;
}

/** Counts each task once. A task that is due again after today's completion is not yet done. */
export function computeProgress(
  agenda: Agenda,
  todayEntries: readonly CompletionEntry[],
): Progress {
  const dueTaskIds = new Set([...agenda.overdue, ...agenda.dueToday].map(({ task }) => task.id));
  const doneTaskIds = new Set(
    todayEntries.map((entry) => entry.taskId).filter((id) => id !== null && !dueTaskIds.has(id)),
  );
  return { doneCount: doneTaskIds.size, totalCount: doneTaskIds.size + dueTaskIds.size };
}

/** Returns the overdue task count of each tank that has any. */
export function countOverdueTasks(plan: Plan, today: LocalDate): Map<string, number> {
  const tanks = indexById(plan.tanks);
  const counts = new Map<string, number>();
  for (const task of plan.tasks) {
    const tank = tanks.get(task.tankId);
    if (tank && isOpenTask(task, tank) && task.nextDueDate < today) {
      counts.set(tank.id, (counts.get(tank.id) ?? 0) + 1);
    }
  }
  return counts;
}
