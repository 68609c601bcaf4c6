import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';

interface Props {
  /** Moves below `children` when the two do not fit on one line. */
  end: ReactNode;
  children: ReactNode;
}

export function SplitLine({ end, children }: Props): ReactElement {
  return (
    <View style={styles.line}>
      <View style={styles.start}>{children}</View>
      {end}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.smd,
    rowGap: spacing.xxs,
  },
  start: { flexShrink: 1 },
});
