import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import type { Progress } from '../../domain/agenda';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { border, card, radius, size, spacing } from '../../theme/tokens';

const MAX_DOT_COUNT = 20;

/** Hidden from screen readers, because the header states the same count in words. */
export function ProgressDots({ doneCount, totalCount }: Progress): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {totalCount > MAX_DOT_COUNT ? (
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${(100 * doneCount) / totalCount}%` }]} />
        </View>
      ) : (
        Array.from({ length: totalCount }, (_, index) => (
          <View key={index} style={[styles.dot, index < doneCount && styles.doneDot]} />
        ))
      )}
      <Icon name="fish" color={doneCount === totalCount ? 'doneOutline' : 'textSecondary'} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xsm,
    paddingHorizontal: card.textInset,
    paddingBottom: spacing.xsm,
  },
  dot: {
    width: size.dot,
    height: size.dot,
    borderRadius: radius.full,
    borderWidth: border.thick,
    borderColor: colors.outline,
  },
  doneDot: { borderColor: colors.doneOutline, backgroundColor: colors.done },
  track: {
    flex: 1,
    height: size.dot,
    overflow: 'hidden',
    borderRadius: radius.full,
    borderWidth: border.thick,
    borderColor: colors.outline,
  },
  fill: { flex: 1, backgroundColor: colors.done },
}));
