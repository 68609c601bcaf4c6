import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { toggleItem } from '../../domain/collections';
import { useAppContext } from '../../hooks/appContext';
import { useHaptics } from '../../hooks/useHaptics';

export interface TaskSelection {
  /** Null outside selection mode. */
  selectedIds: readonly string[] | null;
  setSelectedIds: (taskIds: readonly string[] | null) => void;
  /** Enters selection mode if needed. */
  toggleTask: (taskId: string) => void;
}

/** Selection mode hides the tab bar, and ends with a bulk action or Android's back button. */
export function useTaskSelection(): TaskSelection {
  const navigation = useNavigation();
  const { store } = useAppContext();
  const playHaptic = useHaptics();
  const [selectedIds, setSelectedIds] = useState<readonly string[] | null>(null);
  const isSelecting = selectedIds !== null;

  useEffect(() => {
    navigation.setOptions({ tabBarStyle: isSelecting ? { display: 'none' } : undefined });
  }, [navigation, isSelecting]);

  useEffect(
    () =>
      store.subscribe(({ undoOffer }, previous) => {
        if (undoOffer && undoOffer !== previous.undoOffer) setSelectedIds(null);
      }),
    [store],
  );

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  const toggleTask = useCallback(
    (taskId: string) => {
      playHaptic('selection');
      setSelectedIds((current) => toggleItem(current ?? [], taskId));
    },
    [playHaptic],
  );
  return { selectedIds, setSelectedIds, toggleTask };
}
