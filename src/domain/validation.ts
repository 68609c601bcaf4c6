import { toTimestamp, type LocalDateTime } from './timeZone';
import type { LocalDate } from './localDate';
import type { Area } from './records';
import type { IntervalUnit, RepeatBasis, Schedule, ScheduleType } from './schedule';
import { countCodePoints, isSameName, normalizeName, normalizeText } from './text';

/** Maximum lengths in code points. */
export const MAX_LENGTH = {
  tankName: 60,
  description: 500,
  areaName: 40,
  action: 60,
  instructions: 500,
  note: 1000,
} as const;

const MAX_INTERVAL = 365;

const RECORD_LIMITS = {
  tanks: { maxCount: 200, message: 'You can have up to 200 tanks. Delete one to add another.' },
  areasPerTank: {
    maxCount: 50,
    message: 'A tank can have up to 50 areas. Delete one to add another.',
  },
  tasks: { maxCount: 5000, message: 'You can have up to 5,000 tasks. Delete some to add more.' },
} as const;

/** A refused change. Its `message` is written for the user. */
export class RuleError extends Error {}

/** The message for each invalid field, and undefined for each valid one. */
export type FieldErrors<Field extends string = string> = Record<Field, string | undefined>;

export function findFirstError(errors: FieldErrors): string | undefined {
  return Object.values(errors).find((message) => message !== undefined);
}

export function assertValid(errors: FieldErrors): void {
  const message = findFirstError(errors);
  if (message) throw new RuleError(message);
}

export function assertWithinLimit(limit: keyof typeof RECORD_LIMITS, recordCount: number): void {
  const { maxCount, message } = RECORD_LIMITS[limit];
  if (recordCount > maxCount) throw new RuleError(message);
}

export function validateLength(text: string, maxLength: number): string | undefined {
  if (countCodePoints(normalizeText(text)) <= maxLength) return undefined;
  return `Use ${maxLength.toLocaleString('en-US')} characters or fewer`;
}

function validateName(text: string, maxLength: number, emptyMessage: string): string | undefined {
  const name = normalizeName(text);
  return name === '' ? emptyMessage : validateLength(name, maxLength);
}

function validateAction(action: string): string | undefined {
  return validateName(action, MAX_LENGTH.action, 'Enter or pick an action');
}

export function validateTank(input: {
  name: string;
  description: string;
}): FieldErrors<'name' | 'description'> {
  return {
    name: validateName(input.name, MAX_LENGTH.tankName, 'Enter a name'),
    description: validateLength(input.description, MAX_LENGTH.description),
  };
}

/** `otherAreas` are the tank's areas, without the one being renamed. */
export function validateArea(name: string, otherAreas: readonly Area[]): FieldErrors<'name'> {
  const duplicate = otherAreas.find((area) => isSameName(area.name, name));
  return {
    name: duplicate
      ? `This tank already has an area named ${duplicate.name}`
      : validateName(name, MAX_LENGTH.areaName, 'Enter or pick a name'),
  };
}

/** The schedule fields as edited. Fields that do not apply to `scheduleType` are ignored. */
export interface ScheduleInput {
  scheduleType: ScheduleType;
  startDate: LocalDate;
  weekdays: readonly number[];
  intervalText: string;
  intervalUnit: IntervalUnit;
  repeatFrom: RepeatBasis;
}

export interface TaskInput extends ScheduleInput {
  action: string;
  instructions: string;
}

function parseInterval(text: string): number | null {
  const digits = text.normalize('NFKC').trim();
  const value = Number(digits);
  return /^\d+$/.test(digits) && value >= 1 && value <= MAX_INTERVAL ? value : null;
}

export function validateSchedule(input: ScheduleInput): FieldErrors<'weekdays' | 'intervalText'> {
  const lacksWeekday = input.scheduleType === 'weekly' && input.weekdays.length === 0;
  const lacksInterval = input.scheduleType === 'interval' && !parseInterval(input.intervalText);
  return {
    weekdays: lacksWeekday ? 'Pick at least one weekday' : undefined,
    intervalText: lacksInterval ? `Enter a whole number from 1 to ${MAX_INTERVAL}` : undefined,
  };
}

/** Converts an `input` that passed `validateSchedule`. */
export function parseSchedule(input: ScheduleInput): Schedule {
  const { scheduleType, startDate } = input;
  const isInterval = scheduleType === 'interval';
  return {
    scheduleType,
    startDate,
    weekdays: scheduleType === 'weekly' ? [...new Set(input.weekdays)].sort() : [],
    intervalN: isInterval ? parseInterval(input.intervalText) : null,
    intervalUnit: isInterval ? input.intervalUnit : null,
    repeatFrom: isInterval ? input.repeatFrom : 'dueDate',
  };
}

export function validateTask(
  input: TaskInput,
): FieldErrors<'action' | 'instructions' | 'weekdays' | 'intervalText'> {
  return {
    action: validateAction(input.action),
    ...validateSchedule(input),
    instructions: validateLength(input.instructions, MAX_LENGTH.instructions),
  };
}

export interface EntryInput {
  /** Null keeps the default: the moment of saving, or the time that the entry already has. */
  dateTime: LocalDateTime | null;
  note: string;
}

export interface WorkLogInput extends EntryInput {
  action: string;
}

interface CurrentTime {
  now: number;
  timeZone: string;
}

export function validateEntry(
  { dateTime, note }: EntryInput,
  { now, timeZone }: CurrentTime,
): FieldErrors<'dateTime' | 'note'> {
  const isFuture = dateTime !== null && toTimestamp(dateTime, timeZone) > now;
  return {
    dateTime: isFuture ? "The date and time can't be in the future" : undefined,
    note: validateLength(note, MAX_LENGTH.note),
  };
}

export function validateWorkLog(
  input: WorkLogInput,
  currentTime: CurrentTime,
): FieldErrors<'action' | 'dateTime' | 'note'> {
  return { action: validateAction(input.action), ...validateEntry(input, currentTime) };
}
