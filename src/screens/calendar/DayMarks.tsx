import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { border, radius, spacing } from '../../theme/tokens';

const MAX_MARK_COUNT = 3;

interface Props {
  doneCount: number;
  plannedCount: number;
  isSelected: boolean;
}

/** Filled dots for work done and hollow dots for work planned. A day with both shows both. */
export function DayMarks({ doneCount, plannedCount, isSelected }: Props): ReactElement {
  const styles = useStyles();
  const filledCount = Math.min(doneCount, MAX_MARK_COUNT - Math.min(plannedCount, 1));
  const markCount = Math.min(filledCount + plannedCount, MAX_MARK_COUNT);
  return (
    <View style={styles.row}>
      {Array.from({ length: markCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.mark,
            isSelected && styles.selectedMark,
            index < filledCount && (isSelected ? styles.selectedFill : styles.fill),
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.xxs, height: spacing.sm },
  mark: {
    width: spacing.xsm + 1,
    height: spacing.xsm + 1,
    borderRadius: radius.full,
    borderWidth: border.thin,
    borderColor: colors.textSecondary,
  },
  selectedMark: { borderColor: colors.onAccent },
  fill: { borderColor: colors.doneOutline, backgroundColor: colors.doneOutline },
  selectedFill: { backgroundColor: colors.onAccent },
}));
