import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { AgendaItem } from '../../domain/agenda';
import type { LocalDate } from '../../domain/localDate';
import { useAppState, useToday } from '../../hooks/appContext';
import { formatDueDate } from '../../strings/dates';
import { formatLocation } from '../../strings/phrases';
import { formatShortSchedule } from '../../strings/schedules';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { card, size, spacing } from '../../theme/tokens';
import { AreaTile } from '../AreaTile';
import { CheckMark } from '../controls/CheckMark';
import { Touchable, type TouchableProps } from '../controls/Touchable';
import { Text } from '../Text';
import { Row } from './Row';
import { ScheduleLine } from './ScheduleLine';

interface Props extends AgendaItem {
  /** The occurrence shown. Only the task's next one has a check button. */
  dueDate: LocalDate;
  formatDate?: typeof formatDueDate;
  /** Defined while tasks are being selected, when the whole row is a checkbox. */
  isSelected?: boolean;
  isCompleted?: boolean;
  /** Overrides the row's handlers. By default a press opens Task Detail. */
  rowProps?: Omit<TouchableProps, 'children'>;
}

export function TaskRow(props: Props): ReactElement {
  const {
    task,
    area,
    tank,
    dueDate,
    formatDate = formatDueDate,
    isSelected,
    isCompleted = false,
    rowProps,
  } = props;
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const weekStart = useAppState((state) => state.settings.weekStart);
  const location = formatLocation(area.name, tank.name);
  const dateLabel = formatDate(dueDate, today);
  const scheduleLabel = formatShortSchedule(task, weekStart);
  const isOverdue = dueDate < today;
  const isSelecting = isSelected !== undefined;
  return (
    <View style={styles.container}>
      <Row
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        aria-label={[task.action, location, dateLabel, scheduleLabel].join(', ')}
        onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
        leading={
          isSelecting ? (
            <CheckMark shape="square" isChecked={isSelected} />
          ) : (
            <View style={styles.checkSpace} />
          )
        }
        trailing={<AreaTile areaName={area.name} />}
        {...rowProps}
      >
        <Text variant="rowTitle">{task.action}</Text>
        <Text variant="meta" color="textSecondary">
          {location}
        </Text>
        <ScheduleLine
          dateLabel={dateLabel}
          isOverdue={isOverdue}
          scheduleLabel={scheduleLabel}
          repeats={task.scheduleType !== 'once'}
        />
      </Row>
      {!isSelecting && dueDate === task.nextDueDate && (
        <Touchable
          aria-label={`Complete ${task.action}, ${location}`}
          onPress={() => navigation.navigate('CompleteTask', { taskIds: [task.id] })}
          style={styles.checkButton}
        >
          <CheckMark shape="circle" isChecked={isCompleted} isOverdue={isOverdue} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Opaque, because the row slides over its swipe actions.
  container: { backgroundColor: colors.card },
  checkSpace: { width: size.check },
  checkButton: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: spacing.md + size.check + card.rowGap,
    justifyContent: 'center',
    paddingLeft: spacing.md,
  },
}));
