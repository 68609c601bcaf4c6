import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, STATUS_BADGES } from '../../components/Badge';
import { FieldRow } from '../../components/forms/FieldRow';
import { Card } from '../../components/layout/Card';
import { Text } from '../../components/Text';
import type { LocatedTask } from '../../domain/taskStatus';
import { useAppState, useToday } from '../../hooks/appContext';
import { useTaskSummary } from '../../hooks/useTaskSummary';
import { formatRelativeDate } from '../../strings/dates';
import { formatLocation, NOT_DONE_YET } from '../../strings/phrases';
import { formatRepeatBasis, formatSchedule } from '../../strings/schedules';
import { card, spacing } from '../../theme/tokens';

/** A longer action is set in the smaller title size. */
const MAX_LARGE_TITLE_LENGTH = 24;

/** The heading of Task Detail and its card of dates. */
export function TaskFacts({ task, area, tank }: LocatedTask): ReactElement {
  const today = useToday();
  const weekStart = useAppState((state) => state.settings.weekStart);
  const { status, lastDoneLabel } = useTaskSummary(task, tank);
  const isPausedByTank = status === 'paused' && task.status === 'active';
  return (
    <>
      <View style={styles.heading}>
        <Badge {...STATUS_BADGES[status]} {...(isPausedByTank && { label: 'Tank paused' })} />
        <Text
          role="heading"
          variant={task.action.length > MAX_LARGE_TITLE_LENGTH ? 'detailTitle' : 'title'}
          style={styles.line}
        >
          {task.action}
        </Text>
        <Text variant="note" color="textSecondary" style={styles.line}>
          {formatLocation(area.name, tank.name)}
        </Text>
      </View>
      <Card style={styles.card}>
        {task.nextDueDate !== null && (
          <FieldRow
            icon="calendar-blank-outline"
            label="Next due"
            value={formatRelativeDate(task.nextDueDate, today)}
            valueColor={status === 'overdue' ? 'error' : 'text'}
          />
        )}
        <FieldRow
          icon="repeat"
          label="Schedule"
          value={formatSchedule(task, weekStart)}
          caption={formatRepeatBasis(task)}
        />
        <FieldRow
          icon="check"
          label="Last done"
          value={lastDoneLabel ?? NOT_DONE_YET}
          isLast={task.instructions === null}
        />
        {task.instructions !== null && (
          <Text variant="note" color="textSecondary" style={styles.instructions}>
            {task.instructions}
          </Text>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: card.textInset,
    paddingBottom: spacing.smd,
  },
  line: { alignSelf: 'stretch' },
  card: { paddingHorizontal: spacing.md },
  instructions: { paddingVertical: spacing.smd },
});
