import { createIdGenerator } from '../../dev/data/random';
import { applyChangeSet, type AppData, type WriteContext } from '../../src/domain/appData';
import { insertRecords, type ChangeSet } from '../../src/domain/changeSet';
import { applyEntryChanges, filterEntries } from '../../src/domain/entryLog';
import {
  DEFAULT_SETTINGS,
  type Area,
  type CompletionEntry,
  type Settings,
  type Tank,
  type Task,
} from '../../src/domain/records';
import type { IntervalUnit, Schedule } from '../../src/domain/schedule';
import { createBlankTaskInput } from '../../src/domain/taskInput';
import type { TaskInput } from '../../src/domain/validation';

/** A Monday. The Saturdays around it are 01-09 and 01-16. */
export const TODAY = '2027-01-11';
export const SATURDAY = 6;

/** The zone of the test process, which `npm run test:tz` varies. */
export const PROCESS_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Returns the timestamp of a wall-clock time in the process's zone, computed without app code. */
export function getTimestamp(date: string, time = '10:00') {
  return new Date(`${date}T${time}`).getTime();
}

export function buildSchedule(fields: Partial<Schedule> = {}): Schedule {
  return {
    scheduleType: 'daily',
    startDate: '2026-01-01',
    weekdays: [],
    intervalN: null,
    intervalUnit: null,
    repeatFrom: 'dueDate',
    ...fields,
  };
}

export function buildWeeklySchedule(...weekdays: number[]) {
  return buildSchedule({ scheduleType: 'weekly', weekdays });
}

export function buildIntervalSchedule(
  intervalN: number,
  intervalUnit: IntervalUnit,
  startDate: string,
) {
  return buildSchedule({ scheduleType: 'interval', intervalN, intervalUnit, startDate });
}

export function buildTank(fields: Partial<Tank> = {}): Tank {
  return {
    id: 'tank',
    name: 'Living room',
    description: null,
    coverId: 'planted',
    isPaused: false,
    createdAt: 1,
    updatedAt: 1,
    ...fields,
  };
}

export function buildArea(fields: Partial<Area> = {}): Area {
  return {
    id: 'area',
    tankId: 'tank',
    name: 'Glass',
    isPreset: true,
    sortOrder: 0,
    createdAt: 1,
    ...fields,
  };
}

/** By default a daily task that is due today. */
export function buildTask(fields: Partial<Task> = {}): Task {
  return {
    id: 'task',
    areaId: 'area',
    tankId: 'tank',
    action: 'Cleaning',
    isPresetAction: true,
    instructions: null,
    ...buildSchedule(),
    nextDueDate: TODAY,
    status: 'active',
    lastCompletedAt: null,
    createdAt: 1,
    updatedAt: 1,
    ...fields,
  };
}

/** An entry completed at 10:00 on `date`, which is also its default due date. */
export function buildEntry(date: string, fields: Partial<CompletionEntry> = {}): CompletionEntry {
  const completedAt = fields.completedAt ?? getTimestamp(date);
  return {
    id: `entry-${date}`,
    taskId: 'task',
    tankId: 'tank',
    areaId: 'area',
    actionSnapshot: 'Cleaning',
    areaNameSnapshot: 'Glass',
    tankNameSnapshot: 'Living room',
    completedAt,
    dueDate: date,
    resultingDueDate: null,
    scheduleKey: null,
    note: null,
    createdAt: completedAt,
    ...fields,
  };
}

export function buildTaskInput(fields: Partial<TaskInput> = {}): TaskInput {
  return { ...createBlankTaskInput(TODAY), action: 'Cleaning', ...fields };
}

/** Omitted tanks and areas default to the one tank and area that the other builders refer to. */
export interface Records {
  tanks?: readonly Tank[];
  areas?: readonly Area[];
  tasks?: readonly Task[];
  entries?: readonly CompletionEntry[];
  settings?: Partial<Settings>;
}

export const NO_RECORDS: Records = { tanks: [], areas: [] };

export const REEF = { tankId: 'reef', areaId: 'reef-area' };

/** "Glass in Living room" and "Sump in Reef". Spread `REEF` into a record to put it in the second. */
export const TWO_TANKS = {
  tanks: [buildTank(), buildTank({ id: 'reef', name: 'Reef', coverId: 'reef' })],
  areas: [
    buildArea(),
    buildArea({ id: 'reef-area', tankId: 'reef', name: 'Sump', isPreset: false }),
  ],
};

export function buildLog(entries: readonly CompletionEntry[]) {
  return applyEntryChanges([], insertRecords(entries));
}

export function buildData(records: Records = {}): AppData {
  const {
    tanks = [buildTank()],
    areas = [buildArea()],
    tasks = [],
    entries = [],
    settings,
  } = records;
  return {
    tanks,
    areas,
    tasks,
    completions: buildLog(entries),
    settings: { ...DEFAULT_SETTINGS, ...settings },
  };
}

export function listEntries(data: Pick<AppData, 'completions'>) {
  return filterEntries(data.completions, () => true);
}

export function buildInsertion(records: Records): ChangeSet {
  const data = buildData(records);
  return {
    tanks: insertRecords(data.tanks),
    areas: insertRecords(data.areas),
    tasks: insertRecords(data.tasks),
    completions: insertRecords(records.entries ?? []),
    settings: insertRecords(records.settings ? [data.settings] : []),
  };
}

export const createId = createIdGenerator();

export function buildContext(today = TODAY, time = '10:00'): WriteContext {
  return { today, now: getTimestamp(today, time), timeZone: PROCESS_TIME_ZONE, createId };
}

/** Returns `data` after the domain function `change` has run at 10:00 on `TODAY`. */
export function applyChange<Args extends unknown[]>(
  data: AppData,
  change: (data: AppData, context: WriteContext, ...args: Args) => ChangeSet,
  ...args: Args
) {
  return applyChangeSet(data, change(data, buildContext(), ...args));
}
