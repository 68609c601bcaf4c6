import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './ThemeProvider';

export function createPaperTheme({ colors, isDark, isMotionReduced }: Theme): MD3Theme {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    animation: { scale: isMotionReduced ? 0 : 1 },
    fonts: configureFonts({ config: { letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.field,
      onPrimaryContainer: colors.text,
      secondary: colors.link,
      onSecondary: colors.card,
      secondaryContainer: colors.field,
      onSecondaryContainer: colors.text,
      tertiary: colors.done,
      onTertiary: colors.onDone,
      tertiaryContainer: colors.field,
      onTertiaryContainer: colors.text,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.field,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.field,
      onSurfaceDisabled: colors.outline,
      error: colors.error,
      onError: colors.card,
      errorContainer: colors.tones.error.background,
      onErrorContainer: colors.tones.error.text,
      outline: colors.outline,
      outlineVariant: colors.divider,
      inverseSurface: colors.snackbar,
      inverseOnSurface: colors.onSnackbar,
      inversePrimary: colors.snackbarAction,
      backdrop: colors.backdrop,
      elevation: {
        level0: colors.transparent,
        level1: colors.card,
        level2: isDark ? colors.field : colors.card,
        level3: colors.card,
        level4: colors.card,
        level5: colors.card,
      },
    },
  };
}

export function createNavigationTheme({ colors, isDark }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.divider,
      notification: colors.error,
    },
  };
}
