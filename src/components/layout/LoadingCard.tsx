import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { card, radius, size, spacing } from '../../theme/tokens';
import { Card } from './Card';

const ROW_COUNT = 4;

/** The empty shell of a list, shown until its data arrives. */
export function LoadingCard(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.container}>
      <Card>
        <View style={styles.strip} />
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, styles.longLine]} />
              <View style={styles.line} />
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { marginTop: spacing.sm },
  strip: { height: size.strip, backgroundColor: colors.tones.neutral.background },
  row: { flexDirection: 'row', alignItems: 'center', gap: card.rowGap, padding: spacing.md },
  tile: {
    width: size.areaTile,
    height: size.areaTile,
    borderRadius: radius.md,
    backgroundColor: colors.field,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: {
    width: '40%',
    height: spacing.smd,
    borderRadius: radius.full,
    backgroundColor: colors.field,
  },
  longLine: { width: '65%' },
}));
