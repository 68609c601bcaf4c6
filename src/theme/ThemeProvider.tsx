import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, StyleSheet, useColorScheme } from 'react-native';

import { memoize } from '../domain/memoize';
import type { Appearance } from '../domain/records';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export interface Theme {
  colors: Colors;
  isDark: boolean;
  isMotionReduced: boolean;
}

const ThemeContext = createContext<Theme>({
  colors: LIGHT_COLORS,
  isDark: false,
  isMotionReduced: false,
});

/** Unlike Reanimated's `useReducedMotion`, this follows changes while the app runs. */
function useReduceMotionSetting(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

interface Props {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: Props): ReactElement {
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const isMotionReduced = useReduceMotionSetting();
  const theme = useMemo(
    () => ({ colors: isDark ? DARK_COLORS : LIGHT_COLORS, isDark, isMotionReduced }),
    [isDark, isMotionReduced],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current palette, created once per palette. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const getStyles = memoize((colors: Colors) =>
    StyleSheet.create<Styles>(defineStyles(colors) as never),
  );
  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}
