import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { LoadingCard } from '../../components/layout/LoadingCard';
import { NoTanksPage } from '../../components/layout/NoTanksPage';
import { Screen, ScreenHeader } from '../../components/layout/Screen';
import { PostponeSheet } from '../../components/overlays/PostponeSheet';
import type { Tank } from '../../domain/records';
import { useAppState, useToday } from '../../hooks/appContext';
import { formatLongDate } from '../../strings/dates';
import { NothingDue } from './NothingDue';
import { ProgressDots } from './ProgressDots';
import { SelectionBar } from './SelectionBar';
import { TankChips } from './TankChips';
import { TodayList } from './TodayList';
import { useTaskSelection } from './useTaskSelection';
import { useTodayData } from './useTodayData';

export function TodayScreen(): ReactElement {
  const today = useToday();
  const isLoading = useAppState((state) => state.loadStatus === 'loading');
  const firstTank = useAppState(({ tanks }) => tanks.find((tank) => !tank.isPaused) ?? tanks[0]);
  if (firstTank) return <TodayContent firstTank={firstTank} />;
  return (
    <Screen>
      <ScreenHeader title="Today" subtitle={formatLongDate(today, today)} />
      {isLoading ? <LoadingCard /> : <NoTanksPage />}
    </Screen>
  );
}

function TodayContent({ firstTank }: { firstTank: Tank }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const [tankId, setTankId] = useState<string | null>(null);
  const filterTank = useAppState(({ tanks }) =>
    tanks.find((tank) => tank.id === tankId && !tank.isPaused),
  );
  if (tankId !== null && !filterTank) setTankId(null);
  const [postponedIds, setPostponedIds] = useState<readonly string[]>();
  const selection = useTaskSelection();
  const { progress, ...listData } = useTodayData(tankId);

  const { overdue, dueToday, upcoming, later } = listData.agenda;
  const listedIds = [...overdue, ...dueToday, ...upcoming].map(({ task }) => task.id);
  // A selected task that the tank filter hides is left out of bulk actions.
  const selectedIdSet = selection.selectedIds && new Set(selection.selectedIds);
  const selectedIds = selectedIdSet && listedIds.filter((id) => selectedIdSet.has(id));
  const hasProgress = progress.totalCount > 0;

  return (
    <Screen>
      <ScreenHeader
        title={selectedIds ? `${selectedIds.length} selected` : 'Today'}
        subtitle={formatLongDate(today, today)}
        detail={hasProgress ? `${progress.doneCount} of ${progress.totalCount} done` : undefined}
      >
        {selectedIds ? (
          <Button variant="link" label="Cancel" onPress={() => selection.setSelectedIds(null)} />
        ) : (
          <>
            {listedIds.length > 0 && (
              <IconButton
                icon="checkbox-multiple-outline"
                label="Select tasks"
                onPress={() => selection.setSelectedIds([])}
              />
            )}
            <IconButton
              icon="calendar-month-outline"
              label="Calendar"
              onPress={() => navigation.navigate('Calendar', { tankId })}
            />
          </>
        )}
      </ScreenHeader>
      <TodayList
        {...listData}
        selection={selection}
        onPostpone={setPostponedIds}
        header={
          <>
            {hasProgress && <ProgressDots {...progress} />}
            <TankChips tankId={tankId} onChange={setTankId} />
            {overdue.length + dueToday.length === 0 && !selectedIds && (
              <NothingDue
                tank={filterTank ?? firstTank}
                isFiltered={tankId !== null}
                nextItem={upcoming[0] ?? later[0]}
              />
            )}
          </>
        }
      />
      {selectedIds && <SelectionBar taskIds={selectedIds} onPostpone={setPostponedIds} />}
      <PostponeSheet taskIds={postponedIds} onClose={() => setPostponedIds(undefined)} />
    </Screen>
  );
}
