import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CheckMark } from '../../components/controls/CheckMark';
import { CardMessage, CardSlice, CardStrip, StripButton } from '../../components/layout/Card';
import { Row } from '../../components/rows/Row';
import { Text } from '../../components/Text';
import type { CompletionEntry, Task } from '../../domain/records';
import { computeDaysLate } from '../../domain/statistics';
import { toLocalDate } from '../../domain/timeZone';
import { useAppState, useToday } from '../../hooks/appContext';
import { formatDaysLate, formatShortDate } from '../../strings/dates';
import { LOADING_HISTORY, NO_COMPLETED_WORK } from '../../strings/phrases';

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

interface Props {
  task: Task;
  /** All of the task's entries, newest first. */
  entries: readonly CompletionEntry[];
}

export function RecentWorkCard({ task, entries }: Props): ReactElement {
  const navigation = useNavigation();
  const isHistoryLoaded = useAppState((state) => state.isHistoryLoaded);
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
      {recentEntries.map((entry, index) => (
        <CardSlice key={entry.id} isLast={index === recentEntries.length - 1} dividerAfter="check">
          <RecentEntryRow entry={entry} />
        </CardSlice>
      ))}
    </>
  );
}
