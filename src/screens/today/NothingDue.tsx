import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/layout/EmptyState';
import type { AgendaItem } from '../../domain/agenda';
import type { Tank } from '../../domain/records';
import { useAppState, useToday } from '../../hooks/appContext';
import { formatInlineDate } from '../../strings/dates';
import { formatLocation } from '../../strings/phrases';

interface Props {
  /** The tank that Today is filtered to, or else the first tank. */
  tank: Tank;
  isFiltered: boolean;
  /** The open task with the earliest due date. */
  nextItem: AgendaItem | undefined;
}

export function NothingDue({ tank, isFiltered, nextItem }: Props): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const hasTasks = useAppState(({ tasks }) =>
    tasks.some((task) => !isFiltered || task.tankId === tank.id),
  );

  if (!hasTasks) {
    return (
      <EmptyState
        coverId={tank.coverId}
        title="Nothing due"
        message="Add a task of your own, or begin with a starter routine."
      >
        <Button
          variant="primary"
          icon="plus"
          label="Add task"
          onPress={() => navigation.navigate('TaskForm', { mode: 'create' })}
        />
        <Button
          variant="link"
          label="Add a starter routine"
          onPress={() => navigation.navigate('RoutineList', { tankId: tank.id })}
        />
      </EmptyState>
    );
  }
  const message = nextItem
    ? `Next due ${formatInlineDate(nextItem.task.nextDueDate, today)}: ${nextItem.task.action}\n${formatLocation(nextItem.area.name, nextItem.tank.name)}`
    : 'Every task is paused or done.';
  return <EmptyState coverId={tank.coverId} title="Nothing due" message={message} />;
}
