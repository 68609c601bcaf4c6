import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/tokens';

/** Holds a screen's main action below its scrolling content and above the home bar. */
export function Footer({ style, ...props }: ViewProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.sm;
  return <View style={[styles.footer, { paddingBottom }, style]} {...props} />;
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});
