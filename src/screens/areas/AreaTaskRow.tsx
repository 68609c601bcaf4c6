import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { Badge, STATUS_BADGES } from '../../components/Badge';
import { CardSlice } from '../../components/layout/Card';
import { Row } from '../../components/rows/Row';
import { ScheduleLine } from '../../components/rows/ScheduleLine';
import { SplitLine } from '../../components/rows/SplitLine';
import { Text } from '../../components/Text';
import type { Tank, Task } from '../../domain/records';
import { useAppState, useToday } from '../../hooks/appContext';
import { useTaskSummary } from '../../hooks/useTaskSummary';
import { formatDueDate, formatMediumDate } from '../../strings/dates';
import { NOT_DONE_YET } from '../../strings/phrases';
import { formatShortSchedule } from '../../strings/schedules';

interface Props {
  task: Task;
  tank: Tank;
  isLast: boolean;
}

export const AreaTaskRow = memo(function AreaTaskRow({ task, tank, isLast }: Props): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const weekStart = useAppState((state) => state.settings.weekStart);
  const { status, lastDoneLabel } = useTaskSummary(task, tank);
  const badge = STATUS_BADGES[status];
  const formatDate = status === 'paused' ? formatMediumDate : formatDueDate;
  const dateLabel = task.nextDueDate && formatDate(task.nextDueDate, today);
  const scheduleLabel = formatShortSchedule(task, weekStart);
  const lastDone = lastDoneLabel ? `Last done ${lastDoneLabel.toLowerCase()}` : NOT_DONE_YET;
  return (
    <CardSlice isLast={isLast} dividerAfter="padding">
      <Row
        aria-label={[task.action, badge.label, dateLabel, scheduleLabel, lastDone]
          .filter(Boolean)
          .join(', ')}
        onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
      >
        <SplitLine end={<Badge {...badge} />}>
          <Text variant="rowTitle">{task.action}</Text>
        </SplitLine>
        <ScheduleLine
          dateLabel={dateLabel}
          isOverdue={status === 'overdue'}
          scheduleLabel={scheduleLabel}
          repeats={task.scheduleType !== 'once'}
        />
        <Text variant="meta" color="textTertiary">
          {lastDone}
        </Text>
      </Row>
    </CardSlice>
  );
});
