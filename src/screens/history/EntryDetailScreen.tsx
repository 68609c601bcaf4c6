import { useMemo, useState, type ReactElement } from 'react';

import { Callout } from '../../components/Callout';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { EntryFields } from '../../components/forms/EntryFields';
import { FormScreen } from '../../components/forms/FormScreen';
import { AreaHeading } from '../../components/layout/AreaHeading';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { Text } from '../../components/Text';
import { findUndoableTask } from '../../domain/changes/entries';
import { findEntry } from '../../domain/entryLog';
import type { CompletionEntry } from '../../domain/records';
import { computeDaysLate } from '../../domain/statistics';
import { validateEntry, type EntryInput } from '../../domain/validation';
import { useActions, useAppState, useToday } from '../../hooks/appContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useForm } from '../../hooks/useForm';
import { useRouteRecord } from '../../hooks/useRouteRecord';
import type { ScreenProps } from '../../navigation/routes';
import { formatDaysLate, formatInlineDate, formatMediumDate } from '../../strings/dates';
import { formatLocation } from '../../strings/phrases';

export function EntryDetailScreen({ route }: ScreenProps<'EntryDetail'>): ReactElement | null {
  const { entryId } = route.params;
  const completions = useAppState((state) => state.completions);
  const storedEntry = useMemo(
    () => findEntry(completions, ({ id }) => id === entryId),
    [completions, entryId],
  );
  const entry = useRouteRecord(storedEntry);
  return entry ? <EntryForm entry={entry} isDeleted={!storedEntry} /> : null;
}

function EntryForm({
  entry,
  isDeleted,
}: {
  entry: CompletionEntry;
  isDeleted: boolean;
}): ReactElement {
  const { updateEntry, deleteEntry, undoCompletion } = useActions();
  const today = useToday();
  const timeZone = useAppState((state) => state.timeZone);
  const tasks = useAppState((state) => state.tasks);
  const completions = useAppState((state) => state.completions);
  const canUndo = useMemo(
    () => findUndoableTask({ tasks, completions }, entry) !== undefined,
    [tasks, completions, entry],
  );
  const [openDialog, setOpenDialog] = useState<'delete' | 'undo'>();
  const closeDialog = (): void => setOpenDialog(undefined);
  const getCurrentTime = useCurrentTime();
  const form = useForm<EntryInput, string>({
    initialValues: { dateTime: null, note: entry.note ?? '' },
    validateValues: (input) => validateEntry(input, getCurrentTime()),
    saveValues: (input) => updateEntry(entry.id, input),
  });

  const { dueDate } = entry;
  return (
    <FormScreen title="History entry" form={form} isRecordDeleted={isDeleted}>
      <AreaHeading
        areaName={entry.areaNameSnapshot}
        title={entry.actionSnapshot}
        subtitle={formatLocation(entry.areaNameSnapshot, entry.tankNameSnapshot)}
      />
      <Callout>
        <Text variant="note" color="textSecondary">
          {dueDate === null
            ? 'Unplanned work, with no due date.'
            : `Counts for ${formatMediumDate(dueDate, today)}. Done ${formatDaysLate(computeDaysLate(entry, timeZone) ?? 0).toLowerCase()}.`}
        </Text>
      </Callout>
      <EntryFields
        values={form.values}
        onChange={form.setValues}
        defaultTimestamp={entry.completedAt}
      />
      <ButtonRow>
        {canUndo && (
          <Button icon="undo" label="Undo completion" onPress={() => setOpenDialog('undo')} />
        )}
        <Button
          variant="tonalDanger"
          icon="trash-can-outline"
          label="Delete entry"
          onPress={() => setOpenDialog('delete')}
        />
      </ButtonRow>
      {openDialog === 'undo' && (
        <ConfirmDialog
          title="Undo this completion?"
          message={`This deletes 1 history entry, and ${entry.actionSnapshot} goes back to being due ${formatInlineDate(dueDate ?? today, today)}.`}
          confirmLabel="Undo completion"
          onConfirm={() => undoCompletion(entry.id)}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'delete' && (
        <ConfirmDialog
          title="Delete this entry?"
          message="This deletes 1 history entry. It can't be undone. Your tasks and their due dates stay as they are."
          confirmLabel="Delete entry"
          onConfirm={() => deleteEntry(entry.id)}
          onClose={closeDialog}
        />
      )}
    </FormScreen>
  );
}
