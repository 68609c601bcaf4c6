import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Dialog as PaperDialog, Portal } from 'react-native-paper';

import { radius, spacing } from '../../theme/tokens';
import { ButtonRow } from '../controls/ButtonRow';
import { Text } from '../Text';
import { useMaxOverlayHeight } from './useMaxOverlayHeight';

interface Props {
  title: string;
  message: string;
  onDismiss: () => void;
  /** Shown between the message and the buttons. */
  notice?: ReactNode;
  /** The buttons. */
  children: ReactNode;
}

/** Visible for as long as it is mounted. */
export function Dialog({ title, message, onDismiss, notice, children }: Props): ReactElement {
  const maxHeight = useMaxOverlayHeight();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <PaperDialog visible onDismiss={onDismiss} style={[styles.dialog, { maxHeight }]}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
          {notice}
          <ButtonRow style={styles.buttons}>{children}</ButtonRow>
        </ScrollView>
      </PaperDialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radius.sheet },
  // Paper adds a top margin to the dialog's first child.
  content: { padding: spacing.lg, paddingTop: 0, gap: spacing.smd },
  buttons: { marginTop: spacing.sm },
});
