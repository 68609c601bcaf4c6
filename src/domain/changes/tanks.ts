import type { AppData, WriteContext } from '../appData';
import { insertRecords, removeRecords, updateRecords, type ChangeSet } from '../changeSet';
import { filterEntries } from '../entryLog';
import type { LocalDate } from '../localDate';
import { getRecord, type CoverId, type Plan, type Tank, type Task } from '../records';
import { computeFirstOccurrence } from '../schedule';
import { listTankAreas } from '../summaries';
import { normalizeName, normalizeOptionalText } from '../text';
import { assertValid, assertWithinLimit, validateTank } from '../validation';
import { buildAreas } from './areas';

interface TankInput {
  name: string;
  description: string;
  coverId: CoverId;
}

function parseTank(input: TankInput): Pick<Tank, 'name' | 'description' | 'coverId'> {
  assertValid(validateTank(input));
  return {
    name: normalizeName(input.name),
    description: normalizeOptionalText(input.description),
    coverId: input.coverId,
  };
}

function buildTank(plan: Plan, { createId, now }: WriteContext, input: TankInput): Tank {
  assertWithinLimit('tanks', plan.tanks.length + 1);
  return { id: createId(), ...parseTank(input), isPaused: false, createdAt: now, updatedAt: now };
}

export function createTank(
  plan: Plan,
  context: WriteContext,
  input: TankInput,
  areaNames: readonly string[],
): ChangeSet {
  const tank = buildTank(plan, context, input);
  return {
    tanks: insertRecords([tank]),
    areas: insertRecords(buildAreas(context, tank.id, areaNames, [])),
  };
}

export function updateTank(
  plan: Plan,
  { now }: WriteContext,
  tankId: string,
  input: TankInput,
): ChangeSet {
  const tank = getRecord(plan.tanks, tankId);
  return { tanks: updateRecords([tank], () => ({ ...parseTank(input), updatedAt: now })) };
}

export function setTankPaused(
  plan: Plan,
  { now }: WriteContext,
  tankId: string,
  isPaused: boolean,
): ChangeSet {
  const tank = getRecord(plan.tanks, tankId);
  return { tanks: updateRecords([tank], () => ({ isPaused, updatedAt: now })) };
}

/** Returns the fields that move an overdue `task` to `today` or later. */
function getCatchUpFields(task: Task, today: LocalDate): Partial<Task> {
  if (task.nextDueDate === null || task.nextDueDate >= today) return {};
  const hasFixedSeries = task.scheduleType !== 'once' && task.repeatFrom === 'dueDate';
  return hasFixedSeries
    ? { nextDueDate: computeFirstOccurrence(task, today) }
    : { startDate: today, nextDueDate: today };
}

/** Copies the areas and unfinished tasks of `sourceTankId`, with no history and nothing overdue. */
export function duplicateTank(
  plan: Plan,
  context: WriteContext,
  sourceTankId: string,
  input: TankInput,
): ChangeSet {
  const { createId, now, today } = context;
  const source = getRecord(plan.tanks, sourceTankId);
  const tank = buildTank(plan, context, input);
  const copies = listTankAreas(plan.areas, source.id).map((sourceArea) => {
    const area = { ...sourceArea, id: createId(), tankId: tank.id, createdAt: now };
    const tasks = plan.tasks
      .filter((task) => task.areaId === sourceArea.id && task.status !== 'done')
      .map((task) => ({
        ...task,
        ...getCatchUpFields(task, today),
        id: createId(),
        areaId: area.id,
        tankId: tank.id,
        lastCompletedAt: null,
        createdAt: now,
        updatedAt: now,
      }));
    return { area, tasks };
  });
  const tasks = copies.flatMap((copy) => copy.tasks);
  assertWithinLimit('tasks', plan.tasks.length + tasks.length);
  return {
    tanks: insertRecords([tank]),
    areas: insertRecords(copies.map((copy) => copy.area)),
    tasks: insertRecords(tasks),
  };
}

export function deleteTank(data: AppData, _context: WriteContext, tankId: string): ChangeSet {
  const isInTank = (record: { tankId: string }): boolean => record.tankId === tankId;
  return {
    tanks: removeRecords([getRecord(data.tanks, tankId)]),
    areas: removeRecords(data.areas.filter(isInTank)),
    tasks: removeRecords(data.tasks.filter(isInTank)),
    completions: removeRecords(filterEntries(data.completions, isInTank)),
  };
}
