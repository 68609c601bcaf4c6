import { RuleError } from '../domain/validation';

// One formatter for all calls, because `toLocaleString` builds one each time on Hermes.
const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** Returns, for example, "1 task" or "1,200 tasks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatEntryCount(count: number): string {
  return formatCount(count, 'history entry', 'history entries');
}

/** Returns, for example, "A, B and C". */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export function formatLocation(areaName: string, tankName: string): string {
  return `${areaName} in ${tankName}`;
}

export function formatWriteError(error: unknown): string {
  return error instanceof RuleError ? error.message : "Couldn't save, try again";
}

export const NO_COMPLETED_WORK = 'No completed work yet';
export const NOT_DONE_YET = 'Not done yet';
export const LOADING_HISTORY = 'Loading history…';
export const UNREADABLE_ENTRIES =
  "Some entries couldn't be read. They have not been deleted, and Tankwell tries again each time it starts.";
