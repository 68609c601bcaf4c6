import { useMemo, type ReactElement } from 'react';

import { EntryFields } from '../../components/forms/EntryFields';
import { FormScreen } from '../../components/forms/FormScreen';
import { DEFAULT_COMPLETION } from '../../domain/changes/completions';
import { listOpenTasksById } from '../../domain/taskStatus';
import { validateEntry } from '../../domain/validation';
import { useActions, usePlan } from '../../hooks/appContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useForm } from '../../hooks/useForm';
import { useLastDefined } from '../../hooks/useLastDefined';
import type { ScreenProps } from '../../navigation/routes';
import { CompletionOutcome } from './CompletionOutcome';
import { CompletionSubject } from './CompletionSubject';

export function CompleteTaskScreen({ route }: ScreenProps<'CompleteTask'>): ReactElement {
  const { taskIds } = route.params;
  const { completeTasks } = useActions();
  const getCurrentTime = useCurrentTime();
  const form = useForm({
    initialValues: DEFAULT_COMPLETION,
    validateValues: (input) => validateEntry(input, getCurrentTime()),
    saveValues: (input) => completeTasks(taskIds, input),
  });
  const plan = usePlan();
  const openTasks = useMemo(() => listOpenTasksById(plan, taskIds), [plan, taskIds]);
  // While the modal saves and closes it keeps showing the occurrence that it completed.
  const tasks = useLastDefined(form.isSubmitted ? undefined : openTasks) ?? [];

  return (
    <FormScreen
      isModal
      title={taskIds.length === 1 ? 'Complete task' : 'Complete tasks'}
      form={form}
      footerButton={{ label: 'Confirm', icon: 'check-bold' }}
    >
      <CompletionSubject tasks={tasks} />
      <EntryFields values={form.values} onChange={form.setValues} />
      <CompletionOutcome
        tasks={tasks}
        input={form.values}
        onCountsForTodayChange={(countsForToday) => form.setValues({ countsForToday })}
      />
    </FormScreen>
  );
}
