import { BricolageGrotesque_800ExtraBold } from '@expo-google-fonts/bricolage-grotesque/800ExtraBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createPaperTheme } from './theme/libraryThemes';
import { DISPLAY_FONT } from './theme/textStyles';
import { useTheme } from './theme/ThemeProvider';

const FONTS = { [DISPLAY_FONT]: BricolageGrotesque_800ExtraBold, ...MaterialCommunityIcons.font };

/** The libraries' providers, the fonts and the status bar. It hides the splash screen when ready. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement | null {
  const theme = useTheme();
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = areFontsLoaded || fontError !== null;
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);
  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PaperProvider theme={paperTheme}>
            <StatusBar style={theme.isDark ? 'light' : 'dark'} />
            {children}
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
