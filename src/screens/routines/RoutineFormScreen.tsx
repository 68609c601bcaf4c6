import { StackActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AreaTile } from '../../components/AreaTile';
import { WeekdayPicker } from '../../components/controls/WeekdayPicker';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormSection } from '../../components/forms/FormSection';
import { Text } from '../../components/Text';
import {
  DEFAULT_MAINTENANCE_DAY,
  hasPlannedTask,
  planRoutine,
  type PlannedTask,
} from '../../domain/changes/routines';
import { groupBy, toggleItem } from '../../domain/collections';
import { getRecord } from '../../domain/records';
import { ROUTINES } from '../../domain/routines';
import { useActions, usePlan, useToday } from '../../hooks/appContext';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/routes';
import { formatCount } from '../../strings/phrases';
import { PlannedTaskRow } from './PlannedTaskRow';

interface Values {
  maintenanceDay: number;
  uncheckedKeys: readonly string[];
}

function getTaskKey({ areaName, input }: PlannedTask): string {
  return `${areaName}/${input.action}`;
}

export function RoutineFormScreen({ navigation, route }: ScreenProps<'RoutineForm'>): ReactElement {
  const { tankId, routineId } = route.params;
  const routine = getRecord(ROUTINES, routineId);
  const { addPlannedTasks } = useActions();
  const today = useToday();
  // The plan at opening, so that the rows do not change while the form saves and closes.
  const [plan] = useState(usePlan());

  const isInTank = (task: PlannedTask): boolean => hasPlannedTask(plan, tankId, task);
  const listCheckedTasks = ({ maintenanceDay, uncheckedKeys }: Values): PlannedTask[] =>
    planRoutine(routine, maintenanceDay, today).filter(
      (task) => !isInTank(task) && !uncheckedKeys.includes(getTaskKey(task)),
    );
  const form = useForm<Values, never>({
    initialValues: { maintenanceDay: DEFAULT_MAINTENANCE_DAY, uncheckedKeys: [] },
    validateValues: () => ({}),
    saveValues: (values) => addPlannedTasks(tankId, listCheckedTasks(values)),
  });
  const { maintenanceDay, uncheckedKeys } = form.values;
  const checkedKeys = listCheckedTasks(form.values).map(getTaskKey);
  const tasksByArea = groupBy(planRoutine(routine, maintenanceDay, today), (task) => task.areaName);

  return (
    <FormScreen
      title={routine.name}
      form={form}
      // Closes this screen and the list of routines under it.
      onSaved={() => navigation.dispatch(StackActions.pop(2))}
      footerButton={{
        icon: 'plus',
        label:
          checkedKeys.length === 0
            ? 'Nothing to add'
            : `Add ${formatCount(checkedKeys.length, 'task')}`,
        isDisabled: checkedKeys.length === 0,
      }}
    >
      <FormSection
        title="Maintenance day"
        hint="Weekly tasks fall on this day. Longer ones are spread over later weeks."
      >
        <WeekdayPicker
          role="radio"
          selectedWeekdays={[maintenanceDay]}
          onPress={(weekday) => form.setValues({ maintenanceDay: weekday })}
        />
      </FormSection>
      {[...tasksByArea].map(([areaName, tasks]) => (
        <View key={areaName}>
          <View style={styles.areaHeading}>
            <Text role="heading" variant="heading">
              {areaName}
            </Text>
            <AreaTile areaName={areaName} />
          </View>
          {tasks.map((task) => (
            <PlannedTaskRow
              key={getTaskKey(task)}
              {...task}
              isChecked={checkedKeys.includes(getTaskKey(task))}
              isInTank={isInTank(task)}
              onToggle={() =>
                form.setValues({ uncheckedKeys: toggleItem(uncheckedKeys, getTaskKey(task)) })
              }
            />
          ))}
        </View>
      ))}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  areaHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
