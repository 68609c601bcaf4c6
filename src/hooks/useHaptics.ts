import type { AppServices } from '../services';
import { useTheme } from '../theme/ThemeProvider';
import { useAppContext } from './appContext';

function ignoreHaptic(): void {}

/** Returns a function that plays a haptic, or does nothing under Reduce Motion. */
export function useHaptics(): AppServices['playHaptic'] {
  const { playHaptic } = useAppContext().services;
  return useTheme().isMotionReduced ? ignoreHaptic : playHaptic;
}
