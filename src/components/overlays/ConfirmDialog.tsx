import type { ReactElement } from 'react';

import type { ChangeSet } from '../../domain/changeSet';
import { useSubmission } from '../../hooks/useSubmission';
import { AlertCallout } from '../Callout';
import { Button } from '../controls/Button';
import { Dialog } from './Dialog';

export interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  isConfirmDisabled?: boolean;
  onConfirm: () => Promise<ChangeSet>;
  onClose: () => void;
}

/** Asks before a write that removes the screen's record. After a success it leaves with the screen. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { title, message, confirmLabel, isConfirmDisabled, onConfirm, onClose } = props;
  const { submitWrite, isSubmitted, failureMessage } = useSubmission();
  const closeUnlessSaving = (): void => {
    if (!isSubmitted) onClose();
  };
  return (
    <Dialog
      title={title}
      message={message}
      notice={failureMessage && <AlertCallout message={failureMessage} />}
      onDismiss={closeUnlessSaving}
    >
      <Button label="Cancel" isDisabled={isSubmitted} onPress={onClose} />
      <Button
        variant="danger"
        label={confirmLabel}
        isDisabled={isConfirmDisabled || isSubmitted}
        onPress={() => submitWrite(onConfirm)}
      />
    </Dialog>
  );
}
