import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { AppServices, HapticKind } from '../services';
import { ChunkedRepository } from '../storage/ChunkedRepository';
import { NativeTimePicker } from './NativeTimePicker';
import { phoneClock } from './phoneClock';

const HAPTICS: Record<HapticKind, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: selectionAsync,
};

export const phoneServices: AppServices = {
  repository: new ChunkedRepository(AsyncStorage, randomUUID),
  clock: phoneClock,
  createId: randomUUID,
  appVersion: Constants.expoConfig?.version ?? '',
  playHaptic: (kind) => void HAPTICS[kind](),
  setNativeAppearance: (appearance, backgroundColor) => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    void setBackgroundColorAsync(backgroundColor);
  },
  TimePicker: NativeTimePicker,
};
