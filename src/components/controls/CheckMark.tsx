import type { ReactElement } from 'react';
import Animated from 'react-native-reanimated';

import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { border, duration, radius, size } from '../../theme/tokens';
import { Icon } from '../Icon';

interface Props {
  /** A circle means "complete", and a square means "select". */
  shape: 'circle' | 'square';
  isChecked: boolean;
  isOverdue?: boolean;
}

/** The drawing of a check control. The pressable around it has the role and the state. */
export function CheckMark({ shape, isChecked, isOverdue = false }: Props): ReactElement {
  const styles = useStyles();
  const { isMotionReduced } = useTheme();
  const isCircle = shape === 'circle';
  return (
    <Animated.View
      style={[
        styles.mark,
        isCircle && styles.circle,
        isOverdue && styles.overdue,
        isChecked && (isCircle ? styles.completed : styles.selected),
        {
          transitionProperty: ['backgroundColor', 'borderColor'],
          transitionDuration: isMotionReduced ? 0 : duration.fast,
        },
      ]}
    >
      {isChecked && <Icon name="check-bold" size="sm" color={isCircle ? 'onDone' : 'onAccent'} />}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    width: size.check,
    height: size.check,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: border.thick,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  circle: { borderRadius: radius.full },
  overdue: { borderColor: colors.error },
  completed: { borderColor: colors.done, backgroundColor: colors.done },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
