import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CheckMark } from '../../components/controls/CheckMark';
import { CardMessage, CardSlice, CardStrip, StripButton } from '../../components/layout/Card';
import { Row } from '../../components/rows/Row';
import { SplitLine } from '../../components/rows/SplitLine';
import { Text } from '../../components/Text';
import { listTaskEntries } from '../../domain/entryLog';
import type { CompletionEntry, Task } from '../../domain/records';
import { computeDaysLate, computeTypicalGap } from '../../domain/statistics';
import { toLocalDate } from '../../domain/timeZone';
import { useAppState, useToday } from '../../hooks/appContext';
import { formatDaysLate, formatShortDate } from '../../strings/dates';
import { formatCount, LOADING_HISTORY, NO_COMPLETED_WORK } from '../../strings/phrases';
import { spacing } from '../../theme/tokens';

const RECENT_ENTRY_COUNT = 5;

function RecentEntryRow({ entry }: { entry: CompletionEntry }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const timeZone = useAppState((state) => state.timeZone);
  const dateLabel = formatShortDate(toLocalDate(entry.completedAt, timeZone), today);
  const daysLate = computeDaysLate(entry, timeZone);
  const timingLabel = daysLate === null ? null : formatDaysLate(daysLate);
  return (
    <Row
      aria-label={[dateLabel, timingLabel, entry.note].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id })}
      leading={<CheckMark shape="circle" isChecked />}
      trailing={
        <Text variant="meta" color="textSecondary">
          {timingLabel}
        </Text>
      }
    >
      <Text variant="rowTitle">{dateLabel}</Text>
      {entry.note !== null && (
        <Text variant="meta" color="textSecondary" numberOfLines={1}>
          {entry.note}
        </Text>
      )}
    </Row>
  );
}

function Statistics({ entries }: { entries: readonly CompletionEntry[] }): ReactElement {
  const timeZone = useAppState((state) => state.timeZone);
  const typicalGap = useMemo(() => computeTypicalGap(entries, timeZone), [entries, timeZone]);
  const gapLabel = typicalGap === null ? null : `Typically ${formatCount(typicalGap, 'day')} apart`;
  return (
    <CardSlice isLast={false} dividerAfter="padding" style={styles.statistics}>
      <SplitLine
        end={
          <Text variant="label" color="textSecondary">
            {gapLabel}
          </Text>
        }
      >
        <Text variant="strip">{`Done ${formatCount(entries.length, 'time')}`}</Text>
      </SplitLine>
    </CardSlice>
  );
}

export function RecentWorkCard({ task }: { task: Task }): ReactElement {
  const navigation = useNavigation();
  const isHistoryLoaded = useAppState((state) => state.isHistoryLoaded);
  const completions = useAppState((state) => state.completions);
  const entries = useMemo(() => listTaskEntries(completions, task.id), [completions, task.id]);
  const recentEntries = entries.slice(0, RECENT_ENTRY_COUNT);
  const filter = { tankId: task.tankId, areaId: task.areaId, taskKey: task.id };
  return (
    <>
      <CardStrip title="Recent work" tone="neutral">
        {entries.length > 0 && (
          <StripButton
            tone="neutral"
            label="See all"
            onPress={() => navigation.navigate('FilteredHistory', { filter })}
          />
        )}
      </CardStrip>
      {entries.length === 0 && (
        <CardMessage>{isHistoryLoaded ? NO_COMPLETED_WORK : LOADING_HISTORY}</CardMessage>
      )}
      {entries.length > 0 && isHistoryLoaded && <Statistics entries={entries} />}
      {recentEntries.map((entry, index) => (
        <CardSlice key={entry.id} isLast={index === recentEntries.length - 1} dividerAfter="check">
          <RecentEntryRow entry={entry} />
        </CardSlice>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  statistics: { paddingHorizontal: spacing.md, paddingVertical: spacing.smd },
});
