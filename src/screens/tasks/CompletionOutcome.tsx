import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { Callout } from '../../components/Callout';
import { Touchable } from '../../components/controls/Touchable';
import { Text } from '../../components/Text';
import {
  canCountForToday,
  computeResultingDueDate,
  type CompletionInput,
} from '../../domain/changes/completions';
import type { OpenTask } from '../../domain/taskStatus';
import { useToday } from '../../hooks/appContext';
import { formatMediumDate } from '../../strings/dates';
import { formatCount } from '../../strings/phrases';
import { useTheme } from '../../theme/ThemeProvider';
import { size, spacing } from '../../theme/tokens';

const SWITCH_LABEL = 'Also count for today';

function DateLine({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Text variant="note" tone="preview">
      {`${label} `}
      <Text variant="noteStrong" tone="preview">
        {value}
      </Text>
    </Text>
  );
}

interface Props {
  tasks: readonly OpenTask[];
  input: CompletionInput;
  onCountsForTodayChange: (countsForToday: boolean) => void;
}

/** Says which occurrence the completion counts for and what is due next. */
export function CompletionOutcome({ tasks, input, onCountsForTodayChange }: Props): ReactElement {
  const { colors, isDark } = useTheme();
  const today = useToday();
  const { countsForToday } = input;
  const dates = { completionDate: input.dateTime?.date ?? today, today };
  const dueAgainCount = tasks.filter((task) => canCountForToday(task, dates)).length;
  const [nextDueDate] = tasks
    .flatMap((task) => computeResultingDueDate(task, dates, countsForToday) ?? [])
    .sort();
  const singleTask = tasks.length === 1 ? tasks[0] : undefined;
  const dueAgainSubject = singleTask ? 'this task' : formatCount(dueAgainCount, 'task');

  return (
    <>
      <Callout tone="preview">
        {singleTask ? (
          <DateLine label="Counts for" value={formatMediumDate(singleTask.nextDueDate, today)} />
        ) : (
          <DateLine label="Each task counts for" value="its own due date" />
        )}
        {nextDueDate ? (
          <DateLine
            label={singleTask ? 'Next due' : 'Next one due'}
            value={formatMediumDate(nextDueDate, today)}
          />
        ) : (
          <DateLine label="One-time work is" value="not due again" />
        )}
      </Callout>
      {dueAgainCount > 0 && (
        // The row is the touch target. Screen readers get the switch itself.
        <Touchable
          role="none"
          accessible={false}
          tabIndex={-1}
          onPress={() => onCountsForTodayChange(!countsForToday)}
          style={styles.switchRow}
        >
          <View style={styles.switchText}>
            <Text variant="rowTitle">{SWITCH_LABEL}</Text>
            <Text variant="meta" color="textSecondary">
              {`With this off, ${dueAgainSubject} will be due again today.`}
            </Text>
          </View>
          <Switch
            accessible
            accessibilityLabel={SWITCH_LABEL}
            value={countsForToday}
            onValueChange={onCountsForTodayChange}
            trackColor={{ false: colors.outline, true: colors.doneOutline }}
            ios_backgroundColor={colors.outline}
            thumbColor={isDark ? colors.text : colors.card}
          />
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  switchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smd,
    minHeight: size.touchTarget,
  },
  switchText: { flex: 1 },
});
