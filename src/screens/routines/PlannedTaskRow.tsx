import type { ReactElement } from 'react';

import { CheckboxRow } from '../../components/rows/CheckboxRow';
import { ScheduleLine } from '../../components/rows/ScheduleLine';
import { Text } from '../../components/Text';
import { computeInitialDueDate } from '../../domain/schedule';
import { parseSchedule, type TaskInput } from '../../domain/validation';
import { useAppState, useToday } from '../../hooks/appContext';
import { formatInlineDate } from '../../strings/dates';
import { formatShortSchedule } from '../../strings/schedules';

interface Props {
  areaName: string;
  input: TaskInput;
  isChecked: boolean;
  isInTank: boolean;
  onToggle: () => void;
}

export function PlannedTaskRow({
  areaName,
  input,
  isChecked,
  isInTank,
  onToggle,
}: Props): ReactElement {
  const today = useToday();
  const weekStart = useAppState((state) => state.settings.weekStart);
  const schedule = parseSchedule(input);
  const scheduleLabel = formatShortSchedule(schedule, weekStart);
  const startLabel = isInTank
    ? 'Already in this tank'
    : `Starts ${formatInlineDate(computeInitialDueDate(schedule), today)}`;
  return (
    <CheckboxRow
      label={[input.action, areaName, startLabel, scheduleLabel].join(', ')}
      isChecked={isChecked}
      isDisabled={isInTank}
      onToggle={onToggle}
    >
      <Text variant="rowTitle">{input.action}</Text>
      <Text variant="meta" color="textSecondary">
        {input.instructions}
      </Text>
      <ScheduleLine dateLabel={startLabel} scheduleLabel={scheduleLabel} repeats />
    </CheckboxRow>
  );
}
