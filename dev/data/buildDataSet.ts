import type { WriteContext } from '../../src/domain/appData';
import { buildAreas } from '../../src/domain/changes/areas';
import { buildTask } from '../../src/domain/changes/tasks';
import { insertRecords, type ChangeSet } from '../../src/domain/changeSet';
import { getWeekday, shiftDays, shiftMonths, type LocalDate } from '../../src/domain/localDate';
import type { Area, CompletionEntry, CoverId, Tank, Task } from '../../src/domain/records';
import { getScheduleKey, type IntervalUnit } from '../../src/domain/schedule';
import { createBlankTaskInput } from '../../src/domain/taskInput';
import { toTimestamp } from '../../src/domain/timeZone';
import { createRandom, pickRandomItem, type Random } from './random';

export interface TaskSeed {
  areaName: string;
  action: string;
  /** A weekly task falls on the weekday of its due date. */
  cadence: 'daily' | 'weekly' | [count: number, unit: IntervalUnit];
  /** Days from today to the next due date. */
  dueInDays: number;
  /** Entries are generated for this many of the preceding occurrences. */
  entryCount: number;
  instructions?: string;
  notes?: readonly string[];
  isPaused?: boolean;
}

export interface TankSeed {
  name: string;
  description: string | null;
  coverId: CoverId;
  /** Areas that have no task. The others come from `tasks`. */
  emptyAreaNames?: readonly string[];
  tasks: readonly TaskSeed[];
}

const NOTE_PROBABILITY = 0.3;
const LATE_PROBABILITY = 0.18;

/** Returns the occurrence `stepCount` steps before `dueDate`. */
function subtractSteps({ cadence }: TaskSeed, dueDate: LocalDate, stepCount: number): LocalDate {
  if (cadence === 'daily') return shiftDays(dueDate, -stepCount);
  const [count, unit] = cadence === 'weekly' ? [1, 'week'] : cadence;
  if (unit === 'month') return shiftMonths(dueDate, -count * stepCount);
  return shiftDays(dueDate, -count * stepCount * (unit === 'week' ? 7 : 1));
}

function buildSeedTask(context: WriteContext, area: Area, seed: TaskSeed): Task {
  const { cadence } = seed;
  const nextDueDate = shiftDays(context.today, seed.dueInDays);
  const task = buildTask(context, area, {
    ...createBlankTaskInput(subtractSteps(seed, nextDueDate, seed.entryCount)),
    action: seed.action,
    instructions: seed.instructions ?? '',
    ...(typeof cadence === 'string'
      ? { scheduleType: cadence, weekdays: [getWeekday(nextDueDate)] }
      : { scheduleType: 'interval', intervalText: String(cadence[0]), intervalUnit: cadence[1] }),
  });
  return { ...task, nextDueDate, status: seed.isPaused ? 'paused' : 'active' };
}

/** Returns the entries of `task`, newest first. */
function buildSeedEntries(
  context: WriteContext,
  { tank, area, task }: { tank: Tank; area: Area; task: Task },
  seed: TaskSeed,
  random: Random,
): CompletionEntry[] {
  const nextDueDate = shiftDays(context.today, seed.dueInDays);
  const scheduleKey = getScheduleKey(task);
  return Array.from({ length: seed.entryCount }, (_, index) => {
    const dueDate = subtractSteps(seed, nextDueDate, index + 1);
    const isLate = seed.cadence !== 'daily' && index > 0 && random() < LATE_PROBABILITY;
    const date = shiftDays(dueDate, isLate ? 1 + Math.floor(random() * 2) : 0);
    const minuteOfDay = 8 * 60 + Math.floor(random() * (date === context.today ? 100 : 720));
    const completedAt = Math.min(context.now, toTimestamp({ date, minuteOfDay }, context.timeZone));
    const hasNote = seed.notes && (index === 0 || random() < NOTE_PROBABILITY);
    return {
      id: context.createId(),
      taskId: task.id,
      tankId: tank.id,
      areaId: area.id,
      actionSnapshot: task.action,
      areaNameSnapshot: area.name,
      tankNameSnapshot: tank.name,
      completedAt,
      dueDate,
      resultingDueDate: subtractSteps(seed, nextDueDate, index),
      scheduleKey,
      note: hasNote ? pickRandomItem(seed.notes ?? [], random) : null,
      createdAt: completedAt,
    };
  });
}

/** Returns the change set that stores `seeds` with their history, relative to `context.today`. */
export function buildDataSet(
  context: WriteContext,
  seeds: readonly TankSeed[],
  randomSeed = 2027,
): ChangeSet {
  const random = createRandom(randomSeed);
  const tanks: Tank[] = [];
  const areas: Area[] = [];
  const tasks: Task[] = [];
  const entryLists: CompletionEntry[][] = [];
  for (const { name, description, coverId, emptyAreaNames = [], tasks: taskSeeds } of seeds) {
    const { createId, now } = context;
    const tank = {
      id: createId(),
      name,
      description,
      coverId,
      isPaused: false,
      createdAt: now,
      updatedAt: now,
    };
    tanks.push(tank);
    const areaNames = new Set([...taskSeeds.map((seed) => seed.areaName), ...emptyAreaNames]);
    for (const area of buildAreas(context, tank.id, [...areaNames], [])) {
      areas.push(area);
      for (const seed of taskSeeds.filter(({ areaName }) => areaName === area.name)) {
        const task = buildSeedTask(context, area, seed);
        const entries = buildSeedEntries(context, { tank, area, task }, seed, random);
        tasks.push({ ...task, lastCompletedAt: entries[0]?.completedAt ?? null });
        entryLists.push(entries);
      }
    }
  }
  const entries = entryLists.flat().sort((left, right) => left.createdAt - right.createdAt);
  return {
    tanks: insertRecords(tanks),
    areas: insertRecords(areas),
    tasks: insertRecords(tasks),
    completions: insertRecords(entries),
  };
}
