import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { IconButton } from '../../components/controls/IconButton';
import { Footer } from '../../components/layout/Footer';
import { BackBar, Screen, useScrollEndPadding } from '../../components/layout/Screen';
import { DeleteDialog } from '../../components/overlays/DeleteDialog';
import { OverflowMenu } from '../../components/overlays/OverflowMenu';
import { PostponeSheet } from '../../components/overlays/PostponeSheet';
import { canSkip } from '../../domain/changes/rescheduling';
import { findRecord } from '../../domain/records';
import { isOpenTask } from '../../domain/taskStatus';
import { useActions, usePlan } from '../../hooks/appContext';
import { useInlineWrite } from '../../hooks/useInlineWrite';
import { useRouteRecord } from '../../hooks/useRouteRecord';
import type { ScreenProps } from '../../navigation/routes';
import { formatEntryCount } from '../../strings/phrases';
import { card } from '../../theme/tokens';
import { RecentWorkCard } from './RecentWorkCard';
import { TaskFacts } from './TaskFacts';

function describeDeletion(entryCount: number): string {
  const history = `Its ${formatEntryCount(entryCount)} will stay in History.`;
  return `This deletes the task and its schedule. It can't be undone. ${entryCount > 0 ? history : ''}`.trim();
}

export function TaskDetailScreen({
  navigation,
  route,
}: ScreenProps<'TaskDetail'>): ReactElement | null {
  const { taskId } = route.params;
  const actions = useActions();
  const runWrite = useInlineWrite();
  const endPadding = useScrollEndPadding();
  const plan = usePlan();
  const task = useRouteRecord(findRecord(plan.tasks, taskId));
  const area = findRecord(plan.areas, task?.areaId);
  const tank = findRecord(plan.tanks, task?.tankId);

  const [postponedIds, setPostponedIds] = useState<readonly string[]>();
  const [isDeleting, setIsDeleting] = useState(false);
  if (!task || !area || !tank) return null;

  const isOpen = isOpenTask(task, tank);
  const setPaused = (isPaused: boolean): void =>
    runWrite('pause', () => actions.setTaskPaused(taskId, isPaused));
  return (
    <Screen>
      <BackBar>
        <IconButton
          icon="pencil-outline"
          label="Edit task"
          onPress={() => navigation.navigate('TaskForm', { mode: 'edit', taskId })}
        />
        <OverflowMenu
          actions={[
            {
              label: 'Duplicate task',
              icon: 'content-copy',
              onPress: () => navigation.navigate('TaskForm', { mode: 'duplicate', taskId }),
            },
            {
              label: 'Delete task',
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: () => setIsDeleting(true),
            },
          ]}
        />
      </BackBar>
      <ScrollView contentContainerStyle={endPadding}>
        <TaskFacts task={task} area={area} tank={tank} />
        {task.status === 'active' && (
          <ButtonRow style={styles.buttons}>
            {isOpen && canSkip(task) && (
              <Button
                variant="card"
                icon="debug-step-over"
                label="Skip"
                onPress={() => runWrite('skip', () => actions.skipTasks([taskId]))}
              />
            )}
            {isOpen && (
              <Button
                variant="card"
                icon="calendar-arrow-right"
                label="Postpone"
                onPress={() => setPostponedIds([taskId])}
              />
            )}
            <Button variant="card" icon="pause" label="Pause" onPress={() => setPaused(true)} />
          </ButtonRow>
        )}
        <RecentWorkCard task={task} />
      </ScrollView>
      {isOpen && (
        <Footer>
          <Button
            variant="primary"
            icon="check-bold"
            label="Mark complete"
            onPress={() => navigation.navigate('CompleteTask', { taskIds: [taskId] })}
          />
        </Footer>
      )}
      {task.status === 'paused' && (
        <Footer>
          <Button variant="primary" icon="play" label="Resume" onPress={() => setPaused(false)} />
        </Footer>
      )}
      <PostponeSheet taskIds={postponedIds} onClose={() => setPostponedIds(undefined)} />
      {isDeleting && (
        <DeleteDialog
          title={`Delete ${task.action}?`}
          confirmLabel="Delete task"
          isAffectedEntry={(entry) => entry.taskId === taskId}
          describeResult={describeDeletion}
          onConfirm={() => actions.deleteTask(taskId)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { marginHorizontal: card.inset, marginBottom: card.gap },
});
