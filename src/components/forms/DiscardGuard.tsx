import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button } from '../controls/Button';
import { Dialog } from '../overlays/Dialog';

interface Props {
  hasUnsavedChanges: boolean;
  /** While a save is in flight the screen stays, so that a failure can be shown. */
  isSaving: boolean;
}

/** Asks before Cancel, a swipe or Android's back button discards a changed form. */
export function DiscardGuard({ hasUnsavedChanges, isSaving }: Props): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges || isSaving, ({ data }) => {
    if (!isSaving) setBlockedAction(data.action);
  });
  if (!blockedAction) return null;

  const keepEditing = (): void => setBlockedAction(null);
  const discardChanges = (): void => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };
  return (
    <Dialog
      title="Discard changes?"
      message="What you entered will not be saved."
      onDismiss={keepEditing}
    >
      <Button label="Keep editing" onPress={keepEditing} />
      <Button variant="danger" label="Discard" onPress={discardChanges} />
    </Dialog>
  );
}
