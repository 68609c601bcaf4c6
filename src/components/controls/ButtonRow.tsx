import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../../theme/tokens';

interface Props {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Buttons that share a line and wrap instead of truncating their labels. */
export function ButtonRow({ style, children }: Props): ReactElement {
  return (
    <View style={[styles.row, style]}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
