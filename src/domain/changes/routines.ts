import type { WriteContext } from '../appData';
import { insertRecords, type ChangeSet } from '../changeSet';
import { groupBy } from '../collections';
import { countDaysUntilWeekday, DAYS_PER_WEEK, shiftDays, type LocalDate } from '../localDate';
import { getRecord, type Plan } from '../records';
import type { Cadence, Routine, RoutineTask } from '../routines';
import { listTankAreas } from '../summaries';
import { isSameName } from '../text';
import { assertWithinLimit, type TaskInput } from '../validation';
import { buildAreas } from './areas';
import { buildTask } from './tasks';

export const DEFAULT_MAINTENANCE_DAY = 6;
const WEEKS_PER_MONTH = 4;

export interface PlannedTask {
  areaName: string;
  input: TaskInput;
}

/** Returns the interval of `cadence` in whole weeks, or 0 if it does not count weeks or months. */
function countIntervalWeeks(cadence: Cadence): number {
  if (cadence.type !== 'interval' || cadence.unit === 'day') return 0;
  return cadence.count * (cadence.unit === 'month' ? WEEKS_PER_MONTH : 1);
}

/**
 * Assigns each task with an interval of weeks or months the number of weeks after the first
 * maintenance day at which it starts: the least used one within its first interval.
 */
function spreadStartWeeks(tasks: readonly RoutineTask[]): Map<RoutineTask, number> {
  const startWeeks = new Map<RoutineTask, number>();
  const countUses = (week: number): number =>
    [...startWeeks.values()].filter((other) => other === week).length;
  const longTasks = tasks
    .map((task) => ({ task, weekCount: countIntervalWeeks(task.cadence) }))
    .filter(({ weekCount }) => weekCount > 0)
    .sort((left, right) => left.weekCount - right.weekCount);
  for (const { task, weekCount } of longTasks) {
    const weeks = Array.from({ length: weekCount }, (_, index) => index + 1);
    startWeeks.set(
      task,
      weeks.reduce((best, week) => (countUses(week) < countUses(best) ? week : best)),
    );
  }
  return startWeeks;
}

/** Returns the tasks of `routine` as Task Form input, in the routine's order. */
export function planRoutine(
  routine: Routine,
  maintenanceDay: number,
  today: LocalDate,
): PlannedTask[] {
  const firstMaintenanceDate = shiftDays(today, countDaysUntilWeekday(today, maintenanceDay));
  const startWeeks = spreadStartWeeks(routine.tasks);
  return routine.tasks.map((task) => {
    const { areaName, action, instructions, cadence } = task;
    const startWeek = startWeeks.get(task);
    const input: TaskInput = {
      action,
      instructions,
      scheduleType: cadence.type,
      startDate: startWeek ? shiftDays(firstMaintenanceDate, startWeek * DAYS_PER_WEEK) : today,
      weekdays: cadence.type === 'weekly' ? (cadence.weekdays ?? [maintenanceDay]) : [],
      intervalText: cadence.type === 'interval' ? String(cadence.count) : '',
      intervalUnit: cadence.type === 'interval' ? cadence.unit : 'day',
      repeatFrom: 'dueDate',
    };
    return { areaName, input };
  });
}

/** Returns true when the tank has an unfinished task with the same area name and action. */
export function hasPlannedTask(plan: Plan, tankId: string, planned: PlannedTask): boolean {
  const area = listTankAreas(plan.areas, tankId).find(({ name }) =>
    isSameName(name, planned.areaName),
  );
  return plan.tasks.some(
    (task) =>
      task.areaId === area?.id &&
      task.status !== 'done' &&
      isSameName(task.action, planned.input.action),
  );
}

/** Adds the `plannedTasks` that the tank lacks, and the areas that they need. */
export function addPlannedTasks(
  plan: Plan,
  context: WriteContext,
  tankId: string,
  plannedTasks: readonly PlannedTask[],
): ChangeSet {
  const tank = getRecord(plan.tanks, tankId);
  const missingTasks = plannedTasks.filter((planned) => !hasPlannedTask(plan, tank.id, planned));
  assertWithinLimit('tasks', plan.tasks.length + missingTasks.length);

  const existingAreas = listTankAreas(plan.areas, tank.id);
  const missingAreaNames = [...groupBy(missingTasks, (task) => task.areaName).keys()].filter(
    (name) => !existingAreas.some((area) => isSameName(area.name, name)),
  );
  const newAreas = buildAreas(context, tank.id, missingAreaNames, existingAreas);
  const tasks = [...existingAreas, ...newAreas].flatMap((area) =>
    missingTasks
      .filter(({ areaName }) => isSameName(areaName, area.name))
      .map(({ input }) => buildTask(context, area, input)),
  );
  return { areas: insertRecords(newAreas), tasks: insertRecords(tasks) };
}
