import type { ReactElement } from 'react';

import { ActionField } from '../../components/forms/ActionField';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormSection } from '../../components/forms/FormSection';
import {
  describeLocation,
  getInitialLocation,
  LocationFields,
  validateLocation,
} from '../../components/forms/LocationFields';
import { TextAreaSection } from '../../components/forms/TextAreaSection';
import type { ChangeSet } from '../../domain/changeSet';
import { findRecord } from '../../domain/records';
import { createBlankTaskInput, toDuplicateTaskInput, toTaskInput } from '../../domain/taskInput';
import { MAX_LENGTH, validateTask } from '../../domain/validation';
import { useActions, usePlan, useToday } from '../../hooks/appContext';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/routes';
import { ScheduleFields } from './ScheduleFields';
import { SchedulePreview } from './SchedulePreview';

const TITLES = { create: 'New task', edit: 'Edit task', duplicate: 'Duplicate task' };

export function TaskFormScreen({
  navigation,
  route: { params },
}: ScreenProps<'TaskForm'>): ReactElement {
  const { createTask, updateTask } = useActions();
  const plan = usePlan();
  const today = useToday();
  const source = params.mode === 'create' ? undefined : findRecord(plan.tasks, params.taskId);
  const editedTask = params.mode === 'edit' ? source : undefined;
  const givenAreaId = params.mode === 'create' ? params.areaId : source?.areaId;
  const asksForLocation = params.mode === 'duplicate' || givenAreaId === undefined;
  const sourceInput =
    source && (editedTask ? toTaskInput(source) : toDuplicateTaskInput(source, today));

  const form = useForm({
    initialValues: {
      ...(sourceInput ?? createBlankTaskInput(today)),
      ...getInitialLocation(plan, givenAreaId),
    },
    validateValues: (values) => ({ ...validateLocation(values), ...validateTask(values) }),
    saveValues: (values) =>
      editedTask ? updateTask(editedTask.id, values) : createTask(values.areaId ?? '', values),
  });
  const { values, setValues, errors } = form;

  const openNewTask = ({ tasks }: ChangeSet): void =>
    navigation.replace('TaskDetail', { taskId: tasks?.save[0]?.id ?? '' });

  return (
    <FormScreen
      title={TITLES[params.mode]}
      form={form}
      onSaved={editedTask ? undefined : openNewTask}
    >
      {asksForLocation && (
        <LocationFields location={values} error={errors.location} onChange={setValues} />
      )}
      <ActionField
        caption={asksForLocation ? undefined : describeLocation(plan, values)}
        value={values.action}
        error={errors.action}
        onChange={(action) => setValues({ action })}
      />
      <FormSection title="Schedule">
        <ScheduleFields values={values} errors={errors} onChange={setValues} />
        <SchedulePreview input={values} task={editedTask} />
      </FormSection>
      <TextAreaSection
        label="Instructions"
        placeholder="e.g. Scrape, then wipe the rim"
        maxCodePoints={MAX_LENGTH.instructions}
        value={values.instructions}
        onChangeText={(instructions) => setValues({ instructions })}
      />
    </FormScreen>
  );
}
