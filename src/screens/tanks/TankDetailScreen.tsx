import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Callout } from '../../components/Callout';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { IconButton } from '../../components/controls/IconButton';
import { TankCover } from '../../components/covers/TankCover';
import { Card } from '../../components/layout/Card';
import { BackBar, Screen, useScrollEndPadding } from '../../components/layout/Screen';
import { DeleteDialog } from '../../components/overlays/DeleteDialog';
import { OverflowMenu, type MenuAction } from '../../components/overlays/OverflowMenu';
import { Text } from '../../components/Text';
import { EMPTY_FILTER } from '../../domain/historyFilter';
import { findRecord } from '../../domain/records';
import { summarizeAreas } from '../../domain/summaries';
import { useActions, usePlan } from '../../hooks/appContext';
import { useInlineWrite } from '../../hooks/useInlineWrite';
import { useRouteRecord } from '../../hooks/useRouteRecord';
import type { ScreenProps } from '../../navigation/routes';
import { formatCount, formatEntryCount } from '../../strings/phrases';
import { size, spacing } from '../../theme/tokens';
import { ActivityCard } from './ActivityCard';
import { AreasCard } from './AreasCard';

export function TankDetailScreen({
  navigation,
  route,
}: ScreenProps<'TankDetail'>): ReactElement | null {
  const { tankId } = route.params;
  const actions = useActions();
  const runWrite = useInlineWrite();
  const endPadding = useScrollEndPadding();
  const plan = usePlan();
  const tank = useRouteRecord(findRecord(plan.tanks, tankId));
  const [isDeleting, setIsDeleting] = useState(false);
  if (!tank) return null;

  const summaries = summarizeAreas(plan, tank);
  const taskCount = summaries.reduce((sum, summary) => sum + summary.taskCount, 0);
  const routineAction: MenuAction = {
    label: 'Add a starter routine',
    icon: 'playlist-plus',
    onPress: () => navigation.navigate('RoutineList', { tankId }),
  };
  const pauseAction: MenuAction = {
    label: tank.isPaused ? 'Resume tank' : 'Pause tank',
    icon: tank.isPaused ? 'play' : 'pause',
    onPress: () => runWrite('pause', () => actions.setTankPaused(tankId, !tank.isPaused)),
  };
  const menuActions: MenuAction[] = [
    ...(taskCount > 0 ? [routineAction] : []),
    {
      label: 'Duplicate tank',
      icon: 'content-copy',
      onPress: () => navigation.navigate('TankForm', { mode: 'duplicate', tankId }),
    },
    pauseAction,
    {
      label: 'Delete tank',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => setIsDeleting(true),
    },
  ];

  return (
    <Screen>
      <BackBar>
        <IconButton
          icon="pencil-outline"
          label="Edit tank"
          onPress={() => navigation.navigate('TankForm', { mode: 'edit', tankId })}
        />
        <OverflowMenu actions={menuActions} />
      </BackBar>
      <ScrollView contentContainerStyle={endPadding}>
        <Card>
          <TankCover coverId={tank.coverId} style={styles.cover} />
          <View style={styles.summary}>
            <View style={styles.heading}>
              <Text role="heading" variant="detailTitle">
                {tank.name}
              </Text>
              {tank.description !== null && (
                <Text variant="note" color="textSecondary">
                  {tank.description}
                </Text>
              )}
            </View>
            {tank.isPaused && (
              <>
                <Callout tone="paused">
                  <Text variant="note" tone="paused">
                    This tank is paused. Its tasks stay off Today until you resume it.
                  </Text>
                </Callout>
                <Button variant="accent" {...pauseAction} />
              </>
            )}
            {taskCount === 0 && <Button variant="accent" {...routineAction} />}
            <ButtonRow>
              <Button
                icon="clock-outline"
                label="View history"
                onPress={() =>
                  navigation.navigate('FilteredHistory', { filter: { ...EMPTY_FILTER, tankId } })
                }
              />
              <Button
                icon="plus"
                label="Add area"
                onPress={() => navigation.navigate('AreaForm', { tankId })}
              />
            </ButtonRow>
          </View>
        </Card>
        <AreasCard summaries={summaries} />
        <ActivityCard tankId={tankId} />
      </ScrollView>
      {isDeleting && (
        <DeleteDialog
          title={`Delete ${tank.name}?`}
          confirmLabel="Delete tank"
          isAffectedEntry={(entry) => entry.tankId === tankId}
          describeResult={(entryCount) =>
            `This deletes the tank with its ${formatCount(summaries.length, 'area')}, ${formatCount(taskCount, 'task')} and ${formatEntryCount(entryCount)}. It can't be undone. To keep the history, pause the tank instead.`
          }
          onConfirm={() => actions.deleteTank(tankId)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { height: size.cover + spacing.smd },
  summary: { padding: spacing.md, paddingTop: spacing.smd, gap: spacing.sm },
  heading: { gap: spacing.xxs, marginBottom: spacing.xs },
});
