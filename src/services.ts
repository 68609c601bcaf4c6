import type { ComponentType } from 'react';

import type { Appearance } from './domain/records';
import type { StoreServices } from './store/state';

export interface TimePickerProps {
  minuteOfDay: number;
  uses24HourClock: boolean;
  onChange: (minuteOfDay: number) => void;
  /** Called by a picker that is a dialog when it closes. */
  onClose: () => void;
}

export type HapticKind = 'success' | 'selection' | 'error';

/** Everything that the app takes from the phone. The entry point supplies it. */
export interface AppServices extends StoreServices {
  appVersion: string;
  playHaptic: (kind: HapticKind) => void;
  /** Applies the theme to the native root view, the keyboard and native pickers. */
  setNativeAppearance: (appearance: Appearance, backgroundColor: string) => void;
  TimePicker: ComponentType<TimePickerProps>;
}
