import type { LocalDate } from './localDate';
import type { Schedule } from './schedule';

export const COVER_IDS = ['planted', 'reef', 'stones', 'driftwood', 'bare', 'night'] as const;
export type CoverId = (typeof COVER_IDS)[number];

export interface Tank {
  id: string;
  name: string;
  description: string | null;
  coverId: CoverId;
  isPaused: boolean;
  createdAt: number;
  updatedAt: number;
}

export interface Area {
  id: string;
  tankId: string;
  name: string;
  isPreset: boolean;
  sortOrder: number;
  createdAt: number;
}

export interface Task extends Schedule {
  id: string;
  areaId: string;
  tankId: string;
  action: string;
  isPresetAction: boolean;
  instructions: string | null;
  /** Null only when `status` is 'done'. */
  nextDueDate: LocalDate | null;
  status: 'active' | 'paused' | 'done';
  lastCompletedAt: number | null;
  createdAt: number;
  updatedAt: number;
}

export interface CompletionEntry {
  id: string;
  /** Null for unplanned work and after the task is deleted. */
  taskId: string | null;
  tankId: string;
  areaId: string | null;
  actionSnapshot: string;
  areaNameSnapshot: string;
  tankNameSnapshot: string;
  completedAt: number;
  /** The occurrence that the entry counts for. Null for unplanned work. */
  dueDate: LocalDate | null;
  /** The task's `nextDueDate` directly after this completion. */
  resultingDueDate: LocalDate | null;
  /** `getScheduleKey` of the task at this completion. Null for unplanned work. */
  scheduleKey: string | null;
  note: string | null;
  createdAt: number;
}

export type WeekStart = 0 | 1;
export type Appearance = 'system' | 'light' | 'dark';

export interface Settings {
  id: 'settings';
  weekStart: WeekStart;
  upcomingDays: 7 | 14 | 30;
  appearance: Appearance;
}

export const DEFAULT_SETTINGS: Settings = {
  id: 'settings',
  weekStart: 1,
  upcomingDays: 14,
  appearance: 'system',
};

/** The record type of each stored collection. */
export interface RecordTypes {
  tanks: Tank;
  areas: Area;
  tasks: Task;
  completions: CompletionEntry;
  settings: Settings;
}

export type CollectionName = keyof RecordTypes;

/** The tanks, their areas and their tasks, each in creation order. */
export interface Plan {
  tanks: readonly Tank[];
  areas: readonly Area[];
  tasks: readonly Task[];
}

export const PRESET_AREA_NAMES: readonly string[] = [
  'Glass',
  'Filter',
  'Lighting',
  'Decorations',
  'Plants',
  'Equipment',
];

export const PRESET_ACTIONS: readonly string[] = [
  'Cleaning',
  'Glass Check',
  'Equipment Check',
  'Filter Inspection',
  'Decoration Maintenance',
  'Plant Trimming',
];

export function findRecord<T extends { id: string }>(
  records: readonly T[],
  id: string | null | undefined,
): T | undefined {
  return records.find((record) => record.id === id);
}

/** Returns the record with `id`, and throws when there is none. */
export function getRecord<T extends { id: string }>(records: readonly T[], id: string): T {
  const record = findRecord(records, id);
  if (!record) throw new RangeError(`No record has id ${id}`);
  return record;
}

export function indexById<T extends { id: string }>(records: readonly T[]): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}
