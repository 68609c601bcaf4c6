import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { isEmptyChangeSet } from '../../domain/changeSet';
import { useActions, useAppState, useToday } from '../../hooks/appContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHaptics } from '../../hooks/useHaptics';
import { useInlineWrite } from '../../hooks/useInlineWrite';
import { formatUndoMessage } from '../../strings/undoMessage';
import { textStyles } from '../../theme/textStyles';
import { duration, maxFontScale, radius, size } from '../../theme/tokens';

interface MessageProps {
  message: string;
  action: { label: string; onPress: () => void } | undefined;
  onDismiss: () => void;
}

function Message({ message, action, onDismiss }: MessageProps): ReactElement {
  useAnnouncement(message);
  return (
    <Snackbar
      visible
      role="alert"
      // Paper's timer does not restart for a new message, so `AppSnackbar` runs its own.
      duration={Infinity}
      onDismiss={onDismiss}
      action={
        action && {
          ...action,
          labelStyle: textStyles.noteStrong,
          contentStyle: styles.action,
          maxFontSizeMultiplier: maxFontScale.control,
        }
      }
      maxFontSizeMultiplier={maxFontScale.control}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      {message}
    </Snackbar>
  );
}

/** Shows the store's write failure with Retry, or else its undo offer. */
export function AppSnackbar(): ReactElement | null {
  const { acceptUndoOffer, dismissNotices } = useActions();
  const undoOffer = useAppState((state) => state.undoOffer);
  const writeFailure = useAppState((state) => state.writeFailure);
  const today = useToday();
  const playHaptic = useHaptics();
  const runWrite = useInlineWrite();

  useEffect(() => {
    if (!undoOffer && !writeFailure) return undefined;
    const timer = setTimeout(dismissNotices, duration.snackbar);
    return () => clearTimeout(timer);
  }, [undoOffer, writeFailure, dismissNotices]);

  useEffect(() => {
    if (undoOffer) playHaptic(undoOffer.kind === 'complete' ? 'success' : 'selection');
  }, [undoOffer, playHaptic]);

  if (writeFailure) {
    const action = { label: 'Retry', onPress: writeFailure.retryWrite };
    return <Message message={writeFailure.message} action={action} onDismiss={dismissNotices} />;
  }
  if (!undoOffer) return null;
  const acceptOffer = (): void => runWrite('undo', () => acceptUndoOffer(undoOffer));
  return (
    <Message
      message={formatUndoMessage(undoOffer, today)}
      action={
        isEmptyChangeSet(undoOffer.changeSet) ? undefined : { label: 'Undo', onPress: acceptOffer }
      }
      onDismiss={dismissNotices}
    />
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: size.tabBar },
  snackbar: { borderRadius: radius.lg },
  action: { minHeight: size.touchTarget },
});
