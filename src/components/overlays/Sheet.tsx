import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';
import { IconButton } from '../controls/IconButton';
import { Text } from '../Text';
import { useMaxOverlayHeight } from './useMaxOverlayHeight';

export interface SheetProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
}

/** A panel at the bottom of the screen. `children` mount each time it opens. */
export function Sheet({
  title,
  isVisible,
  onClose,
  children,
}: SheetProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const maxHeight = useMaxOverlayHeight();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);
  return (
    <Portal>
      <Modal
        visible={isVisible}
        onDismiss={onClose}
        overlayAccessibilityLabel="Dismiss"
        style={styles.wrapper}
        contentContainerStyle={[styles.sheet, { maxHeight, paddingBottom: bottom + spacing.sm }]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        {children}
      </Modal>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.md + spacing.xxs,
  },
  title: { flex: 1 },
}));
