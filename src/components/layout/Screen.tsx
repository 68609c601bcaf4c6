import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { card, size, spacing } from '../../theme/tokens';
import { IconButton } from '../controls/IconButton';
import { Text } from '../Text';

/** The page background, clear of the status bar and of side cutouts. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

/** Padding that lets the end of a scrolling page clear the home bar and the snackbar. */
export function useScrollEndPadding(): ViewStyle {
  return { paddingBottom: useSafeAreaInsets().bottom + size.tabBar + spacing.md };
}

/** The bar of a pushed screen: Back, then `children` as actions at the end. */
export function BackBar({ children }: { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.backBar}>
      <IconButton icon="chevron-left" label="Back" onPress={navigation.goBack} />
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A second fact, at the end of the subtitle's line. */
  detail?: string;
  /** Actions at the end of the title's line. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, detail, children }: HeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title" color="title" style={styles.title}>
          {title}
        </Text>
        <View style={styles.actions}>{children}</View>
      </View>
      {subtitle !== undefined && (
        <View style={styles.facts}>
          <Text variant="label" color="textSecondary" style={styles.subtitle}>
            {subtitle}
          </Text>
          {detail !== undefined && (
            <Text variant="label" color="textSecondary">
              {detail}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  backBar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  actions: { flexDirection: 'row', alignItems: 'center' },
  header: { paddingTop: spacing.sm, paddingBottom: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.touchTarget,
    paddingLeft: card.textInset,
    paddingRight: spacing.smd,
  },
  title: { flex: 1 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.smd,
    paddingHorizontal: card.textInset,
  },
  subtitle: { flexShrink: 1 },
}));
