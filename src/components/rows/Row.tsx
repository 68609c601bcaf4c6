import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { card, size, spacing } from '../../theme/tokens';
import { Touchable, type TouchableProps } from '../controls/Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  leading?: ReactNode;
  trailing?: ReactNode;
  /** The lines of text. */
  children: ReactNode;
}

/** The pressable layout that every list row shares. */
export function Row({ leading, trailing, children, style, ...props }: Props): ReactElement {
  return (
    <Touchable style={[styles.row, style]} {...props}>
      {leading}
      <View style={styles.lines}>{children}</View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: card.rowGap,
    minHeight: size.fieldRow,
    paddingHorizontal: spacing.md,
    paddingVertical: card.rowPadding,
  },
  lines: { flex: 1 },
});
