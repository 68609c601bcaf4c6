import type { ReactElement } from 'react';

import { Callout } from '../../components/Callout';
import { Text } from '../../components/Text';
import { computeSavedDueDate } from '../../domain/changes/tasks';
import type { Task } from '../../domain/records';
import { listNextDueDates } from '../../domain/schedule';
import {
  findFirstError,
  parseSchedule,
  validateSchedule,
  type ScheduleInput,
} from '../../domain/validation';
import { useAppState, useToday } from '../../hooks/appContext';
import { formatShortDate } from '../../strings/dates';
import { formatList } from '../../strings/phrases';
import { formatRepeatBasis, formatSchedule } from '../../strings/schedules';

const PREVIEW_DATE_COUNT = 3;

interface Props {
  input: ScheduleInput;
  /** The task being edited. */
  task: Task | undefined;
}

export function SchedulePreview({ input, task }: Props): ReactElement | null {
  const today = useToday();
  const weekStart = useAppState((state) => state.settings.weekStart);
  if (findFirstError(validateSchedule(input))) return null;

  const schedule = parseSchedule(input);
  const dueDate = computeSavedDueDate(task, schedule, today);
  const dates = dueDate ? listNextDueDates(schedule, dueDate, today, PREVIEW_DATE_COUNT) : [];
  const dateLabels = dates.map(
    (date) => formatShortDate(date, today) + (date < today ? ' (overdue)' : ''),
  );
  return (
    <Callout tone="preview">
      <Text variant="noteStrong" tone="preview">
        {[formatSchedule(schedule, weekStart), formatRepeatBasis(schedule)]
          .filter(Boolean)
          .join(' ')}
      </Text>
      <Text variant="note" tone="preview">
        {dueDate
          ? `Next due ${formatList(dateLabels)}`
          : 'Done. Change the schedule to plan it again.'}
      </Text>
    </Callout>
  );
}
