import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import type { CSSStyle } from 'react-native-reanimated';

import { useTheme } from '../../theme/ThemeProvider';
import { duration, interaction } from '../../theme/tokens';

interface PressScale {
  /** For a Reanimated view around the control. */
  scaleStyle: CSSStyle<ViewStyle>;
  pressHandlers: { onPressIn: () => void; onPressOut: () => void };
}

/** Shrinks a control while it is pressed, or dims it under Reduce Motion. */
export function usePressScale(): PressScale {
  const { isMotionReduced } = useTheme();
  const [isPressed, setIsPressed] = useState(false);
  return {
    scaleStyle: isMotionReduced
      ? { opacity: isPressed ? interaction.pressedOpacity : 1 }
      : {
          transform: [{ scale: isPressed ? interaction.pressedScale : 1 }],
          transitionProperty: 'transform',
          transitionDuration: duration.fast,
        },
    pressHandlers: { onPressIn: () => setIsPressed(true), onPressOut: () => setIsPressed(false) },
  };
}
