import * as v from 'valibot';

import { memoize } from '../domain/memoize';
import { COVER_IDS, type CollectionName, type RecordTypes } from '../domain/records';

const localDate = v.pipe(v.string(), v.isoDate());
const nullableString = v.nullable(v.string());

const tankSchema = v.object({
  id: v.string(),
  name: v.string(),
  description: nullableString,
  coverId: v.picklist(COVER_IDS),
  isPaused: v.boolean(),
  createdAt: v.number(),
  updatedAt: v.number(),
});

const areaSchema = v.object({
  id: v.string(),
  tankId: v.string(),
  name: v.string(),
  isPreset: v.boolean(),
  sortOrder: v.number(),
  createdAt: v.number(),
});

const taskSchema = v.pipe(
  v.object({
    id: v.string(),
    areaId: v.string(),
    tankId: v.string(),
    action: v.string(),
    isPresetAction: v.boolean(),
    instructions: nullableString,
    scheduleType: v.picklist(['once', 'daily', 'weekly', 'interval']),
    startDate: localDate,
    weekdays: v.array(v.picklist([0, 1, 2, 3, 4, 5, 6])),
    intervalN: v.nullable(v.pipe(v.number(), v.integer(), v.minValue(1))),
    intervalUnit: v.nullable(v.picklist(['day', 'week', 'month'])),
    repeatFrom: v.picklist(['dueDate', 'completion']),
    nextDueDate: v.nullable(localDate),
    status: v.picklist(['active', 'paused', 'done']),
    lastCompletedAt: v.nullable(v.number()),
    createdAt: v.number(),
    updatedAt: v.number(),
  }),
  v.check(
    (task) => task.scheduleType !== 'weekly' || task.weekdays.length > 0,
    'weekdays must not be empty when scheduleType is weekly',
  ),
);

/** Ids and labels repeat across thousands of entries, which share one copy of each in memory. */
const internString = v.transform(memoize((text: string) => text));
const repeatedString = v.pipe(v.string(), internString);
const repeatedDate = v.pipe(localDate, internString);

const entrySchema = v.object({
  id: v.string(),
  taskId: v.nullable(repeatedString),
  tankId: repeatedString,
  areaId: v.nullable(repeatedString),
  actionSnapshot: repeatedString,
  areaNameSnapshot: repeatedString,
  tankNameSnapshot: repeatedString,
  completedAt: v.number(),
  dueDate: v.nullable(repeatedDate),
  resultingDueDate: v.nullable(repeatedDate),
  scheduleKey: v.nullable(repeatedString),
  note: nullableString,
  createdAt: v.number(),
});

const settingsSchema = v.object({
  id: v.literal('settings'),
  weekStart: v.picklist([0, 1]),
  upcomingDays: v.picklist([7, 14, 30]),
  appearance: v.picklist(['system', 'light', 'dark']),
});

const CHUNK_SCHEMAS: { [Name in CollectionName]: v.GenericSchema<RecordTypes[Name][]> } = {
  tanks: v.array(tankSchema),
  areas: v.array(areaSchema),
  tasks: v.array(taskSchema),
  completions: v.array(entrySchema),
  settings: v.array(settingsSchema),
};

/** Returns the records in a stored chunk. Throws when `value` is null or malformed. */
export function parseChunk<Name extends CollectionName>(
  name: Name,
  value: string | null,
): RecordTypes[Name][] {
  return v.parse(CHUNK_SCHEMAS[name], JSON.parse(value ?? 'null'));
}
