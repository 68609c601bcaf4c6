import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { getEarliestPostponeDate } from '../../domain/changes/rescheduling';
import { shiftDays, type LocalDate } from '../../domain/localDate';
import { listOpenTasksById } from '../../domain/taskStatus';
import { useActions, usePlan, useToday } from '../../hooks/appContext';
import { useInlineWrite } from '../../hooks/useInlineWrite';
import { useLastDefined } from '../../hooks/useLastDefined';
import { formatMediumDate } from '../../strings/dates';
import { formatCount } from '../../strings/phrases';
import { Icon, type IconName } from '../Icon';
import { DatePicker } from './DatePicker';
import { OptionRow } from './OptionSheet';
import { Sheet } from './Sheet';

const SHORTCUTS: readonly { label: string; dayCount: number; icon: IconName }[] = [
  { label: 'Tomorrow', dayCount: 1, icon: 'weather-sunset-up' },
  { label: 'In 3 days', dayCount: 3, icon: 'calendar-arrow-right' },
  { label: 'Next week', dayCount: 7, icon: 'calendar-week' },
];

interface ChoicesProps {
  taskIds: readonly string[];
  onSelect: (date: LocalDate) => void;
}

function PostponeChoices({ taskIds, onSelect }: ChoicesProps): ReactElement {
  const today = useToday();
  const tasks = listOpenTasksById(usePlan(), taskIds);
  const [isPickingDate, setIsPickingDate] = useState(false);
  // A date is offered when at least one of the tasks can move to it.
  const [minimumDate = today] = tasks.map((task) => getEarliestPostponeDate(task, today)).sort();

  if (isPickingDate) {
    return <DatePicker selectedDate={null} minimumDate={minimumDate} onSelect={onSelect} />;
  }
  return (
    <ScrollView>
      {SHORTCUTS.map(({ label, dayCount, icon }) => {
        const date = shiftDays(today, dayCount);
        return (
          <OptionRow
            key={label}
            label={label}
            description={formatMediumDate(date, today)}
            leading={<Icon name={icon} size="lg" color="textSecondary" />}
            isDisabled={date < minimumDate}
            onPress={() => onSelect(date)}
          />
        );
      })}
      <OptionRow
        label="Pick a date"
        leading={<Icon name="calendar-month-outline" size="lg" color="textSecondary" />}
        onPress={() => setIsPickingDate(true)}
      />
    </ScrollView>
  );
}

interface Props {
  /** The sheet is closed while this is undefined. */
  taskIds: readonly string[] | undefined;
  onClose: () => void;
}

export function PostponeSheet({ taskIds, onClose }: Props): ReactElement {
  const { postponeTasks } = useActions();
  const runWrite = useInlineWrite();
  const shownIds = useLastDefined(taskIds) ?? [];
  const postponeUntil = (date: LocalDate): void => {
    onClose();
    runWrite(`postpone ${shownIds.join()}`, () => postponeTasks(shownIds, date));
  };
  return (
    <Sheet
      title={`Postpone ${shownIds.length > 1 ? formatCount(shownIds.length, 'task') : 'task'}`}
      isVisible={taskIds !== undefined}
      onClose={onClose}
    >
      <PostponeChoices taskIds={shownIds} onSelect={postponeUntil} />
    </Sheet>
  );
}
