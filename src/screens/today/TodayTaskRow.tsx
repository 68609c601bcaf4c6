import { memo, type ReactElement } from 'react';
import type { AccessibilityActionEvent } from 'react-native';

import { CardSlice } from '../../components/layout/Card';
import { TaskRow } from '../../components/rows/TaskRow';
import type { AgendaItem } from '../../domain/agenda';
import { DEFAULT_COMPLETION } from '../../domain/changes/completions';
import { canSkip } from '../../domain/changes/rescheduling';
import { useActions } from '../../hooks/appContext';
import { useInlineWrite } from '../../hooks/useInlineWrite';
import { CollapsingRow } from './CollapsingRow';
import { SwipeableRow, type RowAction } from './SwipeableRow';

/** The end of a drag is not a press. */
const SWIPED_ROW_PROPS = { onPress: undefined };

interface Props extends AgendaItem {
  isLast: boolean;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  isCompleted: boolean;
  onToggle: (taskId: string) => void;
  onPostpone: (taskIds: readonly string[]) => void;
}

export const TodayTaskRow = memo(function TodayTaskRow(props: Props): ReactElement {
  const { task, area, tank, isLast, isSelected, isCompleted, onToggle, onPostpone } = props;
  const { completeTasks, skipTasks } = useActions();
  const runWrite = useInlineWrite();

  const complete: RowAction = {
    label: 'Complete',
    icon: 'check-bold',
    tone: 'dueToday',
    runAction: () => {
      if (!isCompleted) runWrite(task.id, () => completeTasks([task.id], DEFAULT_COMPLETION));
    },
  };
  const skip: RowAction = {
    label: 'Skip',
    icon: 'debug-step-over',
    tone: 'neutral',
    runAction: () => runWrite(task.id, () => skipTasks([task.id])),
  };
  const postpone: RowAction = {
    label: 'Postpone',
    icon: 'calendar-arrow-right',
    tone: 'upcoming',
    runAction: () => onPostpone([task.id]),
  };
  const revealedActions = canSkip(task) ? [skip, postpone] : [postpone];
  const allActions = [complete, ...revealedActions];

  const toggleSelection = (): void => onToggle(task.id);
  const rowProps =
    isSelected === undefined
      ? {
          onLongPress: toggleSelection,
          accessibilityActions: allActions.map(({ label }) => ({ name: label, label })),
          onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
            allActions.find(({ label }) => label === nativeEvent.actionName)?.runAction(),
        }
      : { onPress: toggleSelection };

  return (
    <CardSlice isLast={isLast} dividerAfter="check">
      <CollapsingRow isCollapsed={isCompleted}>
        <SwipeableRow
          immediateAction={complete}
          revealedActions={revealedActions}
          isEnabled={isSelected === undefined}
        >
          {(isSwiped) => (
            <TaskRow
              task={task}
              area={area}
              tank={tank}
              dueDate={task.nextDueDate}
              isSelected={isSelected}
              isCompleted={isCompleted}
              rowProps={isSwiped ? SWIPED_ROW_PROPS : rowProps}
            />
          )}
        </SwipeableRow>
      </CollapsingRow>
    </CardSlice>
  );
});
