import { useMemo } from 'react';

import { formatWriteError } from '../strings/phrases';
import { useActions } from './appContext';
import { useHaptics } from './useHaptics';

/** Ignores a call while a write with the same `key` is in flight. */
type InlineWrite = (key: string, write: () => Promise<unknown>) => void;

/** Runs writes that have no form or dialog of their own. The snackbar reports a failure. */
export function useInlineWrite(): InlineWrite {
  const { setWriteFailure } = useActions();
  const playHaptic = useHaptics();
  return useMemo(() => {
    const pendingKeys = new Set<string>();
    const runWrite: InlineWrite = (key, write) => {
      if (pendingKeys.has(key)) return;
      pendingKeys.add(key);
      write()
        .catch((error: unknown) => {
          playHaptic('error');
          setWriteFailure({
            message: formatWriteError(error),
            retryWrite: () => runWrite(key, write),
          });
        })
        .finally(() => pendingKeys.delete(key));
    };
    return runWrite;
  }, [playHaptic, setWriteFailure]);
}
