import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { CoverId } from '../../domain/records';
import { card, radius, size, spacing } from '../../theme/tokens';
import { TankCover } from '../covers/TankCover';
import { Text } from '../Text';

const MAX_CONTENT_WIDTH = 320;

interface Props {
  coverId: CoverId;
  title: string;
  message: string;
  /** The buttons that lead out of the state. */
  children?: ReactNode;
}

export function EmptyState({ coverId, title, message, children }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.content}>
        <TankCover coverId={coverId} style={styles.cover} />
        <Text role="heading" variant="detailTitle" style={styles.text}>
          {title}
        </Text>
        <Text color="textSecondary" style={styles.text}>
          {message}
        </Text>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

/** An `EmptyState` that fills the rest of the screen, and scrolls when it does not fit. */
export function EmptyPage(props: Props): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      <EmptyState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', paddingBottom: size.tabBar },
  container: {
    alignItems: 'center',
    paddingHorizontal: card.textInset,
    paddingVertical: spacing.md,
  },
  content: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, gap: spacing.sm },
  cover: { height: size.cover + spacing.smd, borderRadius: radius.sheet, marginBottom: spacing.md },
  text: { textAlign: 'center' },
  actions: { alignItems: 'center', gap: spacing.sm, marginTop: spacing.sm },
});
