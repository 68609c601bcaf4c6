import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { DAYS_PER_WEEK, listWeekdays } from '../../domain/localDate';
import { useAppState } from '../../hooks/appContext';
import { useHaptics } from '../../hooks/useHaptics';
import { getShortWeekdayName, getWeekdayName } from '../../strings/dates';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { maxFontScale, radius, size, spacing } from '../../theme/tokens';
import { Text } from '../Text';
import { Touchable } from './Touchable';

interface Props {
  /** 'checkbox' when several weekdays can be selected. */
  role: 'checkbox' | 'radio';
  selectedWeekdays: readonly number[];
  onPress: (weekday: number) => void;
}

export function WeekdayPicker({ role, selectedWeekdays, onPress }: Props): ReactElement {
  const styles = useStyles();
  const playHaptic = useHaptics();
  const weekStart = useAppState((state) => state.settings.weekStart);
  // On a narrow screen the row reaches into the form's padding, so that seven touch targets fit.
  const spareWidth =
    useWindowDimensions().width - 2 * spacing.md - DAYS_PER_WEEK * size.touchTarget;
  return (
    <View style={[styles.row, { marginHorizontal: Math.min(-spacing.xxs, spareWidth / 2) }]}>
      {listWeekdays(weekStart).map((weekday) => {
        const isSelected = selectedWeekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role={role}
            aria-checked={isSelected}
            aria-label={getWeekdayName(weekday)}
            onPress={() => {
              playHaptic('selection');
              onPress(weekday);
            }}
            style={styles.cell}
          >
            <View style={[styles.circle, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'onAccent' : 'text'}
                maxFontSizeMultiplier={maxFontScale.compact}
              >
                {getShortWeekdayName(weekday)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  cell: { flex: 1, minHeight: size.touchTarget, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: '88%',
    maxWidth: size.touchTarget + spacing.xxs,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.field,
  },
  selected: { backgroundColor: colors.accent },
}));
