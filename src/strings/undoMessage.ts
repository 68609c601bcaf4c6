import type { LocalDate } from '../domain/localDate';
import type { UndoOffer } from '../store/state';
import { formatInlineDate } from './dates';
import { formatCount } from './phrases';

const PAST_TENSE: Record<UndoOffer['kind'], string> = {
  complete: 'Completed',
  skip: 'Skipped',
  postpone: 'Postponed',
};

/** Says what happened, when the earliest of the tasks is next due, and how many did not change. */
export function formatUndoMessage(offer: UndoOffer, today: LocalDate): string {
  const { kind, changeSet, unchangedCount } = offer;
  const tasks = changeSet.tasks?.save ?? [];
  const subject = tasks.length > 1 ? formatCount(tasks.length, 'task') : tasks[0]?.action;
  const [nextDueDate] = tasks.flatMap((task) => task.nextDueDate ?? []).sort();
  return [
    subject && `${PAST_TENSE[kind]} ${subject}.`,
    nextDueDate && `Next due ${formatInlineDate(nextDueDate, today)}.`,
    unchangedCount > 0 &&
      `${formatCount(unchangedCount, 'task')} couldn't be ${PAST_TENSE[kind].toLowerCase()}.`,
  ]
    .filter(Boolean)
    .join('\n');
}
