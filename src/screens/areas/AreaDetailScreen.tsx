import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { IconButton } from '../../components/controls/IconButton';
import { AreaHeading } from '../../components/layout/AreaHeading';
import { CardMessage, CardStrip } from '../../components/layout/Card';
import { Footer } from '../../components/layout/Footer';
import { BackBar, Screen } from '../../components/layout/Screen';
import { DeleteDialog } from '../../components/overlays/DeleteDialog';
import { OverflowMenu } from '../../components/overlays/OverflowMenu';
import { isEntryInArea } from '../../domain/historyFilter';
import { findRecord } from '../../domain/records';
import { listAreaTasks } from '../../domain/summaries';
import { useActions, usePlan } from '../../hooks/appContext';
import { useRouteRecord } from '../../hooks/useRouteRecord';
import type { ScreenProps } from '../../navigation/routes';
import { formatCount, formatEntryCount } from '../../strings/phrases';
import { card, spacing } from '../../theme/tokens';
import { AreaTaskRow } from './AreaTaskRow';

export function AreaDetailScreen({
  navigation,
  route,
}: ScreenProps<'AreaDetail'>): ReactElement | null {
  const { areaId } = route.params;
  const { deleteArea } = useActions();
  const plan = usePlan();
  const area = useRouteRecord(findRecord(plan.areas, areaId));
  const tank = findRecord(plan.tanks, area?.tankId);
  const [isDeleting, setIsDeleting] = useState(false);
  if (!area || !tank) return null;

  const tasks = listAreaTasks(plan.tasks, areaId);
  const filter = { tankId: tank.id, areaId, taskKey: null };
  return (
    <Screen>
      <BackBar>
        <IconButton
          icon="pencil-outline"
          label="Rename area"
          onPress={() => navigation.navigate('AreaForm', { tankId: tank.id, areaId })}
        />
        <OverflowMenu
          actions={[
            {
              label: 'Delete area',
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: () => setIsDeleting(true),
            },
          ]}
        />
      </BackBar>
      <FlatList
        data={tasks}
        renderItem={({ item, index }) => (
          <AreaTaskRow task={item} tank={tank} isLast={index === tasks.length - 1} />
        )}
        ListHeaderComponent={
          <>
            <AreaHeading
              areaName={area.name}
              title={area.name}
              subtitle={`In ${tank.name}`}
              style={styles.heading}
            />
            <ButtonRow style={styles.buttons}>
              <Button
                variant="card"
                icon="clock-outline"
                label="View history"
                onPress={() => navigation.navigate('FilteredHistory', { filter })}
              />
              <Button
                variant="card"
                icon="clipboard-check-outline"
                label="Log work"
                onPress={() => navigation.navigate('LogWork', { areaId })}
              />
            </ButtonRow>
            <CardStrip title="Tasks" tone="neutral" detail={String(tasks.length)} />
          </>
        }
        ListEmptyComponent={
          <CardMessage>No tasks yet. Add a task to plan the upkeep of this area.</CardMessage>
        }
      />
      <Footer>
        <Button
          variant="primary"
          icon="plus"
          label="Add task"
          onPress={() => navigation.navigate('TaskForm', { mode: 'create', areaId })}
        />
      </Footer>
      {isDeleting && (
        <DeleteDialog
          title={`Delete ${area.name}?`}
          confirmLabel="Delete area"
          isAffectedEntry={(entry) => isEntryInArea(entry, area)}
          describeResult={(entryCount) =>
            `This deletes the area with its ${formatCount(tasks.length, 'task')} and ${formatEntryCount(entryCount)}. It can't be undone. The rest of ${tank.name} stays.`
          }
          onConfirm={() => deleteArea(areaId)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: card.textInset, paddingBottom: spacing.md },
  buttons: { marginHorizontal: card.inset, marginBottom: card.gap },
});
