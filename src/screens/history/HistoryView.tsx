import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AlertCallout } from '../../components/Callout';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { EmptyPage } from '../../components/layout/EmptyState';
import { LoadingCard } from '../../components/layout/LoadingCard';
import { ScreenHeader } from '../../components/layout/Screen';
import {
  createFilterPredicate,
  EMPTY_FILTER,
  resolveFilter,
  type HistoryFilter,
} from '../../domain/historyFilter';
import { parseSearchWords, searchEntries } from '../../domain/search';
import { useAppState } from '../../hooks/appContext';
import {
  formatCount,
  LOADING_HISTORY,
  NO_COMPLETED_WORK,
  UNREADABLE_ENTRIES,
} from '../../strings/phrases';
import { card, spacing } from '../../theme/tokens';
import { EntryList } from './EntryList';
import { FilterBar } from './FilterBar';
import { SearchField } from './SearchField';
import { useVisibleRecords } from './useVisibleRecords';

export function HistoryView({ initialFilter }: { initialFilter: HistoryFilter }): ReactElement {
  const { plan, completions } = useVisibleRecords();
  const isHistoryLoaded = useAppState((state) => state.isHistoryLoaded);
  const hasUnreadableEntries = useAppState((state) => state.hasUnreadableEntries);
  const [filter, setFilter] = useState(initialFilter);
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);

  const searchWords = useMemo(() => parseSearchWords(query ?? ''), [query]);
  const resolvedFilter = useMemo(
    () => resolveFilter(filter, plan, completions),
    [filter, plan, completions],
  );
  const entries = useMemo(
    () => searchEntries(completions, createFilterPredicate(resolvedFilter), searchWords),
    [completions, resolvedFilter, searchWords],
  );

  const hasEntries = completions.length > 0;
  const isSearching = searchWords.length > 0;
  const clearAll = (): void => {
    setFilter(EMPTY_FILTER);
    setQuery(null);
  };
  const countLabel = isSearching
    ? formatCount(entries.length, 'match', 'matches')
    : formatCount(entries.length, 'entry', 'entries');

  const renderBody = (): ReactElement | null => {
    if (entries.length > 0) {
      // A new query starts a new list: at the top, and with one screen of rows instead of all mounted ones.
      const listKey = JSON.stringify([filter, searchWords]);
      return <EntryList key={listKey} entries={entries} searchWords={searchWords} />;
    }
    if (!isHistoryLoaded) return <LoadingCard />;
    if (hasEntries) {
      return (
        <EmptyPage
          coverId="bare"
          title="No matches"
          message={
            isSearching
              ? 'Try fewer words, or clear the search and filters.'
              : 'No completed work fits these filters.'
          }
        >
          <Button variant="primary" label="Clear" onPress={clearAll} />
        </EmptyPage>
      );
    }
    if (hasUnreadableEntries) return null;
    return (
      <EmptyPage
        coverId="stones"
        title={NO_COMPLETED_WORK}
        message="Each task you complete is recorded here, with its date and your note."
      />
    );
  };

  return (
    <>
      <ScreenHeader
        title="History"
        subtitle={isHistoryLoaded ? (hasEntries ? countLabel : undefined) : LOADING_HISTORY}
      >
        {hasEntries &&
          (query === null ? (
            <IconButton icon="magnify" label="Search" onPress={() => setQuery('')} />
          ) : (
            <IconButton icon="close" label="Close search" onPress={() => setQuery(null)} />
          ))}
      </ScreenHeader>
      {hasEntries && query !== null && <SearchField onChange={setQuery} />}
      {hasEntries && (
        <FilterBar
          filter={resolvedFilter}
          onChange={setFilter}
          onClear={
            entries.length > 0 && (resolvedFilter.tank || isSearching) ? clearAll : undefined
          }
        />
      )}
      {hasUnreadableEntries && (
        <AlertCallout tone="paused" message={UNREADABLE_ENTRIES} style={styles.warning} />
      )}
      {renderBody()}
    </>
  );
}

const styles = StyleSheet.create({
  warning: { marginHorizontal: card.inset, marginBottom: spacing.sm },
});
