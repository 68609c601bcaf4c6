import { useScrollToTop } from '@react-navigation/native';
import { memo, useCallback, useRef, type ReactElement } from 'react';
import { FlatList, type ListRenderItem } from 'react-native';

import { DayStrip } from '../../components/layout/DayStrip';
import { useScrollEndPadding } from '../../components/layout/Screen';
import { EntryRow } from '../../components/rows/EntryRow';
import type { LocalDate } from '../../domain/localDate';
import type { CompletionEntry } from '../../domain/records';
import { toLocalDate } from '../../domain/timeZone';
import { useAppState } from '../../hooks/appContext';

interface Props {
  /** Newest first. */
  entries: readonly CompletionEntry[];
  searchWords: readonly string[];
}

/** Each row compares its date with its neighbors', so no pass over the whole history groups it. */
export const EntryList = memo(function EntryList({ entries, searchWords }: Props): ReactElement {
  const list = useRef<FlatList<CompletionEntry>>(null);
  useScrollToTop(list);
  const endPadding = useScrollEndPadding();
  const timeZone = useAppState((state) => state.timeZone);

  const renderEntry: ListRenderItem<CompletionEntry> = useCallback(
    ({ item, index }) => {
      const getDate = (entry: CompletionEntry | undefined): LocalDate | undefined =>
        entry && toLocalDate(entry.completedAt, timeZone);
      const date = toLocalDate(item.completedAt, timeZone);
      return (
        <>
          {date !== getDate(entries[index - 1]) && <DayStrip date={date} />}
          <EntryRow
            entry={item}
            isLast={date !== getDate(entries[index + 1])}
            searchWords={searchWords}
          />
        </>
      );
    },
    [entries, searchWords, timeZone],
  );

  return (
    <FlatList
      ref={list}
      testID="history-list"
      data={entries}
      renderItem={renderEntry}
      windowSize={11}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={endPadding}
    />
  );
});
