import { compareActions } from './agenda';
import { compareStrings, groupBy } from './collections';
import type { LocalDate } from './localDate';
import type { Area, Plan, Tank, Task } from './records';
import { isOpenTask } from './taskStatus';

export interface AreaSummary {
  area: Area;
  taskCount: number;
  /** The earliest due date among the area's open tasks. */
  nextDueDate: LocalDate | null;
}

/** Areas are only ever appended, so their creation order is also their `sortOrder`. */
export function listTankAreas(areas: readonly Area[], tankId: string | null): Area[] {
  return areas.filter((area) => area.tankId === tankId);
}

export function summarizeAreas(plan: Plan, tank: Tank): AreaSummary[] {
  const tasksByAreaId = groupBy(plan.tasks, (task) => task.areaId);
  return listTankAreas(plan.areas, tank.id).map((area) => {
    const tasks = tasksByAreaId.get(area.id) ?? [];
    const dueDates = tasks.filter((task) => isOpenTask(task, tank)).map((task) => task.nextDueDate);
    return { area, taskCount: tasks.length, nextDueDate: dueDates.sort()[0] ?? null };
  });
}

const STATUS_ORDER: Record<Task['status'], number> = { active: 0, paused: 1, done: 2 };

/** Returns the area's active, paused and done tasks, in that order and then by due date. */
export function listAreaTasks(tasks: readonly Task[], areaId: string | null): Task[] {
  return tasks
    .filter((task) => task.areaId === areaId)
    .sort(
      (left, right) =>
        STATUS_ORDER[left.status] - STATUS_ORDER[right.status] ||
        compareStrings(left.nextDueDate ?? '', right.nextDueDate ?? '') ||
        compareActions(left, right),
    );
}
