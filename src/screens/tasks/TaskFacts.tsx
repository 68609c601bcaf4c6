import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, STATUS_BADGES } from '../../components/Badge';
import { FieldRow } from '../../components/forms/FieldRow';
import { Card } from '../../components/layout/Card';
import { Text } from '../../components/Text';
import type { CompletionEntry } from '../../domain/records';
import { computeTypicalGap } from '../../domain/statistics';
import type { LocatedTask } from '../../domain/taskStatus';
import { useAppState, useToday } from '../../hooks/appContext';
import { useTaskSummary } from '../../hooks/useTaskSummary';
import { formatRelativeDate } from '../../strings/dates';
import { formatCount, formatLocation } from '../../strings/phrases';
import { formatSchedule } from '../../strings/schedules';
import { card, spacing } from '../../theme/tokens';

interface Props extends LocatedTask {
  /** All of the task's entries, newest first. */
  entries: readonly CompletionEntry[];
}

/** The heading of Task Detail and its card of figures. */
export function TaskFacts({ task, area, tank, entries }: Props): ReactElement {
  const today = useToday();
  const timeZone = useAppState((state) => state.timeZone);
  const weekStart = useAppState((state) => state.settings.weekStart);
  const isHistoryLoaded = useAppState((state) => state.isHistoryLoaded);
  const { status, lastDoneLabel } = useTaskSummary(task, tank);
  const typicalGap = useMemo(() => computeTypicalGap(entries, timeZone), [entries, timeZone]);

  const facts: ComponentProps<typeof FieldRow>[] = [];
  if (task.nextDueDate !== null) {
    const value = formatRelativeDate(task.nextDueDate, today);
    facts.push({
      icon: 'calendar-blank-outline',
      label: 'Next due',
      value,
      valueColor: status === 'overdue' ? 'error' : 'text',
    });
  }
  facts.push(
    { icon: 'repeat', label: 'Schedule', value: formatSchedule(task, weekStart) },
    { icon: 'check', label: 'Last done', value: lastDoneLabel ?? 'Not done yet' },
  );
  if (isHistoryLoaded && entries.length > 0) {
    facts.push({
      icon: 'pound',
      label: 'Times done',
      value: entries.length.toLocaleString('en-US'),
    });
  }
  if (isHistoryLoaded && typicalGap !== null) {
    facts.push({
      icon: 'timelapse',
      label: 'Typically',
      value: `${formatCount(typicalGap, 'day')} apart`,
    });
  }

  const isPausedByTank = status === 'paused' && task.status === 'active';
  return (
    <>
      <View style={styles.heading}>
        <Badge {...STATUS_BADGES[status]} {...(isPausedByTank && { label: 'Tank paused' })} />
        <Text role="heading" variant="title" style={styles.line}>
          {task.action}
        </Text>
        <Text variant="note" color="textSecondary" style={styles.line}>
          {formatLocation(area.name, tank.name)}
        </Text>
      </View>
      <Card style={styles.card}>
        {facts.map((fact, index) => (
          <FieldRow
            key={fact.label}
            {...fact}
            isLast={index === facts.length - 1 && task.instructions === null}
          />
        ))}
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
