import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { useLastDefined } from './useLastDefined';

/**
 * Removes the current route from the stack once `record` is undefined, and until then returns the
 * last version of the record so that the screen can still render.
 */
export function useRouteRecord<T>(record: T | undefined): T | undefined {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isDeleted = record === undefined;
  useEffect(() => {
    // With `source` and `target`, `pop` removes this route even when it is not on top.
    const target = navigation.getState()?.key;
    if (isDeleted) navigation.dispatch({ ...StackActions.pop(), source: key, target });
  }, [isDeleted, key, navigation]);
  return useLastDefined(record);
}
