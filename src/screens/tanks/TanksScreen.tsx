import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { LoadingCard } from '../../components/layout/LoadingCard';
import { NoTanksPage } from '../../components/layout/NoTanksPage';
import { Screen, ScreenHeader, useScrollEndPadding } from '../../components/layout/Screen';
import { Text } from '../../components/Text';
import { countOverdueTasks } from '../../domain/agenda';
import { groupBy } from '../../domain/collections';
import type { Tank } from '../../domain/records';
import { useAppState, usePlan, useToday } from '../../hooks/appContext';
import { formatCount } from '../../strings/phrases';
import { card, spacing } from '../../theme/tokens';
import { TankCard } from './TankCard';

const MAX_LARGE_CARD_COUNT = 4;

export function TanksScreen(): ReactElement {
  const isLoading = useAppState((state) => state.loadStatus === 'loading');
  const tankCount = useAppState((state) => state.tanks.length);
  return (
    <Screen>
      <ScreenHeader
        title="Tanks"
        subtitle={tankCount > 0 ? formatCount(tankCount, 'tank') : undefined}
      />
      {isLoading && <LoadingCard />}
      {!isLoading && (tankCount === 0 ? <NoTanksPage /> : <TankList />)}
    </Screen>
  );
}

function TankList(): ReactElement {
  const list = useRef<FlatList<Tank>>(null);
  useScrollToTop(list);
  const endPadding = useScrollEndPadding();
  const plan = usePlan();
  const overdueCounts = countOverdueTasks(plan, useToday());
  const areasByTankId = groupBy(plan.areas, (area) => area.tankId);
  const pausedTanks = plan.tanks.filter((tank) => tank.isPaused);
  return (
    <FlatList
      ref={list}
      data={[...plan.tanks.filter((tank) => !tank.isPaused), ...pausedTanks]}
      contentContainerStyle={[styles.content, endPadding]}
      renderItem={({ item: tank }) => (
        <>
          {tank === pausedTanks[0] && (
            <Text role="heading" variant="heading" style={styles.heading}>
              Paused
            </Text>
          )}
          <TankCard
            tank={tank}
            areaCount={areasByTankId.get(tank.id)?.length ?? 0}
            overdueCount={overdueCounts.get(tank.id) ?? 0}
            isCompact={tank.isPaused || plan.tanks.length > MAX_LARGE_CARD_COUNT}
          />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs },
  heading: { paddingHorizontal: card.textInset, paddingVertical: spacing.sm },
});
