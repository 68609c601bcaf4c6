import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Callout } from '../../components/Callout';
import { AreaHeading } from '../../components/layout/AreaHeading';
import { Text } from '../../components/Text';
import { findEntry } from '../../domain/entryLog';
import type { Task } from '../../domain/records';
import { locateTask } from '../../domain/taskStatus';
import { toLocalDate } from '../../domain/timeZone';
import { useAppContext, useAppState, usePlan, useToday } from '../../hooks/appContext';
import { formatShortDate } from '../../strings/dates';
import { formatCount, formatList, formatLocation } from '../../strings/phrases';

const MAX_NAMED_ACTION_COUNT = 4;

function SingleTask({ task }: { task: Task }): ReactElement {
  const { store } = useAppContext();
  const today = useToday();
  const timeZone = useAppState((state) => state.timeZone);
  const { area, tank } = locateTask(usePlan(), task);
  // Read once, so that the entry being saved does not replace the previous one.
  const [notedEntry] = useState(() =>
    findEntry(
      store.getState().completions,
      (entry) => entry.taskId === task.id && entry.note !== null,
    ),
  );
  return (
    <>
      <AreaHeading
        areaName={area.name}
        title={task.action}
        subtitle={formatLocation(area.name, tank.name)}
      />
      {task.instructions !== null && (
        <Callout>
          <Text variant="note" color="textSecondary">
            {task.instructions}
          </Text>
        </Callout>
      )}
      {notedEntry && (
        <View>
          <Text variant="label" color="textTertiary">
            {`Previous note, ${formatShortDate(toLocalDate(notedEntry.completedAt, timeZone), today)}`}
          </Text>
          <Text variant="note" color="textSecondary" numberOfLines={4}>
            {notedEntry.note}
          </Text>
        </View>
      )}
    </>
  );
}

/** Names what Complete Task is about to complete. */
export const CompletionSubject = memo(function CompletionSubject({
  tasks,
}: {
  tasks: readonly Task[];
}): ReactElement {
  if (tasks.length === 1 && tasks[0]) return <SingleTask task={tasks[0]} />;

  const actions = [...new Set(tasks.map((task) => task.action))];
  const names =
    actions.length > MAX_NAMED_ACTION_COUNT
      ? [...actions.slice(0, MAX_NAMED_ACTION_COUNT - 1), 'more']
      : actions;
  const tankCount = new Set(tasks.map((task) => task.tankId)).size;
  return (
    <View>
      <Text role="heading" variant="detailTitle">
        {`${formatCount(tasks.length, 'task')} in ${formatCount(tankCount, 'tank')}`}
      </Text>
      <Text variant="note" color="textSecondary">
        {formatList(names)}
      </Text>
    </View>
  );
});
