import type { ReactElement } from 'react';

import { filterEntries, type EntryPredicate } from '../../domain/entryLog';
import { useAppState } from '../../hooks/appContext';
import { LOADING_HISTORY } from '../../strings/phrases';
import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';

interface Props extends Omit<ConfirmDialogProps, 'message' | 'isConfirmDisabled'> {
  /** Selects the history entries that the delete affects. */
  isAffectedEntry: EntryPredicate;
  /** Returns what goes and what stays. */
  describeResult: (affectedEntryCount: number) => string;
}

/** A confirmation that waits for the whole history, so that the count it states is complete. */
export function DeleteDialog({ isAffectedEntry, describeResult, ...props }: Props): ReactElement {
  const completions = useAppState((state) => state.completions);
  const isHistoryLoaded = useAppState((state) => state.isHistoryLoaded);
  const message = isHistoryLoaded
    ? describeResult(filterEntries(completions, isAffectedEntry).length)
    : LOADING_HISTORY;
  return <ConfirmDialog {...props} message={message} isConfirmDisabled={!isHistoryLoaded} />;
}
